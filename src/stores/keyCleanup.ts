import type { AccessKey } from '../domain/accessKey';
import { filterMapKeys } from '../domain/collections';
import type { AppStore } from './appStore';
import { getEntry, updateServer } from './entries';
import type { ServerEntry } from './state';

/** Returns the per-key data of `entry` without the rows of keys that are not in `keys`. */
export function retainKeyData(
  entry: ServerEntry,
  keys: readonly AccessKey[],
): Partial<ServerEntry> {
  const { usage, activity, keyHistory, lastActiveTimes } = entry;
  const keyIds = new Set(keys.map(key => key.id));

  function retainRows<Value>(map: ReadonlyMap<string, Value>) {
    return filterMapKeys(map, keyId => keyIds.has(keyId));
  }

  return {
    usage: usage && { ...usage, usedBytesByKeyId: retainRows(usage.usedBytesByKeyId) },
    activity: activity && { ...activity, activeKeyById: retainRows(activity.activeKeyById) },
    keyHistory: keyHistory && {
      ...keyHistory,
      totalsByKeyId: retainRows(keyHistory.totalsByKeyId),
    },
    lastActiveTimes: retainRows(lastActiveTimes),
  };
}

/** Discards the stored pre-pause limit of every key for which `isPaused` returns false. */
export function retainPauseRecords(
  store: AppStore,
  serverId: string,
  isPaused: (keyId: string) => boolean,
): void {
  const records = getEntry(store, serverId)?.server.limitBytesBeforePause ?? new Map();
  const limitBytesBeforePause = filterMapKeys<string, number | null>(records, isPaused);
  if (limitBytesBeforePause !== records) {
    updateServer(store, serverId, () => ({ limitBytesBeforePause }));
  }
}

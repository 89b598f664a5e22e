import { isKeyPaused, PAUSED_LIMIT_BYTES, type AccessKey } from '../domain/accessKey';
import { CANCELLED, createFailure, createSuccess, mapResult, type Result } from '../domain/result';
import type { ManagementApi } from '../services/managementApi';
import type { AppStore } from './appStore';
import { getEntry, updateEntry, updateServer } from './entries';
import { retainKeyData, retainPauseRecords } from './keyCleanup';
import { refreshKeys } from './refresh';
import { sendWrite, waitForPendingKeyList } from './requests';

export function findKey(store: AppStore, serverId: string, keyId: string): AccessKey | undefined {
  return getEntry(store, serverId)?.keys?.find(key => key.id === keyId);
}

/** Sends a write, and applies `changes` to the cached key once the server has confirmed it. */
async function writeKey(
  store: AppStore,
  serverId: string,
  changes: Partial<AccessKey> & Pick<AccessKey, 'id'>,
  call: (api: ManagementApi) => Promise<Result>,
): Promise<Result> {
  const result = await sendWrite(store, serverId, call);
  if (result.ok) {
    updateEntry(store, serverId, ({ keys }) => ({
      keys: keys && keys.map(key => (key.id === changes.id ? { ...key, ...changes } : key)),
    }));
  } else if (result.error.kind === 'keyNotFound') {
    await refreshKeys(store, serverId);
  }
  return result;
}

export function renameKey(
  store: AppStore,
  serverId: string,
  keyId: string,
  name: string,
): Promise<Result> {
  return writeKey(store, serverId, { id: keyId, name }, api => api.renameKey(keyId, name));
}

/** Sets the key's own limit. Null removes it, which makes the server default apply. */
export async function setKeyLimit(
  store: AppStore,
  serverId: string,
  keyId: string,
  limitBytes: number | null,
): Promise<Result> {
  const result = await writeKey(store, serverId, { id: keyId, limitBytes }, api =>
    api.setKeyLimit(keyId, limitBytes),
  );
  if (result.ok && limitBytes !== PAUSED_LIMIT_BYTES) {
    retainPauseRecords(store, serverId, pausedKeyId => pausedKeyId !== keyId);
  }
  return result;
}

export async function deleteKey(store: AppStore, serverId: string, keyId: string): Promise<Result> {
  const result = await sendWrite(store, serverId, api => api.deleteKey(keyId));
  return mapResult(result, () => {
    retainPauseRecords(store, serverId, pausedKeyId => pausedKeyId !== keyId);
    updateEntry(store, serverId, entry => {
      const keys = entry.keys?.filter(key => key.id !== keyId) ?? [];
      return { keys, ...retainKeyData(entry, keys) };
    });
  });
}

/** Blocks a key. Its limit is stored first, because the server forgets it with the write. */
export async function pauseKey(store: AppStore, serverId: string, keyId: string): Promise<Result> {
  await waitForPendingKeyList(store, serverId);
  const key = findKey(store, serverId, keyId);
  if (key === undefined) {
    return createFailure({ kind: 'keyNotFound' });
  }
  if (isKeyPaused(key)) {
    return createSuccess(undefined);
  }
  const saveResult = updateServer(store, serverId, server => ({
    limitBytesBeforePause: new Map(server.limitBytesBeforePause).set(keyId, key.limitBytes),
  }));
  return saveResult.ok ? setKeyLimit(store, serverId, keyId, PAUSED_LIMIT_BYTES) : saveResult;
}

/** Restores the limit that `pauseKey` stored. Callers check `canResumeKey` first. */
export async function resumeKey(store: AppStore, serverId: string, keyId: string): Promise<Result> {
  const limitBytes = getEntry(store, serverId)?.server.limitBytesBeforePause.get(keyId);
  return limitBytes === undefined ? CANCELLED : setKeyLimit(store, serverId, keyId, limitBytes);
}

import { mergeLastActiveTimes } from '../domain/activity';
import { getLongestInexpensiveWindow } from '../domain/serverLoad';
import { getWindowDurationMs } from '../domain/statistics';
import { isRecent, MINUTE_MS, SECOND_MS } from '../domain/time';
import type { AppStore } from './appStore';
import { getEntry, updateEntry } from './entries';
import { requestWindowMetrics } from './extendedMetrics';

const MIN_REQUEST_INTERVAL_MS = 15 * MINUTE_MS;

/** Loads each key's last traffic time and totals from the longest inexpensive window. */
export async function loadKeyHistory(
  store: AppStore,
  serverId: string,
  signal: AbortSignal,
): Promise<void> {
  const entry = getEntry(store, serverId);
  const startedAtMsByTask = store.connectionByServerId.get(serverId)?.startedAtMsByTask;
  const requestedAtMs = startedAtMsByTask?.get('keyHistory') ?? entry?.keyHistory?.fetchedAtMs;
  if (
    !entry?.keys?.length ||
    isRecent(requestedAtMs ?? null, MIN_REQUEST_INTERVAL_MS, Date.now())
  ) {
    return;
  }
  const window = getLongestInexpensiveWindow(entry.keys.length);
  const sinceSec = getWindowDurationMs(window) / SECOND_MS;

  startedAtMsByTask?.set('keyHistory', Date.now());
  const result = await requestWindowMetrics(store, serverId, sinceSec, signal);
  if (!result.ok) {
    if (result.error.kind === 'cancelled') {
      startedAtMsByTask?.delete('keyHistory');
    }
    return;
  }

  const fetchedAtMs = Date.now();
  updateEntry(store, serverId, ({ keys, lastActiveTimes }) => {
    const keyIds = new Set(keys?.map(key => key.id));
    const keyMetrics = result.value.keys.filter(({ keyId }) => keyIds.has(keyId));
    const totalsByKeyId = new Map(
      keyMetrics.map(({ keyId, tunnelSeconds, peakDeviceCount }) => [
        keyId,
        { tunnelSeconds, peakDeviceCount },
      ]),
    );
    return {
      keyHistory: { window, fetchedAtMs, totalsByKeyId },
      lastActiveTimes: mergeLastActiveTimes(
        lastActiveTimes,
        // The server's clock can be ahead of the device's.
        keyMetrics.map(key => [key.keyId, Math.min(key.lastTrafficAtMs ?? 0, fetchedAtMs)]),
      ),
    };
  });
}

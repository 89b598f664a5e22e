import type { ExtendedMetrics } from '../domain/metrics';
import { CANCELLED, type Result } from '../domain/result';
import { getRecentWindowSec } from '../domain/trafficDetection';
import type { ManagementApi } from '../services/managementApi';
import type { AppStore } from './appStore';
import { getEntry, updateEntry } from './entries';
import { sendRequest } from './requests';

async function requestExtendedMetrics(
  store: AppStore,
  serverId: string,
  call: (api: ManagementApi) => Promise<Result<ExtendedMetrics>>,
): Promise<Result<ExtendedMetrics>> {
  const result = await sendRequest(store, serverId, call);
  if (!result.ok && result.error.kind === 'unsupported') {
    updateEntry(store, serverId, () => ({ hasExtendedMetrics: false }));
  }
  return result;
}

export function requestRecentMetrics(
  store: AppStore,
  serverId: string,
): Promise<Result<ExtendedMetrics>> {
  const sinceSec = getRecentWindowSec(Date.now());
  return requestExtendedMetrics(store, serverId, api => api.getRecentMetrics(sinceSec));
}

/**
 * Queues a request for a long window. Concurrent ones can exhaust a small server's memory, so only
 * one is in flight at a time. A request whose `signal` is aborted while it waits is never sent.
 */
export function requestWindowMetrics(
  store: AppStore,
  serverId: string,
  sinceSec: number,
  signal: AbortSignal,
): Promise<Result<ExtendedMetrics>> {
  const connection = store.connectionByServerId.get(serverId);
  if (connection === undefined) {
    return Promise.resolve(CANCELLED);
  }
  const pendingResult = connection.windowQueue.then(() =>
    signal.aborted || !getEntry(store, serverId)?.hasExtendedMetrics
      ? CANCELLED
      : requestExtendedMetrics(store, serverId, api => api.getWindowMetrics(sinceSec)),
  );
  connection.windowQueue = pendingResult;
  return pendingResult;
}

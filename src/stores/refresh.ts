import { shallow } from 'zustand/shallow';
import { isKeyPaused, reconcileKeys, type AccessKey } from '../domain/accessKey';
import { CANCELLED, mapResult, type Result } from '../domain/result';
import type { ServerInfo } from '../domain/server';
import { isRecent, MINUTE_MS } from '../domain/time';
import { resolveUsage, type UsageSample } from '../domain/usage';
import type { AppStore } from './appStore';
import { getEntry, isServerAvailable, updateEntry, updateServer } from './entries';
import { retainKeyData, retainPauseRecords } from './keyCleanup';
import { getInlineError, sendRequest, sendStateRead, shareRead } from './requests';
import type { ServerEntry } from './state';

/** A newly listed key that is absent from an older sample has unknown usage, not 0 B. */
const MAX_USAGE_SAMPLE_AGE_MS = MINUTE_MS;

function applyServerInfo(store: AppStore, serverId: string, info: ServerInfo): void {
  const previousInfo = getEntry(store, serverId)?.server.info;
  if (!shallow(previousInfo, info)) {
    updateServer(store, serverId, () => ({ info }));
  }
  if (previousInfo?.version !== info.version) {
    updateEntry(store, serverId, () => ({ hasExtendedMetrics: true }));
  }
}

export function refreshServerInfo(store: AppStore, serverId: string): Promise<Result> {
  return shareRead(store, serverId, 'info', async () => {
    const result = await sendStateRead(store, serverId, api => api.getServerInfo());
    return mapResult(result, info => applyServerInfo(store, serverId, info));
  });
}

function getKeyListChanges(
  entry: ServerEntry,
  fetchedKeys: readonly AccessKey[],
  sample: UsageSample | null,
): Partial<ServerEntry> {
  const nowMs = Date.now();
  const keys = reconcileKeys(entry.keys ?? [], fetchedKeys);
  const changes = { keys, keysFetchedAtMs: nowMs, keysError: null };
  if (keys === entry.keys) {
    return changes;
  }
  // Usage is requested in parallel with the keys and can arrive first.
  const canUseSample = sample && isRecent(sample.sampledAtMs, MAX_USAGE_SAMPLE_AGE_MS, nowMs);
  const usage = canUseSample ? resolveUsage(sample, keys) : entry.usage;
  return { ...changes, ...retainKeyData({ ...entry, usage }, keys) };
}

export function refreshKeys(store: AppStore, serverId: string): Promise<Result> {
  return shareRead(store, serverId, 'keys', async connection => {
    const result = await sendStateRead(store, serverId, api => api.listKeys());
    // A discarded first list would leave nothing to show.
    if (result === CANCELLED && getEntry(store, serverId)?.keys === null) {
      return refreshKeys(store, serverId);
    }
    if (!result.ok) {
      updateEntry(store, serverId, () => ({ keysError: getInlineError(store, serverId, result) }));
    }
    return mapResult(result, keys => {
      updateEntry(store, serverId, entry =>
        getKeyListChanges(entry, keys, connection.latestUsageSample),
      );
      // A pause that is still in flight has its record already, but not yet its limit of 0.
      if (connection.pendingWriteCount === 0) {
        const pausedKeyIds = new Set(keys.filter(isKeyPaused).map(key => key.id));
        retainPauseRecords(store, serverId, keyId => pausedKeyIds.has(keyId));
      }
    });
  });
}

export function refreshUsage(store: AppStore, serverId: string): Promise<Result> {
  return shareRead(store, serverId, 'usage', async connection => {
    const startedAtMs = Date.now();
    updateEntry(store, serverId, () => ({ isUsageLoading: true }));
    const result = await sendRequest(store, serverId, api => api.getUsage());
    connection.usageDurationMs = Date.now() - startedAtMs;
    updateEntry(store, serverId, () => ({
      isUsageLoading: false,
      usageError: getInlineError(store, serverId, result),
    }));
    return mapResult(result, bytesByKeyId => {
      const sample = { sampledAtMs: startedAtMs, bytesByKeyId };
      connection.latestUsageSample = sample;
      updateEntry(store, serverId, entry => ({ usage: resolveUsage(sample, entry.keys ?? []) }));
    });
  });
}

/** Reloads info, keys and usage in parallel. A failed server must answer one cheap request first. */
export async function refreshServer(store: AppStore, serverId: string): Promise<void> {
  const startedAtMsByTask = store.connectionByServerId.get(serverId)?.startedAtMsByTask;
  const isRecovering = !isServerAvailable(store.getState(), serverId);
  startedAtMsByTask?.set('refresh', Date.now());
  const pendingInfo = refreshServerInfo(store, serverId);
  if (isRecovering) {
    startedAtMsByTask?.set('recovery', Date.now());
    await pendingInfo;
  }
  if (isServerAvailable(store.getState(), serverId)) {
    await Promise.all([pendingInfo, refreshUsage(store, serverId), refreshKeys(store, serverId)]);
  }
}

async function checkServer(store: AppStore, serverId: string, maxAgeMs: number): Promise<void> {
  const startedAtMsByTask = store.connectionByServerId.get(serverId)?.startedAtMsByTask;
  const isCheckRecent = isRecent(startedAtMsByTask?.get('check') ?? null, maxAgeMs, Date.now());
  if (isCheckRecent && getEntry(store, serverId)?.status === 'ok') {
    return;
  }
  startedAtMsByTask?.set('check', Date.now());
  await Promise.all([refreshServerInfo(store, serverId), refreshKeys(store, serverId)]);
}

/**
 * Checks all servers in parallel, with inexpensive requests only. It skips a reachable server that
 * was checked within `maxAgeMs`.
 */
export async function checkServers(store: AppStore, maxAgeMs: number): Promise<void> {
  const serverIds = Array.from(store.getState().entryByServerId.keys());
  await Promise.all(serverIds.map(serverId => checkServer(store, serverId, maxAgeMs)));
}

import { getRefreshIntervalMs } from '../domain/serverLoad';
import { isRecent, SECOND_MS } from '../domain/time';
import { ACTIVITY_POLL_INTERVAL_MS } from '../domain/trafficDetection';
import { pollActivity } from './activityPolling';
import type { AppStore } from './appStore';
import { refreshKeys, refreshServer, refreshServerInfo, refreshUsage } from './refresh';
import { schedulePeriodicTask } from './scheduler';

const RECOVERY_INTERVAL_MS = 30 * SECOND_MS;

/** Starts background work for one server, which continues until `signal` is aborted. */
export type ServerMonitor = (store: AppStore, serverId: string, signal: AbortSignal) => unknown;

export const monitorKeys: ServerMonitor = (store, serverId, signal) => {
  schedulePeriodicTask(store, serverId, signal, {
    name: 'refresh',
    getIntervalMs: connection => getRefreshIntervalMs(connection.usageDurationMs),
    run({ polledUsageSamples }) {
      void refreshServerInfo(store, serverId);
      // Under the usage growth rule, the activity poll already refreshes usage.
      const polledAtMs = polledUsageSamples.at(-1)?.sampledAtMs ?? null;
      if (!isRecent(polledAtMs, 2 * ACTIVITY_POLL_INTERVAL_MS, Date.now())) {
        void refreshUsage(store, serverId);
      }
      void refreshKeys(store, serverId);
    },
  });
};

export const monitorActivity: ServerMonitor = (store, serverId, signal) => {
  schedulePeriodicTask(store, serverId, signal, {
    name: 'activity',
    getIntervalMs: () => ACTIVITY_POLL_INTERVAL_MS,
    run: () => void pollActivity(store, serverId),
  });
};

/** Retries a failed server, to recover from a brief outage or a captive portal. */
export const monitorRecovery: ServerMonitor = (store, serverId, signal) => {
  schedulePeriodicTask(store, serverId, signal, {
    name: 'recovery',
    getIntervalMs: () => RECOVERY_INTERVAL_MS,
    run: () => void refreshServer(store, serverId),
  });
};

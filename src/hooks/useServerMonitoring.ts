import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useMemo } from 'react';
import {
  isActivityPollExpensive,
  selectActivityRule,
  type ActivityRule,
} from '../domain/trafficDetection';
import { loadKeyHistory } from '../stores/keyHistory';
import {
  monitorActivity,
  monitorKeys,
  monitorRecovery,
  type ServerMonitor,
} from '../stores/monitoring';
import { refreshServer } from '../stores/refresh';
import {
  useAppState,
  useAppStore,
  useIsServerAvailable,
  useKeyCount,
  useServerState,
} from './useAppState';

export function useCanUseNetwork(): boolean {
  return useAppState(state => state.isOnline && state.isForeground);
}

/** True while the calling screen is visible and its server can be reached. */
export function useCanPoll(serverId: string): boolean {
  const isFocused = useIsFocused();
  const canUseNetwork = useCanUseNetwork();
  const isAvailable = useIsServerAvailable(serverId);
  return isFocused && canUseNetwork && isAvailable;
}

export function useActivityRule(serverId: string): ActivityRule {
  const keys = useServerState(serverId, entry => entry.keys);
  const hasExtendedMetrics = useServerState(serverId, entry => entry.hasExtendedMetrics);
  return useMemo(
    () => selectActivityRule(hasExtendedMetrics, keys ?? []),
    [hasExtendedMetrics, keys],
  );
}

export function useIsActivityPollExpensive(serverId: string): boolean {
  return isActivityPollExpensive(useActivityRule(serverId), useKeyCount(serverId) ?? 0);
}

function useMonitor(serverId: string, monitor: ServerMonitor, isEnabled: boolean): void {
  const store = useAppStore();
  useEffect(() => {
    if (isEnabled) {
      const controller = new AbortController();
      monitor(store, serverId, controller.signal);
      return () => controller.abort();
    }
  }, [store, serverId, monitor, isEnabled]);
}

/** Refreshes the open server on opening, foreground and reconnect, and retries it after a failure. */
export function useServerRefresh(serverId: string): void {
  const store = useAppStore();
  const canUseNetwork = useCanUseNetwork();
  const isAvailable = useIsServerAvailable(serverId);
  const configuration = useServerState(serverId, entry => entry.server.configuration);

  // A layout effect runs before the monitors of the tabs, which then count from this refresh.
  useLayoutEffect(() => {
    if (canUseNetwork) {
      void refreshServer(store, serverId);
    }
  }, [store, serverId, canUseNetwork, configuration]);
  useMonitor(serverId, monitorRecovery, canUseNetwork && !isAvailable);
}

/** Keeps keys, usage and activity current while the calling screen is visible. */
export function useKeyPolling(serverId: string, { allowsExpensivePoll = false } = {}): void {
  const canPoll = useCanPoll(serverId);
  const hasKeys = useServerState(serverId, entry => Boolean(entry.keys?.length));
  const isPollExpensive = useIsActivityPollExpensive(serverId);

  useMonitor(serverId, monitorKeys, canPoll);
  useMonitor(
    serverId,
    monitorActivity,
    canPoll && hasKeys && (allowsExpensivePoll || !isPollExpensive),
  );
  useMonitor(serverId, loadKeyHistory, canPoll && hasKeys);
}

import { useCallback, useEffect, useRef } from 'react';
import type { StatisticsWindow } from '../../domain/metrics';
import { isWindowInexpensive } from '../../domain/serverLoad';
import { MINUTE_MS } from '../../domain/time';
import { useAppStore, useIsServerAvailable, useServerState } from '../../hooks/useAppState';
import { useCanPoll } from '../../hooks/useServerMonitoring';
import { refreshServer } from '../../stores/refresh';
import {
  loadInexpensiveWindow,
  loadSeries,
  loadTotals,
  type StatisticsRequest,
} from '../../stores/statistics';

/** A window that is opened again after this time is reloaded behind its previous values. */
const MAX_WINDOW_AGE_MS = 5 * MINUTE_MS;

export type WindowStatisticsModel = ReturnType<typeof useWindowStatistics>;

/** Loads the visible window if that is inexpensive, and stops loading when the user leaves it. */
export function useWindowStatistics(serverId: string, window: StatisticsWindow, keyCount: number) {
  const store = useAppStore();
  const canPoll = useCanPoll(serverId);
  const isAvailable = useIsServerAvailable(serverId);
  const statistics = useServerState(serverId, entry => entry.statistics[window]);
  const controllerRef = useRef<AbortController | null>(null);

  /** Aborts the previous load, so that the requests of two loads never interleave. */
  const startRequest = useCallback((): StatisticsRequest => {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    return { serverId, window, signal: controllerRef.current.signal };
  }, [serverId, window]);

  useEffect(() => {
    if (canPoll) {
      void loadInexpensiveWindow(store, startRequest(), MAX_WINDOW_AGE_MS);
      return () => controllerRef.current?.abort();
    }
  }, [store, startRequest, canPoll]);

  return {
    ...statistics,
    window,
    isAvailable,
    isExpensive: !isWindowInexpensive(window, keyCount),
    requestTotals: () => void loadTotals(store, startRequest()),
    requestSeries: () => void loadSeries(store, startRequest()),
    /** Sends nothing for an expensive window, which loads only from its buttons. */
    refreshWindow: () =>
      isAvailable
        ? loadInexpensiveWindow(store, startRequest(), 0)
        : refreshServer(store, serverId),
  };
}

import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useFormatter } from './useFormatter';

/** A timer can fire slightly before the wall clock reaches its deadline. */
const TIMER_TOLERANCE_MS = 50;

/** Returns the current time, and renders the caller again every `intervalMs`. */
export function useNowMs(intervalMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return nowMs;
}

/** Returns "2 h ago", and keeps it current to within `resolutionMs`. */
export function useTimeAgo(timestampMs: number, resolutionMs: number): string {
  const { formatTimeAgo } = useFormatter();
  return formatTimeAgo(useNowMs(resolutionMs) - timestampMs, resolutionMs);
}

/** Renders the caller again once, when `deadlineMs` passes. */
export function useHasExpired(deadlineMs: number): boolean {
  const subscribe = useCallback(
    (onExpiry: () => void) => {
      const timer = setTimeout(onExpiry, Math.max(0, deadlineMs - Date.now()) + TIMER_TOLERANCE_MS);
      return () => clearTimeout(timer);
    },
    [deadlineMs],
  );
  return useSyncExternalStore(subscribe, () => Date.now() >= deadlineMs);
}

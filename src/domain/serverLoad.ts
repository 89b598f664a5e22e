import { WINDOW_DAY_COUNTS, STATISTICS_WINDOWS, type StatisticsWindow } from './metrics';
import { MINUTE_MS } from './time';

/** The server's cost for a metrics window grows with the number of keys times the number of days. */
const MAX_INEXPENSIVE_KEY_DAYS = 750;

const MIN_REFRESH_INTERVAL_MS = MINUTE_MS;
const MAX_REFRESH_INTERVAL_MS = 5 * MINUTE_MS;
/** Keeps usage queries at about 1% of one server core. */
const REFRESH_INTERVAL_FACTOR = 100;

export function isWindowInexpensive(window: StatisticsWindow, keyCount: number): boolean {
  return window === '24h' || keyCount * WINDOW_DAY_COUNTS[window] <= MAX_INEXPENSIVE_KEY_DAYS;
}

export function getLongestInexpensiveWindow(keyCount: number): StatisticsWindow {
  return STATISTICS_WINDOWS.filter(window => isWindowInexpensive(window, keyCount)).at(-1) ?? '24h';
}

/** Returns the time between automatic refreshes, given the last usage request's duration. */
export function getRefreshIntervalMs(usageDurationMs: number): number {
  const intervalMs = Math.max(MIN_REFRESH_INTERVAL_MS, usageDurationMs * REFRESH_INTERVAL_FACTOR);
  return Math.min(intervalMs, MAX_REFRESH_INTERVAL_MS);
}

import { getLongestInexpensiveWindow, getRefreshIntervalMs } from './serverLoad';

it.each([
  [25, '30d'],
  [26, '7d'],
  [107, '7d'],
  [108, '24h'],
  [2000, '24h'],
])('allows %d keys a window of up to %s', (keyCount, expectedWindow) => {
  expect(getLongestInexpensiveWindow(keyCount)).toBe(expectedWindow);
});

it.each([
  [100, 60_000],
  [2000, 200_000],
  [9000, 300_000],
])('follows a usage request of %d ms with a refresh after %d ms', (durationMs, expectedMs) => {
  expect(getRefreshIntervalMs(durationMs)).toBe(expectedMs);
});

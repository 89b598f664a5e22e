/**
 * The server has no time series. It reports totals since a given time, so the traffic of one
 * bucket is the difference between the totals of two nested windows.
 */
import type { StatisticsWindow } from './metrics';
import { getWindowDurationMs } from './statistics';
import { SECOND_MS } from './time';

export const BITS_PER_BYTE = 8;

/** The average bandwidth of one bucket. */
export interface BandwidthPoint {
  startMs: number;
  endMs: number;
  bitsPerSecond: number;
}

/** Shorter buckets are dominated by the server's extrapolation error. */
export const BUCKET_COUNTS: Record<StatisticsWindow, number> = { '24h': 8, '7d': 7, '30d': 6 };

const CACHE_BUST_STEP_MS = 10 * SECOND_MS;
const CACHE_BUST_STEP_COUNT = 45;
/** The share of a bucket by which the totals of one series may differ in age. */
const MAX_SKEW_RATIO = 0.01;

function getBucketDurationMs(window: StatisticsWindow): number {
  return getWindowDurationMs(window) / BUCKET_COUNTS[window];
}

/**
 * Returns the `since` value that covers the latest `bucketCount` buckets. All values of one load
 * share an offset that is derived from `loadedAtMs`: the server caches each value for five minutes,
 * and a cached total subtracted from a fresh one gives a false bucket.
 */
export function getNestedWindowSec(
  window: StatisticsWindow,
  bucketCount: number,
  loadedAtMs: number,
): number {
  const offsetSec = 1 + (Math.floor(loadedAtMs / CACHE_BUST_STEP_MS) % CACHE_BUST_STEP_COUNT);
  return (bucketCount * getBucketDurationMs(window)) / SECOND_MS + offsetSec;
}

/** Returns the age up to which a window's total can be combined with newly requested buckets. */
export function getMaxSkewMs(window: StatisticsWindow): number {
  return getBucketDurationMs(window) * MAX_SKEW_RATIO;
}

/** Converts the totals of the nested windows, shortest first, to points in chronological order. */
export function createBandwidthSeries(
  window: StatisticsWindow,
  nestedTotalsBytes: readonly number[],
  loadedAtMs: number,
): BandwidthPoint[] {
  const bucketDurationMs = getBucketDurationMs(window);
  const points = nestedTotalsBytes.map((totalBytes, index) => {
    const bucketBytes = Math.max(0, totalBytes - (nestedTotalsBytes[index - 1] ?? 0));
    // Only the latest bucket contains the offset.
    const durationSec =
      index === 0 ? getNestedWindowSec(window, 1, loadedAtMs) : bucketDurationMs / SECOND_MS;
    const endMs = loadedAtMs - index * bucketDurationMs;
    return {
      startMs: endMs - bucketDurationMs,
      endMs,
      bitsPerSecond: (bucketBytes * BITS_PER_BYTE) / durationSec,
    };
  });
  return points.reverse();
}

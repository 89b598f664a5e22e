import type { KeyMetrics, StatisticsWindow } from './metrics';
import { SECOND_MS } from './time';
import { SCRAPE_PERIOD_MS, type DetectedTraffic } from './trafficDetection';

interface ActiveKey {
  /** The time of the last poll that showed traffic. */
  trafficAtMs: number;
  recentBytes: number;
}

/** The keys that were active at one poll. */
export interface ActivitySnapshot {
  polledAtMs: number;
  activeKeyById: ReadonlyMap<string, ActiveKey>;
}

/** The time of the last known traffic, by key id. */
export type LastActiveTimes = ReadonlyMap<string, number>;

/** Per-key totals over one statistics window. */
export interface KeyHistory {
  window: StatisticsWindow;
  fetchedAtMs: number;
  totalsByKeyId: ReadonlyMap<string, Pick<KeyMetrics, 'tunnelSeconds' | 'peakDeviceCount'>>;
}

/**
 * Applies one poll. Detection already looks back one scrape period, so a key without traffic stays
 * active only for the remainder of `activeThresholdSec`.
 */
export function createActivitySnapshot(
  previous: ActivitySnapshot | null,
  traffic: DetectedTraffic,
  polledAtMs: number,
  activeThresholdSec: number,
): ActivitySnapshot {
  const gracePeriodMs = activeThresholdSec * SECOND_MS - SCRAPE_PERIOD_MS;
  const activeKeyById = new Map<string, ActiveKey>();
  previous?.activeKeyById.forEach(({ trafficAtMs }, keyId) => {
    if (polledAtMs - trafficAtMs <= gracePeriodMs) {
      activeKeyById.set(keyId, { trafficAtMs, recentBytes: 0 });
    }
  });
  traffic.forEach((recentBytes, keyId) => {
    activeKeyById.set(keyId, { trafficAtMs: polledAtMs, recentBytes });
  });
  return { polledAtMs, activeKeyById };
}

/** Returns the time from which `snapshot` is too old to show any key as active. */
export function getSnapshotExpiryMs(
  snapshot: ActivitySnapshot,
  activeThresholdSec: number,
): number {
  return snapshot.polledAtMs + 2 * activeThresholdSec * SECOND_MS;
}

/** Keeps the later time for each key. Returns `times` itself when no observation is later. */
export function mergeLastActiveTimes(
  times: LastActiveTimes,
  observations: readonly (readonly [keyId: string, activeAtMs: number])[],
): LastActiveTimes {
  const laterObservations = observations.filter(
    ([keyId, activeAtMs]) => activeAtMs > (times.get(keyId) ?? 0),
  );
  if (laterObservations.length === 0) {
    return times;
  }
  const mergedTimes = new Map(times);
  laterObservations.forEach(([keyId, activeAtMs]) => mergedTimes.set(keyId, activeAtMs));
  return mergedTimes;
}

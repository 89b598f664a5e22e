import {
  WINDOW_DAY_COUNTS,
  type BandwidthReading,
  type ExtendedMetrics,
  type LocationTraffic,
  type StatisticsWindow,
} from './metrics';
import { DAY_MS, MINUTE_MS } from './time';

export interface WindowTotals {
  fetchedAtMs: number;
  bytesTransferred: number;
  tunnelSeconds: number;
  currentBitsPerSecond: number;
  peakBandwidth: BandwidthReading;
  /** One entry for each country, largest first. */
  locations: readonly LocationTraffic[];
}

/** An idle server keeps reporting its last bandwidth reading, which can be hours old. */
const MAX_CURRENT_BANDWIDTH_AGE_MS = 10 * MINUTE_MS;

export function getWindowDurationMs(window: StatisticsWindow): number {
  return WINDOW_DAY_COUNTS[window] * DAY_MS;
}

function getCurrentBitsPerSecond(reading: BandwidthReading, nowMs: number): number {
  const ageMs = nowMs - (reading.measuredAtMs ?? 0);
  return ageMs > MAX_CURRENT_BANDWIDTH_AGE_MS ? 0 : reading.bitsPerSecond;
}

function sumByCountry(locations: readonly LocationTraffic[]): LocationTraffic[] {
  const bytesByCountry = new Map<string | null, number>();
  for (const { countryCode, bytes } of locations) {
    bytesByCountry.set(countryCode, (bytesByCountry.get(countryCode) ?? 0) + bytes);
  }
  return Array.from(bytesByCountry, ([countryCode, bytes]) => ({ countryCode, bytes }))
    .filter(location => location.bytes > 0)
    .sort((first, second) => second.bytes - first.bytes);
}

export function createWindowTotals(metrics: ExtendedMetrics, fetchedAtMs: number): WindowTotals {
  return {
    fetchedAtMs,
    bytesTransferred: metrics.bytesTransferred,
    tunnelSeconds: metrics.tunnelSeconds,
    currentBitsPerSecond: getCurrentBitsPerSecond(metrics.currentBandwidth, fetchedAtMs),
    peakBandwidth: metrics.peakBandwidth,
    locations: sumByCountry(metrics.locations),
  };
}

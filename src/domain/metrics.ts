export const STATISTICS_WINDOWS = ['24h', '7d', '30d'] as const;
export type StatisticsWindow = (typeof STATISTICS_WINDOWS)[number];

export const WINDOW_DAY_COUNTS: Record<StatisticsWindow, number> = { '24h': 1, '7d': 7, '30d': 30 };

export interface KeyMetrics {
  keyId: string;
  bytes: number;
  tunnelSeconds: number;
  lastTrafficAtMs: number | null;
  peakDeviceCount: number;
}

export interface LocationTraffic {
  /** An ISO 3166-1 alpha-2 code, or null when the location is unknown. */
  countryCode: string | null;
  bytes: number;
}

export interface BandwidthReading {
  bitsPerSecond: number;
  measuredAtMs: number | null;
}

/** One response of the extended metrics endpoint, which servers have since version 1.12. */
export interface ExtendedMetrics {
  bytesTransferred: number;
  tunnelSeconds: number;
  currentBandwidth: BandwidthReading;
  peakBandwidth: BandwidthReading;
  /** One entry for each country and network operator. */
  locations: readonly LocationTraffic[];
  keys: readonly KeyMetrics[];
}

/** Extended metrics apply `parseInt` to key ids, which only preserves ids of this form. */
export function isPlainIntegerId(keyId: string): boolean {
  return /^(?:0|[1-9]\d{0,14})$/.test(keyId);
}

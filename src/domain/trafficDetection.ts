import type { AccessKey } from './accessKey';
import { sumValues } from './collections';
import { isPlainIntegerId, type KeyMetrics } from './metrics';
import { SECOND_MS } from './time';
import type { UsageSample } from './usage';

/** Must divide the scrape period: the usage growth rule compares samples one period apart. */
export const ACTIVITY_POLL_INTERVAL_MS = 15 * SECOND_MS;
/** The server reads its traffic counters once in this period. */
export const SCRAPE_PERIOD_MS = 60 * SECOND_MS;

export type ActivityRule = 'recentTraffic' | 'usageGrowth';

/** The recent byte count of every key that has traffic, by key id. A count can be 0. */
export type DetectedTraffic = ReadonlyMap<string, number>;

export function selectActivityRule(
  hasExtendedMetrics: boolean,
  keys: readonly AccessKey[],
): ActivityRule {
  return hasExtendedMetrics && keys.every(key => isPlainIntegerId(key.id))
    ? 'recentTraffic'
    : 'usageGrowth';
}

const MAX_INEXPENSIVE_USAGE_POLL_KEY_COUNT = 25;

/** An expensive poll runs only on the Activity tab. */
export function isActivityPollExpensive(rule: ActivityRule, keyCount: number): boolean {
  return rule === 'usageGrowth' && keyCount > MAX_INEXPENSIVE_USAGE_POLL_KEY_COUNT;
}

/** Always contains two scrapes, which the server needs to compute a difference. */
const RECENT_WINDOW_SEC = 125;
/** 22 polls take longer than the five minutes for which the server caches each `since` value. */
const CACHE_BUST_POLL_COUNT = 22;

export function getRecentWindowSec(nowMs: number): number {
  return (
    RECENT_WINDOW_SEC + (Math.floor(nowMs / ACTIVITY_POLL_INTERVAL_MS) % CACHE_BUST_POLL_COUNT)
  );
}

/** Tunnel time counts as traffic because TCP bytes are reported only when a connection closes. */
export function detectRecentTraffic(
  keys: readonly Pick<KeyMetrics, 'keyId' | 'bytes' | 'tunnelSeconds'>[],
): DetectedTraffic {
  const keysWithTraffic = keys.filter(key => key.bytes > 0 || key.tunnelSeconds > 0);
  return new Map(keysWithTraffic.map(key => [key.keyId, key.bytes]));
}

/** The rule is evaluated on two consecutive polls, with five samples each. */
export const USAGE_GROWTH_SAMPLE_COUNT = 6;
const SCRAPE_PERIOD_TOLERANCE_MS = 5 * SECOND_MS;
const SAWTOOTH_NOISE_RATIO = 1 / 4;
const RELATIVE_NOISE_RATIO = 1e-8;
const MIN_NOISE_BYTES = 100;

function spansScrapePeriod(samples: readonly UsageSample[]): boolean {
  const timestamps = samples.map(sample => sample.sampledAtMs);
  const spanMs = Math.max(...timestamps) - Math.min(...timestamps);
  return Math.abs(spanMs - SCRAPE_PERIOD_MS) <= SCRAPE_PERIOD_TOLERANCE_MS;
}

/**
 * Returns a key's growth over `samples`, or 0 when it is within the noise. The server extrapolates
 * usage between scrapes, so an idle key moves in a sawtooth that sums to about 0 over one period.
 */
function getGrowthBytes(samples: readonly UsageSample[], keyId: string): number {
  const byteCounts = samples.map(sample => sample.bytesByKeyId.get(keyId) ?? 0);
  const deltas = byteCounts.slice(1).map((bytes, index) => bytes - (byteCounts[index] ?? 0));
  const noiseBytes = Math.max(
    -Math.min(...deltas) * SAWTOOTH_NOISE_RATIO,
    (byteCounts.at(-1) ?? 0) * RELATIVE_NOISE_RATIO + MIN_NOISE_BYTES,
  );
  const growthBytes = sumValues(deltas);
  return growthBytes > noiseBytes ? growthBytes : 0;
}

/** Evaluates the latest of `samples`. Returns null when they are too few or unevenly spaced. */
export function detectUsageGrowth(samples: readonly UsageSample[]): DetectedTraffic | null {
  const previousSamples = samples.slice(-USAGE_GROWTH_SAMPLE_COUNT, -1);
  const currentSamples = samples.slice(1 - USAGE_GROWTH_SAMPLE_COUNT);
  if (
    samples.length < USAGE_GROWTH_SAMPLE_COUNT ||
    !spansScrapePeriod(previousSamples) ||
    !spansScrapePeriod(currentSamples)
  ) {
    return null;
  }
  const traffic = new Map<string, number>();
  for (const keyId of samples.at(-1)?.bytesByKeyId.keys() ?? []) {
    const growthBytes = getGrowthBytes(currentSamples, keyId);
    if (growthBytes > 0 && getGrowthBytes(previousSamples, keyId) > 0) {
      traffic.set(keyId, growthBytes);
    }
  }
  return traffic;
}

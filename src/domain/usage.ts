import type { AccessKey } from './accessKey';
import { sumValues } from './collections';

/** One response of the usage endpoint: rolling 30-day totals, including those of deleted keys. */
export interface UsageSample {
  sampledAtMs: number;
  /** A key without traffic is absent. */
  bytesByKeyId: ReadonlyMap<string, number>;
}

export interface Usage {
  fetchedAtMs: number;
  /** Traffic of the whole server, including that of deleted keys. */
  totalBytes: number;
  /** A key is absent when its usage is unknown, for example when it is newer than the sample. */
  usedBytesByKeyId: ReadonlyMap<string, number>;
}

/** Assigns usage to `keys`, which must have existed when `sample` was taken. */
export function resolveUsage(sample: UsageSample, keys: readonly AccessKey[]): Usage {
  return {
    fetchedAtMs: sample.sampledAtMs,
    totalBytes: sumValues(sample.bytesByKeyId.values()),
    usedBytesByKeyId: new Map(keys.map(key => [key.id, sample.bytesByKeyId.get(key.id) ?? 0])),
  };
}

export interface UsageShare {
  /** Null for the combined traffic of deleted keys. */
  accessKey: AccessKey | null;
  bytes: number;
}

/** Splits the server's total among the keys with known usage, largest first. */
export function getUsageBreakdown(keys: readonly AccessKey[], usage: Usage): UsageShare[] {
  const shares = keys.flatMap((accessKey): UsageShare[] => {
    const bytes = usage.usedBytesByKeyId.get(accessKey.id);
    return bytes === undefined ? [] : [{ accessKey, bytes }];
  });
  const deletedKeyBytes = usage.totalBytes - sumValues(shares.map(share => share.bytes));
  if (deletedKeyBytes > 0) {
    shares.push({ accessKey: null, bytes: deletedKeyBytes });
  }
  return shares.sort((first, second) => second.bytes - first.bytes);
}

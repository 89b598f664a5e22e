import type { AccessKey } from './accessKey';
import type { ActivitySnapshot, LastActiveTimes } from './activity';
import { getEffectiveLimitBytes, getLimitState, type LimitState } from './limits';
import type { Usage } from './usage';

/** Everything that a list row shows. Its fields change only when the row's appearance can. */
export interface KeySummary {
  accessKey: AccessKey;
  /** Null when unknown. */
  usedBytes: number | null;
  effectiveLimitBytes: number | null;
  limitState: LimitState;
  isActive: boolean;
  /** Null when unknown, and while the key is active. */
  idleSinceMs: number | null;
}

export interface KeySummarySources {
  defaultLimitBytes: number | null;
  usage: Usage | null;
  activity: ActivitySnapshot | null;
  lastActiveTimes: LastActiveTimes;
}

export function summarizeKey(accessKey: AccessKey, sources: KeySummarySources): KeySummary {
  const usedBytes = sources.usage?.usedBytesByKeyId.get(accessKey.id) ?? null;
  const isActive = sources.activity?.activeKeyById.has(accessKey.id) ?? false;
  return {
    accessKey,
    usedBytes,
    effectiveLimitBytes: getEffectiveLimitBytes(accessKey, sources.defaultLimitBytes),
    limitState: getLimitState(accessKey, sources.defaultLimitBytes, usedBytes),
    isActive,
    idleSinceMs: isActive ? null : (sources.lastActiveTimes.get(accessKey.id) ?? null),
  };
}

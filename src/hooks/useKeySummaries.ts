import { useMemo } from 'react';
import { getSnapshotExpiryMs, type ActivitySnapshot } from '../domain/activity';
import { summarizeKey, type KeySummary, type KeySummarySources } from '../domain/keySummary';
import { sortKeys } from '../domain/keySort';
import type { KeySortOrder } from '../domain/settings';
import { useAppState, useDefaultLimitBytes, useServerState } from './useAppState';
import { useHasExpired } from './useClock';

/** Returns the latest activity poll, or null when there is none that is recent enough to show. */
export function useCurrentActivity(serverId: string): ActivitySnapshot | null {
  const activity = useServerState(serverId, entry => entry.activity);
  const activeThresholdSec = useAppState(state => state.settings.activeThresholdSec);
  const hasExpired = useHasExpired(
    activity ? getSnapshotExpiryMs(activity, activeThresholdSec) : 0,
  );
  return hasExpired ? null : activity;
}

export function useKeySummarySources(serverId: string): KeySummarySources {
  const defaultLimitBytes = useDefaultLimitBytes(serverId);
  const usage = useServerState(serverId, entry => entry.usage);
  const lastActiveTimes = useServerState(serverId, entry => entry.lastActiveTimes);
  const activity = useCurrentActivity(serverId);
  return useMemo(
    () => ({ defaultLimitBytes, usage, lastActiveTimes, activity }),
    [defaultLimitBytes, usage, lastActiveTimes, activity],
  );
}

export function useKeySummaries(serverId: string, order: KeySortOrder): readonly KeySummary[] {
  const keys = useServerState(serverId, entry => entry.keys);
  const sources = useKeySummarySources(serverId);
  return useMemo(
    () => sortKeys(keys?.map(key => summarizeKey(key, sources)) ?? [], order),
    [keys, sources, order],
  );
}

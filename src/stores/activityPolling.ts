import { createActivitySnapshot, mergeLastActiveTimes } from '../domain/activity';
import { CANCELLED, mapResult, type Result } from '../domain/result';
import {
  detectRecentTraffic,
  detectUsageGrowth,
  selectActivityRule,
  USAGE_GROWTH_SAMPLE_COUNT,
  type ActivityRule,
  type DetectedTraffic,
} from '../domain/trafficDetection';
import type { AppStore } from './appStore';
import type { ServerConnection } from './connection';
import { getEntry, isServerAvailable, updateEntry } from './entries';
import { requestRecentMetrics } from './extendedMetrics';
import { refreshServer, refreshUsage } from './refresh';
import { getInlineError, shareRead } from './requests';

function getActivityRule(store: AppStore, serverId: string): ActivityRule {
  const entry = getEntry(store, serverId);
  return selectActivityRule(entry?.hasExtendedMetrics ?? false, entry?.keys ?? []);
}

async function pollRecentTraffic(
  store: AppStore,
  serverId: string,
): Promise<Result<DetectedTraffic>> {
  const result = await requestRecentMetrics(store, serverId);
  if (!result.ok && result.error.kind === 'unsupported') {
    // This is not an error to show: the next poll uses the usage growth rule.
    return CANCELLED;
  }
  return mapResult(result, metrics => detectRecentTraffic(metrics.keys));
}

async function pollUsageGrowth(
  store: AppStore,
  serverId: string,
  connection: ServerConnection,
): Promise<Result<DetectedTraffic | null>> {
  return mapResult(await refreshUsage(store, serverId), () => {
    connection.polledUsageSamples = connection.polledUsageSamples
      .concat(connection.latestUsageSample ?? [])
      .slice(-USAGE_GROWTH_SAMPLE_COUNT);
    return detectUsageGrowth(connection.polledUsageSamples);
  });
}

function applyTraffic(store: AppStore, serverId: string, detectedTraffic: DetectedTraffic): void {
  const polledAtMs = Date.now();
  const { activeThresholdSec } = store.getState().settings;
  updateEntry(store, serverId, ({ keys, activity, lastActiveTimes }) => {
    // The server keeps reporting the traffic of deleted keys.
    const traffic = new Map(
      keys
        ?.filter(key => detectedTraffic.has(key.id))
        .map(key => [key.id, detectedTraffic.get(key.id) ?? 0]),
    );
    return {
      activity: createActivitySnapshot(activity, traffic, polledAtMs, activeThresholdSec),
      lastActiveTimes: mergeLastActiveTimes(
        lastActiveTimes,
        Array.from(traffic.keys(), keyId => [keyId, polledAtMs]),
      ),
    };
  });
}

/** Polls once with the server's activity rule. While a poll is in flight, it sends nothing. */
export function pollActivity(store: AppStore, serverId: string): Promise<Result> {
  return shareRead(store, serverId, 'activity', async connection => {
    const result =
      getActivityRule(store, serverId) === 'usageGrowth'
        ? await pollUsageGrowth(store, serverId, connection)
        : await pollRecentTraffic(store, serverId);
    updateEntry(store, serverId, () => ({
      activityError: getInlineError(store, serverId, result),
    }));
    return mapResult(result, traffic => {
      if (traffic !== null) {
        applyTraffic(store, serverId, traffic);
      }
    });
  });
}

/** Reloads the server on the user's request, with one extra poll where the rule allows it. */
export async function refreshActivity(store: AppStore, serverId: string): Promise<void> {
  // An extra sample would break the even spacing that the usage growth rule needs.
  const canPollNow =
    isServerAvailable(store.getState(), serverId) &&
    getActivityRule(store, serverId) === 'recentTraffic';
  await Promise.all([refreshServer(store, serverId), canPollNow && pollActivity(store, serverId)]);
}

import { MINUTE_MS } from '../../src/domain/time';
import { isVersionAtLeast, type FakeResponse, type Route, type RouteContext } from './http';
import { createExtendedMetricsJson, createUsageJson } from './metrics';

const CACHE_DURATION_MS = 5 * MINUTE_MS;

function getUsage({ state }: RouteContext): FakeResponse {
  return { status: 200, json: createUsageJson([...state.keys, ...state.deletedKeys]) };
}

/** Like the real server, these routes cache extended metrics for each `since` value. */
export function createMetricsRoutes(): Route[] {
  const cache = new Map<string, { cachedAtMs: number; json: unknown }>();

  function getExtendedMetrics({
    state,
    version,
    parameter: sinceSec,
  }: RouteContext): FakeResponse | null {
    if (!isVersionAtLeast(version, '1.12')) {
      return null;
    }
    let entry = cache.get(sinceSec);
    if (entry === undefined || Date.now() - entry.cachedAtMs > CACHE_DURATION_MS) {
      const json = createExtendedMetricsJson(
        [...state.keys, ...state.deletedKeys],
        Number(sinceSec),
      );
      entry = { cachedAtMs: Date.now(), json };
      cache.set(sinceSec, entry);
    }
    return { status: 200, json: entry.json };
  }

  return [
    [/^GET metrics\/transfer$/, getUsage],
    [/^GET experimental\/server\/metrics\?since=(\d+)s$/, getExtendedMetrics],
  ];
}

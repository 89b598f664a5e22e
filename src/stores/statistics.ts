import {
  BUCKET_COUNTS,
  createBandwidthSeries,
  getMaxSkewMs,
  getNestedWindowSec,
  type BandwidthPoint,
} from '../domain/bandwidthSeries';
import type { StatisticsWindow } from '../domain/metrics';
import { createSuccess, mapResult, type Result } from '../domain/result';
import { isWindowInexpensive } from '../domain/serverLoad';
import { createWindowTotals, type WindowTotals } from '../domain/statistics';
import { isRecent } from '../domain/time';
import type { AppStore } from './appStore';
import { getEntry, updateEntry } from './entries';
import { requestWindowMetrics } from './extendedMetrics';
import { getInlineError } from './requests';
import { UNLOADED, UNLOADED_STATISTICS, type Loadable, type WindowStatistics } from './state';

/** Identifies what to load. `signal` is aborted when the user leaves that window. */
export interface StatisticsRequest {
  serverId: string;
  window: StatisticsWindow;
  signal: AbortSignal;
}

function getStatistics(store: AppStore, { serverId, window }: StatisticsRequest): WindowStatistics {
  return getEntry(store, serverId)?.statistics[window] ?? UNLOADED_STATISTICS;
}

function updateStatistics(
  store: AppStore,
  { serverId, window }: StatisticsRequest,
  changes: Partial<WindowStatistics>,
): void {
  updateEntry(store, serverId, ({ statistics }) => ({
    statistics: { ...statistics, [window]: { ...statistics[window], ...changes } },
  }));
}

function startLoading<Value>(loadable: Loadable<Value>): Loadable<Value> {
  return { value: loadable.value, isLoading: true, error: null };
}

function finishLoading<Value>(
  store: AppStore,
  serverId: string,
  loadable: Loadable<Value>,
  result: Result<Value>,
): Loadable<Value> {
  const value = result.ok ? result.value : loadable.value;
  return { value, isLoading: false, error: getInlineError(store, serverId, result) };
}

/** Loads the cards and locations of a window with one request. New totals discard the chart. */
export async function loadTotals(
  store: AppStore,
  request: StatisticsRequest,
): Promise<Result<WindowTotals>> {
  const { serverId, window, signal } = request;
  updateStatistics(store, request, { totals: startLoading(getStatistics(store, request).totals) });

  const startedAtMs = Date.now();
  const sinceSec = getNestedWindowSec(window, BUCKET_COUNTS[window], startedAtMs);
  const metrics = await requestWindowMetrics(store, serverId, sinceSec, signal);

  const result = mapResult(metrics, value => createWindowTotals(value, startedAtMs));
  const { totals, series } = getStatistics(store, request);
  updateStatistics(store, request, {
    totals: finishLoading(store, serverId, totals, result),
    series: result.ok ? { ...UNLOADED, isLoading: series.isLoading } : series,
  });
  return result;
}

/** Returns the loaded totals, or loads them when they are missing or older than `maxAgeMs`. */
async function ensureRecentTotals(
  store: AppStore,
  request: StatisticsRequest,
  maxAgeMs: number,
): Promise<Result<WindowTotals>> {
  const totals = getStatistics(store, request).totals.value;
  return totals !== null && isRecent(totals.fetchedAtMs, maxAgeMs, Date.now())
    ? createSuccess(totals)
    : loadTotals(store, request);
}

async function requestSeries(
  store: AppStore,
  request: StatisticsRequest,
): Promise<Result<BandwidthPoint[]>> {
  const { serverId, window, signal } = request;
  const totals = await ensureRecentTotals(store, request, getMaxSkewMs(window));
  if (!totals.ok) {
    return totals;
  }

  const { fetchedAtMs, bytesTransferred } = totals.value;
  const nestedTotalsBytes = [];
  for (let bucketCount = 1; bucketCount < BUCKET_COUNTS[window]; bucketCount += 1) {
    const sinceSec = getNestedWindowSec(window, bucketCount, fetchedAtMs);
    const metrics = await requestWindowMetrics(store, serverId, sinceSec, signal);
    if (!metrics.ok) {
      return metrics;
    }
    nestedTotalsBytes.push(metrics.value.bytesTransferred);
  }
  return createSuccess(
    createBandwidthSeries(window, [...nestedTotalsBytes, bytesTransferred], fetchedAtMs),
  );
}

/** Loads the chart of a window, with one request for each bucket but the oldest. */
export async function loadSeries(store: AppStore, request: StatisticsRequest): Promise<void> {
  updateStatistics(store, request, { series: startLoading(getStatistics(store, request).series) });
  const result = await requestSeries(store, request);
  const { series } = getStatistics(store, request);
  updateStatistics(store, request, {
    series: finishLoading(store, request.serverId, series, result),
  });
}

/** Loads the parts of an inexpensive window that are missing or older than `maxAgeMs`. */
export async function loadInexpensiveWindow(
  store: AppStore,
  request: StatisticsRequest,
  maxAgeMs: number,
): Promise<void> {
  // The request in flight may be for this window, from before the user left and returned.
  await store.connectionByServerId.get(request.serverId)?.windowQueue;
  const keys = getEntry(store, request.serverId)?.keys;
  if (request.signal.aborted || !keys || !isWindowInexpensive(request.window, keys.length)) {
    return;
  }
  const totals = await ensureRecentTotals(store, request, maxAgeMs);
  const hasTraffic = totals.ok && totals.value.bytesTransferred > 0;
  if (hasTraffic && getStatistics(store, request).series.value === null) {
    await loadSeries(store, request);
  }
}

import type { ActivitySnapshot } from '../domain/activity';
import type { BandwidthPoint } from '../domain/bandwidthSeries';
import type { StatisticsWindow } from '../domain/metrics';
import type { OperationError } from '../domain/result';
import type { Server } from '../domain/server';
import type { Settings } from '../domain/settings';
import type { WindowTotals } from '../domain/statistics';
import type { ServerCache } from '../storage/cacheStorage';

/** A value that is requested on demand. During a reload, `value` is still the previous one. */
export interface Loadable<Value> {
  value: Value | null;
  isLoading: boolean;
  error: OperationError | null;
}

export interface WindowStatistics {
  totals: Loadable<WindowTotals>;
  series: Loadable<readonly BandwidthPoint[]>;
}

/** All state of one server. `server` and the cache fields are stored; the rest is in memory. */
export interface ServerEntry extends ServerCache {
  server: Server;
  /** Why `status` is `unreachable` or `pinFailed`, when that was observed since launch. */
  connectionError: OperationError | null;
  keysError: OperationError | null;
  usageError: OperationError | null;
  activityError: OperationError | null;
  isUsageLoading: boolean;
  /** Assumed until the server rejects a request for them. */
  hasExtendedMetrics: boolean;
  activity: ActivitySnapshot | null;
  statistics: Readonly<Record<StatisticsWindow, WindowStatistics>>;
}

export interface AppState {
  /** In display order. */
  entryByServerId: ReadonlyMap<string, ServerEntry>;
  unreadableServerCount: number;
  settings: Settings;
  deviceLanguageCodes: readonly string[];
  isOnline: boolean;
  isForeground: boolean;
  /** The one transient message on screen. Each message has a new `id`. */
  notice: { id: number; text: string; isVisible: boolean };
}

export const UNLOADED: Loadable<never> = { value: null, isLoading: false, error: null };
export const UNLOADED_STATISTICS: WindowStatistics = { totals: UNLOADED, series: UNLOADED };

export function createServerEntry(server: Server, cache: ServerCache): ServerEntry {
  return {
    ...cache,
    server,
    connectionError: null,
    keysError: null,
    usageError: null,
    activityError: null,
    isUsageLoading: false,
    hasExtendedMetrics: true,
    activity: null,
    statistics: {
      '24h': UNLOADED_STATISTICS,
      '7d': UNLOADED_STATISTICS,
      '30d': UNLOADED_STATISTICS,
    },
  };
}

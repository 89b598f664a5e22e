import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/time';
import { sumValues } from '../../src/domain/collections';
import type { FakeKey } from './state';
import {
  clipSessions,
  getLastScrapeMs,
  getTransferredBytes,
  type TimeRange,
  type TrafficSession,
} from './traffic';

const USAGE_WINDOW_MS = 30 * DAY_MS;
const BANDWIDTH_STEP_MS = 5 * MINUTE_MS;
const PEAK_SAMPLE_COUNT = 47;
/** Over more than an hour, a client is connected for this share of its session. */
const CONNECTED_RATIO = 0.09;

/** Like the real server, it extrapolates past the last scrape, so an idle key moves in a sawtooth. */
export function createUsageJson(keys: readonly FakeKey[]) {
  const nowMs = Date.now();
  const endMs = getLastScrapeMs(nowMs);
  const extrapolationFactor = 1 + (nowMs - endMs) / USAGE_WINDOW_MS;
  const entries = keys.map(key => {
    const bytes = getTransferredBytes(key.sessions, { startMs: endMs - USAGE_WINDOW_MS, endMs });
    return [key.id, Math.round(bytes * extrapolationFactor)] as const;
  });
  return { bytesTransferredByUserId: Object.fromEntries(entries.filter(([, bytes]) => bytes > 0)) };
}

function createTotalsJson(sessions: readonly TrafficSession[], range: TimeRange) {
  const tunnelDurationsMs = clipSessions(sessions, range)
    .map(session => session.endMs - session.startMs)
    .map(durationMs => (durationMs > HOUR_MS ? durationMs * CONNECTED_RATIO : durationMs));
  return {
    dataTransferred: { bytes: getTransferredBytes(sessions, range) },
    tunnelTime: { seconds: sumValues(tunnelDurationsMs) / SECOND_MS },
  };
}

function getLastTrafficMs(sessions: readonly TrafficSession[], range: TimeRange): number | null {
  const endTimes = clipSessions(sessions, range).map(session => session.endMs);
  return endTimes.length === 0 ? null : Math.max(...endTimes);
}

function createBandwidthJson(sessions: readonly TrafficSession[], endMs: number) {
  const stepBytes = getTransferredBytes(sessions, { startMs: endMs - BANDWIDTH_STEP_MS, endMs });
  return {
    data: { bytes: stepBytes / (BANDWIDTH_STEP_MS / SECOND_MS) },
    timestamp: stepBytes > 0 ? endMs / SECOND_MS : null,
  };
}

function createPeakBandwidthJson(sessions: readonly TrafficSession[], range: TimeRange) {
  const stepMs = Math.max(BANDWIDTH_STEP_MS, (range.endMs - range.startMs) / PEAK_SAMPLE_COUNT);
  let peak = createBandwidthJson(sessions, range.endMs);
  for (let endMs = range.endMs - stepMs; endMs > range.startMs + stepMs; endMs -= stepMs) {
    const reading = createBandwidthJson(sessions, endMs);
    peak = reading.data.bytes > peak.data.bytes ? reading : peak;
  }
  return peak;
}

function createKeyMetricsJson(key: FakeKey, range: TimeRange) {
  const lastTrafficMs = getLastTrafficMs(key.sessions, range);
  const timestamp = lastTrafficMs === null ? null : lastTrafficMs / SECOND_MS;
  return {
    accessKeyId: parseInt(key.id, 10),
    ...createTotalsJson(key.sessions, range),
    connection: {
      lastTrafficSeen: timestamp,
      peakDeviceCount: { data: timestamp === null ? 0 : 1 + (key.name.length % 3), timestamp },
    },
  };
}

export function createExtendedMetricsJson(keys: readonly FakeKey[], sinceSec: number) {
  const nowMs = Date.now();
  // An increase is the difference between the first and the last scrape within the window.
  const range = {
    startMs: getLastScrapeMs(nowMs - sinceSec * SECOND_MS) + MINUTE_MS,
    endMs: getLastScrapeMs(nowMs),
  };
  const usedKeys = keys.filter(key => key.sessions.length > 0);
  const sessions = usedKeys.flatMap(key => key.sessions);
  const locations = [...new Set(usedKeys.map(key => key.countryCode))].map(location => {
    const localKeys = usedKeys.filter(key => key.countryCode === location);
    return {
      location,
      asn: null,
      asOrg: null,
      ...createTotalsJson(
        localKeys.flatMap(key => key.sessions),
        range,
      ),
    };
  });
  return {
    server: {
      ...createTotalsJson(sessions, range),
      bandwidth: {
        current: createBandwidthJson(sessions, getLastTrafficMs(sessions, range) ?? 0),
        peak: createPeakBandwidthJson(sessions, range),
      },
      locations,
    },
    accessKeys: usedKeys.map(key => createKeyMetricsJson(key, range)),
  };
}

import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/time';
import { sumValues } from '../../src/domain/collections';

/** A period in which a client uses a key. `endMs` is null while it continues. */
export interface TrafficSession {
  startMs: number;
  endMs: number | null;
  meanBytesPerSec: number;
}

export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** Traffic varies around its mean by the sum of these sine waves. */
const WAVES = [
  { periodMs: DAY_MS, amplitude: 0.5 },
  { periodMs: DAY_MS / 2.3, amplitude: 0.2 },
  { periodMs: 8.5 * DAY_MS, amplitude: 0.25 },
];

/** Shorter than the 30 days of the usage window, so that no sample traffic drops out of it. */
const HISTORY_DURATION_MS = 29 * DAY_MS;

/** The server reads its counters once a minute, and reports nothing that happened since. */
export function getLastScrapeMs(nowMs: number): number {
  return Math.floor(nowMs / MINUTE_MS) * MINUTE_MS;
}

/** The integral of the traffic curve with a mean of one byte per second. */
function integrateTrafficCurve(timestampMs: number): number {
  const waveIntegrals = WAVES.map(({ periodMs, amplitude }) => {
    const frequency = (2 * Math.PI) / periodMs;
    return (amplitude * Math.sin(frequency * timestampMs)) / frequency;
  });
  return (timestampMs + sumValues(waveIntegrals)) / SECOND_MS;
}

/** Returns the parts of `sessions` that lie within `range`. */
export function clipSessions(sessions: readonly TrafficSession[], range: TimeRange) {
  return sessions
    .map(session => ({
      meanBytesPerSec: session.meanBytesPerSec,
      startMs: Math.max(session.startMs, range.startMs),
      endMs: Math.min(session.endMs ?? Infinity, range.endMs),
    }))
    .filter(session => session.endMs > session.startMs);
}

export function getTransferredBytes(sessions: readonly TrafficSession[], range: TimeRange): number {
  return sumValues(
    clipSessions(sessions, range).map(
      ({ startMs, endMs, meanBytesPerSec }) =>
        meanBytesPerSec * (integrateTrafficCurve(endMs) - integrateTrafficCurve(startMs)),
    ),
  );
}

/** Returns a session that has transferred `usedBytes`. A null `idleForMs` keeps it going. */
export function createPastSession(usedBytes: number, idleForMs: number | null): TrafficSession {
  const nowMs = Date.now();
  const session = {
    startMs: nowMs - HISTORY_DURATION_MS,
    endMs: idleForMs === null ? null : nowMs - idleForMs,
    meanBytesPerSec: 1,
  };
  const bytesAtUnitRate = getTransferredBytes([session], {
    startMs: 0,
    endMs: getLastScrapeMs(nowMs),
  });
  return { ...session, meanBytesPerSec: usedBytes / bytesAtUnitRate };
}

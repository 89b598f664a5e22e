export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A timestamp in the future means that the device clock was set back, so it is not recent. */
export function isRecent(timestampMs: number | null, maxAgeMs: number, nowMs: number): boolean {
  return timestampMs !== null && timestampMs <= nowMs && nowMs - timestampMs < maxAgeMs;
}

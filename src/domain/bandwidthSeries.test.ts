import { createBandwidthSeries, getNestedWindowSec } from './bandwidthSeries';
import { DAY_MS, MINUTE_MS } from './time';

const DAY_SEC = 86_400;

it('derives a bucket from the difference between two nested totals', () => {
  const [olderPoint] = createBandwidthSeries('7d', [500, 500 + DAY_SEC], 10 * DAY_MS);

  expect(olderPoint).toEqual({ startMs: 8 * DAY_MS, endMs: 9 * DAY_MS, bitsPerSecond: 8 });
});

it('clamps a negative bucket to 0', () => {
  const [olderPoint] = createBandwidthSeries('7d', [500, 400], 10 * DAY_MS);

  expect(olderPoint.bitsPerSecond).toBe(0);
});

it('adds the same offset to every window of one load', () => {
  expect(getNestedWindowSec('7d', 2, 12_345) - getNestedWindowSec('7d', 1, 12_345)).toBe(DAY_SEC);
});

it('uses another offset for each load within five minutes', () => {
  const windows = [0, 1, 2, 3, 4, 5].map(minute => getNestedWindowSec('7d', 1, minute * MINUTE_MS));

  expect(new Set(windows).size).toBe(6);
});

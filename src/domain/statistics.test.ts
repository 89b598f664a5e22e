import { createWindowTotals } from './statistics';
import { MINUTE_MS } from './time';

const METRICS = {
  currentBandwidth: { bitsPerSecond: 800, measuredAtMs: 0 },
  locations: [
    { countryCode: 'RU', bytes: 4 },
    { countryCode: 'UZ', bytes: 3 },
    { countryCode: 'UZ', bytes: 2 },
    { countryCode: 'DE', bytes: 0 },
  ],
};

it('sums the locations with traffic by country, largest first', () => {
  expect(createWindowTotals(METRICS, 0).locations).toEqual([
    { countryCode: 'UZ', bytes: 5 },
    { countryCode: 'RU', bytes: 4 },
  ]);
});

it.each([
  [10, 800],
  [11, 0],
])('treats a bandwidth reading from %d minutes ago as %d bit/s', (ageMinutes, expected) => {
  expect(createWindowTotals(METRICS, ageMinutes * MINUTE_MS).currentBitsPerSecond).toBe(expected);
});

import fc from 'fast-check';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../domain/time';
import { createI18n } from './createI18n';
import { createFormatter } from './formatter';

fc.configureGlobal({ seed: 1, numRuns: 500 });

const getFormatter = (language = 'en', unitBase = 1000) =>
  createFormatter(createI18n(language).t, language, unitBase);
const normalizeSpaces = text => text.replaceAll('\u00a0', ' ');

const byteCountArbitrary = fc
  .double({ min: 0, max: 15, noNaN: true })
  .map(exponent => Math.round(10 ** exponent));

it.each([
  [0, 'en', 1000, '0 B'],
  [3.24e9, 'en', 1000, '3.2 GB'],
  [184.4e9, 'en', 1000, '184 GB'],
  [999_960_000, 'en', 1000, '1 GB'],
  [1.5 * 2 ** 20, 'en', 1024, '1.5 MiB'],
  [3.24e9, 'ru', 1000, '3,2 ГБ'],
  [3.24e9, 'uz', 1000, '3,2 GB'],
])('formats %d bytes in %s with base %d as %s', (bytes, language, unitBase, expected) => {
  expect(normalizeSpaces(getFormatter(language, unitBase).formatByteCount(bytes))).toBe(expected);
});

describe.each([1000, 1024])('any byte count in base %d', unitBase => {
  const { getByteQuantity, byteUnitLabels } = getFormatter('en', unitBase);
  const arbitrary = fc.oneof(
    byteCountArbitrary,
    fc.integer({ min: 1, max: 1e15 }),
    fc.integer({ min: 1 }),
  );
  const parseAmount = quantity => Number(quantity.amount.replace(',', ''));

  it('is shown to within 5%', () => {
    fc.assert(
      fc.property(arbitrary, bytes => {
        const quantity = getByteQuantity(bytes);

        const shownBytes =
          parseAmount(quantity) * unitBase ** Object.values(byteUnitLabels).indexOf(quantity.unit);
        expect(Math.abs(shownBytes - bytes) / bytes).toBeLessThanOrEqual(0.05);
      }),
    );
  });

  it('is shown in the unit that puts the amount between 1 and the base', () => {
    fc.assert(
      fc.property(arbitrary, bytes => {
        const amount = parseAmount(getByteQuantity(bytes));

        expect(amount >= 1 && amount < unitBase).toBe(true);
      }),
    );
  });
});

it('keeps two decimal places of a limit', () => {
  expect(normalizeSpaces(getFormatter().formatLimit(1.25e9))).toBe('1.25 GB');
});

it.each([
  [59_000, 'just now'],
  [25 * MINUTE_MS, '25 min ago'],
  [2.9 * HOUR_MS, '2 h ago'],
  [6 * DAY_MS, '6 d ago'],
])('formats an age of %d ms as "%s"', (elapsedMs, expected) => {
  expect(normalizeSpaces(getFormatter().formatTimeAgo(elapsedMs, MINUTE_MS))).toBe(expected);
});

it('formats tunnel time in hours and minutes', () => {
  expect(normalizeSpaces(getFormatter().formatTunnelTime(61 * 3600 + 1200))).toBe('61 h 20 min');
});

it.each([
  ['en', '13 Jan, 12:00'],
  ['ru', '13 янв., 12:00'],
  ['uz', '13 Yan, 12:00'],
])('adds the date to a time from another day in %s', (language, expected) => {
  expect(getFormatter(language).formatTimestamp(Date.now() - 2 * DAY_MS, Date.now())).toBe(
    expected,
  );
});

it.each([
  [1, '1 ключ'],
  [3, '3 ключа'],
  [11, '11 ключей'],
  [2021, '2 021 ключ'],
])('selects the Russian plural form for %d', (count, expected) => {
  const text = createI18n('ru').t('common.keyCount', getFormatter('ru').getPluralOptions(count));

  expect(normalizeSpaces(text)).toBe(expected);
});

it('names a country in the language of the app', () => {
  expect(getFormatter('ru').formatCountry('KZ')).toBe('Казахстан');
});

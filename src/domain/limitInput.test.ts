import fc from 'fast-check';
import { createLimitInput, parseLimitInput, resolveLimitInput } from './limitInput';

fc.configureGlobal({ seed: 1, numRuns: 500 });

const unitBaseArbitrary = fc.constantFrom(1000, 1024);
const separatorArbitrary = fc.constantFrom('.', ',');
const parseGigabytes = (text, unitBase = 1000) =>
  parseLimitInput({ text, unit: 'gigabyte' }, unitBase);

it.each([
  ['1,5', 1.5e9],
  ['1.5', 1.5e9],
  ['1 000', 1e12],
  ['1\u00a0000,5', 1000.5e9],
  ['  2 ', 2e9],
  ['0,125', 0.125e9],
  ['.5', 0.5e9],
  ['1000000', 1e15],
])('parses "%s" GB', (text, expectedBytes) => {
  expect(parseGigabytes(text).value).toBe(expectedBytes);
});

it.each([
  ['1,000', 'ambiguous'],
  ['1.500', 'ambiguous'],
  ['0', 'notPositive'],
  ['-5', 'notPositive'],
  ['0.0000000001', 'notPositive'],
  ['ten', 'notNumber'],
  ['1e3', 'notNumber'],
  ['1 5', 'notNumber'],
  ['1000000.1', 'tooLarge'],
  [' ', 'empty'],
])('rejects "%s" GB as %s', (text, expectedError) => {
  expect(parseGigabytes(text).error).toBe(expectedError);
});

it('converts with the binary unit base', () => {
  expect(parseGigabytes('2', 1024).value).toBe(2 ** 31);
});

it('parses any amount with two decimal places to its exact bytes', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e8 }), separatorArbitrary, (hundredths, separator) => {
      const text = (hundredths / 100).toFixed(2).replace('.', separator);

      expect(parseGigabytes(text).value).toBe(hundredths * 1e7);
    }),
  );
});

it('returns a positive whole number of bytes or an error for any text', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'0019 .,-e') }),
      unitBaseArbitrary,
      (text, unitBase) => {
        const result = parseGigabytes(text, unitBase);

        expect(!result.ok || (Number.isSafeInteger(result.value) && result.value > 0)).toBe(true);
      },
    ),
  );
});

it('keeps the exact bytes of any unedited limit under either unit base', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1e15 }),
      unitBaseArbitrary,
      separatorArbitrary,
      (limitBytes, unitBase, separator) => {
        const input = createLimitInput(limitBytes, unitBase, separator);

        expect(resolveLimitInput(input, limitBytes, unitBase).value).toBe(limitBytes);
      },
    ),
  );
});

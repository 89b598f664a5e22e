import { number } from 'yup';
import { createFailure, createSuccess, type Result } from './result';
import type { UnitBase } from './settings';
import { validateInput } from './validation';

export const MAX_LIMIT_GIGABYTES = 1_000_000;

export const LIMIT_UNITS = ['megabyte', 'gigabyte'] as const;
type LimitUnit = (typeof LIMIT_UNITS)[number];

/** The state of a limit field. */
export interface LimitInput {
  text: string;
  unit: LimitUnit;
}

const RANGE_ERRORS = ['notPositive', 'tooLarge'] as const;
export type LimitError = (typeof RANGE_ERRORS)[number] | 'empty' | 'notNumber' | 'ambiguous';

/** Digits with optional spaces between thousands, and an optional decimal point or comma. */
const NUMBER_PATTERN = /^[+-]?(?:(?:\d+|\d{1,3}(?: \d{3})+)(?:[.,]\d*)?|[.,]\d+)$/;
/** "1,000" and "1.000" each mean one in some locales and one thousand in others. */
const AMBIGUOUS_NUMBER_PATTERN = /^\+?[1-9]\d{0,2}[.,]\d{3}$/;

export function getUnitBytes(unit: LimitUnit, unitBase: UnitBase): number {
  return unitBase ** (unit === 'megabyte' ? 2 : 3);
}

/** Returns a whole, positive number of bytes. It is never 0, because that would pause the key. */
export function parseLimitInput(input: LimitInput, unitBase: UnitBase): Result<number, LimitError> {
  const text = input.text.replace(/\s+/g, ' ').replace('−', '-').trim();
  if (text === '') {
    return createFailure('empty');
  }
  if (AMBIGUOUS_NUMBER_PATTERN.test(text)) {
    return createFailure('ambiguous');
  }
  if (!NUMBER_PATTERN.test(text)) {
    return createFailure('notNumber');
  }
  const amount = Number(text.replaceAll(' ', '').replace(',', '.'));
  const limitBytes = Math.round(amount * getUnitBytes(input.unit, unitBase));
  const rangeSchema = number()
    .required()
    .positive('notPositive')
    .max(MAX_LIMIT_GIGABYTES * getUnitBytes('gigabyte', unitBase), 'tooLarge');
  return validateInput(rangeSchema, limitBytes, RANGE_ERRORS);
}

/** Returns the field state that shows `limitBytes`, rounded to two decimal places. */
export function createLimitInput(
  limitBytes: number | null,
  unitBase: UnitBase,
  decimalSeparator: string,
): LimitInput {
  if (limitBytes === null || limitBytes === 0) {
    return { text: '', unit: 'gigabyte' };
  }
  const unit = limitBytes < getUnitBytes('gigabyte', unitBase) ? 'megabyte' : 'gigabyte';
  const amount = Number((limitBytes / getUnitBytes(unit, unitBase)).toFixed(2));
  return { text: String(amount).replace('.', decimalSeparator), unit };
}

/** Like `parseLimitInput`, but a field that still shows `initialBytes` yields exactly that value. */
export function resolveLimitInput(
  input: LimitInput,
  initialBytes: number | null,
  unitBase: UnitBase,
): Result<number, LimitError> {
  const initialInput = createLimitInput(initialBytes, unitBase, '.');
  const isUnedited =
    input.unit === initialInput.unit && input.text.replace(',', '.') === initialInput.text;
  return isUnedited && initialBytes !== null && initialBytes > 0
    ? createSuccess(initialBytes)
    : parseLimitInput(input, unitBase);
}

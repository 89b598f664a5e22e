import type { TFunction } from 'i18next';
import { UNIT_SYSTEM_NAMES, type UnitBase } from '../domain/settings';

/** A formatted figure whose parts are styled separately. */
export interface Quantity {
  amount: string;
  unit: string;
}

const BYTE_UNITS = ['byte', 'kilobyte', 'megabyte', 'gigabyte', 'terabyte', 'petabyte'] as const;
const BANDWIDTH_UNITS = ['bit', 'kilobit', 'megabit', 'gigabit'] as const;
const BANDWIDTH_BASE = 1000;

/** Joins with a no-break space, so that a line never ends between a figure and its unit. */
export function joinQuantity({ amount, unit }: Quantity): string {
  return `${amount}\u00a0${unit}`;
}

/** Rounds to three significant digits, but to at most `maxFractionDigits` decimal places. */
function roundAmount(amount: number, maxFractionDigits: number): number {
  const integerDigitCount = String(Math.trunc(amount)).length;
  return Number(amount.toFixed(Math.min(maxFractionDigits, Math.max(0, 3 - integerDigitCount))));
}

/** Selects the first unit in which the rounded amount is below `base`, or else the last unit. */
function scaleAmount<Unit>(
  value: number,
  base: number,
  [smallestUnit, ...largerUnits]: readonly [Unit, ...Unit[]],
  maxFractionDigits: number,
) {
  let scaled = { amount: Math.round(value), unit: smallestUnit, divisor: 1 };
  for (const unit of largerUnits) {
    if (scaled.amount < base) {
      break;
    }
    const divisor = scaled.divisor * base;
    scaled = { amount: roundAmount(value / divisor, maxFractionDigits), unit, divisor };
  }
  return scaled;
}

/** Separators come from the dictionary, because `Intl` data for Uzbek differs between engines. */
export function createNumberFormatter(t: TFunction, unitBase: UnitBase) {
  const decimalSeparator: string = t('number.decimalSeparator');
  const groupSeparator = t('number.groupSeparator');
  const byteUnitLabels = t(`unit.${UNIT_SYSTEM_NAMES[unitBase]}`, { returnObjects: true });

  function formatNumber(value: number): string {
    const [integerDigits = '', ...fractionDigits] = String(value).split('.');
    const groupedDigits = integerDigits.replace(/\B(?=(\d{3})+$)/g, groupSeparator);
    return [groupedDigits, ...fractionDigits].join(decimalSeparator);
  }

  function getByteQuantity(bytes: number, maxFractionDigits = 1): Quantity {
    const { amount, unit } = scaleAmount(bytes, unitBase, BYTE_UNITS, maxFractionDigits);
    return { amount: formatNumber(amount), unit: byteUnitLabels[unit] };
  }

  /** `divisor` converts bits per second to the returned unit. */
  function getBandwidthQuantity(bitsPerSecond: number): Quantity & { divisor: number } {
    const { amount, unit, divisor } = scaleAmount(
      bitsPerSecond,
      BANDWIDTH_BASE,
      BANDWIDTH_UNITS,
      1,
    );
    return { amount: formatNumber(amount), unit: t(`unit.bandwidth.${unit}`), divisor };
  }

  function formatPercent(percent: number): string {
    const isBelowOne = percent > 0 && percent < 1;
    const amount = isBelowOne ? t('number.belowOne') : formatNumber(Math.round(percent));
    return t('number.percent', { amount });
  }

  return {
    decimalSeparator,
    byteUnitLabels,
    formatNumber,
    formatPercent,
    getByteQuantity,
    getBandwidthQuantity,
    formatByteCount: (bytes: number) => joinQuantity(getByteQuantity(bytes)),
    /** Keeps one more decimal place than usage does, so that 1.25 GB reads as it was typed. */
    formatLimit: (limitBytes: number) => joinQuantity(getByteQuantity(limitBytes, 2)),
    formatBandwidth: (bitsPerSecond: number) => joinQuantity(getBandwidthQuantity(bitsPerSecond)),
    /** Returns the options of a plural message: `count` selects its form and `amount` is shown. */
    getPluralOptions: (count: number) => ({ count, amount: formatNumber(count) }),
  };
}

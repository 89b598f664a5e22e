import type { TFunction } from 'i18next';
import type { AccessKey } from '../domain/accessKey';
import type { Language, UnitBase } from '../domain/settings';
import { getCountryName } from './countries';
import { createNumberFormatter } from './numberFormatter';
import { createTimeFormatter } from './timeFormatter';

export type Formatter = ReturnType<typeof createFormatter>;

/** Creates every function whose output depends on the language or on the unit base. */
export function createFormatter(t: TFunction, language: Language, unitBase: UnitBase) {
  const numberFormatter = createNumberFormatter(t, unitBase);

  /** The " / 50 GB" after a key's usage. A limit of 0 has none: a label says why it is blocked. */
  function formatLimitSuffix(limitBytes: number | null): string {
    if (limitBytes === 0) {
      return '';
    }
    const limit = limitBytes === null ? t('key.noLimit') : numberFormatter.formatLimit(limitBytes);
    return ` /\u00a0${limit}`;
  }

  return {
    formatLimitSuffix,
    formatOptionalLimit: (limitBytes: number | null): string =>
      limitBytes === null ? t('limit.none') : numberFormatter.formatLimit(limitBytes),
    ...numberFormatter,
    ...createTimeFormatter(t, language, numberFormatter.formatNumber),
    formatCountry: (countryCode: string) => getCountryName(countryCode, language),
    formatKeyName: (key: AccessKey): string => key.name || t('key.unnamed', { id: key.id }),
  };
}

/** Splits a fingerprint into groups of four digits. */
export function splitFingerprint(certSha256: string): string[] {
  return certSha256.match(/.{4}/g) ?? [];
}

const LANGUAGES = ['en', 'ru', 'uz'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;
export type LanguageSetting = (typeof LANGUAGE_SETTINGS)[number];

export const UNIT_BASES = [1000, 1024] as const;
export type UnitBase = (typeof UNIT_BASES)[number];

export const UNIT_SYSTEM_NAMES = { 1000: 'decimal', 1024: 'binary' } as const;

export const ACTIVE_THRESHOLDS_SEC = [60, 120, 300, 600] as const;

export const KEY_SORT_ORDERS = ['newest', 'name', 'usage', 'lastActivity'] as const;
export type KeySortOrder = (typeof KEY_SORT_ORDERS)[number];

export interface Settings {
  language: LanguageSetting;
  unitBase: UnitBase;
  activeThresholdSec: (typeof ACTIVE_THRESHOLDS_SEC)[number];
  keySortOrder: KeySortOrder;
  currentServerId: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  language: 'system',
  unitBase: 1000,
  activeThresholdSec: 60,
  keySortOrder: 'newest',
  currentServerId: null,
};

function isLanguage(languageCode: string): languageCode is Language {
  return LANGUAGES.some(language => language === languageCode);
}

/** Resolves "system" to the first supported device language, or to English. */
export function resolveLanguage(
  setting: LanguageSetting,
  deviceLanguageCodes: readonly string[],
): Language {
  return setting === 'system' ? (deviceLanguageCodes.find(isLanguage) ?? 'en') : setting;
}

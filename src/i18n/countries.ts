import en from 'cldr-localenames-full/main/en/territories.json';
import ru from 'cldr-localenames-full/main/ru/territories.json';
import uz from 'cldr-localenames-full/main/uz/territories.json';
import type { Language } from '../domain/settings';

/** Hermes has no `Intl.DisplayNames`, so the names come from the Unicode CLDR data. */
const COUNTRY_NAMES: Record<Language, Record<string, string>> = {
  en: en.main.en.localeDisplayNames.territories,
  ru: ru.main.ru.localeDisplayNames.territories,
  uz: uz.main.uz.localeDisplayNames.territories,
};

/** The distance from the letter A to the regional indicator symbol A. */
const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 0x41;

export function getCountryName(countryCode: string, language: Language): string {
  return COUNTRY_NAMES[language][countryCode] ?? countryCode;
}

export function getFlagEmoji(countryCode: string): string {
  const codePoints = [...countryCode].map(
    letter => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET,
  );
  return String.fromCodePoint(...codePoints);
}

// Hermes has no Intl.PluralRules, which i18next needs for Russian.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Language } from '../domain/settings';
import { en } from './en';
import { ru } from './ru';
import { uz } from './uz';

export function createI18n(language: Language): i18n {
  const instance = createInstance({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, ru: { translation: ru }, uz: { translation: uz } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would corrupt names.
    interpolation: { escapeValue: false },
  });
  void instance.init();
  return instance;
}

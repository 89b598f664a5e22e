import { createContext, use, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import type { Language, UnitBase } from '../domain/settings';
import { createI18n } from '../i18n/createI18n';
import { createFormatter, type Formatter } from '../i18n/formatter';

const FormatterContext = createContext<Formatter | null>(null);

interface Props {
  language: Language;
  unitBase: UnitBase;
  children: ReactNode;
}

/** Provides translations and formatting, which both change in the same render as `language`. */
export function LocaleProvider({ language, unitBase, children }: Props) {
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatter = useMemo(
    () => createFormatter(i18n.t, language, unitBase),
    [i18n, language, unitBase],
  );
  return (
    <I18nextProvider i18n={i18n}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </I18nextProvider>
  );
}

export function useFormatter(): Formatter {
  const formatter = use(FormatterContext);
  if (formatter === null) {
    throw new Error('useFormatter was called outside LocaleProvider');
  }
  return formatter;
}

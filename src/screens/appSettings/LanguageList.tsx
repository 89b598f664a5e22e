import { useTranslation } from 'react-i18next';
import { OptionList } from '../../components/OptionList';
import { LANGUAGE_SETTINGS, resolveLanguage, type LanguageSetting } from '../../domain/settings';
import { useAppState } from '../../hooks/useAppState';
import { useChangeSettings } from '../../hooks/useChangeSettings';

/** Names each language in that language, so that its speakers find it from any other. */
export function LanguageList() {
  const { t, i18n } = useTranslation();
  const changeSettings = useChangeSettings();
  const setting = useAppState(state => state.settings.language);
  const deviceLanguageCodes = useAppState(state => state.deviceLanguageCodes);

  function getNativeName(option: LanguageSetting): string {
    return t(`settings.languageName.${option}`, {
      lng: option === 'system' ? i18n.language : option,
    });
  }

  function getTranslatedName(option: LanguageSetting): string | null {
    return option === i18n.language
      ? null
      : t(`settings.languageName.${resolveLanguage(option, deviceLanguageCodes)}`);
  }

  return (
    <OptionList
      label={t('settings.language')}
      options={LANGUAGE_SETTINGS}
      value={setting}
      getOptionLabel={getNativeName}
      getOptionHint={getTranslatedName}
      onChange={language => changeSettings({ language })}
    />
  );
}

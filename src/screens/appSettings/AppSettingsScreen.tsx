import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useBottomInset } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { ScreenHeader, ScreenTitle } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { spacing } from '../../design/tokens';
import { ACTIVE_THRESHOLDS_SEC, UNIT_BASES, UNIT_SYSTEM_NAMES } from '../../domain/settings';
import { SECOND_MS } from '../../domain/time';
import { useAppState } from '../../hooks/useAppState';
import { useChangeSettings } from '../../hooks/useChangeSettings';
import { useFormatter } from '../../hooks/useFormatter';
import { BackButton } from '../common/BackButton';
import { AboutCard } from './AboutCard';
import { LanguageList } from './LanguageList';

export function AppSettingsScreen() {
  const { t } = useTranslation();
  const { formatTimeSpan } = useFormatter();
  const settings = useAppState(state => state.settings);
  const changeSettings = useChangeSettings();

  return (
    <Screen>
      <ScreenHeader leading={<BackButton />}>
        <ScreenTitle>{t('settings.title')}</ScreenTitle>
      </ScreenHeader>
      <ScreenScrollView bottomInset={useBottomInset()}>
        <View style={styles.sections}>
          <Section label={t('settings.language')}>
            <LanguageList />
          </Section>
          <Section label={t('settings.units')}>
            <SegmentedControl
              label={t('settings.units')}
              options={UNIT_BASES}
              value={settings.unitBase}
              getOptionLabel={unitBase => t(`settings.unitBase.${UNIT_SYSTEM_NAMES[unitBase]}`)}
              onChange={unitBase => changeSettings({ unitBase })}
            />
          </Section>
          <Section label={t('settings.threshold')}>
            <SegmentedControl
              label={t('settings.threshold')}
              options={ACTIVE_THRESHOLDS_SEC}
              value={settings.activeThresholdSec}
              getOptionLabel={thresholdSec => formatTimeSpan(thresholdSec * SECOND_MS)}
              onChange={activeThresholdSec => changeSettings({ activeThresholdSec })}
            />
            <AppText variant="caption" color="textTertiary">
              {t('settings.thresholdHint')}
            </AppText>
          </Section>
          <Section label={t('settings.about')}>
            <AboutCard />
          </Section>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.xl },
});

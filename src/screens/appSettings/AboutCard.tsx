import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { AppIcon } from '../../components/Logo';
import { sizes, spacing } from '../../design/tokens';

export function AboutCard() {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppIcon size={sizes.avatar} />
        <View>
          <AppText variant="bodyStrong">{t('common.appName')}</AppText>
          <AppText variant="caption" color="textTertiary">
            {t('settings.version', { version })}
          </AppText>
        </View>
      </View>
      <AppText variant="caption" color="textSecondary">
        {t('settings.aboutBody')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});

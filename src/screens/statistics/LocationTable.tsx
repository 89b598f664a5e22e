import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/RowGroup';
import { GlobeIcon } from '../../design/icons';
import { colors, sizes, spacing } from '../../design/tokens';
import type { WindowTotals } from '../../domain/statistics';
import { useFormatter } from '../../hooks/useFormatter';
import { getFlagEmoji } from '../../i18n/countries';
import { TrafficShareRow } from './TrafficShareRow';

function CountryFlag({ countryCode }: { countryCode: string | null }) {
  return (
    <View aria-hidden style={styles.flag}>
      {countryCode === null ? (
        <GlobeIcon size={sizes.iconLarge} color={colors.textTertiary} />
      ) : (
        <AppText variant="headline" allowFontScaling={false}>
          {getFlagEmoji(countryCode)}
        </AppText>
      )}
    </View>
  );
}

export function LocationTable({ totals }: { totals: WindowTotals }) {
  const { t } = useTranslation();
  const { formatCountry } = useFormatter();
  return (
    <RowGroup>
      <AppText role="heading" variant="bodyStrong" style={styles.title}>
        {t('statistics.locations')}
      </AppText>
      {totals.locations.map(({ countryCode, bytes }) => (
        <TrafficShareRow
          key={countryCode}
          leading={<CountryFlag countryCode={countryCode} />}
          name={countryCode === null ? t('statistics.unknownLocation') : formatCountry(countryCode)}
          code={countryCode}
          bytes={bytes}
          totalBytes={totals.bytesTransferred}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  title: { paddingVertical: spacing.md },
  flag: { width: spacing.xxxl, alignItems: 'center' },
});

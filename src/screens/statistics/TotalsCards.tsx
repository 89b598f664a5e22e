import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../design/tokens';
import type { WindowTotals } from '../../domain/statistics';
import { MINUTE_MS } from '../../domain/time';
import { useNowMs } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { MetricCard, MetricCardRow } from './MetricCard';

/** The four cards of a window. With null `totals` they show their labels and skeletons. */
export function TotalsCards({ totals }: { totals: WindowTotals | null }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNowMs(MINUTE_MS);
  const peakAtMs = totals?.peakBandwidth.measuredAtMs ?? null;
  return (
    <View style={styles.grid}>
      <MetricCardRow>
        <MetricCard
          isHighlighted
          label={t('statistics.dataTransferred')}
          quantity={totals && formatter.getByteQuantity(totals.bytesTransferred)}
        />
        <MetricCard
          label={t('statistics.tunnelTime')}
          quantity={totals && formatter.getTunnelTimeQuantity(totals.tunnelSeconds)}
        />
      </MetricCardRow>
      <MetricCardRow>
        <MetricCard
          label={t('statistics.currentBandwidth')}
          quantity={totals && formatter.getBandwidthQuantity(totals.currentBitsPerSecond)}
          note={t('statistics.currentBandwidthHint')}
        />
        <MetricCard
          label={t('statistics.peakBandwidth')}
          quantity={totals && formatter.getBandwidthQuantity(totals.peakBandwidth.bitsPerSecond)}
          note={peakAtMs === null ? undefined : formatter.formatCalendarTime(peakAtMs, nowMs)}
        />
      </MetricCardRow>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.sm },
});

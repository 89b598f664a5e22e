import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { spacing } from '../../design/tokens';
import { BandwidthChart } from './BandwidthChart';
import { CHART_HEIGHT } from './chartGeometry';
import type { WindowStatisticsModel } from './useWindowStatistics';

function ChartPlaceholder({ model }: { model: WindowStatisticsModel }) {
  const { t } = useTranslation();
  const { series, requestSeries } = model;
  if (!model.isAvailable) {
    return <AppText color="textSecondary">{t('statistics.unavailableTitle')}</AppText>;
  }
  if (series.error !== null) {
    const action = { label: t('common.retry'), onPress: requestSeries };
    return <ErrorBanner error={series.error} title={t('statistics.chartFailed')} action={action} />;
  }
  if (model.isExpensive && !series.isLoading) {
    return (
      <>
        <AppText color="textSecondary">{t('statistics.expensiveChartBody')}</AppText>
        <Button
          variant="secondary"
          label={t('statistics.loadChart')}
          isDisabled={model.totals.isLoading}
          onPress={requestSeries}
        />
      </>
    );
  }
  return (
    <Skeleton>
      <SkeletonBlock height={CHART_HEIGHT} />
      <SkeletonBlock width="70%" height={spacing.lg} />
    </Skeleton>
  );
}

export function BandwidthCard({ model }: { model: WindowStatisticsModel }) {
  const { t } = useTranslation();
  const points = model.series.value;
  const title = (
    <AppText role="heading" variant="bodyStrong">
      {t('statistics.bandwidth')}
    </AppText>
  );
  return (
    <Card style={styles.card}>
      {points === null ? (
        <>
          {title}
          <ChartPlaceholder model={model} />
        </>
      ) : (
        <BandwidthChart title={title} points={points} window={model.window} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});

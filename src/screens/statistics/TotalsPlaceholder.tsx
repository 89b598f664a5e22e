import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { ChartLineIcon, CircleAlertIcon, GaugeIcon, RefreshCwIcon } from '../../design/icons';
import { describeError } from '../../i18n/errorMessages';
import { CHART_HEIGHT } from './chartGeometry';
import { TotalsCards } from './TotalsCards';
import type { WindowStatisticsModel } from './useWindowStatistics';

/** A window without totals: unavailable, failed, waiting for a request, or loading. */
export function TotalsPlaceholder({ model }: { model: WindowStatisticsModel }) {
  const { t } = useTranslation();
  const { totals, isExpensive } = model;

  if (!model.isAvailable) {
    return (
      <EmptyState
        size="small"
        icon={ChartLineIcon}
        color="textTertiary"
        title={t('statistics.unavailableTitle')}
        body={t('statistics.unavailableBody')}
      />
    );
  }
  if (totals.error !== null) {
    return (
      <EmptyState
        size="small"
        icon={CircleAlertIcon}
        color="danger"
        title={t('statistics.failed')}
        body={describeError(t, totals.error).body}
      >
        {isExpensive ? (
          <Button
            variant="secondary"
            label={t('statistics.reload')}
            onPress={model.requestTotals}
          />
        ) : (
          <Button
            icon={RefreshCwIcon}
            label={t('common.retry')}
            onPress={() => void model.refreshWindow()}
          />
        )}
      </EmptyState>
    );
  }
  if (isExpensive && !totals.isLoading) {
    const body = t('statistics.expensiveBody', { window: t(`time.window.${model.window}`) });
    return (
      <EmptyState
        size="small"
        icon={GaugeIcon}
        color="warning"
        title={t('statistics.expensiveTitle')}
        body={body}
      >
        <Button label={t('statistics.load')} onPress={model.requestTotals} />
      </EmptyState>
    );
  }
  return (
    <>
      <TotalsCards totals={null} />
      <Card>
        <Skeleton>
          <SkeletonBlock width="36%" />
          <SkeletonBlock height={CHART_HEIGHT} />
        </Skeleton>
      </Card>
    </>
  );
}

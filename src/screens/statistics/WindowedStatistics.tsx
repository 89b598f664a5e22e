import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { useTabBarInset } from '../../components/layout';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ChartLineIcon } from '../../design/icons';
import { STATISTICS_WINDOWS, type StatisticsWindow } from '../../domain/metrics';
import type { WindowTotals } from '../../domain/statistics';
import { MINUTE_MS } from '../../domain/time';
import { ConnectionBanner } from '../common/ConnectionBanner';
import { UpdatedLabel } from '../common/UpdatedLabel';
import { BandwidthCard } from './BandwidthCard';
import { LocationTable } from './LocationTable';
import { TotalsCards } from './TotalsCards';
import { TotalsPlaceholder } from './TotalsPlaceholder';
import { useWindowStatistics, type WindowStatisticsModel } from './useWindowStatistics';

function LoadedWindow({ model, totals }: { model: WindowStatisticsModel; totals: WindowTotals }) {
  const { t } = useTranslation();
  return (
    <>
      <ErrorBanner error={model.totals.error} title={t('statistics.failed')} />
      <TotalsCards totals={totals} />
      {totals.bytesTransferred > 0 ? (
        <>
          <BandwidthCard model={model} />
          <LocationTable totals={totals} />
        </>
      ) : (
        <EmptyState
          size="small"
          icon={ChartLineIcon}
          color="textTertiary"
          title={t('statistics.noTrafficTitle')}
          body={t('statistics.noTrafficBody')}
        />
      )}
      <UpdatedLabel updatedAtMs={totals.fetchedAtMs} resolutionMs={MINUTE_MS} />
      {model.isExpensive && (
        <Button
          variant="secondary"
          label={t('statistics.reload')}
          isPending={model.totals.isLoading}
          isDisabled={!model.isAvailable || model.series.isLoading}
          onPress={model.requestTotals}
        />
      )}
    </>
  );
}

export function WindowedStatistics({ serverId, keyCount }: { serverId: string; keyCount: number }) {
  const { t } = useTranslation();
  const [window, setWindow] = useState<StatisticsWindow>('24h');
  const model = useWindowStatistics(serverId, window, keyCount);
  const totals = model.totals.value;
  return (
    <ScreenScrollView bottomInset={useTabBarInset()} onRefresh={model.refreshWindow}>
      <ConnectionBanner serverId={serverId} />
      <SegmentedControl
        label={t('statistics.window')}
        options={STATISTICS_WINDOWS}
        value={window}
        getOptionLabel={option => t(`time.window.${option}`)}
        onChange={setWindow}
      />
      {totals === null ? (
        <TotalsPlaceholder model={model} />
      ) : (
        <LoadedWindow key={window} model={model} totals={totals} />
      )}
    </ScreenScrollView>
  );
}

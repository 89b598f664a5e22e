import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { PercentBar } from '../../../components/PercentBar';
import { TriangleAlertIcon } from '../../../design/icons';
import { useFormatter } from '../../../hooks/useFormatter';
import { BULK_ACTION_ICONS } from './bulkActionIcons';
import type { BulkRun } from './useBulkAction';

/** The progress of a bulk action, and then its counts if it did not finish. */
export function BulkRunDialog({ run, onClose }: { run: BulkRun; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { kind, outcome, processedCount, totalCount } = run;
  const stopRun = () => run.controller.abort();

  if (outcome === null) {
    return (
      <Dialog
        isVisible
        onDismiss={stopRun}
        icon={BULK_ACTION_ICONS[kind]}
        color="accent"
        title={t(`selection.running.${kind}`)}
      >
        <AppText color="textSecondary">
          {t('selection.progress', {
            processed: formatNumber(processedCount),
            total: formatNumber(totalCount),
          })}
        </AppText>
        <PercentBar percent={(processedCount * 100) / totalCount} color="accent" />
        <Button variant="secondary" label={t('selection.stop')} onPress={stopRun} />
      </Dialog>
    );
  }

  const title = t('selection.partial', {
    done: formatNumber(outcome.doneCount),
    skipped: formatNumber(outcome.skippedCount),
    unfinished: formatNumber(outcome.unfinishedKeyIds.length),
  });
  return (
    <Dialog isVisible onDismiss={onClose} icon={TriangleAlertIcon} color="warning" title={title}>
      <AppText color="textSecondary">{t('selection.partialBody')}</AppText>
      <ErrorBanner error={outcome.lastError} />
      <Button variant="secondary" label={t('common.close')} onPress={onClose} />
    </Dialog>
  );
}

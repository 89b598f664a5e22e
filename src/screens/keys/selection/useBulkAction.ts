import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingTask } from '../../../components/usePendingTask';
import type { BulkAction } from '../../../domain/bulkAction';
import { useAppStore } from '../../../hooks/useAppState';
import { useFormatter } from '../../../hooks/useFormatter';
import { runBulkAction, type BulkOutcome } from '../../../stores/bulkActions';
import { showNotice } from '../../../stores/notice';
import type { KeySelection } from './useKeySelection';

export interface BulkRun {
  kind: BulkAction['kind'];
  totalCount: number;
  processedCount: number;
  controller: AbortController;
  /** Set when the run has ended with unfinished keys. */
  outcome: BulkOutcome | null;
}

/** Runs an action on the selection. Afterwards only the unfinished keys are still selected. */
export function useBulkAction(serverId: string, selection: KeySelection) {
  const { t } = useTranslation();
  const { formatNumber, getPluralOptions } = useFormatter();
  const store = useAppStore();
  const { runTask } = usePendingTask();
  const [run, setRun] = useState<BulkRun | null>(null);

  function describeCompletion(kind: BulkAction['kind'], { doneCount, skippedCount }: BulkOutcome) {
    const result = t(`selection.done.${kind}`, getPluralOptions(doneCount));
    return skippedCount === 0
      ? result
      : t('selection.doneWithSkipped', { result, skipped: formatNumber(skippedCount) });
  }

  async function applyToSelection(action: BulkAction) {
    const keyIds = selection.keys.map(key => key.id);
    const controller = new AbortController();
    const startedRun = {
      kind: action.kind,
      totalCount: keyIds.length,
      processedCount: 0,
      controller,
      outcome: null,
    };
    const outcome = await runBulkAction(store, serverId, {
      action,
      keyIds,
      signal: controller.signal,
      onProgress: processedCount => setRun({ ...startedRun, processedCount }),
    });

    const isComplete = outcome.unfinishedKeyIds.length === 0;
    store.platform.triggerHaptic(isComplete ? 'success' : 'failure');
    if (isComplete) {
      showNotice(store, describeCompletion(action.kind, outcome));
      selection.exitSelection();
    } else {
      selection.selectKeys(outcome.unfinishedKeyIds);
      setRun({ ...startedRun, outcome });
    }
  }

  return {
    run,
    startAction: (action: BulkAction) => runTask(() => applyToSelection(action)),
    closeRun: () => setRun(null),
  };
}

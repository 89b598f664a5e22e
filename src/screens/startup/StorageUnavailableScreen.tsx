import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { TextButton } from '../../components/TextButton';
import { usePendingTask } from '../../components/usePendingTask';
import { LockIcon, RefreshCwIcon } from '../../design/icons';
import { useOverlay } from '../../hooks/useOverlay';
import { FailureScreen } from './FailureScreen';

interface Props {
  onRetry: () => Promise<void>;
  onReset: () => Promise<void>;
}

export function StorageUnavailableScreen({ onRetry, onReset }: Props) {
  const { t } = useTranslation();
  const { isPending, runTask } = usePendingTask();
  const resetDialog = useOverlay();

  function resetStorage() {
    resetDialog.hide();
    runTask(onReset);
  }

  return (
    <FailureScreen
      icon={LockIcon}
      color="warning"
      title={t('storageError.title')}
      body={t('storageError.body')}
    >
      <Button
        icon={RefreshCwIcon}
        label={t('common.retry')}
        isPending={isPending}
        onPress={() => runTask(onRetry)}
      />
      <TextButton color="danger" label={t('storageError.reset')} onPress={resetDialog.show} />
      <ConfirmDialog
        {...resetDialog.props}
        title={t('storageError.resetTitle')}
        body={t('storageError.resetBody')}
        confirmLabel={t('storageError.resetConfirm')}
        onConfirm={resetStorage}
      />
    </FailureScreen>
  );
}

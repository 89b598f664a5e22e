import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../components/ActionRow';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Spinner } from '../../components/Spinner';
import { InfinityIcon, TriangleAlertIcon, UndoIcon } from '../../design/icons';
import type { KeySummary } from '../../domain/keySummary';
import { useAppStore, useDefaultLimitBytes } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { useOverlay } from '../../hooks/useOverlay';
import type { Write } from '../../hooks/useWrite';
import { setKeyLimit } from '../../stores/keyActions';
import { useBelowUsageWarning } from './useBelowUsageWarning';

interface Props {
  serverId: string;
  summary: KeySummary;
  write: Write;
  isDisabled: boolean;
}

/** Removes a key's own limit. It asks first when the server default would block the key. */
export function RemoveLimitRow({ serverId, summary, write, isDisabled }: Props) {
  const { t } = useTranslation();
  const { formatLimit } = useFormatter();
  const store = useAppStore();
  const defaultLimitBytes = useDefaultLimitBytes(serverId);
  const warningDialog = useOverlay();
  const getWarning = useBelowUsageWarning(summary.usedBytes);
  const warning = getWarning(defaultLimitBytes);
  const consequence =
    defaultLimitBytes === null
      ? t('keyDetail.removeLimitToNone')
      : t('keyDetail.removeLimitToDefault', { size: formatLimit(defaultLimitBytes) });

  function removeLimit() {
    warningDialog.hide();
    write.run(() => setKeyLimit(store, serverId, summary.accessKey.id, null), {
      successText: t('limit.removed'),
    });
  }

  return (
    <>
      <ActionRow
        icon={defaultLimitBytes === null ? InfinityIcon : UndoIcon}
        title={t('keyDetail.removeLimit')}
        subtitle={consequence}
        aria-busy={write.isPending}
        trailing={write.isPending && <Spinner />}
        isDisabled={isDisabled}
        onPress={warning === null ? removeLimit : warningDialog.show}
      />
      {warning !== null && (
        <ConfirmDialog
          {...warningDialog.props}
          icon={TriangleAlertIcon}
          color="warning"
          title={consequence}
          body={warning}
          confirmLabel={t('keyDetail.removeLimit')}
          onConfirm={removeLimit}
        />
      )}
    </>
  );
}

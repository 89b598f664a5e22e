import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../components/ActionRow';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { RowGroup } from '../../components/RowGroup';
import { TrashIcon } from '../../design/icons';
import type { AccessKey } from '../../domain/accessKey';
import type { Result } from '../../domain/result';
import { useAppStore, useIsServerAvailable, useServerName } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { useOverlay } from '../../hooks/useOverlay';
import { useWrite } from '../../hooks/useWrite';

interface Props {
  serverId: string;
  accessKey: AccessKey;
  deleteKey: () => Promise<Result>;
}

export function DeleteKeyRow({ serverId, accessKey, deleteKey }: Props) {
  const { t } = useTranslation();
  const { formatKeyName } = useFormatter();
  const { platform } = useAppStore();
  const serverName = useServerName(serverId);
  const isAvailable = useIsServerAvailable(serverId);
  const dialog = useOverlay();
  const write = useWrite();

  function requestDeletion() {
    write.clearError();
    dialog.show();
  }

  function confirmDeletion() {
    platform.triggerHaptic('destructive');
    write.run(deleteKey, { onSuccess: dialog.hide });
  }

  return (
    <>
      <RowGroup>
        <ActionRow
          icon={TrashIcon}
          title={t('keyDetail.delete')}
          isDestructive
          isDisabled={!isAvailable}
          onPress={requestDeletion}
        />
      </RowGroup>
      <ConfirmDialog
        {...dialog.props}
        title={t('keyDetail.deleteTitle', { name: formatKeyName(accessKey) })}
        body={t('keyDetail.deleteBody', { name: serverName })}
        confirmLabel={t('common.delete')}
        isPending={write.isPending}
        isDisabled={!isAvailable}
        error={write.error}
        onConfirm={confirmDeletion}
      />
    </>
  );
}

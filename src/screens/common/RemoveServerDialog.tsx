import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { OverlayProps } from '../../components/Overlay';
import { useAppStore, useServerName } from '../../hooks/useAppState';
import { showNotice } from '../../stores/notice';
import { removeServer } from '../../stores/serverRegistry';
import { useRootNavigation } from './useRootNavigation';

export function RemoveServerDialog({
  serverId,
  ...overlayProps
}: OverlayProps & { serverId: string }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useRootNavigation();
  const name = useServerName(serverId);

  function confirmRemoval() {
    store.platform.triggerHaptic('destructive');
    navigation.popTo('ServerList');
    removeServer(store, serverId);
    showNotice(store, t('serverList.removed'));
  }

  return (
    <ConfirmDialog
      {...overlayProps}
      title={t('serverList.removeTitle', { name })}
      body={t('serverList.removeBody')}
      confirmLabel={t('common.remove')}
      onConfirm={confirmRemoval}
    />
  );
}

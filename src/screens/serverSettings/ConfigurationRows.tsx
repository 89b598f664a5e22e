import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../components/ActionRow';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { RowGroup } from '../../components/RowGroup';
import { CopyIcon, RefreshCwIcon, ShieldAlertIcon, TrashIcon } from '../../design/icons';
import { serializeConfiguration } from '../../domain/configuration';
import { useAppStore, useServerName, useServerState } from '../../hooks/useAppState';
import { useOverlay } from '../../hooks/useOverlay';
import { copyWithNotice } from '../../stores/notice';
import { RemoveServerDialog } from '../common/RemoveServerDialog';
import { useRootNavigation } from '../common/useRootNavigation';

/** Actions on the stored configuration, which stay enabled while the server is unavailable. */
export function ConfigurationRows({ serverId }: { serverId: string }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useRootNavigation();
  const name = useServerName(serverId);
  const configuration = useServerState(serverId, entry => entry.server.configuration);
  const copyDialog = useOverlay();
  const removeDialog = useOverlay();

  function copyConfiguration() {
    copyDialog.hide();
    copyWithNotice(store, serializeConfiguration(configuration), t('serverSettings.copied'));
  }

  return (
    <>
      <RowGroup>
        <ActionRow
          icon={CopyIcon}
          title={t('serverSettings.copyConfiguration')}
          onPress={copyDialog.show}
        />
        <ActionRow
          icon={RefreshCwIcon}
          title={t('serverSettings.replaceConfiguration')}
          onPress={() => navigation.navigate('ReplaceConfiguration', { serverId })}
        />
        <ActionRow
          icon={TrashIcon}
          title={t('serverSettings.remove')}
          subtitle={t('serverSettings.removeHint')}
          isDestructive
          onPress={removeDialog.show}
        />
      </RowGroup>
      <ConfirmDialog
        {...copyDialog.props}
        icon={ShieldAlertIcon}
        color="warning"
        title={t('serverSettings.copyTitle')}
        body={t('serverSettings.copyBody', { name })}
        confirmLabel={t('common.copy')}
        onConfirm={copyConfiguration}
      />
      <RemoveServerDialog serverId={serverId} {...removeDialog.props} />
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../components/ActionRow';
import { BottomSheet } from '../../components/BottomSheet';
import { ErrorBanner } from '../../components/ErrorBanner';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { ChartNoAxesColumnIcon, GaugeIcon, PencilIcon } from '../../design/icons';
import { parseServerName } from '../../domain/names';
import {
  useAppStore,
  useIsServerAvailable,
  useServerName,
  useServerState,
} from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { useOverlay } from '../../hooks/useOverlay';
import { useWrite } from '../../hooks/useWrite';
import { renameServer, setMetricsEnabled } from '../../stores/serverActions';
import { RenameForm } from '../common/RenameForm';
import { DefaultLimitSheet } from './DefaultLimitSheet';

/** The settings that are stored on the server itself. */
export function RemoteSettingsRows({ serverId }: { serverId: string }) {
  const { t } = useTranslation();
  const { formatOptionalLimit } = useFormatter();
  const store = useAppStore();
  const name = useServerName(serverId);
  const { defaultLimitBytes, metricsEnabled } = useServerState(
    serverId,
    entry => entry.server.info,
  );
  const isDisabled = !useIsServerAvailable(serverId);
  const renameSheet = useOverlay();
  const limitSheet = useOverlay();
  const metricsWrite = useWrite();

  function toggleMetrics() {
    metricsWrite.run(() => setMetricsEnabled(store, serverId, !metricsEnabled), {
      successText: t(metricsEnabled ? 'serverSettings.metricsOff' : 'serverSettings.metricsOn'),
    });
  }

  return (
    <>
      <RowGroup>
        <ActionRow
          icon={PencilIcon}
          title={t('common.name')}
          value={name}
          isDisabled={isDisabled}
          onPress={renameSheet.show}
        />
        <ActionRow
          icon={GaugeIcon}
          title={t('serverSettings.defaultLimit')}
          value={formatOptionalLimit(defaultLimitBytes)}
          isDisabled={isDisabled}
          onPress={limitSheet.show}
        />
        <SwitchRow
          icon={ChartNoAxesColumnIcon}
          title={t('serverSettings.metrics')}
          subtitle={t('serverSettings.metricsHint')}
          isChecked={metricsEnabled}
          isPending={metricsWrite.isPending}
          isDisabled={isDisabled}
          onPress={toggleMetrics}
        />
      </RowGroup>
      <ErrorBanner error={metricsWrite.error} />
      <BottomSheet
        {...renameSheet.props}
        title={t('serverSettings.renameTitle')}
        subtitle={t('serverSettings.renameHint')}
      >
        <RenameForm
          serverId={serverId}
          initialName={name}
          successText={t('serverSettings.renamed')}
          parseName={parseServerName}
          saveName={newName => renameServer(store, serverId, newName)}
          onSaved={renameSheet.hide}
        />
      </BottomSheet>
      <DefaultLimitSheet serverId={serverId} {...limitSheet.props} />
    </>
  );
}

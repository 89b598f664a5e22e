import { useTranslation } from 'react-i18next';
import type { ColorName } from '../../design/tokens';
import { getServerHost, getServerName, type ServerStatus } from '../../domain/server';
import { useAppState, useKeyCount, useServerState } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';

const STATUS_COLORS: Record<ServerStatus | 'offline', ColorName> = {
  ok: 'accent',
  unknown: 'textTertiary',
  offline: 'textTertiary',
  unreachable: 'danger',
  pinFailed: 'danger',
};

/** How a server is presented in the list, the header and the switcher. */
export function useServerSummary(serverId: string) {
  const { t } = useTranslation();
  const { getPluralOptions } = useFormatter();
  const server = useServerState(serverId, entry => entry.server);
  const keyCount = useKeyCount(serverId);
  const isOnline = useAppState(state => state.isOnline);
  const status = useServerState(serverId, entry => (isOnline ? entry.status : 'offline'));
  return {
    name: getServerName(server),
    host: getServerHost(server),
    isCurrent: useAppState(state => state.settings.currentServerId === serverId),
    keyCountLabel: keyCount === null ? null : t('common.keyCount', getPluralOptions(keyCount)),
    statusColor: STATUS_COLORS[status],
    statusLabel: t(`status.${status}`),
  };
}

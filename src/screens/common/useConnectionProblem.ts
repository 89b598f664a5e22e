import { useTranslation } from 'react-i18next';
import type { BannerProps } from '../../components/Banner';
import { CloudOffIcon, ShieldAlertIcon, WifiOffIcon } from '../../design/icons';
import { useAppState, useServerState } from '../../hooks/useAppState';
import { describeError } from '../../i18n/errorMessages';
import { useRetryAction } from './useRetryAction';
import { useRootNavigation } from './useRootNavigation';

interface ConnectionProblem extends BannerProps {
  body: string;
  /** True when only the management port may be affected. */
  mayKeysWork?: boolean;
}

/** Describes why a server is unavailable and what resolves it, or returns null. */
export function useConnectionProblem(serverId: string): ConnectionProblem | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isOnline = useAppState(state => state.isOnline);
  const status = useServerState(serverId, entry => entry.status);
  const error = useServerState(serverId, entry => entry.connectionError);
  const retryAction = useRetryAction(serverId);
  const readdAction = {
    label: t('connection.readd'),
    onPress: () => navigation.navigate('ReplaceConfiguration', { serverId }),
  };

  if (!isOnline) {
    return { ...describeError(t, { kind: 'offline' }), color: 'warning', icon: WifiOffIcon };
  }
  if (status === 'pinFailed') {
    const { body } = describeError(t, { kind: 'pinMismatch' });
    return {
      title: t('connection.pinFailed'),
      body,
      color: 'danger',
      icon: ShieldAlertIcon,
      action: readdAction,
    };
  }
  if (status !== 'unreachable') {
    return null;
  }
  const message = describeError(t, error ?? { kind: 'network' });
  return error?.kind === 'wrongSecretPath'
    ? { ...message, color: 'danger', icon: ShieldAlertIcon, action: readdAction }
    : { ...message, color: 'warning', icon: CloudOffIcon, action: retryAction, mayKeysWork: true };
}

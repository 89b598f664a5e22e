import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/ErrorBanner';
import { useIsServerAvailable, useServerState } from '../../hooks/useAppState';
import { ConnectionBanner } from '../common/ConnectionBanner';
import { UsageErrorBanner } from '../common/UsageErrorBanner';
import { useRetryAction } from '../common/useRetryAction';

/** Shows the most general reason why the list may be outdated. */
export function KeyListBanners({ serverId }: { serverId: string }) {
  const { t } = useTranslation();
  const isAvailable = useIsServerAvailable(serverId);
  const keysError = useServerState(serverId, entry => entry.keysError);
  const retryAction = useRetryAction(serverId);
  if (!isAvailable) {
    return <ConnectionBanner serverId={serverId} subject="keys" />;
  }
  if (keysError !== null) {
    return <ErrorBanner error={keysError} title={t('keys.refreshFailed')} action={retryAction} />;
  }
  return <UsageErrorBanner serverId={serverId} />;
}

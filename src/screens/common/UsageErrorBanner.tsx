import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { TriangleAlertIcon } from '../../design/icons';
import { MINUTE_MS } from '../../domain/time';
import { useIsServerAvailable, useServerState } from '../../hooks/useAppState';
import { useNowMs } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { describeError } from '../../i18n/errorMessages';
import { useRetryAction } from './useRetryAction';

/** Explains usage that is unknown or outdated although the server is available. */
export function UsageErrorBanner({ serverId }: { serverId: string }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatter();
  const nowMs = useNowMs(MINUTE_MS);
  const error = useServerState(serverId, entry => entry.usageError);
  const fetchedAtMs = useServerState(serverId, entry => entry.usage?.fetchedAtMs);
  const isAvailable = useIsServerAvailable(serverId);
  const retryAction = useRetryAction(serverId);
  if (error === null || !isAvailable) {
    return null;
  }
  const body =
    fetchedAtMs === undefined
      ? describeError(t, error).body
      : t('keys.usageAsOf', { time: formatTimestamp(fetchedAtMs, nowMs) });
  return (
    <Banner
      color="warning"
      icon={TriangleAlertIcon}
      title={t('keys.usageFailed')}
      body={body}
      action={retryAction}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { MINUTE_MS } from '../../domain/time';
import { useServerState } from '../../hooks/useAppState';
import { useNowMs } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useConnectionProblem } from './useConnectionProblem';

interface Props {
  serverId: string;
  /** What the screen shows from the cache. */
  subject?: 'keys' | 'data';
}

/** Says why a server is unavailable and how old the data below is. Empty while it is available. */
export function ConnectionBanner({ serverId, subject = 'data' }: Props) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatter();
  const nowMs = useNowMs(MINUTE_MS);
  const problem = useConnectionProblem(serverId);
  const fetchedAtMs = useServerState(
    serverId,
    entry => entry.keysFetchedAtMs ?? entry.lastReachedAtMs,
  );
  if (problem === null) {
    return null;
  }
  const ageText =
    fetchedAtMs === null
      ? t('connection.savedData')
      : t(`connection.${subject}AsOf`, { time: formatTimestamp(fetchedAtMs, nowMs) });
  const body = problem.mayKeysWork ? `${t('connection.keysMayWork')}\n${ageText}` : ageText;
  return <Banner {...problem} body={body} />;
}

import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ActivityIcon } from '../../design/icons';
import { useKeyCount } from '../../hooks/useAppState';
import { useKeyPolling } from '../../hooks/useServerMonitoring';
import { ServerHeader } from '../serverDetail/ServerHeader';
import { ConnectionBanner } from '../common/ConnectionBanner';
import { KeysPlaceholder } from '../common/KeysPlaceholder';
import { TabScrollView } from '../common/TabScrollView';
import { ActivityList } from './ActivityList';

export function ActivityTab({ serverId }: { serverId: string }) {
  const { t } = useTranslation();
  const keyCount = useKeyCount(serverId);
  useKeyPolling(serverId, { allowsExpensivePoll: true });

  return (
    <>
      <ServerHeader serverId={serverId} />
      {keyCount === null && <KeysPlaceholder serverId={serverId} />}
      {keyCount === 0 && (
        <TabScrollView serverId={serverId}>
          <ConnectionBanner serverId={serverId} />
          <EmptyState
            icon={ActivityIcon}
            title={t('activity.emptyTitle')}
            body={t('activity.emptyBody')}
          />
        </TabScrollView>
      )}
      {keyCount !== null && keyCount > 0 && <ActivityList serverId={serverId} />}
    </>
  );
}

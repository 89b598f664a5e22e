import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { KeyRoundIcon } from '../../design/icons';
import { useKeyCount } from '../../hooks/useAppState';
import { useOverlay } from '../../hooks/useOverlay';
import { useKeyPolling } from '../../hooks/useServerMonitoring';
import { ServerHeader } from '../serverDetail/ServerHeader';
import { ConnectionBanner } from '../common/ConnectionBanner';
import { KeysPlaceholder } from '../common/KeysPlaceholder';
import { TabScrollView } from '../common/TabScrollView';
import { AddKeyButton } from './AddKeyButton';
import { AddKeySheet } from './AddKeySheet';
import { KeyList } from './KeyList';

export function KeysTab({ serverId }: { serverId: string }) {
  const { t } = useTranslation();
  const keyCount = useKeyCount(serverId);
  const addKeySheet = useOverlay();
  useKeyPolling(serverId);

  return (
    <>
      {keyCount ? (
        <KeyList serverId={serverId} onAddKey={addKeySheet.show} />
      ) : (
        <ServerHeader serverId={serverId} />
      )}
      {keyCount === null && <KeysPlaceholder serverId={serverId} />}
      {keyCount === 0 && (
        <TabScrollView serverId={serverId}>
          <ConnectionBanner serverId={serverId} subject="keys" />
          <EmptyState icon={KeyRoundIcon} title={t('keys.emptyTitle')} body={t('keys.emptyBody')}>
            <AddKeyButton serverId={serverId} onPress={addKeySheet.show} />
          </EmptyState>
        </TabScrollView>
      )}
      <AddKeySheet serverId={serverId} {...addKeySheet.props} />
    </>
  );
}

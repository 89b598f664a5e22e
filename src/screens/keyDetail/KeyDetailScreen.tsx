import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/ErrorBanner';
import { useBottomInset } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { summarizeKey } from '../../domain/keySummary';
import { useAppStore, useServerState } from '../../hooks/useAppState';
import { useKeySummarySources } from '../../hooks/useKeySummaries';
import { useKeyPolling } from '../../hooks/useServerMonitoring';
import type { RootScreenProps } from '../../navigation/routes';
import { refreshServer } from '../../stores/refresh';
import { ConnectionBanner } from '../common/ConnectionBanner';
import { UsageErrorBanner } from '../common/UsageErrorBanner';
import { AccessUrlCard } from './AccessUrlCard';
import { DeleteKeyRow } from './DeleteKeyRow';
import { KeyFacts } from './KeyFacts';
import { KeyHeader } from './KeyHeader';
import { KeyLimitRows } from './KeyLimitRows';
import { KeyStateBanner } from './KeyStateBanner';
import { KeyUsageCard } from './KeyUsageCard';
import { useKeyRemoval } from './useKeyRemoval';

export function KeyDetailScreen({ navigation, route }: RootScreenProps<'KeyDetail'>) {
  const { serverId, keyId, followUpError = null } = route.params;
  const { t } = useTranslation();
  const store = useAppStore();
  const bottomInset = useBottomInset();
  const sources = useKeySummarySources(serverId);
  const listedKey = useServerState(serverId, entry => entry.keys?.find(key => key.id === keyId));
  const deleteOpenKey = useKeyRemoval(serverId, keyId, listedKey === undefined);
  useKeyPolling(serverId);

  // A deleted key stays on screen while the screen closes.
  const [accessKey, setAccessKey] = useState(listedKey);
  if (listedKey !== undefined && listedKey !== accessKey) {
    setAccessKey(listedKey);
  }
  if (accessKey === undefined) {
    return <Screen />;
  }

  const summary = summarizeKey(accessKey, sources);
  return (
    <Screen>
      <KeyHeader serverId={serverId} summary={summary} />
      <ScreenScrollView bottomInset={bottomInset} onRefresh={() => refreshServer(store, serverId)}>
        <ErrorBanner
          error={followUpError}
          title={t('addKey.incomplete')}
          action={{
            label: t('common.close'),
            onPress: () => navigation.setParams({ followUpError: null }),
          }}
        />
        <ConnectionBanner serverId={serverId} />
        <UsageErrorBanner serverId={serverId} />
        <KeyUsageCard serverId={serverId} summary={summary} />
        <KeyStateBanner limitState={summary.limitState} />
        <AccessUrlCard accessKey={accessKey} />
        <KeyLimitRows serverId={serverId} summary={summary} />
        <KeyFacts serverId={serverId} accessKey={accessKey} />
        <DeleteKeyRow serverId={serverId} accessKey={accessKey} deleteKey={deleteOpenKey} />
      </ScreenScrollView>
    </Screen>
  );
}

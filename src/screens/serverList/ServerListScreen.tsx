import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { IconButton } from '../../components/IconButton';
import { AppIcon, Logo } from '../../components/Logo';
import { Screen, ScreenFooter } from '../../components/Screen';
import { ScreenHeader, ScreenTitle } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import {
  PlusIcon,
  SettingsIcon,
  ShieldCheckIcon,
  TriangleAlertIcon,
  WifiOffIcon,
} from '../../design/icons';
import { MINUTE_MS } from '../../domain/time';
import { useAppState, useAppStore, useServerIds } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { useCanUseNetwork } from '../../hooks/useServerMonitoring';
import type { RootScreenProps } from '../../navigation/routes';
import { checkServers } from '../../stores/refresh';
import { ServerListItem } from './ServerListItem';

/** Returning to the list does not check a server again that answered this recently. */
const MAX_CHECK_AGE_MS = MINUTE_MS;

function DeviceBanners() {
  const { t } = useTranslation();
  const { getPluralOptions } = useFormatter();
  const isOffline = useAppState(state => !state.isOnline && state.entryByServerId.size > 0);
  const unreadableCount = useAppState(state => state.unreadableServerCount);
  return (
    <>
      {isOffline && (
        <Banner
          color="warning"
          icon={WifiOffIcon}
          title={t('error.offline.title')}
          body={t('connection.savedData')}
        />
      )}
      {unreadableCount > 0 && (
        <Banner
          color="warning"
          icon={TriangleAlertIcon}
          title={t('serverList.unreadableTitle', getPluralOptions(unreadableCount))}
          body={t('serverList.unreadableBody')}
        />
      )}
    </>
  );
}

export function ServerListScreen({ navigation }: RootScreenProps<'ServerList'>) {
  const { t } = useTranslation();
  const store = useAppStore();
  const serverIds = useServerIds();
  const canUseNetwork = useCanUseNetwork();
  const isEmpty = serverIds.length === 0;

  useFocusEffect(
    useCallback(() => {
      if (canUseNetwork) {
        void checkServers(store, MAX_CHECK_AGE_MS);
      }
    }, [store, canUseNetwork]),
  );

  return (
    <Screen>
      <ScreenHeader
        leading={<AppIcon />}
        trailing={
          <IconButton
            icon={SettingsIcon}
            label={t('settings.title')}
            onPress={() => navigation.navigate('AppSettings')}
          />
        }
      >
        <ScreenTitle>{t('common.appName')}</ScreenTitle>
      </ScreenHeader>
      <ScreenScrollView bottomInset={0} onRefresh={() => checkServers(store, 0)}>
        {!isEmpty && (
          <AppText role="heading" variant="display">
            {t('serverList.title')}
          </AppText>
        )}
        <DeviceBanners />
        {isEmpty && (
          <EmptyState
            icon={Logo}
            title={t('serverList.emptyTitle')}
            body={t('serverList.emptyBody')}
          />
        )}
        {serverIds.map(serverId => (
          <ServerListItem key={serverId} serverId={serverId} />
        ))}
      </ScreenScrollView>
      <ScreenFooter>
        {isEmpty && <Footnote icon={ShieldCheckIcon} text={t('serverList.privacyNote')} />}
        <Button
          icon={PlusIcon}
          label={t('addServer.title')}
          onPress={() => navigation.navigate('AddServer')}
        />
      </ScreenFooter>
    </Screen>
  );
}

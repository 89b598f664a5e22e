import { useTranslation } from 'react-i18next';
import { useAppStore, useServerName, useServerState } from '../../hooks/useAppState';
import type { RootScreenProps } from '../../navigation/routes';
import { showNotice } from '../../stores/notice';
import { replaceConfiguration } from '../../stores/serverRegistry';
import { ServerForm } from './ServerForm';

export function ReplaceConfigurationScreen({
  navigation,
  route,
}: RootScreenProps<'ReplaceConfiguration'>) {
  const { serverId } = route.params;
  const { t } = useTranslation();
  const store = useAppStore();
  const name = useServerName(serverId);
  const initialDisplayName = useServerState(serverId, entry => entry.server.displayName);

  function closeForm() {
    showNotice(store, t('addServer.replaced'));
    navigation.goBack();
  }

  return (
    <ServerForm
      title={t('serverSettings.replaceConfiguration')}
      intro={t('addServer.replaceIntro', { name })}
      initialDisplayName={initialDisplayName}
      saveServer={(configuration, displayName) =>
        replaceConfiguration(store, serverId, configuration, displayName)
      }
      onSaved={closeForm}
    />
  );
}

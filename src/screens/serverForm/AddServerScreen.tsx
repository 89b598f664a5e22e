import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppState';
import type { RootScreenProps } from '../../navigation/routes';
import { addServer } from '../../stores/serverRegistry';
import { ServerForm } from './ServerForm';

export function AddServerScreen({ navigation }: RootScreenProps<'AddServer'>) {
  const { t } = useTranslation();
  const store = useAppStore();

  function openNewServer() {
    navigation.popTo('ServerList');
    navigation.navigate('ServerDetail');
  }

  return (
    <ServerForm
      title={t('addServer.title')}
      intro={t('addServer.intro')}
      initialDisplayName=""
      saveServer={(configuration, displayName) => addServer(store, configuration, displayName)}
      onSaved={openNewServer}
    />
  );
}

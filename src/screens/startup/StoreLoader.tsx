import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { resolveLanguage } from '../../domain/settings';
import { StoreContext } from '../../hooks/useAppState';
import { LocaleProvider } from '../../hooks/useFormatter';
import type { Platform } from '../../services/platform';
import { createAppStore, watchDevice, type AppStore } from '../../stores/appStore';
import { StorageUnavailableScreen } from './StorageUnavailableScreen';

type LoadState = AppStore | 'loading' | 'unavailable';

function loadStore(platform: Platform): Promise<LoadState> {
  return platform.openStorage().then(
    storage => createAppStore(platform, storage),
    () => 'unavailable',
  );
}

function resetAndLoadStore(platform: Platform): Promise<LoadState> {
  return platform.resetStorage().then(
    () => loadStore(platform),
    () => 'unavailable',
  );
}

function StoreProvider({ store, children }: { store: AppStore; children: ReactNode }) {
  const unitBase = useStore(store, state => state.settings.unitBase);
  const language = useStore(store, state =>
    resolveLanguage(state.settings.language, state.deviceLanguageCodes),
  );
  useEffect(() => watchDevice(store), [store]);
  return (
    <StoreContext value={store}>
      <LocaleProvider language={language} unitBase={unitBase}>
        {children}
      </LocaleProvider>
    </StoreContext>
  );
}

/** Opens the storage behind the splash screen, and renders `children` with the store. */
export function StoreLoader({ platform, children }: { platform: Platform; children: ReactNode }) {
  const [loadState, setLoadState] = useState<LoadState>('loading');

  useEffect(() => {
    void loadStore(platform).then(setLoadState);
  }, [platform]);

  useEffect(() => {
    if (loadState !== 'loading') {
      platform.hideSplashScreen();
    }
  }, [platform, loadState]);

  if (loadState === 'loading') {
    return null;
  }
  if (loadState === 'unavailable') {
    return (
      <StorageUnavailableScreen
        onRetry={() => loadStore(platform).then(setLoadState)}
        onReset={() => resetAndLoadStore(platform).then(setLoadState)}
      />
    );
  }
  return <StoreProvider store={loadState}>{children}</StoreProvider>;
}

import { createStore, type StoreApi } from 'zustand';
import type { DeviceStorage } from '../domain/keyValueStore';
import type { Platform } from '../services/platform';
import { loadCache } from '../storage/cacheStorage';
import { loadServers } from '../storage/serverStorage';
import { loadSettings } from '../storage/settingsStorage';
import { createServerConnection, type ServerConnection } from './connection';
import { createServerEntry, type AppState } from './state';

/** The state and its dependencies. Every action is a function that takes this as first parameter. */
export interface AppStore extends StoreApi<AppState> {
  readonly platform: Platform;
  readonly storage: DeviceStorage;
  readonly connectionByServerId: Map<string, ServerConnection>;
}

export function createAppStore(platform: Platform, storage: DeviceStorage): AppStore {
  const { servers, unreadableCount } = loadServers(storage);
  const store = createStore<AppState>(() => ({
    entryByServerId: new Map(
      servers.map(server => [server.id, createServerEntry(server, loadCache(storage, server.id))]),
    ),
    unreadableServerCount: unreadableCount,
    settings: loadSettings(storage),
    deviceLanguageCodes: platform.getDeviceLanguageCodes(),
    isOnline: true,
    isForeground: true,
    notice: { id: 0, text: '', isVisible: false },
  }));
  const connectionByServerId = new Map(
    servers.map(({ id, configuration }) => [
      id,
      createServerConnection(platform.request, configuration),
    ]),
  );
  return { ...store, platform, storage, connectionByServerId };
}

/** Mirrors the device state into the store until the returned function is called. */
export function watchDevice(store: AppStore): () => void {
  const { platform } = store;
  const stopWatchingConnectivity = platform.watchConnectivity(isOnline => {
    store.setState({ isOnline });
  });
  const stopWatchingForeground = platform.watchForeground(isForeground => {
    // The device language can only change while the app is in the background.
    store.setState({ isForeground, deviceLanguageCodes: platform.getDeviceLanguageCodes() });
  });
  return () => {
    stopWatchingConnectivity();
    stopWatchingForeground();
  };
}

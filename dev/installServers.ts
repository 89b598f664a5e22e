import type { Platform } from '../src/services/platform';
import { createAppStore, type AppStore } from '../src/stores/appStore';
import { refreshServer } from '../src/stores/refresh';
import { addServer } from '../src/stores/serverRegistry';
import { updateSettings } from '../src/stores/settings';
import type { FakeServer } from './fakeServer/FakeServer';

/** Adds `servers` to the platform's storage through the app's own actions. The first is current. */
export async function installServers(
  platform: Platform,
  servers: readonly FakeServer[],
  { hasCache = true } = {},
): Promise<AppStore> {
  const store = createAppStore(platform, await platform.openStorage());
  for (const { state } of servers) {
    await addServer(store, { apiUrl: state.apiUrl, certSha256: state.certSha256 }, '');
  }
  const serverIds = [...store.getState().entryByServerId.keys()];
  if (hasCache) {
    await Promise.all(serverIds.map(serverId => refreshServer(store, serverId)));
  }
  updateSettings(store, { currentServerId: serverIds[0] ?? null });
  for (const server of servers) {
    server.requestLines = [];
  }
  return store;
}

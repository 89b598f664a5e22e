import { v4 as createUuid } from 'uuid';
import { filterMapKeys } from '../domain/collections';
import { CANCELLED, createFailure, mapResult, type Result } from '../domain/result';
import type { Server, ServerConfiguration, ServerInfo } from '../domain/server';
import { createManagementApi } from '../services/managementApi';
import { deleteCache, loadCache } from '../storage/cacheStorage';
import { deleteStoredServer, saveServer } from '../storage/serverStorage';
import type { AppStore } from './appStore';
import { createServerConnection } from './connection';
import { getEntry, setEntry, updateEntry } from './entries';
import { updateSettings } from './settings';
import { createServerEntry } from './state';

function getServers(store: AppStore): Server[] {
  return Array.from(store.getState().entryByServerId.values(), entry => entry.server);
}

/** Sends one pinned request. The server `replacedServerId` does not count as a duplicate. */
async function verifyConfiguration(
  store: AppStore,
  configuration: ServerConfiguration,
  replacedServerId: string | null,
): Promise<Result<ServerInfo>> {
  const isDuplicate = () =>
    getServers(store).some(
      server =>
        server.id !== replacedServerId && server.configuration.apiUrl === configuration.apiUrl,
    );
  if (isDuplicate()) {
    return createFailure({ kind: 'alreadyAdded' });
  }
  if (!store.getState().isOnline) {
    return createFailure({ kind: 'offline' });
  }
  const result = await createManagementApi(store.platform.request, configuration).getServerInfo();
  // A concurrent call can save the same apiUrl while this request is in flight.
  return isDuplicate() ? createFailure({ kind: 'alreadyAdded' }) : result;
}

function registerServer(store: AppStore, server: Server): void {
  const connection = createServerConnection(store.platform.request, server.configuration);
  store.connectionByServerId.set(server.id, connection);
  setEntry(store, createServerEntry(server, loadCache(store.storage, server.id)));
  updateEntry(store, server.id, () => ({ status: 'ok', lastReachedAtMs: Date.now() }));
}

/** Saves a server and makes it the current one, once it has answered a pinned request. */
export async function addServer(
  store: AppStore,
  configuration: ServerConfiguration,
  displayName: string,
): Promise<Result> {
  const info = await verifyConfiguration(store, configuration, null);
  if (!info.ok) {
    return info;
  }
  const server: Server = {
    id: createUuid(),
    configuration,
    displayName,
    sortIndex: (getServers(store).at(-1)?.sortIndex ?? -1) + 1,
    info: info.value,
    limitBytesBeforePause: new Map(),
  };
  return mapResult(saveServer(store.storage, server), () => {
    registerServer(store, server);
    updateSettings(store, { currentServerId: server.id });
  });
}

/** Changes a server's address or certificate. Its local data is kept if it is the same server. */
export async function replaceConfiguration(
  store: AppStore,
  serverId: string,
  configuration: ServerConfiguration,
  displayName: string,
): Promise<Result> {
  const info = await verifyConfiguration(store, configuration, serverId);
  if (!info.ok) {
    return info;
  }
  const previousServer = getEntry(store, serverId)?.server;
  if (previousServer === undefined) {
    return CANCELLED;
  }
  const isSameServer = previousServer.info.remoteServerId === info.value.remoteServerId;
  const server: Server = {
    ...previousServer,
    configuration,
    displayName,
    info: info.value,
    limitBytesBeforePause: isSameServer ? previousServer.limitBytesBeforePause : new Map(),
  };
  return mapResult(saveServer(store.storage, server), () => {
    if (!isSameServer) {
      deleteCache(store.storage, serverId);
    }
    registerServer(store, server);
  });
}

/** Deletes every local row of a server, and sends nothing to it. */
export function removeServer(store: AppStore, serverId: string): void {
  store.connectionByServerId.delete(serverId);
  deleteCache(store.storage, serverId);
  deleteStoredServer(store.storage, serverId);
  if (store.getState().settings.currentServerId === serverId) {
    updateSettings(store, { currentServerId: null });
  }
  store.setState(state => ({
    entryByServerId: filterMapKeys(state.entryByServerId, id => id !== serverId),
  }));
}

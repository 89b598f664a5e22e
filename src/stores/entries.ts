import { CANCELLED, type Result } from '../domain/result';
import { isFailedStatus, type Server } from '../domain/server';
import { saveCacheChanges } from '../storage/cacheStorage';
import { saveServer } from '../storage/serverStorage';
import type { AppStore } from './appStore';
import type { AppState, ServerEntry } from './state';

export function getEntry(store: AppStore, serverId: string): ServerEntry | undefined {
  return store.getState().entryByServerId.get(serverId);
}

/** True while writes and polling are allowed. */
export function isServerAvailable(state: AppState, serverId: string): boolean {
  const entry = state.entryByServerId.get(serverId);
  return state.isOnline && entry !== undefined && !isFailedStatus(entry.status);
}

export function setEntry(store: AppStore, entry: ServerEntry): void {
  store.setState(state => ({
    entryByServerId: new Map(state.entryByServerId).set(entry.server.id, entry),
  }));
}

/** Changes one server's entry and stores its changed cache fields. Ignores a removed server. */
export function updateEntry(
  store: AppStore,
  serverId: string,
  getChanges: (entry: ServerEntry) => Partial<ServerEntry>,
): void {
  const previousEntry = getEntry(store, serverId);
  if (previousEntry === undefined) {
    return;
  }
  const entry = { ...previousEntry, ...getChanges(previousEntry) };
  saveCacheChanges(store.storage, serverId, previousEntry, entry);
  setEntry(store, entry);
}

/** Changes one server's record. It changes in memory even when it cannot be stored. */
export function updateServer(
  store: AppStore,
  serverId: string,
  getChanges: (server: Server) => Partial<Server>,
): Result {
  const entry = getEntry(store, serverId);
  if (entry === undefined) {
    return CANCELLED;
  }
  const server = { ...entry.server, ...getChanges(entry.server) };
  setEntry(store, { ...entry, server });
  return saveServer(store.storage, server);
}

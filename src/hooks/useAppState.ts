import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { getServerName } from '../domain/server';
import type { AppStore } from '../stores/appStore';
import { isServerAvailable } from '../stores/entries';
import type { AppState, ServerEntry } from '../stores/state';

export const StoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  const store = use(StoreContext);
  if (store === null) {
    throw new Error('useAppStore was called outside StoreContext');
  }
  return store;
}

/** `selector` must return a primitive or an existing object, never a new one. */
export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useAppStore(), selector);
}

/** Selects from one server's entry. A parent must unmount the caller when the server is removed. */
export function useServerState<Value>(
  serverId: string,
  selector: (entry: ServerEntry) => Value,
): Value {
  return useAppState(state => {
    const entry = state.entryByServerId.get(serverId);
    if (entry === undefined) {
      throw new Error(`No server entry for serverId=${serverId}`);
    }
    return selector(entry);
  });
}

export function useServerIds(): readonly string[] {
  return useAppState(useShallow(state => Array.from(state.entryByServerId.keys())));
}

/** Returns null until the server's first key list arrives. */
export function useKeyCount(serverId: string): number | null {
  return useServerState(serverId, entry => entry.keys?.length ?? null);
}

export function useServerName(serverId: string): string {
  return useServerState(serverId, entry => getServerName(entry.server));
}

export function useDefaultLimitBytes(serverId: string): number | null {
  return useServerState(serverId, entry => entry.server.info.defaultLimitBytes);
}

export function useIsServerAvailable(serverId: string): boolean {
  return useAppState(state => isServerAvailable(state, serverId));
}

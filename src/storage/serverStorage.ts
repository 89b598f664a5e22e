import * as v from 'valibot';
import type { DeviceStorage } from '../domain/keyValueStore';
import type { Result } from '../domain/result';
import type { Server } from '../domain/server';
import { createMapSchema, readValue, writeValue } from './versionedValue';

const serverSchema: v.GenericSchema<unknown, Server> = v.object({
  id: v.string(),
  configuration: v.object({ apiUrl: v.string(), certSha256: v.string() }),
  displayName: v.string(),
  sortIndex: v.number(),
  info: v.object({
    name: v.string(),
    remoteServerId: v.string(),
    version: v.nullable(v.string()),
    createdAtMs: v.nullable(v.number()),
    portForNewKeys: v.nullable(v.number()),
    defaultLimitBytes: v.nullable(v.number()),
    metricsEnabled: v.boolean(),
  }),
  limitBytesBeforePause: createMapSchema(v.nullable(v.number())),
});

interface StoredServers {
  servers: Server[];
  /** Unreadable entries stay in storage untouched. */
  unreadableCount: number;
}

export function loadServers(storage: DeviceStorage): StoredServers {
  const serverIds = storage.servers.getAllKeys();
  const servers = serverIds
    .map(serverId => readValue(storage.servers, serverId, serverSchema))
    .filter(server => server !== null)
    .sort((first, second) => first.sortIndex - second.sortIndex);
  return { servers, unreadableCount: serverIds.length - servers.length };
}

export function saveServer(storage: DeviceStorage, server: Server): Result {
  return writeValue(storage.servers, server.id, {
    ...server,
    limitBytesBeforePause: Array.from(server.limitBytesBeforePause),
  });
}

export function deleteStoredServer(storage: DeviceStorage, serverId: string): void {
  storage.servers.remove(serverId);
}

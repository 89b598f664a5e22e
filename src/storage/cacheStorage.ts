import * as v from 'valibot';
import type { AccessKey } from '../domain/accessKey';
import type { KeyHistory, LastActiveTimes } from '../domain/activity';
import type { DeviceStorage } from '../domain/keyValueStore';
import { STATISTICS_WINDOWS } from '../domain/metrics';
import { SERVER_STATUSES, type ServerStatus } from '../domain/server';
import type { Usage } from '../domain/usage';
import { createMapSchema, readValue, writeValue } from './versionedValue';

/** The last known state of a server. Each field is stored separately, under `serverId/field`. */
export interface ServerCache {
  status: ServerStatus;
  lastReachedAtMs: number | null;
  /** In order of creation. Null until the first list arrives. */
  keys: readonly AccessKey[] | null;
  keysFetchedAtMs: number | null;
  usage: Usage | null;
  lastActiveTimes: LastActiveTimes;
  keyHistory: KeyHistory | null;
}

const keysSchema = v.array(
  v.object({
    id: v.string(),
    name: v.string(),
    accessUrl: v.string(),
    port: v.number(),
    method: v.string(),
    limitBytes: v.nullable(v.number()),
  }),
);

const usageSchema = v.object({
  fetchedAtMs: v.number(),
  totalBytes: v.number(),
  usedBytesByKeyId: createMapSchema(v.number()),
});

const keyHistorySchema = v.object({
  window: v.picklist(STATISTICS_WINDOWS),
  fetchedAtMs: v.number(),
  totalsByKeyId: createMapSchema(
    v.object({ tunnelSeconds: v.number(), peakDeviceCount: v.number() }),
  ),
});

/** An unreadable field reads as empty, and the next refresh replaces it. */
export function loadCache(storage: DeviceStorage, serverId: string): ServerCache {
  function readField<Value>(field: keyof ServerCache, schema: v.GenericSchema<unknown, Value>) {
    return readValue(storage.cache, `${serverId}/${field}`, schema);
  }

  return {
    status: readField('status', v.picklist(SERVER_STATUSES)) ?? 'unknown',
    lastReachedAtMs: readField('lastReachedAtMs', v.number()),
    keys: readField('keys', keysSchema),
    keysFetchedAtMs: readField('keysFetchedAtMs', v.number()),
    usage: readField('usage', usageSchema),
    lastActiveTimes: readField('lastActiveTimes', createMapSchema(v.number())) ?? new Map(),
    keyHistory: readField('keyHistory', keyHistorySchema),
  };
}

/** Writes the fields that differ from `previous`. A failed write only makes the cache older. */
export function saveCacheChanges(
  storage: DeviceStorage,
  serverId: string,
  previous: ServerCache,
  current: ServerCache,
): void {
  function writeField<Field extends keyof ServerCache>(
    field: Field,
    serialize: (value: ServerCache[Field]) => unknown = value => value,
  ) {
    if (current[field] !== previous[field]) {
      writeValue(storage.cache, `${serverId}/${field}`, serialize(current[field]));
    }
  }

  writeField('status');
  writeField('lastReachedAtMs');
  writeField('keys');
  writeField('keysFetchedAtMs');
  writeField(
    'usage',
    usage => usage && { ...usage, usedBytesByKeyId: Array.from(usage.usedBytesByKeyId) },
  );
  writeField('lastActiveTimes', times => Array.from(times));
  writeField(
    'keyHistory',
    history => history && { ...history, totalsByKeyId: Array.from(history.totalsByKeyId) },
  );
}

export function deleteCache(storage: DeviceStorage, serverId: string): void {
  storage.cache
    .getAllKeys()
    .filter(key => key.startsWith(`${serverId}/`))
    .forEach(key => storage.cache.remove(key));
}

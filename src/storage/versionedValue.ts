import * as v from 'valibot';
import type { KeyValueStore } from '../domain/keyValueStore';
import { createFailure, createSuccess, type Result } from '../domain/result';

/** A change to any stored schema increments this and adds a migration to `readValue`. */
const FORMAT_VERSION = 1;

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.literal(FORMAT_VERSION), data: v.unknown() }),
);

/** Returns null when the value is absent, corrupt or of an unknown format version. */
export function readValue<Value>(
  store: KeyValueStore,
  key: string,
  schema: v.GenericSchema<unknown, Value>,
): Value | null {
  const envelope = v.safeParse(envelopeSchema, store.getString(key));
  if (!envelope.success) {
    return null;
  }
  const parsed = v.safeParse(schema, envelope.output.data, { abortEarly: true });
  return parsed.success ? parsed.output : null;
}

export function writeValue(store: KeyValueStore, key: string, data: unknown): Result {
  try {
    store.set(key, JSON.stringify({ version: FORMAT_VERSION, data }));
    return createSuccess(undefined);
  } catch {
    return createFailure({ kind: 'storageWriteFailed' });
  }
}

/** A map that is indexed by key id is stored as an array of its entries. */
export function createMapSchema<Value>(valueSchema: v.GenericSchema<unknown, Value>) {
  return v.pipe(
    v.array(v.tuple([v.string(), valueSchema])),
    v.transform((entries): ReadonlyMap<string, Value> => new Map(entries)),
  );
}

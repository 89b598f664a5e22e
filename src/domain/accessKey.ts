export interface AccessKey {
  /** An arbitrary string, so collections that are indexed by it are maps and not objects. */
  id: string;
  /** Trimmed. Empty for an unnamed key. */
  name: string;
  accessUrl: string;
  port: number;
  method: string;
  /** The key's own limit. Null when the server default applies, and 0 when the key is paused. */
  limitBytes: number | null;
}

export type KeyDraft = Pick<AccessKey, 'name' | 'limitBytes'>;

export const PAUSED_LIMIT_BYTES = 0;

export function isKeyPaused(key: AccessKey): boolean {
  return key.limitBytes === PAUSED_LIMIT_BYTES;
}

function areKeysEqual(first: AccessKey, second: AccessKey): boolean {
  return (
    first.name === second.name &&
    first.limitBytes === second.limitBytes &&
    first.accessUrl === second.accessUrl &&
    first.port === second.port &&
    first.method === second.method
  );
}

/**
 * Returns `fetchedKeys` with the identity of every unchanged key preserved, or `cachedKeys` itself
 * when nothing changed, so that only changed rows render and only a changed list is stored.
 */
export function reconcileKeys(
  cachedKeys: readonly AccessKey[],
  fetchedKeys: readonly AccessKey[],
): readonly AccessKey[] {
  const cachedKeyById = new Map(cachedKeys.map(key => [key.id, key]));
  const keys = fetchedKeys.map(key => {
    const cachedKey = cachedKeyById.get(key.id);
    return cachedKey !== undefined && areKeysEqual(cachedKey, key) ? cachedKey : key;
  });
  const isUnchanged =
    keys.length === cachedKeys.length && keys.every((key, index) => key === cachedKeys[index]);
  return isUnchanged ? cachedKeys : keys;
}

/** A create request whose response did not arrive. */
export interface UnconfirmedCreate {
  name: string;
  knownKeyIds: ReadonlySet<string>;
}

/** Returns the keys that `attempt` may have created. Servers before 1.8 create them unnamed. */
export function findCreatedKeyCandidates(
  keys: readonly AccessKey[],
  attempt: UnconfirmedCreate,
): AccessKey[] {
  return keys.filter(
    key => !attempt.knownKeyIds.has(key.id) && (key.name === attempt.name || key.name === ''),
  );
}

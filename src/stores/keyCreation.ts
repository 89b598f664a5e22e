import {
  findCreatedKeyCandidates,
  type AccessKey,
  type KeyDraft,
  type UnconfirmedCreate,
} from '../domain/accessKey';
import { isResponseMissing, type OperationError } from '../domain/result';
import type { AppStore } from './appStore';
import { getEntry, updateEntry } from './entries';
import { renameKey, setKeyLimit } from './keyActions';
import { refreshKeys } from './refresh';
import { sendWrite, waitForPendingKeyList } from './requests';

export type CreateKeyOutcome =
  /** With a `followUpError`, the key exists but lacks the requested name or limit. */
  | { kind: 'created'; keyId: string; followUpError: OperationError | null }
  /** No key was created, so the draft can be submitted again. */
  | { kind: 'failed'; error: OperationError }
  /** A key may have been created. Only `retryCreateKey` may continue from here. */
  | { kind: 'unconfirmed'; attempt: UnconfirmedCreate }
  /** Several new keys could be the requested one. */
  | { kind: 'ambiguous' };

/** A refresh can deliver the key before its own response does. */
function addCreatedKey(store: AppStore, serverId: string, key: AccessKey): void {
  updateEntry(store, serverId, ({ keys, usage }) => ({
    keys: keys && [...keys.filter(cachedKey => cachedKey.id !== key.id), key],
    usage: usage && { ...usage, usedBytesByKeyId: new Map(usage.usedBytesByKeyId).set(key.id, 0) },
  }));
}

/** Sends the fields of `draft` that `key` lacks. Servers before 1.8 ignore both on creation. */
async function applyDraft(
  store: AppStore,
  serverId: string,
  key: AccessKey,
  draft: KeyDraft,
): Promise<CreateKeyOutcome> {
  const writes = [];
  if (key.name !== draft.name) {
    writes.push(renameKey(store, serverId, key.id, draft.name));
  }
  if (key.limitBytes !== draft.limitBytes) {
    writes.push(setKeyLimit(store, serverId, key.id, draft.limitBytes));
  }
  const failure = (await Promise.all(writes)).find(result => !result.ok);
  return { kind: 'created', keyId: key.id, followUpError: failure?.error ?? null };
}

/** Reloads the keys to learn what `attempt` did. Returns null when it created no key. */
async function confirmCreate(
  store: AppStore,
  serverId: string,
  draft: KeyDraft,
  attempt: UnconfirmedCreate,
): Promise<CreateKeyOutcome | null> {
  const reloadResult = await refreshKeys(store, serverId);
  if (!reloadResult.ok) {
    return { kind: 'unconfirmed', attempt };
  }
  const candidates = findCreatedKeyCandidates(getEntry(store, serverId)?.keys ?? [], attempt);
  const [key] = candidates;
  if (key === undefined) {
    return null;
  }
  return candidates.length > 1 ? { kind: 'ambiguous' } : applyDraft(store, serverId, key, draft);
}

export async function createKey(
  store: AppStore,
  serverId: string,
  draft: KeyDraft,
): Promise<CreateKeyOutcome> {
  await waitForPendingKeyList(store, serverId);
  const knownKeyIds = new Set(getEntry(store, serverId)?.keys?.map(key => key.id));
  const result = await sendWrite(store, serverId, api => api.createKey(draft));
  if (result.ok) {
    addCreatedKey(store, serverId, result.value);
    return applyDraft(store, serverId, result.value, draft);
  }
  const confirmedOutcome = isResponseMissing(result.error)
    ? await confirmCreate(store, serverId, draft, { name: draft.name, knownKeyIds })
    : null;
  return confirmedOutcome ?? { kind: 'failed', error: result.error };
}

/** Continues an unconfirmed create. It sends a second POST only when the first created nothing. */
export async function retryCreateKey(
  store: AppStore,
  serverId: string,
  draft: KeyDraft,
  attempt: UnconfirmedCreate,
): Promise<CreateKeyOutcome> {
  const confirmedOutcome = await confirmCreate(store, serverId, draft, attempt);
  return confirmedOutcome ?? createKey(store, serverId, draft);
}

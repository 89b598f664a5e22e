import {
  CANCELLED,
  createFailure,
  isConnectionError,
  type OperationError,
  type Result,
} from '../domain/result';
import type { ManagementApi } from '../services/managementApi';
import type { AppStore } from './appStore';
import type { ReadName, ServerConnection } from './connection';
import { isServerAvailable, updateEntry } from './entries';
import type { ServerEntry } from './state';

type ApiCall<Value> = (api: ManagementApi) => Promise<Result<Value>>;

/** Returns the error to show beside the data, unless the connection banner already explains it. */
export function getInlineError(
  store: AppStore,
  serverId: string,
  result: Result<unknown>,
): OperationError | null {
  if (result.ok || result.error.kind === 'cancelled') {
    return null;
  }
  return isServerAvailable(store.getState(), serverId) ? result.error : null;
}

function getStatusChanges(result: Result<unknown>): Partial<ServerEntry> | null {
  if (result.ok) {
    return { status: 'ok', connectionError: null, lastReachedAtMs: Date.now() };
  }
  if (!isConnectionError(result.error)) {
    return null;
  }
  const status = result.error.kind === 'pinMismatch' ? 'pinFailed' : 'unreachable';
  return { status, connectionError: result.error };
}

/** Every request to a saved server passes through here, which updates the server status. */
export async function sendRequest<Value>(
  store: AppStore,
  serverId: string,
  call: ApiCall<Value>,
): Promise<Result<Value>> {
  const connection = store.connectionByServerId.get(serverId);
  if (connection === undefined) {
    return CANCELLED;
  }
  if (!store.getState().isOnline) {
    return createFailure({ kind: 'offline' });
  }
  connection.requestCount += 1;
  const requestNumber = connection.requestCount;

  const result = await call(connection.api);

  if (store.connectionByServerId.get(serverId) !== connection) {
    return CANCELLED;
  }
  const statusChanges = getStatusChanges(result);
  if (statusChanges !== null && requestNumber > connection.statusRequestNumber) {
    connection.statusRequestNumber = requestNumber;
    updateEntry(store, serverId, () => statusChanges);
  }
  return result;
}

/** Sends a write. Even a failed one starts a new revision, because it may have been executed. */
export async function sendWrite<Value>(
  store: AppStore,
  serverId: string,
  call: ApiCall<Value>,
): Promise<Result<Value>> {
  const connection = store.connectionByServerId.get(serverId);
  if (connection === undefined) {
    return CANCELLED;
  }
  connection.pendingWriteCount += 1;
  const result = await sendRequest(store, serverId, call);
  connection.pendingWriteCount -= 1;
  connection.revision += 1;
  connection.pendingReads.delete('info');
  connection.pendingReads.delete('keys');
  return result;
}

/**
 * Reads state that a write can change, and discards the response when a write settled meanwhile.
 * Metrics use `sendRequest` instead: no write changes them, and they are expensive to repeat.
 */
export async function sendStateRead<Value>(
  store: AppStore,
  serverId: string,
  call: ApiCall<Value>,
): Promise<Result<Value>> {
  const connection = store.connectionByServerId.get(serverId);
  const startRevision = connection?.revision;
  const result = await sendRequest(store, serverId, call);
  return connection?.revision === startRevision ? result : CANCELLED;
}

/** Runs `read`, or joins the read of the same name that is already in flight. */
export function shareRead(
  store: AppStore,
  serverId: string,
  name: ReadName,
  read: (connection: ServerConnection) => Promise<Result>,
): Promise<Result> {
  const connection = store.connectionByServerId.get(serverId);
  if (connection === undefined) {
    return Promise.resolve(CANCELLED);
  }
  const { pendingReads } = connection;
  const pendingRead: Promise<Result> =
    pendingReads.get(name) ??
    read(connection).finally(() => {
      if (pendingReads.get(name) === pendingRead) {
        pendingReads.delete(name);
      }
    });
  pendingReads.set(name, pendingRead);
  return pendingRead;
}

/** A write that depends on the cached keys calls this first, because the cache can be days old. */
export async function waitForPendingKeyList(store: AppStore, serverId: string): Promise<void> {
  await store.connectionByServerId.get(serverId)?.pendingReads.get('keys');
}

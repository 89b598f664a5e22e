import { isActionApplicable, type BulkAction } from '../domain/bulkAction';
import { isConnectionError, type OperationError, type Result } from '../domain/result';
import type { AppStore } from './appStore';
import { getEntry } from './entries';
import { deleteKey, findKey, pauseKey, resumeKey, setKeyLimit } from './keyActions';

interface BulkRequest {
  action: BulkAction;
  keyIds: readonly string[];
  /** Stops the loop after the write that is in flight. */
  signal: AbortSignal;
  onProgress: (processedCount: number) => void;
}

export interface BulkOutcome {
  doneCount: number;
  skippedCount: number;
  /** Keys whose write failed, and keys that the loop did not reach. */
  unfinishedKeyIds: string[];
  lastError: OperationError | null;
}

function applyAction(
  store: AppStore,
  serverId: string,
  keyId: string,
  action: BulkAction,
): Promise<Result> {
  switch (action.kind) {
    case 'setLimit':
      return setKeyLimit(store, serverId, keyId, action.limitBytes);
    case 'pause':
      return pauseKey(store, serverId, keyId);
    case 'resume':
      return resumeKey(store, serverId, keyId);
    case 'delete':
      return deleteKey(store, serverId, keyId);
  }
}

function shouldSkipKey(store: AppStore, serverId: string, keyId: string, action: BulkAction) {
  const server = getEntry(store, serverId)?.server;
  const key = findKey(store, serverId, keyId);
  return !server || !key || !isActionApplicable(action.kind, key, server);
}

/** Applies one action to each key in turn, and stops when the server can no longer be reached. */
export async function runBulkAction(
  store: AppStore,
  serverId: string,
  { action, keyIds, signal, onProgress }: BulkRequest,
): Promise<BulkOutcome> {
  const unfinishedKeyIds = new Set(keyIds);
  let doneCount = 0;
  let skippedCount = 0;
  let lastError: OperationError | null = null;

  for (const [index, keyId] of keyIds.entries()) {
    if (signal.aborted) {
      break;
    }
    if (shouldSkipKey(store, serverId, keyId, action)) {
      skippedCount += 1;
      unfinishedKeyIds.delete(keyId);
      continue;
    }
    onProgress(index);
    const result = await applyAction(store, serverId, keyId, action);
    if (result.ok) {
      doneCount += 1;
      unfinishedKeyIds.delete(keyId);
      continue;
    }
    lastError = result.error;
    if (isConnectionError(lastError) || lastError.kind === 'offline') {
      break;
    }
  }
  return { doneCount, skippedCount, unfinishedKeyIds: [...unfinishedKeyIds], lastError };
}

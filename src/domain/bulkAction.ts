import { isKeyPaused, type AccessKey } from './accessKey';
import type { Server } from './server';

export type BulkAction =
  { kind: 'setLimit'; limitBytes: number | null } | { kind: 'pause' | 'resume' | 'delete' };

/** False for a key that another tool paused, because its previous limit is unknown. */
export function canResumeKey(key: AccessKey, server: Server): boolean {
  return isKeyPaused(key) && server.limitBytesBeforePause.has(key.id);
}

export function isActionApplicable(
  kind: BulkAction['kind'],
  key: AccessKey,
  server: Server,
): boolean {
  switch (kind) {
    case 'setLimit':
    case 'pause':
      return !isKeyPaused(key);
    case 'resume':
      return canResumeKey(key, server);
    case 'delete':
      return true;
  }
}

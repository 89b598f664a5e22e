import type { Result } from '../domain/result';
import type { ServerConfiguration } from '../domain/server';
import type { UsageSample } from '../domain/usage';
import { createManagementApi, type ManagementApi } from '../services/managementApi';
import type { PinnedRequest } from '../services/platform';

export type ReadName = 'info' | 'keys' | 'usage' | 'activity';
export type TaskName = 'check' | 'refresh' | 'recovery' | 'activity' | 'keyHistory';

/**
 * The request bookkeeping of one server, which no screen renders. It is replaced together with the
 * server's configuration, which discards every response that is still on its way.
 */
export interface ServerConnection {
  readonly api: ManagementApi;
  /** Incremented when a write settles. A read of server state from an older revision is outdated. */
  revision: number;
  pendingWriteCount: number;
  /** Requests are numbered in the order in which they start. */
  requestCount: number;
  /** The number of the request that last set the server status. */
  statusRequestNumber: number;
  readonly pendingReads: Map<ReadName, Promise<Result>>;
  /** Settles after the last queued request for a long metrics window. */
  windowQueue: Promise<unknown>;
  readonly startedAtMsByTask: Map<TaskName, number>;
  latestUsageSample: UsageSample | null;
  usageDurationMs: number;
  /** The evenly spaced samples that the usage growth rule needs. */
  polledUsageSamples: readonly UsageSample[];
}

export function createServerConnection(
  request: PinnedRequest,
  configuration: ServerConfiguration,
): ServerConnection {
  return {
    api: createManagementApi(request, configuration),
    revision: 0,
    pendingWriteCount: 0,
    requestCount: 0,
    statusRequestNumber: 0,
    pendingReads: new Map(),
    windowQueue: Promise.resolve(),
    startedAtMsByTask: new Map(),
    latestUsageSample: null,
    usageDurationMs: 0,
    polledUsageSamples: [],
  };
}

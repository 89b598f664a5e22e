import type { FakeServerState } from './state';

export interface FakeResponse {
  status: number;
  json?: unknown;
}

export interface RouteContext {
  state: FakeServerState;
  version: string;
  body: { name?: unknown; limit?: { bytes?: unknown } | null; metricsEnabled?: unknown };
  /** The decoded capture group of the route's pattern. */
  parameter: string;
}

/** A pattern for "METHOD path", and its handler. A handler returns null when its version lacks it. */
export type Route = [pattern: RegExp, handle: (context: RouteContext) => FakeResponse | null];

export const NO_CONTENT: FakeResponse = { status: 204 };
export const ACCESS_KEY_PORT = 12345;

export function createErrorResponse(status: number, code: string, message: string): FakeResponse {
  return { status, json: { code, message } };
}

export const MISSING_NAME = createErrorResponse(
  400,
  'MissingParameter',
  'Parameter `name` is missing',
);

/** An absent limit is omitted from a response, not null. */
export function createLimitJson(limitBytes: number | null) {
  return limitBytes === null ? undefined : { bytes: limitBytes };
}

/** Validates `body.limit`. As on the real server, a body without it means "no limit". */
export function handleLimit(
  { limit }: RouteContext['body'],
  applyLimit: (limitBytes: number | null) => FakeResponse,
): FakeResponse {
  if (limit === undefined) {
    return applyLimit(null);
  }
  if (limit === null) {
    return createErrorResponse(500, 'InternalServer', '');
  }
  const { bytes } = limit;
  return typeof bytes === 'number' && Number.isInteger(bytes) && bytes >= 0
    ? applyLimit(bytes)
    : createErrorResponse(400, 'InvalidArgument', '`limit.bytes` must be an non-negative integer');
}

export function isVersionAtLeast(version: string, minVersion: string): boolean {
  return version.localeCompare(minVersion, 'en', { numeric: true }) >= 0;
}

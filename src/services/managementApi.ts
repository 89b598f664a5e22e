import axios, { type AxiosRequestConfig } from 'axios';
import * as v from 'valibot';
import type { AccessKey, KeyDraft } from '../domain/accessKey';
import type { ExtendedMetrics } from '../domain/metrics';
import { createFailure, createSuccess, type OperationError, type Result } from '../domain/result';
import type { ServerConfiguration, ServerInfo } from '../domain/server';
import { SECOND_MS } from '../domain/time';
import { extendedMetricsResponseSchema } from './extendedMetricsSchema';
import { createPinnedAdapter } from './pinnedAdapter';
import type { PinnedRequest } from './platform';
import { convertRequestError } from './requestErrors';
import {
  accessKeyResponseSchema,
  emptyResponseSchema,
  keyListResponseSchema,
  serverInfoResponseSchema,
  usageResponseSchema,
} from './responseSchemas';

const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;
const METRICS_TIMEOUT_MS = 60 * SECOND_MS;

/** The management API of one server. No method rejects. A null limit removes the limit. */
export interface ManagementApi {
  getServerInfo(): Promise<Result<ServerInfo>>;
  renameServer(name: string): Promise<Result>;
  setDefaultLimit(limitBytes: number | null): Promise<Result>;
  setMetricsEnabled(metricsEnabled: boolean): Promise<Result>;
  listKeys(): Promise<Result<AccessKey[]>>;
  /** Servers before 1.8 create the key but ignore `draft`. */
  createKey(draft: KeyDraft): Promise<Result<AccessKey>>;
  renameKey(keyId: string, name: string): Promise<Result>;
  setKeyLimit(keyId: string, limitBytes: number | null): Promise<Result>;
  /** Succeeds when the key is already deleted. */
  deleteKey(keyId: string): Promise<Result>;
  getUsage(): Promise<Result<Map<string, number>>>;
  /** For windows of a few minutes. */
  getRecentMetrics(sinceSec: number): Promise<Result<ExtendedMetrics>>;
  /** For windows of hours or days, which can take the server many seconds. */
  getWindowMetrics(sinceSec: number): Promise<Result<ExtendedMetrics>>;
}

/** Substitutes `replacement` for an error whose meaning depends on the endpoint. */
async function replaceError<Value>(
  pendingResult: Promise<Result<Value>>,
  kind: OperationError['kind'],
  replacement: Result<NoInfer<Value>>,
): Promise<Result<Value>> {
  const result = await pendingResult;
  return !result.ok && result.error.kind === kind ? replacement : result;
}

function getKeyPath(keyId: string): string {
  return `access-keys/${encodeURIComponent(keyId)}`;
}

export function createManagementApi(
  request: PinnedRequest,
  { apiUrl, certSha256 }: ServerConfiguration,
): ManagementApi {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    adapter: createPinnedAdapter(request, certSha256),
  });

  async function sendRequest<Value>(
    config: AxiosRequestConfig,
    responseSchema: v.GenericSchema<unknown, Value>,
  ): Promise<Result<Value>> {
    try {
      const response = await client.request<unknown>(config);
      const parsed = v.safeParse(responseSchema, response.data, { abortEarly: true });
      return parsed.success
        ? createSuccess(parsed.output)
        : createFailure({ kind: 'invalidResponse' });
    } catch (rejection) {
      const error = convertRequestError(rejection, apiUrl);
      // A slow metrics query does not mean that the server is unreachable.
      const isMetricsTimeout = error.kind === 'timeout' && config.timeout === METRICS_TIMEOUT_MS;
      return createFailure(isMetricsTimeout ? { kind: 'metricsTimeout' } : error);
    }
  }

  function sendPut(url: string, data: object): Promise<Result> {
    return sendRequest({ method: 'put', url, data }, emptyResponseSchema);
  }

  function sendDelete(url: string): Promise<Result> {
    return sendRequest({ method: 'delete', url }, emptyResponseSchema);
  }

  function sendLimit(url: string, limitBytes: number | null): Promise<Result> {
    return limitBytes === null ? sendDelete(url) : sendPut(url, { limit: { bytes: limitBytes } });
  }

  function getExtendedMetrics(sinceSec: number, timeout: number): Promise<Result<ExtendedMetrics>> {
    const url = `experimental/server/metrics?since=${sinceSec}s`;
    const result = sendRequest({ url, timeout }, extendedMetricsResponseSchema);
    // Two release candidates serve this endpoint in another format.
    return replaceError(result, 'invalidResponse', createFailure({ kind: 'unsupported' }));
  }

  return {
    getServerInfo() {
      const result = sendRequest({ url: 'server' }, serverInfoResponseSchema);
      // Every version has this endpoint, so a 404 can only come from the path before it.
      return replaceError(result, 'unsupported', createFailure({ kind: 'wrongSecretPath' }));
    },
    renameServer: name => sendPut('name', { name }),
    setDefaultLimit: limitBytes => sendLimit('server/access-key-data-limit', limitBytes),
    setMetricsEnabled: metricsEnabled => sendPut('metrics/enabled', { metricsEnabled }),
    listKeys: () => sendRequest({ url: 'access-keys' }, keyListResponseSchema),
    createKey({ name, limitBytes }) {
      // The server answers `limit: null` with status 500.
      const data = limitBytes === null ? { name } : { name, limit: { bytes: limitBytes } };
      return sendRequest({ method: 'post', url: 'access-keys', data }, accessKeyResponseSchema);
    },
    // The server rejects an empty name. A space clears it, because names are trimmed on read.
    renameKey: (keyId, name) => sendPut(`${getKeyPath(keyId)}/name`, { name: name || ' ' }),
    setKeyLimit: (keyId, limitBytes) => sendLimit(`${getKeyPath(keyId)}/data-limit`, limitBytes),
    deleteKey: keyId =>
      replaceError(sendDelete(getKeyPath(keyId)), 'keyNotFound', createSuccess(undefined)),
    getUsage: () =>
      sendRequest({ url: 'metrics/transfer', timeout: METRICS_TIMEOUT_MS }, usageResponseSchema),
    getRecentMetrics: sinceSec => getExtendedMetrics(sinceSec, DEFAULT_TIMEOUT_MS),
    getWindowMetrics: sinceSec => getExtendedMetrics(sinceSec, METRICS_TIMEOUT_MS),
  };
}

import { parseApiUrl } from '../../src/domain/apiUrl';
import {
  ACCESS_KEY_PORT,
  createErrorResponse,
  createLimitJson,
  handleLimit,
  MISSING_NAME,
  NO_CONTENT,
  type FakeResponse,
  type Route,
  type RouteContext,
} from './http';

function getServerInfo({ state, version }: RouteContext): FakeResponse {
  const json = {
    name: state.name,
    serverId: state.serverId,
    metricsEnabled: state.metricsEnabled,
    createdTimestampMs: state.createdAtMs,
    version,
    accessKeyDataLimit: createLimitJson(state.defaultLimitBytes),
    portForNewAccessKeys: ACCESS_KEY_PORT,
    hostnameForAccessKeys: parseApiUrl(state.apiUrl)?.host,
  };
  return { status: 200, json };
}

function renameServer({ state, body: { name } }: RouteContext): FakeResponse {
  if (!name) {
    return MISSING_NAME;
  }
  if (typeof name !== 'string' || name.length > 100) {
    const message = 'Requested server name should be a string <= 100 characters long.';
    return createErrorResponse(409, 'InvalidArgument', message);
  }
  state.name = name;
  return NO_CONTENT;
}

function setDefaultLimit({ state, body }: RouteContext): FakeResponse {
  return handleLimit(body, limitBytes => {
    state.defaultLimitBytes = limitBytes;
    return NO_CONTENT;
  });
}

function setMetricsEnabled({ state, body }: RouteContext): FakeResponse {
  if (typeof body.metricsEnabled !== 'boolean') {
    return createErrorResponse(
      400,
      'InvalidArgument',
      'Parameter `metricsEnabled` must be a boolean',
    );
  }
  state.metricsEnabled = body.metricsEnabled;
  return NO_CONTENT;
}

export const SERVER_ROUTES: Route[] = [
  [/^GET server$/, getServerInfo],
  [/^PUT name$/, renameServer],
  [/^(?:PUT|DELETE) server\/access-key-data-limit$/, setDefaultLimit],
  [/^PUT metrics\/enabled$/, setMetricsEnabled],
];

import { parseApiUrl } from '../../src/domain/apiUrl';
import {
  ACCESS_KEY_PORT,
  createErrorResponse,
  createLimitJson,
  handleLimit,
  isVersionAtLeast,
  MISSING_NAME,
  NO_CONTENT,
  type FakeResponse,
  type Route,
  type RouteContext,
} from './http';
import {
  addFakeKey,
  deleteFakeKey,
  stopTraffic,
  type FakeKey,
  type FakeServerState,
} from './state';

const CIPHER = 'chacha20-ietf-poly1305';

function createKeyJson(state: FakeServerState, key: FakeKey) {
  const password = `SamplePassword${encodeURIComponent(key.id).padStart(8, '0')}`;
  const host = parseApiUrl(state.apiUrl)?.host;
  return {
    id: key.id,
    name: key.name,
    password,
    port: ACCESS_KEY_PORT,
    method: CIPHER,
    dataLimit: createLimitJson(key.limitBytes),
    accessUrl: `ss://${btoa(`${CIPHER}:${password}`)}@${host}:${ACCESS_KEY_PORT}/?outline=1`,
  };
}

function listKeys({ state }: RouteContext): FakeResponse {
  return { status: 200, json: { accessKeys: state.keys.map(key => createKeyJson(state, key)) } };
}

function createKey({ state, version, body }: RouteContext): FakeResponse {
  const acceptedBody = isVersionAtLeast(version, '1.8') ? body : {};
  const name = typeof acceptedBody.name === 'string' ? acceptedBody.name : '';
  return handleLimit(acceptedBody, limitBytes => ({
    status: 201,
    json: createKeyJson(state, addFakeKey(state, { name, limitBytes })),
  }));
}

function renameKey(key: FakeKey, { body }: RouteContext): FakeResponse {
  if (typeof body.name !== 'string' || body.name === '') {
    return MISSING_NAME;
  }
  key.name = body.name;
  return NO_CONTENT;
}

function setKeyLimit(key: FakeKey, { body }: RouteContext): FakeResponse {
  return handleLimit(body, limitBytes => {
    key.limitBytes = limitBytes;
    if (limitBytes === 0) {
      stopTraffic(key);
    }
    return NO_CONTENT;
  });
}

function deleteKey(key: FakeKey, { state }: RouteContext): FakeResponse {
  deleteFakeKey(state, key);
  return NO_CONTENT;
}

function requireKey(handle: (key: FakeKey, context: RouteContext) => FakeResponse) {
  return (context: RouteContext) => {
    const key = context.state.keys.find(({ id }) => id === context.parameter);
    return key === undefined
      ? createErrorResponse(404, 'NotFound', `Access key "${context.parameter}" not found`)
      : handle(key, context);
  };
}

export const KEY_ROUTES: Route[] = [
  [/^GET access-keys$/, listKeys],
  [/^POST access-keys$/, createKey],
  [/^PUT access-keys\/([^/]+)\/name$/, requireKey(renameKey)],
  [/^(?:PUT|DELETE) access-keys\/([^/]+)\/data-limit$/, requireKey(setKeyLimit)],
  [/^DELETE access-keys\/([^/]+)$/, requireKey(deleteKey)],
];

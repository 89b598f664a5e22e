import recordedResponses from '../../test/fixtures/recordedResponses.json';
import { createManagementApi } from './managementApi';

const CONFIGURATION = {
  apiUrl: 'https://[2001:db8::5]:8443/WrongPrefix',
  certSha256: 'AB'.repeat(32),
};

function createApi({ status, body } = { status: 204, body: undefined }) {
  const request = jest.fn().mockResolvedValue({ status, body: JSON.stringify(body) ?? '' });
  return { request, api: createManagementApi(request, CONFIGURATION) };
}

describe('requests', () => {
  it.each([
    ['renameServer', ['Home'], 'PUT', 'name', '{"name":"Home"}'],
    ['setMetricsEnabled', [true], 'PUT', 'metrics/enabled', '{"metricsEnabled":true}'],
    ['setDefaultLimit', [5], 'PUT', 'server/access-key-data-limit', '{"limit":{"bytes":5}}'],
    ['createKey', [{ name: '"', limitBytes: null }], 'POST', 'access-keys', '{"name":"\\""}'],
    ['renameKey', ['1', ''], 'PUT', 'access-keys/1/name', '{"name":" "}'],
    ['setKeyLimit', ['1', null], 'DELETE', 'access-keys/1/data-limit', null],
    ['deleteKey', ['a/b?ю'], 'DELETE', 'access-keys/a%2Fb%3F%D1%8E', null],
  ])('%s(%j) sends %s %s', async (methodName, parameters, method, path, body) => {
    const { api, request } = createApi();

    await api[methodName](...parameters);

    const { apiUrl, certSha256 } = CONFIGURATION;
    expect(request.mock.calls).toEqual([[`${apiUrl}/${path}`, method, body, certSha256, 10_000]]);
  });
});

describe('recorded responses', () => {
  it('reads an absent default limit as null', async () => {
    const { value } = await createApi(recordedResponses.serverInfo).api.getServerInfo();

    expect(value).toMatchObject({
      version: '1.13.0',
      portForNewKeys: 12345,
      defaultLimitBytes: null,
    });
  });

  it('reads a created key without its password field', async () => {
    const { value } = await createApi(recordedResponses.createdKey).api.createKey({
      name: 'Phone',
      limitBytes: 2e9,
    });

    expect(value).toMatchObject({ id: '3', name: 'Phone', limitBytes: 2e9 });
    expect(value).not.toHaveProperty('password');
  });

  it('reads usage by key id', async () => {
    const { value } = await createApi(recordedResponses.usage).api.getUsage();

    expect(value.get('12abc')).toBe(25_666_072_989);
  });

  it('treats the deletion of a missing key as a success', async () => {
    expect((await createApi(recordedResponses.deletedTwice).api.deleteKey('3')).ok).toBe(true);
  });

  it.each([
    ['wrongSecretPath', 'getServerInfo', { kind: 'wrongSecretPath' }],
    ['wrongSecretPath', 'deleteKey', { kind: 'unsupported' }],
    ['unknownKey', 'renameKey', { kind: 'keyNotFound' }],
    ['emptyName', 'renameKey', { kind: 'refused', serverMessage: 'Parameter `name` is missing' }],
    ['serverError', 'listKeys', { kind: 'serverError', status: 500 }],
    ['serverInfo', 'listKeys', { kind: 'invalidResponse' }],
    ['extendedMetricsOnVersion17', 'getWindowMetrics', { kind: 'unsupported' }],
    ['extendedMetricsOnReleaseCandidate', 'getWindowMetrics', { kind: 'unsupported' }],
  ])('converts %s from %s to %j', async (responseName, methodName, expectedError) => {
    const result = await createApi(recordedResponses[responseName]).api[methodName]('1');

    expect(result).toEqual({ ok: false, error: expectedError });
  });
});

describe('extended metrics', () => {
  const getMetrics = async () =>
    (await createApi(recordedResponses.extendedMetrics).api.getWindowMetrics(60)).value;

  it('ignores entries whose id is null or repeated', async () => {
    expect((await getMetrics()).keys.map(key => key.keyId).sort()).toEqual([
      '0',
      '1',
      '2',
      '3',
      '4',
      '5',
    ]);
  });

  it('gives no country to an absent or reserved location', async () => {
    const countryCodes = (await getMetrics()).locations.map(location => location.countryCode);

    expect(new Set(countryCodes)).toEqual(new Set(['UZ', 'RU', 'DE', null]));
  });

  it('converts bandwidth to bits per second and its time to milliseconds', async () => {
    expect((await getMetrics()).peakBandwidth).toEqual({
      bitsPerSecond: expect.closeTo(2_260_915, 0),
      measuredAtMs: 1_799_415_300_000,
    });
  });
});

it('reads the usage of a key whose id is a property of Object', async () => {
  const { api } = createApi({
    status: 200,
    body: { bytesTransferredByUserId: { constructor: 5 } },
  });

  expect((await api.getUsage()).value.get('constructor')).toBe(5);
});

it('drops a server message that contains the secret path', async () => {
  const { api } = createApi({ ...recordedResponses.wrongSecretPath, status: 400 });

  expect((await api.listKeys()).error).toEqual({ kind: 'refused', serverMessage: null });
});

it.each([
  ['listKeys', 10_000, 'timeout'],
  ['getUsage', 60_000, 'metricsTimeout'],
])(
  'fails %s after %d ms when the native module never answers',
  async (methodName, timeoutMs, kind) => {
    const api = createManagementApi(() => new Promise(() => undefined), CONFIGURATION);

    const pendingResult = api[methodName]();
    await jest.advanceTimersByTimeAsync(timeoutMs);

    expect((await pendingResult).error).toEqual({ kind });
  },
);

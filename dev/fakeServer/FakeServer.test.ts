import { createManagementApi } from '../../src/services/managementApi';
import recordedResponses from '../../test/fixtures/recordedResponses.json';
import { createFakeServer } from './FakeServer';
import { createFakeTransport } from './fakeTransport';
import { startTraffic } from './state';

let server, api;

const getRecentBytes = async sinceSec =>
  (await api.getRecentMetrics(sinceSec)).value.bytesTransferred;

beforeEach(() => {
  server = createFakeServer({ keys: [{ name: 'Phone', usedBytes: 1e9 }] });
  api = createManagementApi(createFakeTransport([server]), server.state);
});

it.each([
  ['wrongSecretPath', 'GET', '/WrongPrefix/server', null],
  ['unknownKey', 'PUT', '/Qm4x7Tz0aLk2/access-keys/999/name', '{"name":"x"}'],
  ['deletedTwice', 'DELETE', '/Qm4x7Tz0aLk2/access-keys/3', null],
  ['emptyName', 'PUT', '/Qm4x7Tz0aLk2/access-keys/0/name', '{"name":""}'],
  ['serverError', 'POST', '/Qm4x7Tz0aLk2/access-keys', '{"limit":null}'],
])('gives the recorded response %s', async (responseName, method, path, body) => {
  const response = await server.handleRequest({ method, path, body, timeoutMs: 1000 });

  expect({ ...response, body: JSON.parse(response.body) }).toEqual(recordedResponses[responseName]);
});

it('publishes traffic only with the next scrape', async () => {
  startTraffic(server.getKey('Phone'));

  jest.advanceTimersByTime(59_000);
  expect(await getRecentBytes(125)).toBe(0);
  jest.advanceTimersByTime(1000);
  expect(await getRecentBytes(126)).toBeGreaterThan(0);
});

it('answers a repeated window from its cache for five minutes', async () => {
  await getRecentBytes(125);
  startTraffic(server.getKey('Phone'));

  jest.advanceTimersByTime(300_000);
  expect(await getRecentBytes(125)).toBe(0);
  jest.advanceTimersByTime(1000);
  expect(await getRecentBytes(125)).toBeGreaterThan(0);
});

it('raises the usage of an idle key between scrapes', async () => {
  const usageAtScrape = (await api.getUsage()).value.get('0');

  jest.advanceTimersByTime(30_000);

  expect((await api.getUsage()).value.get('0')).toBeGreaterThan(usageAtScrape);
});

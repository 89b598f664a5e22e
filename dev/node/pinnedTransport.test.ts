/** @jest-environment node */
import { createFakeServer } from '../fakeServer/FakeServer';
import { startHttpsServer } from './httpsServer';
import { sendPinnedRequest } from './pinnedTransport';

let server, stopServer;

function getServerInfo({ sha256 = server.state.certSha256, timeoutMs = 30_000 } = {}) {
  return sendPinnedRequest(`${server.state.apiUrl}/server`, 'GET', null, sha256, timeoutMs);
}

beforeEach(async () => {
  jest.useRealTimers();
  server = createFakeServer();
  stopServer = await startHttpsServer(server);
});

afterEach(() => stopServer());

it('returns the response when the pin matches', async () => {
  expect(await getServerInfo()).toEqual({
    status: 200,
    body: expect.stringContaining('Frankfurt'),
  });
});

it('sends no request when the pin is wrong', async () => {
  await expect(getServerInfo({ sha256: 'AB'.repeat(32) })).rejects.toMatchObject({
    code: 'PIN_MISMATCH',
  });

  expect(server.requestLines).toEqual([]);
});

it('reports a timeout', async () => {
  jest.spyOn(server, 'handleRequest').mockReturnValue(new Promise(() => undefined));

  await expect(getServerInfo({ timeoutMs: 100 })).rejects.toMatchObject({ code: 'TIMEOUT' });
});

it('reports a dropped connection as a network error', async () => {
  server.addFault({ losesResponse: true });

  await expect(getServerInfo()).rejects.toMatchObject({ code: 'NETWORK' });
});

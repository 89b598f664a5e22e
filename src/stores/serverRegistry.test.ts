import {
  createFakeServer,
  createLoadedStore,
  createSecondServer,
} from '../../test/support/servers';
import { getServerName } from '../domain/server';
import { pauseKey } from './keyActions';
import { renameServer } from './serverActions';
import { replaceConfiguration } from './serverRegistry';

let server, secondServer, store, serverId, readEntry;

function replaceWith({ apiUrl, certSha256 }, displayName = '') {
  return replaceConfiguration(store, serverId, { apiUrl, certSha256 }, displayName);
}

beforeEach(async () => {
  server = createFakeServer({ keys: [{ name: 'Phone', limitBytes: 5000 }] });
  secondServer = createSecondServer();
  ({ store, serverId, readEntry } = await createLoadedStore(server, secondServer));
  await pauseKey(store, serverId, '0');
});

it('keeps the local rows of a server that moved to another address', async () => {
  server.state.apiUrl = 'https://192.0.2.1:8443/Moved';

  await replaceWith(server.state);

  expect(readEntry().keys).toHaveLength(1);
  expect(readEntry().server.limitBytesBeforePause.size).toBe(1);
});

it('clears the local rows when remoteServerId differs', async () => {
  server.state.serverId = 'reinstalled';

  await replaceWith(server.state);

  expect(readEntry().keys).toBeNull();
  expect(readEntry().server.limitBytesBeforePause.size).toBe(0);
});

it('keeps the saved configuration when the pinned request fails', async () => {
  await replaceWith({ ...server.state, certSha256: 'AB'.repeat(32) });

  expect(readEntry().server.configuration.certSha256).toBe(server.state.certSha256);
});

it('rejects the apiUrl of another saved server', async () => {
  expect((await replaceWith(secondServer.state)).error).toEqual({ kind: 'alreadyAdded' });
});

it('drops the display name when the server is renamed', async () => {
  await replaceWith(server.state, 'Home');

  await renameServer(store, serverId, 'Berlin');

  expect(getServerName(readEntry().server)).toBe('Berlin');
});

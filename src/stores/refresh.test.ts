import {
  addFakeKey,
  createFakeServer,
  createLoadedStore,
  FAULTS,
} from '../../test/support/servers';
import { HOUR_MS } from '../../test/support/units';
import { refreshKeys, refreshServerInfo, refreshUsage } from './refresh';

it.each([
  ['unreachable', 'a network error', refreshServerInfo, FAULTS.unreachable],
  ['unreachable', 'a timeout', refreshServerInfo, FAULTS.timeout],
  ['pinFailed', 'a pin mismatch', refreshServerInfo, FAULTS.changedCertificate],
  ['ok', 'a server error', refreshServerInfo, FAULTS.serverError],
  ['ok', 'a timeout of the usage request', refreshUsage, FAULTS.timeout],
])('has the status %s after %s', async (expectedStatus, _description, sendRead, fault) => {
  const server = createFakeServer();
  const { store, serverId, readEntry } = await createLoadedStore(server);
  server.addFault(fault);

  await Promise.all([sendRead(store, serverId), jest.runAllTimersAsync()]);

  expect(readEntry().status).toBe(expectedStatus);
});

it('leaves the usage of a key unknown when the key is newer than the last sample', async () => {
  const server = createFakeServer();
  const { store, serverId, readEntry } = await createLoadedStore(server);
  jest.advanceTimersByTime(HOUR_MS);
  const key = addFakeKey(server.state, { usedBytes: 5000 });

  await refreshKeys(store, serverId);

  expect(readEntry().usage.usedBytesByKeyId.has(key.id)).toBe(false);
});

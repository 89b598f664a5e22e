import {
  addFakeKey,
  createFakeServer,
  createLoadedStore,
  createSecondServer,
  FAULTS,
} from '../../test/support/servers';
import { GB } from '../../test/support/units';
import { updateEntry } from './entries';
import { deleteKey, pauseKey, renameKey } from './keyActions';
import { createKey } from './keyCreation';
import { refreshKeys, refreshServerInfo } from './refresh';
import { setMetricsEnabled } from './serverActions';
import { removeServer, replaceConfiguration } from './serverRegistry';
import { updateSettings } from './settings';
import { loadTotals } from './statistics';

let server, secondServer, store, serverId, secondServerId, getKeyNames, readEntry;

/** Runs `action` while the request of `slowOperation` is in flight, and then lets that finish. */
async function runDuring(slowOperation, action, fault = FAULTS.delay) {
  server.addFaultOnce(fault);
  const pendingOperation = slowOperation();
  await jest.advanceTimersByTimeAsync(1);
  await action();
  await jest.runAllTimersAsync();
  await pendingOperation;
}

const refreshKeyList = () => refreshKeys(store, serverId);

beforeEach(async () => {
  server = createFakeServer({ keys: [{ name: 'Phone', usedBytes: GB, limitBytes: 5 * GB }] });
  secondServer = createSecondServer({ keys: [{ name: 'Router' }] });
  ({ store, serverId, secondServerId, getKeyNames, readEntry } = await createLoadedStore(
    server,
    secondServer,
  ));
});

it('applies a response only to the server that it was requested for', async () => {
  server.getKey('Phone').name = 'Tablet';

  await runDuring(refreshKeyList, () => updateSettings(store, { currentServerId: secondServerId }));

  expect([getKeyNames(serverId), getKeyNames(secondServerId)]).toEqual([['Tablet'], ['Router']]);
});

it('applies a response only to the statistics window that it was requested for', async () => {
  const controller = new AbortController();
  const loadWeek = () => loadTotals(store, { serverId, window: '7d', signal: controller.signal });

  await runDuring(loadWeek, () => controller.abort());

  expect(readEntry().statistics).toMatchObject({
    '24h': { totals: { value: null } },
    '7d': { totals: { value: { bytesTransferred: expect.any(Number) } } },
  });
});

it('keeps a rename when an older read finishes after it', async () => {
  await runDuring(refreshKeyList, () => renameKey(store, serverId, '0', 'Tablet'));

  expect(getKeyNames()).toEqual(['Tablet']);
});

it('does not bring a deleted key back with an older read', async () => {
  await runDuring(refreshKeyList, () => deleteKey(store, serverId, '0'));

  expect(getKeyNames()).toEqual([]);
});

it('shares one request between overlapping refreshes', async () => {
  await Promise.all([refreshKeyList(), refreshKeyList()]);

  expect(server.requestLines).toEqual(['GET access-keys']);
});

it('does not share a read from before a write', async () => {
  await runDuring(refreshKeyList, () =>
    setMetricsEnabled(store, serverId, true).then(refreshKeyList),
  );

  expect(server.requestLines.filter(line => line === 'GET access-keys')).toHaveLength(2);
});

it('keeps one row when a refresh returns a new key before its POST does', async () => {
  await runDuring(
    () => createKey(store, serverId, { name: 'Tablet', limitBytes: null }),
    refreshKeyList,
  );

  expect(getKeyNames()).toEqual(['Phone', 'Tablet']);
});

it('discards a response for a removed server', async () => {
  await runDuring(refreshKeyList, () => removeServer(store, serverId));

  expect(store.storage.cache.getAllKeys().filter(key => key.includes(serverId))).toEqual([]);
});

it('discards a response for a replaced configuration', async () => {
  removeServer(store, secondServerId);
  const { apiUrl, certSha256 } = secondServer.state;

  await runDuring(refreshKeyList, () =>
    replaceConfiguration(store, serverId, { apiUrl, certSha256 }, ''),
  );

  expect(getKeyNames()).toEqual(['Router']);
});

it('stays reachable when an old timeout arrives after a newer success', async () => {
  await runDuring(refreshKeyList, () => refreshServerInfo(store, serverId), FAULTS.timeout);

  expect(readEntry().status).toBe('ok');
});

it('keeps the stored limit when a refresh finishes before the pause is executed', async () => {
  await runDuring(() => pauseKey(store, serverId, '0'), refreshKeyList, { requestDelayMs: 1000 });

  expect(readEntry().server.limitBytesBeforePause.get('0')).toBe(5 * GB);
});

it('requests the first key list again when a write discards it', async () => {
  updateEntry(store, serverId, () => ({ keys: null }));

  await runDuring(refreshKeyList, () => setMetricsEnabled(store, serverId, true));

  expect(getKeyNames()).toEqual(['Phone']);
});

describe('a write that starts while the key list is loading', () => {
  async function runAfterRefreshStarts(write) {
    server.addFaultOnce(FAULTS.delay);
    const [, result] = await Promise.all([refreshKeyList(), write(), jest.runAllTimersAsync()]);
    return result;
  }

  it('stores the current limit for a pause', async () => {
    server.getKey('Phone').limitBytes = 7 * GB;

    await runAfterRefreshStarts(() => pauseKey(store, serverId, '0'));

    expect(readEntry().server.limitBytesBeforePause.get('0')).toBe(7 * GB);
  });

  it('does not take an uncached key as the result of a failed create', async () => {
    addFakeKey(server.state);
    server.addFault({ ...FAULTS.unreachable, pattern: /^POST/ });

    const outcome = await runAfterRefreshStarts(() =>
      createKey(store, serverId, { name: 'Tablet', limitBytes: null }),
    );

    expect(outcome.kind).toBe('failed');
  });
});

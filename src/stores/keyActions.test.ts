import {
  createFakeServer,
  createLoadedStore,
  FAULTS,
  getWriteRequests,
} from '../../test/support/servers';
import { deleteCache } from '../storage/cacheStorage';
import { createAppStore } from './appStore';
import { deleteKey, pauseKey, renameKey, resumeKey, setKeyLimit } from './keyActions';
import { refreshKeys } from './refresh';

let server, store, platform, serverId, readEntry;

beforeEach(async () => {
  server = createFakeServer({ keys: [{ name: 'Phone', limitBytes: 5000 }, { name: 'Router' }] });
  ({ store, platform, serverId, readEntry } = await createLoadedStore(server));
});

it.each([
  ['rename', () => renameKey(store, serverId, '0', 'Tablet')],
  ['limit', () => setKeyLimit(store, serverId, '0', 1)],
  ['pause', () => pauseKey(store, serverId, '0')],
  ['deletion', () => deleteKey(store, serverId, '0')],
])('leaves the cached keys unchanged after a refused %s', async (_writeName, sendWrite) => {
  const { keys } = readEntry();
  server.addFault(FAULTS.refusal);

  await sendWrite();

  expect(readEntry().keys).toBe(keys);
});

describe('the limit before a pause', () => {
  it('is restored with a DELETE when the key had none', async () => {
    await pauseKey(store, serverId, '1');

    await resumeKey(store, serverId, '1');

    expect(getWriteRequests(server).at(-1)).toBe('DELETE access-keys/1/data-limit');
  });

  it('survives a restart and the loss of the cache', async () => {
    await pauseKey(store, serverId, '0');
    deleteCache(platform.storage, serverId);

    await resumeKey(createAppStore(platform, platform.storage), serverId, '0');

    expect(server.getKey('Phone').limitBytes).toBe(5000);
  });

  it('survives a pause whose response is lost', async () => {
    server.addFaultOnce(FAULTS.lostResponse);
    await pauseKey(store, serverId, '0');
    await refreshKeys(store, serverId);

    await resumeKey(store, serverId, '0');

    expect(server.getKey('Phone').limitBytes).toBe(5000);
  });

  it('is discarded when a refresh shows a limit other than 0', async () => {
    await pauseKey(store, serverId, '0');
    server.getKey('Phone').limitBytes = 7000;

    await refreshKeys(store, serverId);

    expect(readEntry().server.limitBytesBeforePause.size).toBe(0);
  });

  it('must be stored before the pause is sent', async () => {
    jest.spyOn(platform.storage.servers, 'set').mockImplementation(() => {
      throw new Error('No space left on device');
    });

    await pauseKey(store, serverId, '0');

    expect(getWriteRequests(server)).toEqual([]);
  });
});

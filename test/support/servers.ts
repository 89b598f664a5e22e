import { FakePlatform } from '../../dev/FakePlatform';
import { createFakeServer } from '../../dev/fakeServer/FakeServer';
import { createFakeTransport } from '../../dev/fakeServer/fakeTransport';
import { installServers } from '../../dev/installServers';
import { getEntry } from '../../src/stores/entries';

export { createFakeServer };
export { FAULTS } from '../../dev/fakeServer/faults';
export { addFakeKey, deleteFakeKey, startTraffic, stopTraffic } from '../../dev/fakeServer/state';
export { generateKeys } from '../../dev/sampleServers';

export function createSecondServer(options = {}) {
  return createFakeServer({
    name: 'Helsinki',
    apiUrl: 'https://198.51.100.24:5000/Zz9Secret',
    ...options,
  });
}

export function createPlatform(servers) {
  return new FakePlatform(createFakeTransport(servers));
}

/** Returns a store without screens in which `servers` are added and loaded. */
export async function createLoadedStore(...servers) {
  const platform = createPlatform(servers);
  const store = await installServers(platform, servers);
  const [serverId, secondServerId] = store.getState().entryByServerId.keys();
  const getKeyNames = (id = serverId) => getEntry(store, id).keys.map(key => key.name);
  return {
    store,
    platform,
    serverId,
    secondServerId,
    getKeyNames,
    readEntry: () => getEntry(store, serverId),
  };
}

export function getWriteRequests(server) {
  return server.requestLines.filter(line => !line.startsWith('GET'));
}

/** Returns the `since` value of every request for a metrics window of an hour or more, in hours. */
export function getRequestedWindowHours(server) {
  const hourCounts = server.requestLines.map(line =>
    Math.floor(/since=(\d+)s/.exec(line)?.[1] / 3600),
  );
  return hourCounts.filter(hourCount => hourCount > 0);
}

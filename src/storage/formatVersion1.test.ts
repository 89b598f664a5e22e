import storedData from '../../test/fixtures/storageVersion1.json';
import { createPlatform } from '../../test/support/servers';
import { loadCache } from './cacheStorage';
import { loadServers } from './serverStorage';
import { loadSettings } from './settingsStorage';

const SERVER_ID = '3f0c1b1e-6a52-4c0e-9d55-0b6f6f3c8a11';

const { storage } = createPlatform([]);
for (const [storeName, values] of Object.entries(storedData)) {
  Object.entries(values).forEach(([key, value]) =>
    storage[storeName].set(key, JSON.stringify(value)),
  );
}

/** Converts maps to arrays of entries, which is how the fixture holds them. */
function convertToJson(value) {
  return JSON.parse(
    JSON.stringify(value, (_key, field) => (field instanceof Map ? [...field] : field)),
  );
}

it('opens the whole server', () => {
  expect(convertToJson(loadServers(storage).servers)).toEqual([storedData.servers[SERVER_ID].data]);
});

it('opens the whole cache', () => {
  const expectedEntries = Object.entries(storedData.cache).map(([key, { data }]) => [
    key.split('/')[1],
    data,
  ]);

  expect(convertToJson(loadCache(storage, SERVER_ID))).toEqual(Object.fromEntries(expectedEntries));
});

it('opens all settings', () => {
  expect(loadSettings(storage)).toEqual(storedData.settings.settings.data);
});

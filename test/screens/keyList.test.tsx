import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  countKeyRowRenders,
  createFakeServer,
  DAY_MS,
  FAULTS,
  fillField,
  GB,
  getAlert,
  getButton,
  getListedKeyNames,
  pressButton,
  pullToRefresh,
  renderKeysTab,
  renderUncachedServer,
  restartApp,
  SECOND_MS,
  selectOption,
} from '../support';

const KEYS = [
  { name: 'Phone 10', usedBytes: 9 * GB, limitBytes: 10 * GB },
  { name: 'Phone 9', usedBytes: 11 * GB, limitBytes: 10 * GB },
  { name: 'Router', usedBytes: GB, idleForMs: null },
  { name: 'Laptop', usedBytes: 2 * GB, limitBytes: 0, idleForMs: DAY_MS },
];

let server;

beforeEach(() => {
  server = createFakeServer({ keys: KEYS });
});

describe('without a cache', () => {
  it('shows a skeleton until the keys arrive', async () => {
    await renderUncachedServer(server, FAULTS.delay);

    expect(screen.getByRole('progressbar', { name: 'Loading…' })).toBeOnTheScreen();
  });

  it('shows the keys after one round trip', async () => {
    await renderUncachedServer(server, FAULTS.delay);

    await advanceTime(FAULTS.delay.responseDelayMs);

    expect(getListedKeyNames()).toHaveLength(KEYS.length);
  });

  it('shows the keys without waiting for usage', async () => {
    await renderUncachedServer(server, { ...FAULTS.delay, pattern: /metrics/ });

    expect(getButton('Router')).not.toHaveTextContent(/\d [GM]?B/);
  });

  it.each([
    ['a server error', FAULTS.metricsError],
    ['a dropped connection', { ...FAULTS.unreachable, pattern: /metrics\/transfer/ }],
  ])('shows usage as unknown after %s', async (_description, fault) => {
    await renderUncachedServer(server, fault);

    expect(getButton('Router')).toHaveTextContent(/— \/ no limit/);
    expect(getAlert('Couldn’t load usage')).toBeOnTheScreen();
  });

  it('loads the keys on Retry after a server error', async () => {
    await renderUncachedServer(server, FAULTS.serverError);
    server.clearFaults();

    await pressButton('Retry');

    expect(getListedKeyNames()).toHaveLength(KEYS.length);
  });
});

it('narrows the list to a search', async () => {
  await renderKeysTab(server);

  await fillField('Search keys', 'PHONE');

  expect(getListedKeyNames()).toEqual(['Phone 9', 'Phone 10']);
});

it('leads from a search without results back to all keys', async () => {
  await renderKeysTab(server);
  await fillField('Search keys', 'printer');

  await pressButton('Show all keys');

  expect(getListedKeyNames()).toHaveLength(KEYS.length);
});

it.each([
  ['Active 1', 'Router'],
  ['Near limit 1', 'Phone 10'],
  ['Over limit 1', 'Phone 9'],
  ['Paused 1', 'Laptop'],
])('filters by the chip "%s"', async (chipLabel, expectedName) => {
  await renderKeysTab(server);

  await selectOption(chipLabel);

  expect(getListedKeyNames()).toEqual([expectedName]);
});

it('remembers the sort order after a restart', async () => {
  const platform = await renderKeysTab(server);
  await pressButton('Sort keys');
  await selectOption('Name');

  await restartApp(platform);
  await pressButton('Frankfurt');

  expect(getListedKeyNames()).toEqual(['Laptop', 'Phone 9', 'Phone 10', 'Router']);
});

it('says when a server default of 0 blocks a key', async () => {
  server.state.defaultLimitBytes = 0;

  await renderKeysTab(server);

  expect(getButton('Router')).toHaveTextContent(/Blocked by the server default/);
});

describe('with 2,000 keys', () => {
  beforeEach(async () => {
    server = createFakeServer({
      keys: Array.from({ length: 2000 }, (_, index) => ({ name: `Device ${index}` })),
    });
    await renderKeysTab(server);
  });

  it('mounts fewer than 40 rows', () => {
    expect(screen.getAllByTestId('key-row').length).toBeLessThan(40);
  });

  it('renders one row when a refresh changes one key', async () => {
    server.getKey('Device 1998').name = 'Renamed';

    expect(await countKeyRowRenders(pullToRefresh)).toBe(1);
  });
});

it('renders no row for a poll that changes nothing', async () => {
  await renderKeysTab(server);

  expect(await countKeyRowRenders(() => advanceTime(15 * SECOND_MS))).toBe(0);
});

import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  createFakeServer,
  FAULTS,
  GB,
  generateKeys,
  getHeading,
  getMetricCard,
  getRequestedWindowHours,
  MINUTE_MS,
  pressButton,
  pullToRefresh,
  renderKeysTab,
  selectOption,
  selectTab,
} from '../support';

const KEYS = [
  { name: 'Phone', usedBytes: 30 * GB, idleForMs: null, countryCode: 'UZ' },
  { name: 'Laptop', usedBytes: 10 * GB, idleForMs: null, countryCode: 'XA' },
];

const queryChart = () =>
  screen.queryByRole('img', { name: /^Average bandwidth chart\. Highest: / });

async function renderStatistics(serverOptions, fault = {}) {
  const server = createFakeServer(serverOptions);
  await renderKeysTab(server);
  server.requestLines = [];
  server.addFault(fault);
  await selectTab('Statistics');
  return server;
}

it('requests the full window and then the nested ones', async () => {
  const server = await renderStatistics({ keys: KEYS });

  expect(getRequestedWindowHours(server)).toEqual([24, 3, 6, 9, 12, 15, 18, 21]);
});

it('shows the cards before the chart', async () => {
  await renderStatistics({ keys: KEYS }, FAULTS.delay);

  await advanceTime(FAULTS.delay.responseDelayMs);

  expect(getMetricCard('Data transferred')).toHaveTextContent(/GB/);
  expect(queryChart()).toBeNull();
});

it('lists each location with its flag, name, code and share', async () => {
  await renderStatistics({ keys: KEYS });

  const [firstRow, secondRow] = screen.getAllByTestId('traffic-share-row');

  expect(firstRow).toHaveTextContent(/^🇺🇿UzbekistanUZ.*B75%$/);
  expect(secondRow).toHaveTextContent(/^Unknown.*B25%$/);
});

it('reads out the point that is touched', async () => {
  await renderStatistics({ keys: KEYS });
  fireEvent(queryChart(), 'layout', { nativeEvent: { layout: { width: 300 } } });

  fireEvent(queryChart(), 'responderGrant', { nativeEvent: { locationX: 300 } });

  expect(screen.getByTestId('chart-readout')).toHaveTextContent(/^09:00–12:00 · .* kbit\/s$/);
});

it('switches to a loaded window without a request', async () => {
  const server = await renderStatistics({ keys: KEYS });
  await selectOption('7 d');
  server.requestLines = [];

  await selectOption('24 h');

  expect(queryChart()).toBeOnTheScreen();
  expect(server.requestLines).toEqual([]);
});

it('stops requesting buckets when the user leaves', async () => {
  const server = await renderStatistics({ keys: KEYS }, FAULTS.delay);

  await selectTab('Server settings');
  await advanceTime(MINUTE_MS);

  expect(getRequestedWindowHours(server)).toEqual([24]);
});

it('waits for the request in flight after a window switch', async () => {
  const server = await renderStatistics({ keys: KEYS }, FAULTS.delay);

  await selectOption('7 d');

  expect(getRequestedWindowHours(server)).toEqual([24]);
});

it('loads the window on Retry after a failure', async () => {
  const server = await renderStatistics({ keys: KEYS }, FAULTS.metricsError);
  server.clearFaults();

  await pressButton('Retry');

  expect(queryChart()).toBeOnTheScreen();
});

it('requests no buckets for a window without traffic', async () => {
  const server = await renderStatistics({});

  expect(getHeading('No traffic in this period')).toBeOnTheScreen();
  expect(getRequestedWindowHours(server)).toEqual([24]);
});

describe('an expensive window', () => {
  let server;

  beforeEach(async () => {
    server = await renderStatistics({ keys: generateKeys(26) });
    server.requestLines = [];
    await selectOption('30 d');
  });

  it('is not requested by selecting or pulling it', async () => {
    await pullToRefresh();

    expect(getRequestedWindowHours(server)).toEqual([]);
  });

  it('loads only its totals from the first button', async () => {
    await pressButton('Load statistics');

    expect(getRequestedWindowHours(server)).toEqual([720]);
  });

  it('loads its chart from the second button', async () => {
    await pressButton('Load statistics');

    await pressButton('Load chart');

    expect(getRequestedWindowHours(server)).toEqual([720, 120, 240, 360, 480, 600]);
  });
});

it('shows usage by key on an old server', async () => {
  await renderStatistics({ version: '1.7.2', keys: KEYS });

  expect(screen.getByText('Not supported by this server version')).toBeOnTheScreen();
  expect(screen.getAllByTestId('traffic-share-row')[0]).toHaveTextContent(/Phone30 GB75%/);
});

import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  createFakeServer,
  DAY_MS,
  GB,
  generateKeys,
  getButton,
  getHeading,
  getListedKeyNames,
  getRequestedWindowHours,
  HOUR_MS,
  MINUTE_MS,
  performAction,
  pressButton,
  pullToRefresh,
  renderKeysTab,
  renderTab,
  SECOND_MS,
  selectTab,
} from '../support';

const KEYS = [
  { name: 'Router', usedBytes: GB, idleForMs: null },
  { name: 'Phone', usedBytes: GB, idleForMs: 2 * HOUR_MS },
  { name: 'Laptop', usedBytes: GB, idleForMs: 3 * DAY_MS },
  { name: 'Guest' },
];

const countRequests = (server, pattern) =>
  server.requestLines.filter(line => pattern.test(line)).length;

describe('on a server with extended metrics', () => {
  let server;
  let platform;

  beforeEach(async () => {
    server = createFakeServer({ keys: KEYS });
    platform = await renderTab(server, 'Activity');
  });

  it('lists active keys first, then idle keys by last activity', () => {
    expect(getListedKeyNames('activity-row')).toEqual(['Router', 'Phone', 'Laptop', 'Guest']);
  });

  it.each([
    ['Router', /Active now.*kBlast 2 min/],
    ['Phone', /Last active 2 h ago/],
    ['Guest', /No recent activity/],
  ])('describes the activity of %s', (name, expectedText) => {
    expect(getButton(name)).toHaveTextContent(expectedText);
  });

  it('counts the seconds since the last poll', async () => {
    await advanceTime(5 * SECOND_MS);

    expect(screen.getByText('Updated 5 s ago')).toBeOnTheScreen();
  });

  it('opens Key detail from a row', async () => {
    await pressButton('Phone');

    expect(getHeading('Phone')).toBeOnTheScreen();
  });

  it('polls every 15 s across tab changes', async () => {
    server.requestLines = [];

    await selectTab('Keys');
    await selectTab('Activity');
    await advanceTime(MINUTE_MS);

    expect(countRequests(server, /since=1\d\ds/)).toBe(4);
  });

  it.each([
    ['in the background', () => performAction(() => platform.setForeground(false))],
    ['offline', () => performAction(() => platform.setOnline(false))],
    ['on the Server settings tab', () => selectTab('Server settings')],
    ['on the server list', () => pressButton('Back')],
  ])('stops polling %s', async (_situation, enterSituation) => {
    await enterSituation();
    server.requestLines = [];

    await advanceTime(2 * MINUTE_MS);

    expect(server.requestLines).toEqual([]);
  });

  it('shows no key as active from a poll older than twice the threshold', async () => {
    await performAction(() => platform.setOnline(false));

    await advanceTime(2 * MINUTE_MS);

    expect(getButton('Router')).toHaveTextContent(/Last active 2 min ago/);
  });

  it('skips a poll while the previous one is in flight', async () => {
    server.addFault({ pattern: /since/, responseDelayMs: 9 * SECOND_MS });
    await advanceTime(10 * SECOND_MS);
    server.requestLines = [];

    await pullToRefresh();
    await advanceTime(8 * SECOND_MS);

    expect(countRequests(server, /since/)).toBe(1);
  });
});

describe('on an old server', () => {
  it('reads "Checking…" until there are enough samples', async () => {
    await renderTab(createFakeServer({ version: '1.7.2', keys: KEYS }), 'Activity');

    await advanceTime(MINUTE_MS);

    expect(screen.getByTestId('active-count')).toHaveTextContent(/^Checking…/);
  });

  it('does not count the sawtooth of idle keys as traffic', async () => {
    await renderTab(createFakeServer({ version: '1.7.2', keys: KEYS }), 'Activity');

    await advanceTime(100 * SECOND_MS);

    expect(screen.getByTestId('active-count')).toHaveTextContent(/^1Active nowof 4 keys/);
  });

  it('does not poll usage on the Keys tab above 25 keys', async () => {
    const server = createFakeServer({ version: '1.7.2', keys: generateKeys(26) });
    await renderKeysTab(server);

    await advanceTime(55 * SECOND_MS);

    expect(countRequests(server, /metrics\/transfer/)).toBe(1);
  });
});

it('says when nobody is connected', async () => {
  await renderTab(createFakeServer({ keys: [{ name: 'Guest' }] }), 'Activity');

  expect(screen.getByText('Nobody is connected')).toBeOnTheScreen();
});

it('requests one window of 24 h and nothing longer in five minutes with 200 keys', async () => {
  const server = createFakeServer({ keys: generateKeys(200) });
  await renderTab(server, 'Activity');

  await advanceTime(5 * MINUTE_MS);

  expect(getRequestedWindowHours(server)).toEqual([24]);
});

import {
  advanceTime,
  createFakeServer,
  FAULTS,
  getAlert,
  getButton,
  MINUTE_MS,
  performAction,
  pressButton,
  pullToRefresh,
  renderKeysTab,
  SECOND_MS,
  selectTab,
  submitConfiguration,
} from '../support';

const PIN_FAILURE_TITLE = 'Certificate changed. Re-add the server.';

let server;
let platform;

async function failServer(fault) {
  server.addFault(fault);
  await pullToRefresh();
}

beforeEach(async () => {
  server = createFakeServer({ keys: [{ name: 'Phone' }] });
  platform = await renderKeysTab(server);
});

describe.each([
  ['You’re offline', () => performAction(() => platform.setOnline(false))],
  ['Can’t reach the server', () => failServer(FAULTS.unreachable)],
  [PIN_FAILURE_TITLE, () => failServer(FAULTS.changedCertificate)],
])('%s', (title, enterState) => {
  beforeEach(enterState);

  it.each(['Keys', 'Activity', 'Statistics', 'Server settings'])(
    'has a banner on the %s tab',
    async tabName => {
      await selectTab(tabName);

      expect(getAlert(title)).toHaveTextContent(/as of 12:00/);
    },
  );

  it('has a banner on Key detail', async () => {
    await pressButton('Phone');

    expect(getAlert(title)).toBeOnTheScreen();
  });

  it('disables writes', () => {
    expect(getButton('Add key')).toBeDisabled();
  });
});

describe('an unreachable server', () => {
  beforeEach(() => failServer(FAULTS.unreachable));

  it('gets one inexpensive request every 30 s and no poll', async () => {
    server.requestLines = [];

    await advanceTime(MINUTE_MS);

    expect(server.requestLines).toEqual(['GET server', 'GET server']);
  });

  async function toggleDeviceState(methodName) {
    await performAction(() => platform[methodName](false));
    await performAction(() => platform[methodName](true));
  }

  it.each([
    ['after 30 s', () => advanceTime(30 * SECOND_MS)],
    ['on Retry', () => pressButton('Retry')],
    ['on pull to refresh', pullToRefresh],
    ['on foreground', () => toggleDeviceState('setForeground')],
    ['on reconnect', () => toggleDeviceState('setOnline')],
  ])('recovers %s', async (_trigger, triggerRecovery) => {
    server.clearFaults();

    await triggerRecovery();

    expect(getButton('Add key')).toBeEnabled();
  });
});

it('does not retry in a tight loop when only some requests fail', async () => {
  await failServer({ ...FAULTS.unreachable, pattern: /access-keys|metrics/ });
  server.requestLines = [];

  await advanceTime(MINUTE_MS);

  expect(server.requestLines.length).toBeLessThanOrEqual(10);
});

it('says that the configuration is no longer valid when the secret path changes', async () => {
  server.state.apiUrl += 'New';

  await pullToRefresh();

  expect(getAlert('This configuration is no longer valid')).toBeOnTheScreen();
});

it('accepts the new certificate of the same apiUrl through Re-add', async () => {
  server.state.certSha256 = 'AB'.repeat(32);
  await pullToRefresh();

  await pressButton('Re-add');
  await submitConfiguration(server.state, 'Replace configuration');

  expect(getButton('Add key')).toBeEnabled();
});

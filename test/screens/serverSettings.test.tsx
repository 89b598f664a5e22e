import { screen } from '@testing-library/react-native';
import {
  createFakeServer,
  FAULTS,
  fillField,
  GB,
  getAlert,
  getHeading,
  pressButton,
  renderTab,
  selectOption,
  toggleSwitch,
} from '../support';

let server;
let platform;

async function renameServer(name) {
  await pressButton(/^Name/);
  await fillField('Name', name);
  await pressButton('Save');
}

beforeEach(async () => {
  server = createFakeServer({
    keys: [
      { usedBytes: 6 * GB },
      { usedBytes: 7 * GB },
      { usedBytes: 8 * GB, limitBytes: 9 * GB },
      {},
    ],
  });
  platform = await renderTab(server, 'Server settings');
});

it('renames the server', async () => {
  await renameServer(' Berlin ');

  expect(server.state.name).toBe('Berlin');
});

it('requires a name', async () => {
  await renameServer(' ');

  expect(getAlert('Enter a name.')).toBeOnTheScreen();
});

it('sets the default limit', async () => {
  await pressButton(/^Default key limit/);

  await selectOption('50 GB');
  await pressButton('Save');

  expect(server.state.defaultLimitBytes).toBe(50 * GB);
});

it('says how many keys a default limit would block', async () => {
  await pressButton(/^Default key limit/);

  await fillField('Limit', '5');

  expect(getAlert(/blocks 2 keys/)).toBeOnTheScreen();
});

it('turns anonymous metrics on', async () => {
  await toggleSwitch(/^Anonymous metrics/);

  expect(server.state.metricsEnabled).toBe(true);
});

it('leaves the metrics switch off when the server refuses', async () => {
  server.addFault(FAULTS.refusal);

  await toggleSwitch(/^Anonymous metrics/);

  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(getAlert('Request refused')).toBeOnTheScreen();
});

it('warns before it copies the configuration', async () => {
  await pressButton('Copy configuration');

  expect(screen.getByText(/full control of Frankfurt/)).toBeOnTheScreen();
  expect(platform.clipboardText).toBe('');
});

it('copies the configuration as the installer prints it', async () => {
  await pressButton('Copy configuration');

  await pressButton('Copy');

  const { apiUrl, certSha256 } = server.state;
  expect(JSON.parse(platform.clipboardText)).toEqual({ apiUrl, certSha256 });
});

it('returns to the list after the server is removed', async () => {
  await pressButton(/^Remove from this device/);

  await pressButton('Remove');

  expect(getHeading('No servers yet')).toBeOnTheScreen();
});

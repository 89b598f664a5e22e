import { screen } from '@testing-library/react-native';
import {
  addServer,
  createFakeServer,
  createSecondServer,
  FAULTS,
  fillField,
  getAlert,
  getButton,
  getHeading,
  getListedKeyNames,
  getWriteRequests,
  pressButton,
  renderFreshInstall,
  renderServerList,
  submitConfiguration,
} from '../support';

let server;

beforeEach(() => {
  server = createFakeServer();
});

it('previews the host and fingerprint of a pasted configuration', async () => {
  const platform = await renderFreshInstall(server);
  platform.clipboardText = `certSha256:${server.state.certSha256}\napiUrl:${server.state.apiUrl}`;
  await pressButton('Add server');

  await pressButton('Paste');

  expect(screen.getByRole('status')).toHaveTextContent(
    /203\.0\.113\.5:41873.*9F2C 41D0 … 27B6 D0E4/,
  );
});

it('does not read the clipboard before Paste is pressed', async () => {
  const platform = await renderFreshInstall(server);
  const readClipboard = jest.spyOn(platform, 'readClipboard');

  await pressButton('Add server');

  expect(readClipboard).not.toHaveBeenCalled();
});

it('refuses input over 16 KB before it is submitted', async () => {
  await renderFreshInstall(server);
  await pressButton('Add server');

  await fillField('Configuration', 'x'.repeat(16 * 1024 + 1));

  expect(getAlert('Invalid configuration')).toHaveTextContent(/over 16 KB/);
});

it('reports an unreachable server', async () => {
  server.addFault(FAULTS.unreachable);
  await renderFreshInstall(server);

  await addServer(server.state);

  expect(getAlert('Can’t reach the server')).toBeOnTheScreen();
});

it('reports a wrong secret path without showing it', async () => {
  await renderFreshInstall(server);

  await addServer({ ...server.state, apiUrl: `${server.state.apiUrl}Wrong` });

  expect(getAlert('This configuration is no longer valid')).not.toHaveTextContent(/Qm4x7Tz0aLk2/);
});

it('reports a server that is already added', async () => {
  await renderServerList(server);

  await addServer({ ...server.state, apiUrl: `${server.state.apiUrl}/` });

  expect(getAlert('Already added')).toBeOnTheScreen();
});

it('reports a server that cannot be stored', async () => {
  const platform = await renderFreshInstall(server);
  jest.spyOn(platform.storage.servers, 'set').mockImplementation(() => {
    throw new Error('No space left on device');
  });

  await addServer(server.state);

  expect(getAlert('Couldn’t save on this device')).toBeOnTheScreen();
});

it('shows a display name without renaming the server', async () => {
  await renderFreshInstall(server);
  await pressButton('Add server');
  await fillField('Display name (optional)', ' Home ');

  await submitConfiguration(server.state);

  expect(getButton(/Current: Home,/)).toBeOnTheScreen();
  expect(getWriteRequests(server)).toEqual([]);
});

it('opens a server that is added from the switcher', async () => {
  const secondServer = createSecondServer({ keys: [{ name: 'Router' }] });
  await renderFreshInstall(server, secondServer);
  await addServer(server.state);
  await pressButton(/^Switch server/);

  await addServer(secondServer.state);

  expect(getListedKeyNames()).toEqual(['Router']);
});

it('leaves an edited form only after a confirmation', async () => {
  await renderFreshInstall(server);
  await pressButton('Add server');
  await fillField('Configuration', 'apiUrl');

  await pressButton('Back');
  await pressButton('Discard');

  expect(getHeading('No servers yet')).toBeOnTheScreen();
});

it('offers no Discard while the server is being added', async () => {
  server.addFault(FAULTS.delay);
  await renderFreshInstall(server);
  await addServer(server.state);

  await pressButton('Back');

  expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
  expect(getButton('Add server')).toBeBusy();
});

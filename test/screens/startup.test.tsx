import {
  createDevice,
  createFakeServer,
  getAlert,
  getButton,
  getHeading,
  getListedKeyNames,
  launchApp,
  pressButton,
} from '../support';

let platform;

beforeEach(async () => {
  platform = await createDevice([createFakeServer({ keys: [{ name: 'Phone' }] })]);
});

it('shows servers and keys after a restart without a connection', async () => {
  platform.setOnline(false);

  await launchApp(platform);
  await pressButton('Frankfurt');

  expect(getListedKeyNames()).toEqual(['Phone']);
});

it('hides the splash screen', async () => {
  await launchApp(platform);

  expect(platform.isSplashScreenVisible).toBe(false);
});

it('keeps the servers when the cache is corrupt', async () => {
  const { cache } = platform.storage;
  cache.getAllKeys().forEach(key => cache.set(key, '{"version":1,"da'));

  await launchApp(platform);

  expect(getButton('Frankfurt')).toHaveTextContent(/1 key/);
});

describe('an unreadable server entry', () => {
  const UNREADABLE_VALUE = '{"version":2,"data":{}}';

  beforeEach(async () => {
    platform.storage.servers.set('newer-server', UNREADABLE_VALUE);
    await launchApp(platform);
  });

  it('is reported beside the other servers', () => {
    expect(getAlert('1 saved server can’t be read')).toBeOnTheScreen();
    expect(getButton('Frankfurt')).toBeOnTheScreen();
  });

  it('stays in storage', () => {
    expect(platform.storage.servers.getString('newer-server')).toBe(UNREADABLE_VALUE);
  });
});

describe('after a keychain failure', () => {
  beforeEach(async () => {
    platform.isKeychainAvailable = false;
    await launchApp(platform);
  });

  it('shows the servers once Retry succeeds', async () => {
    platform.isKeychainAvailable = true;

    await pressButton('Retry');

    expect(getButton('Frankfurt')).toBeOnTheScreen();
  });

  it('erases nothing before the reset is confirmed', async () => {
    await pressButton('Reset Kalit');

    expect(platform.storage.servers.getAllKeys()).toHaveLength(1);
  });

  it('starts empty after a confirmed reset', async () => {
    await pressButton('Reset Kalit');

    await pressButton('Erase');

    expect(getHeading('No servers yet')).toBeOnTheScreen();
  });
});

it('restarts from the error boundary', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  jest.spyOn(platform, 'watchForeground').mockImplementationOnce(() => {
    throw new Error('Simulated failure in an effect');
  });
  await launchApp(platform);

  await pressButton('Restart Kalit');

  expect(getButton('Frankfurt')).toBeOnTheScreen();
});

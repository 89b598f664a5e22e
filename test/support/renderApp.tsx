import { render, screen } from '@testing-library/react-native';
import { installServers } from '../../dev/installServers';
import { App } from '../../src/App';
import { performAction, pressButton, selectTab } from './actions';
import { createPlatform } from './servers';

export async function launchApp(platform) {
  render(<App platform={platform} />);
  await performAction(() => undefined);
  return platform;
}

export function restartApp(platform) {
  screen.unmount();
  return launchApp(platform);
}

/** Launches a fresh install. `servers` answer, but are not added. */
export function renderFreshInstall(...servers) {
  return launchApp(createPlatform(servers));
}

/** Returns a device on which `servers` are added, without launching the app. */
export async function createDevice(servers, options = {}) {
  const platform = createPlatform(servers);
  await installServers(platform, servers, options);
  return platform;
}

export async function renderServerList(...servers) {
  return launchApp(await createDevice(servers));
}

/** Opens the first of `servers`. */
export async function renderKeysTab(...servers) {
  const platform = await renderServerList(...servers);
  await pressButton(servers[0].state.name);
  return platform;
}

/** Opens a server of which nothing is cached, while `fault` applies to it. */
export async function renderUncachedServer(server, fault) {
  const platform = await createDevice([server], { hasCache: false });
  server.addFault(fault);
  await launchApp(platform);
  await pressButton(server.state.name);
}

export async function renderTab(server, tabName) {
  const platform = await renderKeysTab(server);
  await selectTab(tabName);
  return platform;
}

export async function renderKeyDetail(server, keyName) {
  const platform = await renderKeysTab(server);
  await pressButton(keyName);
  return platform;
}

import type { PinnedRequest } from '../../src/services/platform';
import { createFakeServer, FakeServer, waitForDuration } from '../fakeServer/FakeServer';
import { createFakeTransport } from '../fakeServer/fakeTransport';
import { FAULTS } from '../fakeServer/faults';
import type { FakeServerState } from '../fakeServer/state';
import { installServers } from '../installServers';
import { SAMPLE_SERVERS } from '../sampleServers';
import { BrowserPlatform } from './BrowserPlatform';
import { sendRelayedRequest } from './relayTransport';
import { getScenario } from './scenarios';

export const IS_LIVE = import.meta.env.MODE === 'live';

const SERVER_STATES_KEY = 'fakeServers';
const LATENCY_MS = 120;

export type FaultName = keyof typeof FAULTS | 'none';

/** What the workbench and the browser tests control. */
export interface PreviewEnvironment {
  platform: BrowserPlatform;
  servers: readonly FakeServer[];
  setFault?: (name: FaultName) => void;
}

declare global {
  interface Window {
    kalitPreview?: PreviewEnvironment;
  }
}

/** Real credentials are kept only until the tab closes. */
export function createLiveEnvironment(): PreviewEnvironment {
  return { platform: new BrowserPlatform(sendRelayedRequest, sessionStorage), servers: [] };
}

function saveServerStates(servers: readonly FakeServer[]): void {
  localStorage.setItem(SERVER_STATES_KEY, JSON.stringify(servers.map(server => server.state)));
}

async function loadServers(): Promise<FakeServer[]> {
  const storedStates = localStorage.getItem(SERVER_STATES_KEY);
  if (storedStates !== null) {
    return (JSON.parse(storedStates) as FakeServerState[]).map(state => new FakeServer(state));
  }
  const { installedServers, otherServers } = getScenario();
  const servers = [...installedServers, ...otherServers].map(createFakeServer);
  const platform = new BrowserPlatform(createFakeTransport(servers), localStorage);
  await installServers(platform, servers.slice(0, installedServers.length));
  saveServerStates(servers);
  return servers;
}

function applyFault(server: FakeServer, name: FaultName): void {
  server.clearFaults();
  if (server.state.apiUrl === SAMPLE_SERVERS.helsinki.apiUrl) {
    server.addFault(FAULTS.unreachable);
  }
  if (name !== 'none') {
    server.addFault(FAULTS[name]);
  }
}

/** Throws from the app's first effect, once. */
function injectRenderFailure(platform: BrowserPlatform): void {
  const watchForeground = platform.watchForeground.bind(platform);
  platform.watchForeground = () => {
    platform.watchForeground = watchForeground;
    throw new Error('Simulated failure of scenario=render-failure');
  };
}

export async function createFakeEnvironment(): Promise<PreviewEnvironment> {
  const servers = await loadServers();
  const transport = createFakeTransport(servers);
  const request: PinnedRequest = async (...parameters) => {
    await waitForDuration(LATENCY_MS);
    return transport(...parameters).finally(() => saveServerStates(servers));
  };
  const setFault = (name: FaultName) => servers.forEach(server => applyFault(server, name));
  setFault('none');

  const platform = new BrowserPlatform(request, localStorage);
  const { startupFailure } = getScenario();
  platform.isKeychainAvailable = startupFailure !== 'keychain';
  if (startupFailure === 'render') {
    injectRenderFailure(platform);
  }
  return { platform, servers, setFault };
}

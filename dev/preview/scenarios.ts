import type { FakeServerOptions } from '../fakeServer/state';
import { SAMPLE_SERVERS } from '../sampleServers';

interface Scenario {
  installedServers: FakeServerOptions[];
  /** Servers that answer, but that the user has yet to add. */
  otherServers: FakeServerOptions[];
  startupFailure?: 'keychain' | 'render';
}

const SCENARIO_KEY = 'scenario';

const { frankfurt, amsterdam, helsinki, oldVersion, empty, large } = SAMPLE_SERVERS;

const DEFAULT_SCENARIO: Scenario = {
  installedServers: [frankfurt, amsterdam, helsinki, oldVersion],
  otherServers: [empty],
};

const SCENARIOS = new Map<string | null, Scenario>([
  [
    'fresh',
    { installedServers: [], otherServers: [frankfurt, amsterdam, helsinki, oldVersion, empty] },
  ],
  ['large', { installedServers: [large, frankfurt], otherServers: [empty] }],
  ['keychain-failure', { ...DEFAULT_SCENARIO, startupFailure: 'keychain' }],
  ['render-failure', { ...DEFAULT_SCENARIO, startupFailure: 'render' }],
]);

/** Resets the preview to `?scenario=`, and drops the parameter so that a reload keeps the state. */
export function applyScenarioParameter(): void {
  const name = new URLSearchParams(location.search).get(SCENARIO_KEY);
  if (name !== null) {
    localStorage.clear();
    sessionStorage.clear();
    localStorage.setItem(SCENARIO_KEY, name);
    history.replaceState(null, '', location.pathname);
  }
}

export function getScenario(): Scenario {
  return SCENARIOS.get(localStorage.getItem(SCENARIO_KEY)) ?? DEFAULT_SCENARIO;
}

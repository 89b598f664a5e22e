import { screen } from '@testing-library/react-native';
import {
  addKey,
  addServer,
  advanceTime,
  createFakeServer,
  FAULTS,
  GB,
  getHeading,
  getListedKeyNames,
  MINUTE_MS,
  pressButton,
  pullToRefresh,
  renderFreshInstall,
  SECOND_MS,
  selectTab,
} from '../support';

describe.each(Object.keys(FAULTS))('after the fault %s has ended', faultName => {
  let server;

  async function runWithFault(action) {
    server.addFault(FAULTS[faultName]);
    await action();
    await advanceTime(25 * SECOND_MS);
    server.clearFaults();
    await advanceTime(MINUTE_MS);
  }

  async function pressIfShown(buttonName) {
    if (screen.queryByRole('button', { name: buttonName }) !== null) {
      await pressButton(buttonName);
    }
  }

  beforeEach(async () => {
    server = createFakeServer({ keys: [{ name: 'Phone', usedBytes: GB, idleForMs: null }] });
    await renderFreshInstall(server);
  });

  it('the server can be added', async () => {
    await runWithFault(() => addServer(server.state));

    await pressIfShown('Add server');

    expect(getListedKeyNames()).toEqual(['Phone']);
  });

  it('a key can be created, exactly once', async () => {
    await addServer(server.state);
    await runWithFault(() => addKey('Tablet'));

    await pressIfShown(/^(Create key|Retry)$/);

    expect(getHeading('Tablet')).toBeOnTheScreen();
    expect(server.state.keys).toHaveLength(2);
  });

  it('the statistics can be loaded', async () => {
    await addServer(server.state);
    await runWithFault(() => pullToRefresh().then(() => selectTab('Statistics')));

    await pullToRefresh();

    expect(screen.getByTestId('chart-readout')).toBeOnTheScreen();
  });
});

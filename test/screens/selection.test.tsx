import { BackHandler } from 'react-native';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  createFakeServer,
  FAULTS,
  fillField,
  GB,
  getButton,
  getHeading,
  getWriteRequests,
  performAction,
  pressButton,
  renderKeysTab,
  SECOND_MS,
  selectOption,
} from '../support';

let server;
let backHandlerSpy;

const getLimits = () => server.state.keys.map(key => key.limitBytes);

async function selectAllKeys() {
  await pressButton('Select keys');
  await pressButton('Select all');
}

beforeEach(async () => {
  backHandlerSpy = jest.spyOn(BackHandler, 'addEventListener');
  server = createFakeServer({
    keys: [
      { name: 'Phone A', limitBytes: GB },
      { name: 'Phone B' },
      { name: 'Router', limitBytes: 0 },
    ],
  });
  await renderKeysTab(server);
});

it('starts with a long press on a key', async () => {
  await performAction(() => fireEvent(getButton('Router'), 'longPress'));

  expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/Router/);
});

it('ends with the system back action, which stays on the Keys tab', async () => {
  await selectAllKeys();
  const [, handleBackAction] = backHandlerSpy.mock.lastCall;

  await performAction(handleBackAction);

  expect(getButton('Select keys')).toBeOnTheScreen();
});

it('applies Select all to the filtered list', async () => {
  await fillField('Search keys', 'phone');

  await selectAllKeys();

  expect(getHeading('2 selected')).toBeOnTheScreen();
});

it('skips paused keys when it sets a limit', async () => {
  await selectAllKeys();

  await pressButton('Set limit');
  await selectOption('10 GB');
  await pressButton('Save');

  expect(getLimits()).toEqual([10 * GB, 10 * GB, 0]);
  expect(screen.getByText('Limit saved for 2 keys, 1 skipped')).toBeOnTheScreen();
});

it('skips keys without a stored limit when it resumes', async () => {
  await selectAllKeys();
  await pressButton('Pause');
  await selectAllKeys();

  await pressButton('Resume');

  expect(getLimits()).toEqual([GB, null, 0]);
  expect(screen.getByText('2 keys resumed, 1 skipped')).toBeOnTheScreen();
});

it('confirms the count before it deletes', async () => {
  await selectAllKeys();

  await pressButton('Delete');

  expect(getHeading('Delete 3 keys?')).toBeOnTheScreen();
});

it('deletes every selected key', async () => {
  await selectAllKeys();

  await pressButton('Delete');
  await pressButton('Delete');

  expect(server.state.keys).toEqual([]);
  expect(screen.getByRole('tab', { name: 'Keys' })).toBeOnTheScreen();
});

it('shows its progress', async () => {
  server.addFault({ ...FAULTS.delay, pattern: /access-keys\/1/ });
  await selectAllKeys();

  await pressButton('Pause');

  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

it('sends no further write after Stop', async () => {
  server.addFault(FAULTS.delay);
  await selectAllKeys();
  await pressButton('Pause');

  await pressButton('Stop');
  await advanceTime(10 * SECOND_MS);

  expect(getWriteRequests(server)).toHaveLength(1);
});

describe('after a network error', () => {
  beforeEach(async () => {
    server.addFault({ ...FAULTS.unreachable, pattern: /access-keys\/1/ });
    await selectAllKeys();
    await pressButton('Pause');
  });

  it('stops and gives the counts', () => {
    expect(getHeading('1 done, 0 skipped, 2 not finished')).toBeOnTheScreen();
  });

  it('keeps the unfinished keys selected', async () => {
    await pressButton('Close');

    expect(getHeading('2 selected')).toBeOnTheScreen();
  });
});

it('continues after a refusal', async () => {
  server.addFaultOnce(FAULTS.refusal);
  await selectAllKeys();

  await pressButton('Pause');

  expect(getHeading('1 done, 1 skipped, 1 not finished')).toBeOnTheScreen();
});

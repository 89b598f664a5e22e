import { act, fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { serializeConfiguration } from '../../src/domain/configuration';

const TRANSITION_MS = 250;
/** React applies effects at the end of an `act` scope, so time advances in steps. */
const MAX_STEP_MS = 5000;

export async function advanceTime(durationMs) {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= MAX_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(remainingMs, MAX_STEP_MS)));
  }
}

/** Runs `action`, and waits for the transitions and undelayed requests that it starts. */
export async function performAction(action) {
  await act(async () => void action());
  await advanceTime(TRANSITION_MS);
}

function pressControl(role, name) {
  const control = screen.getByRole(role, { name });
  return performAction(() => fireEvent.press(control));
}

export const pressButton = name => pressControl('button', name);
export const selectOption = name => pressControl('radio', name);
export const selectTab = name => pressControl('tab', name);
export const toggleSwitch = name => pressControl('switch', name);

export function fillField(label, text) {
  const field = screen.getByLabelText(label);
  return performAction(() => fireEvent.changeText(field, text));
}

export function pullToRefresh() {
  const control = screen
    .UNSAFE_getAllByType(RefreshControl)
    .find(node => !isHiddenFromAccessibility(node));
  return performAction(control.props.onRefresh);
}

export async function submitConfiguration(configuration, submitLabel = 'Add server') {
  await fillField('Configuration', serializeConfiguration(configuration));
  await pressButton(submitLabel);
}

export async function addServer(configuration) {
  await pressButton('Add server');
  await submitConfiguration(configuration);
}

export async function switchServer(name) {
  await pressButton(/^Switch server/);
  await selectOption(name);
}

export async function addKey(name = '') {
  await pressButton('Add key');
  await fillField('Name (optional)', name);
  await pressButton('Create key');
}

export async function renameKey(name) {
  await pressButton('Rename');
  await fillField('Name', name);
  await pressButton('Save');
}

export async function setKeyLimit(text) {
  await pressButton(/^Monthly limit/);
  await fillField('Limit', text);
  await pressButton('Save');
}

import NetInfo from '@react-native-community/netinfo';
import { createPhonePlatform } from './phonePlatform';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  NetInfoStateType: { none: 'none' },
}));
// These modules look up their native half when they are imported.
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-mmkv', () => ({}));
jest.mock('../specs/NativePinnedHttp', () => ({}));

it('turns off the connectivity probe of NetInfo', () => {
  createPhonePlatform();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it.each([
  ['wifi', true],
  ['none', false],
])('reports a network of type %s without internet access as isOnline=%s', (type, expected) => {
  NetInfo.addEventListener.mockImplementation(listener =>
    listener({ type, isInternetReachable: false }),
  );
  const listener = jest.fn();

  createPhonePlatform().watchConnectivity(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

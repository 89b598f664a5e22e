import * as keychain from 'react-native-keychain';
import * as mmkv from 'react-native-mmkv';
import { openEncryptedStorage } from './encryptedStorage';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn(), existsMMKV: jest.fn() }));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only' },
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  keychain.getGenericPassword.mockResolvedValue(false);
  keychain.setGenericPassword.mockImplementation((_account, password) =>
    keychain.getGenericPassword.mockResolvedValue({ password }),
  );
});

it('stores a new 32-character key on this device only at first launch', async () => {
  await openEncryptedStorage();

  const [, encryptionKey, options] = keychain.setGenericPassword.mock.lastCall;
  expect(encryptionKey).toMatch(/^[\w-]{32}$/);
  expect(options.accessible).toBe('this-device-only');
});

it.each(['servers', 'cache'])('opens the %s store with AES-256 and the stored key', async id => {
  const encryptionKey = 'k'.repeat(32);
  keychain.getGenericPassword.mockResolvedValue({ password: encryptionKey });

  await openEncryptedStorage();

  expect(mmkv.createMMKV).toHaveBeenCalledWith({
    id,
    encryptionKey,
    encryptionType: 'AES-256',
    recoveryStrategy: 'recover-on-error',
  });
});

it('generates no key when a store exists without one', async () => {
  mmkv.existsMMKV.mockReturnValue(true);

  await expect(openEncryptedStorage()).rejects.toThrow('no valid key');

  expect(keychain.setGenericPassword).not.toHaveBeenCalled();
});

it.each([
  ['the keychain fails', () => keychain.getGenericPassword.mockRejectedValue(new Error('Locked'))],
  ['a new key cannot be read back', () => keychain.setGenericPassword.mockResolvedValue(false)],
])('opens no store when %s', async (_situation, arrangeFailure) => {
  arrangeFailure();

  await expect(openEncryptedStorage()).rejects.toThrow();

  expect(mmkv.createMMKV).not.toHaveBeenCalled();
});

import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { createMMKV, deleteMMKV, existsMMKV } from 'react-native-mmkv';
import type { Platform } from '../services/platform';

/** Installed by react-native-get-random-values. */
declare const crypto: { getRandomValues(array: Uint8Array): Uint8Array };

const STORE_IDS = { servers: 'servers', cache: 'cache', settings: 'settings' };
const KEYCHAIN_ITEM = { service: 'app.kalit.storage' };
const KEYCHAIN_ACCOUNT = 'encryption-key';

/** MMKV takes an AES-256 key as a string of at most 32 bytes. */
const KEY_LENGTH = 32;
/** Has 64 characters, so that a random byte selects each with equal probability. */
const KEY_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';

async function storeNewEncryptionKey(): Promise<void> {
  const randomBytes = crypto.getRandomValues(new Uint8Array(KEY_LENGTH));
  const characters = Array.from(randomBytes, byte => KEY_ALPHABET[byte % KEY_ALPHABET.length]);
  await setGenericPassword(KEYCHAIN_ACCOUNT, characters.join(''), {
    ...KEYCHAIN_ITEM,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
}

/**
 * MMKV treats a store that is opened with a wrong key as empty, and the first write destroys its
 * data. A key is therefore generated only while no store exists, and is always read back.
 */
async function getEncryptionKey(): Promise<string> {
  let item = await getGenericPassword(KEYCHAIN_ITEM);
  if (item === false && !existsMMKV(STORE_IDS.servers)) {
    await storeNewEncryptionKey();
    item = await getGenericPassword(KEYCHAIN_ITEM);
  }
  if (item === false || item.password.length !== KEY_LENGTH) {
    throw new Error(`The keychain has no valid key for service=${KEYCHAIN_ITEM.service}`);
  }
  return item.password;
}

export const openEncryptedStorage: Platform['openStorage'] = async () => {
  const encryption = {
    encryptionKey: await getEncryptionKey(),
    encryptionType: 'AES-256',
  } as const;
  // Without this strategy, one corrupt byte empties a store.
  const recoveryStrategy = 'recover-on-error';
  return {
    servers: createMMKV({ id: STORE_IDS.servers, recoveryStrategy, ...encryption }),
    cache: createMMKV({ id: STORE_IDS.cache, recoveryStrategy, ...encryption }),
    settings: createMMKV({ id: STORE_IDS.settings, recoveryStrategy }),
  };
};

export async function resetEncryptedStorage(): Promise<void> {
  Object.values(STORE_IDS).forEach(storeId => deleteMMKV(storeId));
  await resetGenericPassword(KEYCHAIN_ITEM);
}

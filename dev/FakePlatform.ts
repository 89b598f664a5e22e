import type { DeviceStorage, KeyValueStore } from '../src/domain/keyValueStore';
import type { HapticEvent, PinnedRequest, Platform } from '../src/services/platform';
import { TransportError } from './transportError';

type Listener = (value: boolean) => void;

function createMemoryStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getString: key => values.get(key),
    getAllKeys: () => [...values.keys()],
    set: (key, value) => void values.set(key, value),
    remove: key => void values.delete(key),
  };
}

/** A device that the preview and the tests control. */
export class FakePlatform implements Platform {
  readonly storage: DeviceStorage;
  readonly request: PinnedRequest;
  readonly sharedTexts: string[] = [];
  readonly hapticEvents: HapticEvent[] = [];
  clipboardText = '';
  languageCodes = ['en'];
  isKeychainAvailable = true;
  isSplashScreenVisible = true;
  private isOnline = true;
  private readonly connectivityListeners = new Set<Listener>();
  private readonly foregroundListeners = new Set<Listener>();

  constructor(
    transport: PinnedRequest,
    createStore: (name: string) => KeyValueStore = createMemoryStore,
  ) {
    this.request = (...parameters) =>
      this.isOnline ? transport(...parameters) : Promise.reject(new TransportError('NETWORK'));
    this.storage = {
      servers: createStore('servers'),
      cache: createStore('cache'),
      settings: createStore('settings'),
    };
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.connectivityListeners.forEach(listener => listener(isOnline));
  }

  setForeground(isForeground: boolean): void {
    this.foregroundListeners.forEach(listener => listener(isForeground));
  }

  openStorage(): Promise<DeviceStorage> {
    return this.isKeychainAvailable
      ? Promise.resolve(this.storage)
      : Promise.reject(new Error('The fake keychain is unavailable'));
  }

  resetStorage(): Promise<void> {
    const { servers, cache, settings } = this.storage;
    for (const store of [servers, cache, settings]) {
      store.getAllKeys().forEach(key => store.remove(key));
    }
    this.isKeychainAvailable = true;
    return Promise.resolve();
  }

  watchConnectivity(listener: Listener): () => void {
    listener(this.isOnline);
    this.connectivityListeners.add(listener);
    return () => this.connectivityListeners.delete(listener);
  }

  watchForeground(listener: Listener): () => void {
    this.foregroundListeners.add(listener);
    return () => this.foregroundListeners.delete(listener);
  }

  readClipboard(): Promise<string> {
    return Promise.resolve(this.clipboardText);
  }

  writeClipboard(text: string): void {
    this.clipboardText = text;
  }

  shareText(text: string): void {
    this.sharedTexts.push(text);
  }

  triggerHaptic(event: HapticEvent): void {
    this.hapticEvents.push(event);
  }

  getDeviceLanguageCodes(): string[] {
    return this.languageCodes;
  }

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false;
  }
}

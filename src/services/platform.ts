import type { DeviceStorage } from '../domain/keyValueStore';

export interface HttpResponse {
  status: number;
  body: string;
}

/** The `code` of a rejected `PinnedRequest`. Its message never contains the URL. */
export type TransportErrorCode = 'PIN_MISMATCH' | 'TIMEOUT' | 'NETWORK' | 'RESPONSE_TOO_LARGE';

/**
 * Sends one https request to a server whose leaf certificate has the SHA-256 digest `sha256`, and
 * resolves with any HTTP response. `body` is sent as `application/json`.
 */
export type PinnedRequest = (
  url: string,
  method: string,
  body: string | null,
  sha256: string,
  timeoutMs: number,
) => Promise<HttpResponse>;

export type HapticEvent = 'success' | 'failure' | 'selection' | 'destructive';

type Unsubscribe = () => void;

/** Everything that the app needs from the device. Each entry point passes its own implementation. */
export interface Platform {
  request: PinnedRequest;
  /** Rejects, without changing stored data, when the encryption key is unavailable. */
  openStorage(): Promise<DeviceStorage>;
  /** Deletes all stored data and its encryption key. */
  resetStorage(): Promise<void>;
  /** Calls `listener` with the current state and then on every change. */
  watchConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
  /** Calls `listener` on every change. The app starts in the foreground. */
  watchForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  readClipboard(): Promise<string>;
  writeClipboard(text: string): void;
  shareText(text: string): void;
  triggerHaptic(event: HapticEvent): void;
  /** ISO 639-1 codes in the user's order of preference. */
  getDeviceLanguageCodes(): string[];
  hideSplashScreen(): void;
}

export interface KeyValueStore {
  getString(key: string): string | undefined;
  getAllKeys(): string[];
  /** Throws when the value cannot be written. */
  set(key: string, value: string): void;
  remove(key: string): void;
}

/** Separate stores, so that corruption of the frequently written cache cannot affect the servers. */
export interface DeviceStorage {
  servers: KeyValueStore;
  cache: KeyValueStore;
  settings: KeyValueStore;
}

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/domain/time';
import type { FakeKeyOptions, FakeServerOptions } from './fakeServer/state';

const GB = 1e9;

const DEVICE_NAMES = ['Phone', 'Laptop', 'Планшет', 'Router', 'Doʻkon', 'Desktop', 'Телефон'];
const COUNTRY_CODES = ['UZ', 'UZ', 'RU', 'KZ', 'UZ', 'TR', 'RU', 'DE', 'ZZ'];

/** Returns a deterministic mix of active, idle, limited and paused keys. */
export function generateKeys(keyCount: number): FakeKeyOptions[] {
  return Array.from({ length: keyCount }, (_, index) => {
    const isPaused = index % 23 === 11;
    const ownLimitBytes = index % 3 === 0 ? 40 * GB : null;
    return {
      name: `${DEVICE_NAMES[index % DEVICE_NAMES.length]} ${index + 1}`,
      usedBytes: (((index * 7919) % 487) / 10 + 0.2) * GB,
      limitBytes: isPaused ? 0 : ownLimitBytes,
      idleForMs: index % 8 === 5 && !isPaused ? null : (1 + ((index * 37) % 190)) * HOUR_MS,
      countryCode: COUNTRY_CODES[index % COUNTRY_CODES.length],
    };
  });
}

/** Every address is in a range that is reserved for documentation. */
export const SAMPLE_SERVERS = {
  frankfurt: {
    name: 'Frankfurt',
    defaultLimitBytes: 50 * GB,
    keys: [
      { name: 'Guest', usedBytes: 0.4 * GB, limitBytes: 5 * GB, idleForMs: 19 * DAY_MS },
      { name: 'Travel phone', usedBytes: 6.2 * GB, idleForMs: 12 * DAY_MS, countryCode: 'TR' },
      { name: 'Doʻkon kassasi', usedBytes: 2.6 * GB, idleForMs: 9 * DAY_MS },
      { name: 'Home desktop', usedBytes: 27.5 * GB, idleForMs: 8 * DAY_MS },
      { name: 'E-reader', usedBytes: 8.5 * GB, idleForMs: 7 * DAY_MS, countryCode: 'ZZ' },
      { name: 'Office router', usedBytes: 9.7 * GB, idleForMs: null, countryCode: 'KZ' },
      { name: '' },
      { name: 'Old laptop', usedBytes: 1.1 * GB, limitBytes: 0, idleForMs: 6 * DAY_MS },
      { name: 'Ноутбук', usedBytes: 3.2 * GB, idleForMs: 25 * MINUTE_MS, countryCode: 'RU' },
      { name: 'Game console', usedBytes: 20.3 * GB, limitBytes: 20 * GB, countryCode: 'RU' },
      { name: 'Living room TV', usedBytes: 86.1 * GB, limitBytes: 100 * GB, idleForMs: null },
      { name: 'Work phone', usedBytes: 18.4 * GB, idleForMs: null, countryCode: 'RU' },
    ],
  },
  amsterdam: {
    name: 'Amsterdam office',
    apiUrl: 'https://vpn.example.org:8443/Vb8nR2kLp0Ws',
    certSha256: '5B1E7A9C03D4F6682E90B7C1A5D83F24967C0E1B4A8D52F3706E9B2C1D4A8F57',
    keys: generateKeys(48),
  },
  helsinki: {
    name: 'Helsinki',
    apiUrl: 'https://198.51.100.24:30211/Hs6dY1qZe9Tu',
    certSha256: 'C47A02E9B6158D3F70A4E2C9815B6D3E0F927A4C1B8E5D60392F7C4A1E8B0D65',
    keys: generateKeys(5),
  },
  oldVersion: {
    name: 'Old server',
    apiUrl: 'https://192.0.2.80:52004/Lx3cM7wKa5Pd',
    certSha256: '18D6F3A07C2B94E5D1A86F30C7B2E945A0D81F6C3B7E2590D4A1C8F63B7E0259',
    version: '1.7.2',
    keys: [
      { name: 'Ноутбук', usedBytes: 3.2 * GB },
      { name: 'Game console', usedBytes: 20.3 * GB },
      { name: 'Living room TV', usedBytes: 86.1 * GB, idleForMs: null },
      { name: 'Work phone', usedBytes: 18.4 * GB },
    ],
  },
  empty: {
    name: 'Tashkent',
    apiUrl: 'https://203.0.113.77:18443/Nf2gB9sXo4Jh',
    certSha256: '7E03B9D5A1C4F8260B7D3E9A5C1F48620D9B7A3E5C1F8460B2D79A3C5E1F4862',
  },
  large: {
    name: 'Campus',
    apiUrl: 'https://198.51.100.200:44310/Rt5vC8mQy1Ze',
    certSha256: 'A2F84C60D9B7E1353C8A0F46D2B9E71753A8C0F64D2E9B17C5A3F80D64B2E917',
    defaultLimitBytes: 50 * GB,
    keys: generateKeys(2000),
  },
} satisfies Record<string, FakeServerOptions>;

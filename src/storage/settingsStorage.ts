import * as v from 'valibot';
import type { DeviceStorage } from '../domain/keyValueStore';
import type { Result } from '../domain/result';
import {
  ACTIVE_THRESHOLDS_SEC,
  DEFAULT_SETTINGS,
  KEY_SORT_ORDERS,
  LANGUAGE_SETTINGS,
  UNIT_BASES,
  type Settings,
} from '../domain/settings';
import { readValue, writeValue } from './versionedValue';

const SETTINGS_KEY = 'settings';

const settingsSchema = v.object({
  language: v.picklist(LANGUAGE_SETTINGS),
  unitBase: v.picklist(UNIT_BASES),
  activeThresholdSec: v.picklist(ACTIVE_THRESHOLDS_SEC),
  keySortOrder: v.picklist(KEY_SORT_ORDERS),
  currentServerId: v.nullable(v.string()),
});

export function loadSettings(storage: DeviceStorage): Settings {
  return readValue(storage.settings, SETTINGS_KEY, settingsSchema) ?? DEFAULT_SETTINGS;
}

export function saveSettings(storage: DeviceStorage, settings: Settings): Result {
  return writeValue(storage.settings, SETTINGS_KEY, settings);
}

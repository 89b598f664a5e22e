import type { Result } from '../domain/result';
import type { Settings } from '../domain/settings';
import { saveSettings } from '../storage/settingsStorage';
import type { AppStore } from './appStore';

/** Applies `changes` at once. They last only until the next launch when they cannot be stored. */
export function updateSettings(store: AppStore, changes: Partial<Settings>): Result {
  const settings = { ...store.getState().settings, ...changes };
  store.setState({ settings });
  return saveSettings(store.storage, settings);
}

import { useTranslation } from 'react-i18next';
import type { Settings } from '../domain/settings';
import { describeError } from '../i18n/errorMessages';
import { showNotice } from '../stores/notice';
import { updateSettings } from '../stores/settings';
import { useAppStore } from './useAppState';

/** Returns a function that applies the user's choice of a setting, with feedback. */
export function useChangeSettings(): (changes: Partial<Settings>) => void {
  const { t } = useTranslation();
  const store = useAppStore();
  return changes => {
    store.platform.triggerHaptic('selection');
    const result = updateSettings(store, changes);
    if (!result.ok) {
      showNotice(store, describeError(t, result.error).title);
    }
  };
}

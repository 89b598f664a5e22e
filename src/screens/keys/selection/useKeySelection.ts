import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { AccessKey } from '../../../domain/accessKey';
import { useAppStore, useServerState } from '../../../hooks/useAppState';
import { useHiddenTabBar } from '../../serverDetail/ServerTabBar';

export interface KeySelection {
  isActive: boolean;
  /** Null outside selection mode. */
  keyIds: ReadonlySet<string> | null;
  /** The selected keys that still exist. */
  keys: readonly AccessKey[];
  /** Enters selection mode if necessary. Its identity is stable. */
  toggleKey: (keyId: string) => void;
  selectKeys: (keyIds: readonly string[]) => void;
  exitSelection: () => void;
}

export function useKeySelection(serverId: string): KeySelection {
  const { platform } = useAppStore();
  const allKeys = useServerState(serverId, entry => entry.keys);
  const [keyIds, setKeyIds] = useState<ReadonlySet<string> | null>(null);
  const isActive = keyIds !== null;
  const exitSelection = () => setKeyIds(null);

  useHiddenTabBar(isActive);
  // The system back action leaves selection mode before it leaves the screen.
  usePreventRemove(isActive, exitSelection);

  const toggleKey = useCallback(
    (keyId: string) => {
      platform.triggerHaptic('selection');
      setKeyIds(previousIds => {
        const toggledIds = new Set(previousIds);
        return toggledIds.delete(keyId) ? toggledIds : toggledIds.add(keyId);
      });
    },
    [platform],
  );

  return {
    isActive,
    keyIds,
    keys: keyIds && allKeys ? allKeys.filter(key => keyIds.has(key.id)) : [],
    toggleKey,
    selectKeys: selectedIds => setKeyIds(new Set(selectedIds)),
    exitSelection,
  };
}

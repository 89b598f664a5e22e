import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Result } from '../../domain/result';
import { useAppStore } from '../../hooks/useAppState';
import { deleteKey } from '../../stores/keyActions';
import { showNotice } from '../../stores/notice';
import { useRootNavigation } from '../common/useRootNavigation';

/**
 * Closes Key detail once its key is missing, with a notice that depends on who deleted it. Returns
 * the function that deletes it from here.
 */
export function useKeyRemoval(
  serverId: string,
  keyId: string,
  isMissing: boolean,
): () => Promise<Result> {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();
  const isDeletedHereRef = useRef(false);

  useEffect(() => {
    if (isMissing && isFocused) {
      showNotice(
        store,
        t(isDeletedHereRef.current ? 'keyDetail.deleted' : 'keyDetail.deletedElsewhere'),
      );
      navigation.goBack();
    }
  }, [isMissing, isFocused, navigation, store, t]);

  return async () => {
    isDeletedHereRef.current = true;
    const result = await deleteKey(store, serverId, keyId);
    isDeletedHereRef.current = result.ok;
    return result;
  };
}

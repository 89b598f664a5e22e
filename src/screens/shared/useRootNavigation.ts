import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { RootNavigation } from '../../navigation/routes';

export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}

/** Returns a stable function, which memoized rows can take as a prop. */
export function useOpenKey(serverId: string): (keyId: string) => void {
  const navigation = useRootNavigation();
  return useCallback(
    keyId => navigation.navigate('KeyDetail', { serverId, keyId }),
    [navigation, serverId],
  );
}

import { useCallback } from 'react';
import { useRootNavigation } from './useRootNavigation';

/** Returns a stable function, which memoized rows can take as a prop. */
export function useOpenKey(serverId: string): (keyId: string) => void {
  const navigation = useRootNavigation();
  return useCallback(
    keyId => navigation.navigate('KeyDetail', { serverId, keyId }),
    [navigation, serverId],
  );
}

import { useTranslation } from 'react-i18next';
import type { AccessKey } from '../../domain/accessKey';
import { hasReachedLimit } from '../../domain/limits';
import { useServerState } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';

/** Returns the `getWarning` function of a limit form that applies to all of `keys`. */
export function useBlockedKeysWarning(serverId: string, keys: readonly AccessKey[]) {
  const { t } = useTranslation();
  const { getPluralOptions } = useFormatter();
  const usage = useServerState(serverId, entry => entry.usage);

  return (limitBytes: number | null): string | null => {
    const usedByteCounts = keys.flatMap(key => usage?.usedBytesByKeyId.get(key.id) ?? []);
    const blockedCount = usedByteCounts.filter(bytes => hasReachedLimit(bytes, limitBytes)).length;
    return blockedCount === 0 ? null : t('limit.blocksKeys', getPluralOptions(blockedCount));
  };
}

import { useTranslation } from 'react-i18next';
import { hasReachedLimit } from '../../domain/limits';
import { useFormatter } from '../../hooks/useFormatter';

/** Returns a function that warns of a limit that a key with `usedBytes` has already reached. */
export function useBelowUsageWarning(usedBytes: number | null) {
  const { t } = useTranslation();
  const { formatByteCount } = useFormatter();
  return (limitBytes: number | null): string | null =>
    usedBytes !== null && hasReachedLimit(usedBytes, limitBytes)
      ? t('limit.belowUsage', { size: formatByteCount(usedBytes) })
      : null;
}

import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { SkeletonBlock } from '../../components/Skeleton';
import type { KeySummary } from '../../domain/keySummary';
import { useFormatter } from '../../hooks/useFormatter';

const SKELETON_WIDTH = 88;

/** "3.2 GB / 50 GB". */
export function KeyUsageText({ summary, isLoading }: { summary: KeySummary; isLoading: boolean }) {
  const { t } = useTranslation();
  const { formatByteCount, formatLimitSuffix } = useFormatter();
  const { usedBytes, effectiveLimitBytes } = summary;
  if (isLoading) {
    return <SkeletonBlock width={SKELETON_WIDTH} />;
  }
  return (
    <AppText variant="figure">
      {usedBytes === null ? t('common.unknownValue') : formatByteCount(usedBytes)}
      <AppText variant="figure" color="textTertiary">
        {formatLimitSuffix(effectiveLimitBytes)}
      </AppText>
    </AppText>
  );
}

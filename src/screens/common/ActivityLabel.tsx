import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { StatusLine } from '../../components/StatusDot';
import type { KeySummary } from '../../domain/keySummary';
import { MINUTE_MS } from '../../domain/time';
import { useTimeAgo } from '../../hooks/useClock';

function LastActiveText({ idleSinceMs }: { idleSinceMs: number }) {
  const { t } = useTranslation();
  return t('key.lastActive', { time: useTimeAgo(idleSinceMs, MINUTE_MS) });
}

export function ActivityLabel({
  isActive,
  idleSinceMs,
}: Pick<KeySummary, 'isActive' | 'idleSinceMs'>) {
  const { t } = useTranslation();
  if (isActive) {
    return (
      <StatusLine color="accent">
        <AppText variant="caption" color="accent">
          {t('key.activeNow')}
        </AppText>
      </StatusLine>
    );
  }
  return (
    <AppText variant="caption" color="textTertiary">
      {idleSinceMs === null ? (
        t('key.noRecentActivity')
      ) : (
        <LastActiveText idleSinceMs={idleSinceMs} />
      )}
    </AppText>
  );
}

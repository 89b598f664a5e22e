import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ErrorBanner } from '../../components/ErrorBanner';
import { useIsCompact } from '../../components/layout';
import { Metric } from '../../components/Metric';
import { Rings } from '../../components/Rings';
import { Spinner } from '../../components/Spinner';
import { MoonIcon } from '../../design/icons';
import { MAX_FIXED_FONT_SCALE, spacing } from '../../design/tokens';
import { SECOND_MS } from '../../domain/time';
import { useIsServerAvailable, useKeyCount, useServerState } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { useCurrentActivity } from '../../hooks/useKeySummaries';
import { useActivityRule } from '../../hooks/useServerMonitoring';
import { ConnectionBanner } from '../common/ConnectionBanner';
import { UpdatedLabel } from '../common/UpdatedLabel';

const RING_SIZES = { regular: 104, compact: 80 };

function ActiveCountCard({ serverId, canCheck }: { serverId: string; canCheck: boolean }) {
  const { t } = useTranslation();
  const { formatNumber, getPluralOptions } = useFormatter();
  const isCompact = useIsCompact();
  const activity = useCurrentActivity(serverId);
  const rule = useActivityRule(serverId);
  const keyCount = useKeyCount(serverId) ?? 0;
  const isChecking = activity === null && canCheck;
  const amount =
    activity === null ? t('common.unknownValue') : formatNumber(activity.activeKeyById.size);

  return (
    <Card testID="active-count" accessible isHighlighted style={styles.card}>
      <Rings size={isCompact ? RING_SIZES.compact : RING_SIZES.regular}>
        {isChecking ? (
          <Spinner />
        ) : (
          <Metric
            variant={isCompact || amount.length > 2 ? 'metricSmall' : 'metricLarge'}
            color="accent"
            amount={amount}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          />
        )}
      </Rings>
      <View style={styles.texts}>
        <View>
          <AppText variant={isCompact ? 'bodyStrong' : 'title'}>
            {t(isChecking ? 'common.checking' : 'activity.activeNow')}
          </AppText>
          <AppText color="textSecondary">
            {isChecking
              ? t(`activity.checkingBody.${rule}`)
              : t('activity.ofKeys', getPluralOptions(keyCount))}
          </AppText>
        </View>
        {activity !== null && (
          <UpdatedLabel
            updatedAtMs={activity.polledAtMs}
            resolutionMs={SECOND_MS}
            isCentered={false}
          />
        )}
      </View>
    </Card>
  );
}

export function ActivityOverview({ serverId }: { serverId: string }) {
  const { t } = useTranslation();
  const isAvailable = useIsServerAvailable(serverId);
  const error = useServerState(serverId, entry => entry.activityError);
  const isNobodyActive = useCurrentActivity(serverId)?.activeKeyById.size === 0;
  return (
    <View style={styles.overview}>
      <ConnectionBanner serverId={serverId} />
      {isAvailable && <ErrorBanner error={error} title={t('activity.failed')} />}
      <ActiveCountCard serverId={serverId} canCheck={isAvailable && error === null} />
      {isAvailable && isNobodyActive && (
        <Banner
          color="info"
          icon={MoonIcon}
          title={t('activity.nobodyTitle')}
          body={t('activity.nobodyBody')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.sm },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Metric } from '../../components/Metric';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { colors, sizes, spacing, textStyles } from '../../design/tokens';
import { useKeyCount, useServerState } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { useCurrentActivity } from '../../hooks/useKeySummaries';
import { useIsActivityPollExpensive } from '../../hooks/useServerMonitoring';

function SummaryColumn({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View accessible style={styles.column}>
      <View style={styles.value}>{children}</View>
      <AppText variant="caption" color="textTertiary" align="center">
        {label}
      </AppText>
    </View>
  );
}

function UnknownMetric() {
  const { t } = useTranslation();
  return <Metric variant="metricSmall" color="textTertiary" amount={t('common.unknownValue')} />;
}

function TotalUsage({ serverId }: { serverId: string }) {
  const { getByteQuantity } = useFormatter();
  const totalBytes = useServerState(serverId, entry => entry.usage?.totalBytes);
  const isLoading = useServerState(serverId, entry => entry.isUsageLoading);
  if (totalBytes !== undefined) {
    return <Metric variant="metricSmall" {...getByteQuantity(totalBytes)} />;
  }
  if (!isLoading) {
    return <UnknownMetric />;
  }
  return (
    <Skeleton>
      <SkeletonBlock width={sizes.button} height={spacing.lg} />
    </Skeleton>
  );
}

function ActiveCount({ serverId }: { serverId: string }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const activity = useCurrentActivity(serverId);
  const isPolledHere = !useIsActivityPollExpensive(serverId);
  const hasFailed = useServerState(serverId, entry => entry.activityError !== null);
  if (activity !== null) {
    return (
      <Metric
        variant="metricSmall"
        color="accent"
        amount={formatNumber(activity.activeKeyById.size)}
      />
    );
  }
  if (!isPolledHere || hasFailed) {
    return <UnknownMetric />;
  }
  return (
    <AppText variant="footnote" color="textSecondary">
      {t('common.checking')}
    </AppText>
  );
}

export function KeysSummaryCard({ serverId }: { serverId: string }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const keyCount = useKeyCount(serverId) ?? 0;
  return (
    <Card isHighlighted style={styles.card}>
      <SummaryColumn label={t('keys.last30Days')}>
        <TotalUsage serverId={serverId} />
      </SummaryColumn>
      <View style={styles.divider} />
      <SummaryColumn label={t('keys.summaryKeys')}>
        <Metric variant="metricSmall" amount={formatNumber(keyCount)} />
      </SummaryColumn>
      <View style={styles.divider} />
      <SummaryColumn label={t('keys.summaryActive')}>
        <ActiveCount serverId={serverId} />
      </SummaryColumn>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
  column: { flexGrow: 1, minWidth: '27%', alignItems: 'center' },
  value: { minHeight: textStyles.metricSmall.lineHeight, justifyContent: 'center' },
  divider: { width: sizes.border, marginVertical: spacing.xxs, backgroundColor: colors.border },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { IconTile } from '../../components/IconTile';
import { KeyAvatar } from '../../components/KeyAvatar';
import { useTabBarInset } from '../../components/layout';
import { RowGroupItem } from '../../components/RowGroup';
import { ScreenList } from '../../components/ScreenList';
import { SectionLabel } from '../../components/Section';
import { InfoIcon, TrashIcon } from '../../design/icons';
import { spacing } from '../../design/tokens';
import { getUsageBreakdown, type UsageShare } from '../../domain/usage';
import { useAppStore, useServerState } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { refreshServer } from '../../stores/refresh';
import { ConnectionBanner } from '../common/ConnectionBanner';
import { UsageErrorBanner } from '../common/UsageErrorBanner';
import { MetricCard, MetricCardRow } from './MetricCard';
import { TrafficShareRow } from './TrafficShareRow';

/** The statistics of a server without extended metrics. */
export function UsageByKeyList({ serverId }: { serverId: string }) {
  const { t } = useTranslation();
  const { formatKeyName, getByteQuantity } = useFormatter();
  const store = useAppStore();
  const keys = useServerState(serverId, entry => entry.keys);
  const usage = useServerState(serverId, entry => entry.usage);
  const isLoading = useServerState(serverId, entry => entry.isUsageLoading);
  const shares = keys && usage ? getUsageBreakdown(keys, usage) : [];
  const unknownTotal = isLoading ? null : { amount: t('common.unknownValue'), unit: '' };

  function renderShare({ item: { accessKey, bytes }, index }: { item: UsageShare; index: number }) {
    return (
      <RowGroupItem isFirst={index === 0} isLast={index === shares.length - 1}>
        <TrafficShareRow
          leading={
            accessKey ? (
              <KeyAvatar accessKey={accessKey} />
            ) : (
              <IconTile icon={TrashIcon} color="textTertiary" size="avatar" />
            )
          }
          name={accessKey ? formatKeyName(accessKey) : t('statistics.deletedKeys')}
          bytes={bytes}
          totalBytes={usage?.totalBytes ?? 0}
        />
      </RowGroupItem>
    );
  }

  return (
    <ScreenList
      data={shares}
      renderItem={renderShare}
      bottomInset={useTabBarInset()}
      onRefresh={() => refreshServer(store, serverId)}
      ListHeaderComponent={
        <View style={styles.header}>
          <ConnectionBanner serverId={serverId} />
          <Banner
            color="info"
            icon={InfoIcon}
            title={t('statistics.unsupportedTitle')}
            body={t('statistics.unsupportedBody')}
          />
          <UsageErrorBanner serverId={serverId} />
          <MetricCardRow>
            <MetricCard
              isHighlighted
              label={t('statistics.total30Days')}
              quantity={usage ? getByteQuantity(usage.totalBytes) : unknownTotal}
            />
          </MetricCardRow>
          {shares.length > 0 && (
            <View style={styles.label}>
              <SectionLabel>{t('statistics.usageByKey')}</SectionLabel>
            </View>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  label: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});

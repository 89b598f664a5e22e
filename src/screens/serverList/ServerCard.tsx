import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { useIsCompact } from '../../components/layout';
import { Divider } from '../../components/RowGroup';
import { StatusLine } from '../../components/StatusDot';
import { KeyRoundIcon, ServerIcon } from '../../design/icons';
import { colors, sizes, spacing } from '../../design/tokens';
import { isFailedStatus } from '../../domain/server';
import { MINUTE_MS } from '../../domain/time';
import { useServerState } from '../../hooks/useAppState';
import { useTimeAgo } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useServerSummary } from '../common/useServerSummary';

function LastReachedText({ reachedAtMs }: { reachedAtMs: number }) {
  const { t } = useTranslation();
  return t('serverList.reached', { time: useTimeAgo(reachedAtMs, MINUTE_MS) });
}

/** Usage comes from the cache only, because requesting it is expensive for the server. */
function UsageText({ serverId }: { serverId: string }) {
  const { t } = useTranslation();
  const { formatByteCount } = useFormatter();
  const totalBytes = useServerState(serverId, entry => entry.usage?.totalBytes);
  return totalBytes === undefined
    ? null
    : t('serverList.usage', { size: formatByteCount(totalBytes) });
}

export function ServerCard({ serverId }: { serverId: string }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { name, host, isCurrent, keyCountLabel, statusColor, statusLabel } =
    useServerSummary(serverId);
  const failedSinceMs = useServerState(serverId, entry =>
    isFailedStatus(entry.status) ? entry.lastReachedAtMs : null,
  );
  const status = (
    <StatusLine color={statusColor}>
      <AppText variant="caption" color={statusColor}>
        {statusLabel}
      </AppText>
    </StatusLine>
  );

  return (
    <Card isHighlighted={isCurrent} style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={ServerIcon} color={isCurrent ? 'accent' : 'textSecondary'} size="avatar" />
        <View style={styles.names}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="code" color="textTertiary" numberOfLines={1}>
            {host}
          </AppText>
          {isCompact && status}
        </View>
        {!isCompact && <View style={styles.status}>{status}</View>}
      </View>
      <Divider />
      <View style={styles.footer}>
        <KeyRoundIcon size={sizes.iconSmall} color={colors.textSecondary} />
        <AppText variant="caption" color="textSecondary" style={styles.keyCount}>
          {keyCountLabel ?? t('common.unknownValue')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {failedSinceMs === null ? (
            <UsageText serverId={serverId} />
          ) : (
            <LastReachedText reachedAtMs={failedSinceMs} />
          )}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
  status: { maxWidth: '40%' },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  keyCount: { flexGrow: 1 },
});

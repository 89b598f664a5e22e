import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useIsCompact } from '../../components/layout';
import { PercentBar } from '../../components/PercentBar';
import { spacing } from '../../design/tokens';
import { useFormatter } from '../../hooks/useFormatter';

interface Props {
  leading: ReactNode;
  name: string;
  code?: string | null;
  bytes: number;
  totalBytes: number;
}

/** The traffic of one country or key, and its share of the total. */
export function TrafficShareRow({ leading, name, code, bytes, totalBytes }: Props) {
  const { formatByteCount, formatPercent } = useFormatter();
  const isCompact = useIsCompact();
  const percent = totalBytes === 0 ? 0 : (bytes * 100) / totalBytes;
  return (
    <View testID="traffic-share-row" accessible style={styles.row}>
      {leading}
      <View style={styles.body}>
        <View style={!isCompact && styles.texts}>
          <View style={[styles.group, styles.name]}>
            <AppText variant="bodyMedium" numberOfLines={1} style={styles.name}>
              {name}
            </AppText>
            <AppText variant="code" color="textTertiary">
              {code}
            </AppText>
          </View>
          <View style={styles.group}>
            <AppText variant="figure">{formatByteCount(bytes)}</AppText>
            <AppText variant="figure" color="textTertiary">
              {formatPercent(percent)}
            </AppText>
          </View>
        </View>
        <PercentBar percent={percent} color="info" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  body: { flex: 1, gap: spacing.sm },
  texts: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  group: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
});

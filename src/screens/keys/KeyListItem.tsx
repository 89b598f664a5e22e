import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Tile } from '../../components/IconTile';
import { KeyAvatar } from '../../components/KeyAvatar';
import { useIsCompact } from '../../components/layout';
import { PercentBar } from '../../components/PercentBar';
import { Touchable } from '../../components/Touchable';
import { CheckIcon } from '../../design/icons';
import { colors, sizes, spacing } from '../../design/tokens';
import type { KeySummary } from '../../domain/keySummary';
import { getUsedPercent } from '../../domain/limits';
import { useFormatter } from '../../hooks/useFormatter';
import { ActivityLabel } from '../common/ActivityLabel';
import { LIMIT_STATE_COLORS } from '../common/limitColors';
import { KeyLimitBadge } from './KeyLimitBadge';
import { KeyUsageText } from './KeyUsageText';

interface Props extends KeySummary {
  isUsageLoading: boolean;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onPress: (keyId: string) => void;
  onLongPress?: (keyId: string) => void;
}

/** Takes the summary as separate props, so that a poll renders only the rows that it changes. */
export const KeyListItem = memo(function KeyListItem({
  isUsageLoading,
  isSelected,
  onPress,
  onLongPress,
  ...summary
}: Props) {
  const { formatKeyName } = useFormatter();
  const isCompact = useIsCompact();
  const { accessKey, limitState } = summary;
  const usedPercent = getUsedPercent(summary.usedBytes, summary.effectiveLimitBytes);

  return (
    <Touchable
      testID="key-row"
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={() => onPress(accessKey.id)}
      onLongPress={onLongPress && (() => onLongPress(accessKey.id))}
      style={styles.item}
    >
      <Card radius="row" isHighlighted={isSelected} style={styles.card}>
        {isSelected ? (
          <Tile size="avatar" backgroundColor={colors.accent}>
            <CheckIcon size={sizes.icon} color={colors.onAccent} />
          </Tile>
        ) : (
          <KeyAvatar accessKey={accessKey} />
        )}
        <View style={styles.body}>
          <View style={!isCompact && styles.titleRow}>
            <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
              {formatKeyName(accessKey)}
            </AppText>
            <KeyUsageText summary={summary} isLoading={isUsageLoading} />
          </View>
          <View style={styles.statusRow}>
            <ActivityLabel {...summary} />
            <KeyLimitBadge limitState={limitState} usedPercent={usedPercent} />
          </View>
          {usedPercent !== null && (
            <View style={styles.bar}>
              <PercentBar percent={usedPercent} color={LIMIT_STATE_COLORS[limitState]} />
            </View>
          )}
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  item: { marginBottom: spacing.sm },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  body: { flex: 1, paddingRight: spacing.xxs },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
  statusRow: {
    minHeight: spacing.xl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  bar: { marginTop: spacing.sm },
});

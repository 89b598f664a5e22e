import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { KeyAvatar } from '../../components/KeyAvatar';
import { RowGroupItem, type GroupPosition } from '../../components/RowGroup';
import { SectionLabel } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../design/tokens';
import type { KeySummary } from '../../domain/keySummary';
import type { ActivityRule } from '../../domain/trafficDetection';
import { useFormatter } from '../../hooks/useFormatter';
import { ActivityLabel } from '../common/ActivityLabel';

interface Props extends GroupPosition, Pick<KeySummary, 'accessKey' | 'idleSinceMs'> {
  /** The first row of a section also renders its heading. */
  section: 'activeNow' | 'idle' | 'lastActivity';
  recentBytes: number;
  rule: ActivityRule;
  onPress: (keyId: string) => void;
}

export const ActivityListItem = memo(function ActivityListItem({
  accessKey,
  idleSinceMs,
  section,
  recentBytes,
  rule,
  onPress,
  ...position
}: Props) {
  const { t } = useTranslation();
  const { formatKeyName, formatByteCount } = useFormatter();
  return (
    <View>
      {position.isFirst && (
        <View accessible role="heading" style={styles.heading}>
          <SectionLabel>{t(`activity.${section}`)}</SectionLabel>
        </View>
      )}
      <RowGroupItem {...position}>
        <Touchable testID="activity-row" onPress={() => onPress(accessKey.id)} style={styles.row}>
          <KeyAvatar accessKey={accessKey} />
          <View style={styles.texts}>
            <AppText variant="bodyStrong" numberOfLines={1}>
              {formatKeyName(accessKey)}
            </AppText>
            <ActivityLabel isActive={section === 'activeNow'} idleSinceMs={idleSinceMs} />
          </View>
          {/* An open TCP connection reports no bytes yet, so 0 does not mean no traffic. */}
          {recentBytes > 0 && (
            <View>
              <AppText variant="bodyMedium" align="right">
                {formatByteCount(recentBytes)}
              </AppText>
              <AppText variant="footnote" color="textTertiary" align="right">
                {t(`activity.period.${rule}`)}
              </AppText>
            </View>
          )}
        </Touchable>
      </RowGroupItem>
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1 },
});

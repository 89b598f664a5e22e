import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Metric } from '../../components/Metric';
import { SkeletonBlock } from '../../components/Skeleton';
import { spacing, textStyles } from '../../design/tokens';
import type { Quantity } from '../../i18n/numberFormatter';

interface Props {
  label: string;
  /** Null while it loads. */
  quantity: Quantity | null;
  note?: string;
  isHighlighted?: boolean;
}

export function MetricCard({ label, quantity, note, isHighlighted }: Props) {
  return (
    <Card testID="metric-card" accessible isHighlighted={isHighlighted} style={styles.card}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.value}>
        {quantity === null ? (
          <SkeletonBlock width="60%" height={spacing.xl} />
        ) : (
          <Metric
            amount={quantity.amount}
            unit={quantity.unit}
            color={isHighlighted ? 'accent' : 'textPrimary'}
          />
        )}
      </View>
      {note !== undefined && (
        <AppText variant="footnote" color="textTertiary">
          {note}
        </AppText>
      )}
    </Card>
  );
}

/** Lays cards out side by side, with equal width and height. */
export function MetricCardRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  card: { flex: 1, paddingVertical: spacing.md, paddingRight: spacing.xs },
  value: { minHeight: textStyles.metric.lineHeight, justifyContent: 'center' },
});

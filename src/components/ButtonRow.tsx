import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../design/tokens';
import { useIsCompact } from './layout';

/** Buttons of equal width side by side, or stacked in a compact layout. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const isCompact = useIsCompact();
  return (
    <View style={isCompact ? styles.stack : styles.row}>
      {Children.map(children, button => (
        <View style={!isCompact && styles.cell}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  stack: { flexDirection: 'column-reverse', gap: spacing.sm },
  cell: { flex: 1 },
});

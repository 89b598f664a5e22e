import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../design/tokens';

/** The part of a sheet that shrinks and scrolls, so that its button stays above the keyboard. */
export function SheetScrollView({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // It extends to the edges of the sheet, so that it does not clip the focus ring of a field.
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.xl },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../design/tokens';
import { AppText } from './AppText';

export function SectionLabel({ children }: { children: string }) {
  return (
    <AppText variant="overline" color="textTertiary">
      {children}
    </AppText>
  );
}

export function Section({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <SectionLabel>{label}</SectionLabel>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});

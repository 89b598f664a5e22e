import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../design/tokens';
import { useRefreshControl } from './useRefreshControl';

interface Props {
  bottomInset: number;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function ScreenScrollView({ bottomInset, onRefresh, children }: Props) {
  return (
    <ScrollView
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      refreshControl={useRefreshControl(onRefresh)}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.xl },
});

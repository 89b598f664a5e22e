import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../design/tokens';
import { AppText } from './AppText';

interface Props {
  leading: ReactNode;
  trailing?: ReactNode;
  children: ReactNode;
}

export function ScreenHeader({ leading, trailing, children }: Props) {
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.center}>{children}</View>
      {trailing}
    </View>
  );
}

/** `isTruncated` is for names. A label wraps instead. */
export function ScreenTitle({
  isTruncated,
  children,
}: {
  isTruncated?: boolean;
  children: string;
}) {
  return (
    <AppText role="heading" variant="title" numberOfLines={isTruncated ? 1 : undefined}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  center: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});

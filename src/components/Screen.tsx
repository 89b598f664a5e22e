import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../design/tokens';
import { ScreenGlow } from './Gradients';
import { useBottomInset } from './layout';
import { OverlayHost } from './Overlay';

/** The root of a stack screen: background, safe area, and the host of its sheets and dialogs. */
export function Screen({ children }: { children?: ReactNode }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <ScreenGlow />
      <OverlayHost>
        <View style={[styles.content, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
          {children}
        </View>
      </OverlayHost>
    </View>
  );
}

/** Holds the primary action at the bottom of a screen. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  return <View style={[styles.footer, { paddingBottom: useBottomInset() }]}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  footer: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: spacing.md },
});

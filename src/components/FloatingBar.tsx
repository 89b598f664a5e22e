import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import type { IconComponent } from '../design/icons';
import {
  colors,
  getTintStyle,
  MAX_FIXED_FONT_SCALE,
  radii,
  shadows,
  sizes,
  spacing,
  type ColorName,
} from '../design/tokens';
import { AppText } from './AppText';
import { BottomFade } from './Gradients';
import { useBottomInset, useIsCompact } from './layout';
import { Touchable } from './Touchable';

/** The pill that floats at the bottom of a screen: the tab bar, or the actions of a selection. */
export function FloatingBar({
  role,
  children,
}: {
  role: 'tablist' | 'toolbar';
  children: ReactNode;
}) {
  return (
    <View style={[styles.container, { paddingBottom: useBottomInset() }]}>
      <BottomFade />
      <View role={role} style={styles.bar}>
        {children}
      </View>
    </View>
  );
}

interface ItemProps extends AccessibilityProps {
  icon: IconComponent;
  label: string;
  color: ColorName;
  onPress: () => void;
  isDisabled?: boolean;
}

export function FloatingBarItem({ icon: Icon, label, color, isDisabled, ...props }: ItemProps) {
  const isCompact = useIsCompact();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[
        styles.item,
        !isCompact && styles.equalWidth,
        props['aria-selected'] && styles.selected,
      ]}
      {...props}
    >
      <Icon size={sizes.iconLarge} color={colors[color]} />
      <AppText variant="tab" color={color} maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  bar: {
    minHeight: sizes.tabBar,
    flexDirection: 'row',
    padding: spacing.xs,
    backgroundColor: colors.surfaceRaised,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.border,
    boxShadow: shadows.floating,
  },
  item: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.sheet,
  },
  equalWidth: { flexBasis: 0 },
  selected: getTintStyle(colors.accent),
});

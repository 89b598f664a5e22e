import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../design/tokens';

/** True on a narrow phone or with large text, where rows stack their parts. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < sizes.compactWidth;
}

/** The distance from the bottom edge of the screen that content keeps. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}

/** The distance from the bottom edge of the screen that clears the floating tab bar. */
export function useTabBarInset(): number {
  return useBottomInset() + sizes.tabBar + spacing.md;
}

/** The distance that also clears the floating button above the tab bar. */
export function useFloatingButtonInset(): number {
  return useTabBarInset() + sizes.button + spacing.md;
}

import { DarkTheme, type Theme } from '@react-navigation/native';
import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import { colors, fonts } from './tokens';

/** Extends `DefaultTheme`, because importing `MD3DarkTheme` defeats Paper's Babel plugin. */
export function createPaperTheme(isMotionReduced: boolean): MD3Theme {
  return {
    ...DefaultTheme,
    dark: true,
    animation: { scale: isMotionReduced ? 0 : 1 },
    fonts: configureFonts({ config: { fontFamily: fonts.regular } }),
    colors: {
      ...DefaultTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.textPrimary,
      surfaceVariant: colors.track,
      inverseSurface: colors.control,
      inverseOnSurface: colors.textPrimary,
      outline: colors.border,
      error: colors.danger,
      backdrop: colors.backdrop,
      shadow: colors.transparent,
    },
  };
}

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.background },
};

import type { TextStyle } from 'react-native';

export const colors = {
  background: '#070D17',
  surface: '#0E1826',
  surfaceRaised: '#152338',
  border: 'rgba(255, 255, 255, 0.08)',
  track: 'rgba(255, 255, 255, 0.08)',
  skeleton: '#1B2C45',
  control: '#2A3C57',
  selection: 'rgba(31, 224, 138, 0.55)',
  backdrop: 'rgba(2, 5, 10, 0.72)',
  textPrimary: '#F1F6FD',
  textSecondary: '#A3B6D0',
  textTertiary: '#8196B3',
  accent: '#1FE08A',
  onAccent: '#03140B',
  warning: '#FFB938',
  danger: '#FF6B6B',
  info: '#5AB0FF',
  white: '#FFFFFF',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

export const avatarColors = ['#5AB0FF', '#B79CFF', '#FF9DC8', '#5FE0E6'] as const;

export const opacities = {
  fill: 0.12,
  halo: 0.22,
  border: 0.35,
  disabled: 0.5,
  pulse: 0.6,
  pressed: 0.75,
} as const;

/** Adds an alpha channel to a `#RRGGBB` color. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

/** The tinted fill and border of a selected or highlighted element. */
export function getTintStyle(color: string) {
  return {
    backgroundColor: applyOpacity(color, opacities.fill),
    borderColor: applyOpacity(color, opacities.border),
  };
}

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { small: 10, field: 14, row: 16, card: 20, sheet: 28, pill: 999 } as const;

export const sizes = {
  border: 1,
  bar: 4,
  dot: 8,
  iconSmall: 14,
  iconMedium: 18,
  icon: 20,
  iconLarge: 22,
  chip: 34,
  tile: 36,
  avatar: 42,
  touchTarget: 44,
  field: 48,
  button: 52,
  row: 54,
  tabBar: 66,
  maxDialogWidth: 420,
  maxContentWidth: 640,
  /** Below this window width, divided by the font scale, rows stack their parts. */
  compactWidth: 360,
} as const;

export const shadows = {
  accentGlow: `0 6px 22px ${applyOpacity(colors.accent, 0.28)}`,
  focusRing: `0 0 0 3px ${applyOpacity(colors.accent, 0.16)}`,
  floating: '0 10px 28px rgba(0, 0, 0, 0.5)',
} as const;

export const durationsMs = { fast: 150, normal: 220, pulse: 1800, notice: 3500 } as const;

/** Each weight is its own family, named like its file, which resolves on both platforms. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  mono: 'JetBrainsMono-Regular',
  monoMedium: 'JetBrainsMono-Medium',
} as const;

export const textStyles = {
  display: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  headline: { fontFamily: fonts.semiBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  title: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  input: { fontFamily: fonts.regular, fontSize: 16 },
  control: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 18 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  captionMedium: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  figure: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18, fontVariant: ['tabular-nums'] },
  badge: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  footnote: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.medium,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  metricLarge: { fontFamily: fonts.monoMedium, fontSize: 32, lineHeight: 40, letterSpacing: -1 },
  metric: { fontFamily: fonts.monoMedium, fontSize: 26, lineHeight: 34, letterSpacing: -1 },
  metricSmall: { fontFamily: fonts.monoMedium, fontSize: 22, lineHeight: 28, letterSpacing: -0.8 },
  code: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 20, fontVariant: ['no-contextual'] },
} satisfies Record<string, TextStyle>;

/** Limits the system's text scale inside a shape that cannot grow, such as a ring or a tab. */
export const MAX_FIXED_FONT_SCALE = 1.15;

export type TextVariant = keyof typeof textStyles;

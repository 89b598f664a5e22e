import { useId, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors, opacities } from '../design/tokens';

interface FillProps {
  gradientId: string;
  style?: ViewStyle;
  children: ReactNode;
}

function GradientFill({ gradientId, style, children }: FillProps) {
  return (
    <View aria-hidden style={[styles.fill, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>{children}</Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** The faint accent light at the top of every screen. */
export function ScreenGlow() {
  const id = useId();
  return (
    <GradientFill gradientId={id} style={styles.glow}>
      <RadialGradient id={id} cx="50%" cy="0%" fx="50%" fy="0%" r="100%">
        <Stop offset={0} stopColor={colors.accent} stopOpacity={opacities.fill} />
        <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
      </RadialGradient>
    </GradientFill>
  );
}

/** The diagonal tint of a highlighted card. */
export function CardTint({ color, borderRadius }: { color: string; borderRadius: number }) {
  const id = useId();
  return (
    <GradientFill gradientId={id} style={{ borderRadius }}>
      <LinearGradient id={id} x1="0%" y1="0%" x2="70%" y2="70%">
        <Stop offset={0} stopColor={color} stopOpacity={opacities.fill} />
        <Stop offset={1} stopColor={color} stopOpacity={0} />
      </LinearGradient>
    </GradientFill>
  );
}

/** Fades scrolling content out behind a floating bar. */
export function BottomFade() {
  const id = useId();
  return (
    <GradientFill gradientId={id}>
      <LinearGradient id={id} x1="0%" y1="0%" x2="0%" y2="35%">
        <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
        <Stop offset={1} stopColor={colors.background} stopOpacity={1} />
      </LinearGradient>
    </GradientFill>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  glow: { height: '22%' },
});

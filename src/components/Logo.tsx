import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, radii, sizes } from '../design/tokens';

export function Logo({ size, color }: { size: number; color: string }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48" fill="none">
      <Circle cx={24} cy={24} r={20} stroke={color} strokeWidth={5} opacity={0.25} />
      <Path d="M24 4A20 20 0 1 1 4 24" stroke={color} strokeWidth={5} strokeLinecap="round" />
      <Circle cx={24} cy={20} r={6} fill={color} />
      <Path
        d="M22.5 23h3l2 10h-7z"
        fill={color}
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const LOGO_RATIO = 0.68;

export function AppIcon({ size = sizes.tile }: { size?: number }) {
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <Logo size={Math.round(size * LOGO_RATIO)} color={colors.onAccent} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    backgroundColor: colors.accent,
  },
});

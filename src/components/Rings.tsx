import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, sizes, type ColorName } from '../design/tokens';

const RINGS = [
  { radiusRatio: 1, strokeOpacity: 0.08, fillOpacity: 0.01 },
  { radiusRatio: 0.76, strokeOpacity: 0.16, fillOpacity: 0.025 },
  { radiusRatio: 0.52, strokeOpacity: 0.3, fillOpacity: 0.07 },
];

interface Props {
  size: number;
  color?: ColorName;
  children: ReactNode;
}

/** Concentric rings around an icon or a figure. */
export function Rings({ size, color = 'accent', children }: Props) {
  const center = size / 2;
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
        {RINGS.map(({ radiusRatio, ...opacityProps }) => (
          <Circle
            key={radiusRatio}
            cx={center}
            cy={center}
            r={center * radiusRatio - sizes.border}
            stroke={colors[color]}
            fill={colors[color]}
            {...opacityProps}
          />
        ))}
      </Svg>
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
});

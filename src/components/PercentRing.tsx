import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { colors, durationsMs, type ColorName } from '../design/tokens';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const STROKE_WIDTH = 9;

interface Props {
  size: number;
  percent: number;
  color: ColorName;
  children: ReactNode;
}

export function PercentRing({ size, percent, color, children }: Props) {
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth: STROKE_WIDTH };

  const filledRatio = useSharedValue(0);
  useEffect(() => {
    filledRatio.set(withTiming(Math.min(1, percent / 100), { duration: durationsMs.normal }));
  }, [filledRatio, percent]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - filledRatio.get()),
  }));

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size} fill="none">
          <Circle {...circleProps} stroke={colors.track} />
          {percent > 0 && (
            <AnimatedCircle
              {...circleProps}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
});

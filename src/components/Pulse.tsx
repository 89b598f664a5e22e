import type { ViewProps } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { durationsMs, opacities } from '../design/tokens';

/** A view whose opacity pulses, unless the system reduces motion. */
export function Pulse({ style, ...props }: ViewProps) {
  const isMotionReduced = useReducedMotion();
  return <Animated.View style={[style, !isMotionReduced && styles.pulse]} {...props} />;
}

const styles = css.create({
  pulse: {
    animationName: css.keyframes({ '50%': { opacity: opacities.pulse } }),
    animationDuration: durationsMs.pulse,
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  },
});

import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { opacities } from '../design/tokens';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  disabledStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a pressed state and a disabled state. */
export function Touchable({ style, disabledStyle = styles.disabled, ...props }: Props) {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        style,
        props.disabled && disabledStyle,
        pressed && styles.pressed,
        pressed && !isMotionReduced && styles.scaled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: opacities.disabled },
  pressed: { opacity: opacities.pressed },
  scaled: { transform: [{ scale: 0.98 }] },
});

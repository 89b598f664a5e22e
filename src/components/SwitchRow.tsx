import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, durationsMs, radii } from '../design/tokens';
import { ActionRow, type ActionRowProps } from './ActionRow';
import { Spinner } from './Spinner';

const THUMB_SIZE = 24;
const THUMB_INSET = 3;
const THUMB_TRAVEL = 20;

interface Props extends Omit<ActionRowProps, 'value' | 'trailing'> {
  isChecked: boolean;
  isPending?: boolean;
}

/** The whole row is the switch. It shows the confirmed state, and a spinner during a write. */
export function SwitchRow({ isChecked, isPending = false, ...rowProps }: Props) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isChecked ? THUMB_TRAVEL : 0, { duration: durationsMs.fast }) },
    ],
  }));
  return (
    <ActionRow
      {...rowProps}
      role="switch"
      aria-checked={isChecked}
      aria-busy={isPending}
      trailing={
        <View style={[styles.track, isChecked && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]}>
            {isPending && <Spinner color="control" />}
          </Animated.View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    padding: THUMB_INSET,
    paddingRight: THUMB_INSET + THUMB_TRAVEL,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
});

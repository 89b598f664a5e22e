import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, durationsMs, radii, sizes, spacing } from '../design/tokens';
import { useBottomInset } from './layout';
import type { OverlayProps } from './Overlay';

const SLIDE_DISTANCE = 320;
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 900;
const SLIDE_TIMING = { duration: durationsMs.normal };

interface Props extends OverlayProps {
  label: string;
  /** The area by which the panel can be dragged down. */
  header: ReactNode;
  children: ReactNode;
}

/** The surface of a sheet: it slides in, follows a drag and stays above the keyboard. */
export function SheetPanel({ isVisible, onDismiss, label, header, children }: Props) {
  const topInset = useSafeAreaInsets().top + spacing.md;
  const bottomInset = useBottomInset();
  const offsetY = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    offsetY.set(withTiming(isVisible ? 0 : SLIDE_DISTANCE, SLIDE_TIMING));
  }, [isVisible, offsetY]);

  const dragGesture = usePanGesture({
    activeOffsetY: spacing.sm,
    onUpdate: event => {
      'worklet';
      offsetY.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      'worklet';
      // The dismissal can be refused, so the panel returns until `isVisible` changes.
      offsetY.set(withTiming(0, SLIDE_TIMING));
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onDismiss);
      }
    },
  });

  return (
    <KeyboardAvoidingView
      pointerEvents="box-none"
      behavior="padding"
      keyboardVerticalOffset={spacing.lg - bottomInset}
      style={[styles.container, { paddingTop: topInset }]}
    >
      <Animated.View role="dialog" aria-modal aria-label={label} style={[styles.panel, slideStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            {header}
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: sizes.border,
    borderColor: colors.border,
  },
  handle: {
    alignSelf: 'center',
    width: sizes.tile,
    height: sizes.bar,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  applyOpacity,
  colors,
  opacities,
  radii,
  sizes,
  spacing,
  type ColorName,
} from '../design/tokens';
import { Pulse } from './Pulse';

const HALO_WIDTH = 3;

/** Decorative: text beside it always states the status. */
export function StatusDot({ color }: { color: ColorName }) {
  return (
    <View style={[styles.dot, { backgroundColor: colors[color] }]}>
      {color === 'accent' && <Pulse style={styles.halo} />}
    </View>
  );
}

/** A dot followed by text. */
export function StatusLine({ color, children }: { color: ColorName; children: ReactNode }) {
  return (
    <View style={styles.line}>
      <StatusDot color={color} />
      <View style={styles.text}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { width: sizes.dot, height: sizes.dot, borderRadius: radii.pill },
  halo: {
    position: 'absolute',
    inset: -HALO_WIDTH,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.accent, opacities.halo),
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.xxs },
  text: { flexShrink: 1 },
});

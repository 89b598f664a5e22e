import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, getTintStyle, radii, sizes, spacing } from '../design/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** The surface that the chip lies on. */
  variant?: 'sheet' | 'screen';
}

/** One option of a radio group. Its touch target is taller than the pill. */
export function Chip({ label, isSelected, onPress, variant = 'sheet' }: Props) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, styles[variant], isSelected && styles.selected]}>
        <AppText variant="captionMedium" color={isSelected ? 'accent' : 'textSecondary'}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

export function ChipGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  target: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  pill: {
    minHeight: sizes.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  sheet: { paddingHorizontal: spacing.sm, backgroundColor: colors.background },
  screen: { paddingHorizontal: spacing.md, backgroundColor: colors.surface },
  selected: getTintStyle(colors.accent),
});

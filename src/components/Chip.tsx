import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, getTintStyle, radii, sizes, spacing } from '../design/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** The default contrasts with a sheet. */
  background?: 'background' | 'surface';
}

/** One option of a radio group. Its touch target is taller than the pill. */
export function Chip({ label, isSelected, onPress, background = 'background' }: Props) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          isSelected ? styles.selected : { backgroundColor: colors[background] },
        ]}
      >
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
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  selected: getTintStyle(colors.accent),
});

import { StyleSheet, View } from 'react-native';
import { colors, getTintStyle, radii, sizes, spacing } from '../design/tokens';
import { AppText } from './AppText';
import type { OptionControlProps } from './OptionList';
import { Touchable } from './Touchable';

/** Paper's SegmentedButtons truncates long labels and has touch targets below 44 points. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: OptionControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map(option => (
        <Touchable
          key={option}
          role="radio"
          aria-label={getOptionLabel(option)}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={styles.target}
        >
          <View style={[styles.segment, option === value && styles.selected]}>
            <AppText
              variant="control"
              color={option === value ? 'accent' : 'textSecondary'}
              align="center"
            >
              {getOptionLabel(option)}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    padding: sizes.border,
    backgroundColor: colors.surface,
    borderRadius: radii.field,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  target: { flex: 1, flexDirection: 'row', minHeight: sizes.touchTarget, padding: spacing.xxs },
  segment: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.xxs,
    borderRadius: radii.small,
    borderWidth: sizes.border,
    borderColor: colors.transparent,
  },
  selected: getTintStyle(colors.accent),
});

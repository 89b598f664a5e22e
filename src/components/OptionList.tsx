import { StyleSheet, View } from 'react-native';
import { CheckIcon } from '../design/icons';
import { colors, sizes, spacing } from '../design/tokens';
import { AppText } from './AppText';
import { RowGroup } from './RowGroup';
import { Touchable } from './Touchable';

export interface OptionControlProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  getOptionLabel: (option: Value) => string;
  onChange: (option: Value) => void;
}

interface Props<Value> extends OptionControlProps<Value> {
  getOptionHint?: (option: Value) => string | null;
}

/** A radio group as a card of rows, with a check mark on the selected one. */
export function OptionList<Value extends string>(props: Props<Value>) {
  const { label, options, value, getOptionLabel, getOptionHint, onChange } = props;
  return (
    <View role="radiogroup" aria-label={label}>
      <RowGroup>
        {options.map(option => (
          <Touchable
            key={option}
            role="radio"
            aria-label={getOptionLabel(option)}
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={styles.row}
          >
            <View style={styles.texts}>
              <AppText variant="bodyMedium">{getOptionLabel(option)}</AppText>
              <AppText variant="caption" color="textTertiary">
                {getOptionHint?.(option)}
              </AppText>
            </View>
            {option === value && <CheckIcon size={sizes.icon} color={colors.accent} />}
          </Touchable>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});

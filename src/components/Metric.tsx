import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../design/tokens';
import { AppText } from './AppText';

interface Props {
  amount: string;
  unit?: string;
  variant?: 'metricSmall' | 'metric' | 'metricLarge';
  color?: ColorName;
  maxFontSizeMultiplier?: number;
}

/** A large figure with a small unit, on the same baseline where both fit. */
export function Metric({ amount, unit, variant = 'metric', color, maxFontSizeMultiplier }: Props) {
  return (
    <View style={styles.row}>
      <AppText variant={variant} color={color} maxFontSizeMultiplier={maxFontSizeMultiplier}>
        {amount}
      </AppText>
      {unit !== undefined && (
        <AppText
          variant="caption"
          color="textTertiary"
          maxFontSizeMultiplier={maxFontSizeMultiplier}
        >
          {unit}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
});

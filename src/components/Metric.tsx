import type { ColorName } from '../design/tokens';
import type { Quantity } from '../i18n/numberFormatter';
import { AppText } from './AppText';

interface Props extends Partial<Quantity> {
  amount: string;
  variant?: 'metricSmall' | 'metric' | 'metricLarge';
  color?: ColorName;
  align?: 'center';
  maxFontSizeMultiplier?: number;
}

/** A large figure with a small unit on the same baseline. */
export function Metric({ amount, unit, variant = 'metric', ...textProps }: Props) {
  return (
    <AppText variant={variant} {...textProps}>
      {amount}
      {unit !== undefined && (
        <AppText variant="caption" color="textTertiary">
          {` ${unit}`}
        </AppText>
      )}
    </AppText>
  );
}

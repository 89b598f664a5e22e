import { ActivityIndicator } from 'react-native';
import { colors, type ColorName } from '../design/tokens';

/** Decorative: the control that contains it reports the busy state. */
export function Spinner({ color = 'accent' }: { color?: ColorName }) {
  return <ActivityIndicator aria-hidden color={colors[color]} />;
}

import { StyleSheet, View, type ViewProps } from 'react-native';
import {
  applyOpacity,
  colors,
  opacities,
  radii,
  sizes,
  spacing,
  type ColorName,
} from '../design/tokens';
import { CardTint } from './Gradients';

interface Props extends ViewProps {
  /** Marks the main card of a screen, or a selected one. */
  isHighlighted?: boolean;
  highlightColor?: ColorName;
  radius?: 'card' | 'row';
}

export function Card({
  isHighlighted,
  highlightColor = 'accent',
  radius = 'card',
  style,
  children,
  ...props
}: Props) {
  const borderRadius = radii[radius];
  const color = colors[highlightColor];
  const borderColor = isHighlighted ? applyOpacity(color, opacities.border) : colors.border;
  return (
    <View style={[styles.card, { borderRadius, borderColor }, style]} {...props}>
      {isHighlighted && <CardTint color={color} borderRadius={borderRadius - sizes.border} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    backgroundColor: colors.surface,
    borderWidth: sizes.border,
  },
});

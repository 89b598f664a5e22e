import { Text, type TextProps } from 'react-native';
import { colors, textStyles, type ColorName, type TextVariant } from '../design/tokens';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...props
}: Props) {
  // An explicit default keeps a right-to-left name on the same edge as the other names.
  const appearance = { color: colors[color], textAlign: align ?? 'left' } as const;
  return <Text style={[textStyles[variant], appearance, style]} {...props} />;
}

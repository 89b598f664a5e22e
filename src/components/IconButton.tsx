import { StyleSheet } from 'react-native';
import type { IconComponent } from '../design/icons';
import { colors, radii, sizes } from '../design/tokens';
import { Touchable } from './Touchable';

interface Props {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  /** `field` and `button` match the height of the control that they stand beside. */
  variant?: 'round' | 'plain' | 'field' | 'button';
}

export function IconButton({ icon: Icon, label, onPress, isDisabled, variant = 'round' }: Props) {
  const color = variant === 'button' ? colors.textPrimary : colors.textSecondary;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.base, styles[variant]]}
    >
      <Icon size={sizes.icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  round: { borderRadius: radii.pill },
  plain: { backgroundColor: colors.transparent, borderWidth: 0 },
  field: { width: sizes.field, height: sizes.field, borderRadius: radii.field },
  button: {
    width: sizes.button,
    height: sizes.button,
    borderRadius: radii.row,
    backgroundColor: colors.surfaceRaised,
  },
});

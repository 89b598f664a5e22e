import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { IconComponent } from '../design/icons';
import { colors, radii, shadows, sizes, spacing } from '../design/tokens';
import { AppText } from './AppText';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'danger';
  icon?: IconComponent;
  /** Shows the icon alone. Screen readers still get the label. */
  isLabelHidden?: boolean;
  isPending?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isLabelHidden = false,
  isPending = false,
  isDisabled = false,
  style,
}: Props) {
  const isDimmed = isDisabled && !isPending;
  const enabledColor = variant === 'secondary' ? 'textPrimary' : 'onAccent';
  const color = isDimmed ? 'textTertiary' : enabledColor;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}
      disabledStyle={isDimmed && styles.dimmed}
    >
      {isPending && <Spinner color={color} />}
      {!isPending && Icon && <Icon size={sizes.icon} color={colors[color]} />}
      {!isLabelHidden && (
        <AppText variant="bodyStrong" color={color} align="center" style={styles.label}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.row,
    borderWidth: sizes.border,
    borderColor: colors.transparent,
  },
  primary: { backgroundColor: colors.accent, boxShadow: shadows.accentGlow },
  secondary: { backgroundColor: colors.surfaceRaised, borderColor: colors.border },
  danger: { backgroundColor: colors.danger },
  dimmed: { backgroundColor: colors.surfaceRaised, borderColor: colors.border, boxShadow: 'none' },
  label: { flexShrink: 1 },
});

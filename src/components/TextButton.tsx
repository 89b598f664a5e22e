import { StyleSheet } from 'react-native';
import type { IconComponent } from '../design/icons';
import { colors, sizes, spacing, type ColorName } from '../design/tokens';
import { AppText } from './AppText';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

export interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  color?: ColorName;
  isPending?: boolean;
}

export function TextButton({
  label,
  onPress,
  icon: Icon,
  color = 'accent',
  isPending,
}: TextButtonProps) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isPending}
      onPress={onPress}
      style={styles.button}
    >
      {isPending && <Spinner color={color} />}
      {Icon && <Icon size={sizes.iconMedium} color={colors[color]} />}
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});

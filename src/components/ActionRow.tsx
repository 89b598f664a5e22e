import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { ChevronRightIcon, type IconComponent } from '../design/icons';
import { colors, sizes, spacing } from '../design/tokens';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { useIsCompact } from './layout';
import { Touchable } from './Touchable';

export interface ActionRowProps extends AccessibilityProps {
  title: string;
  onPress: () => void;
  icon?: IconComponent;
  subtitle?: string;
  /** The current value of the setting that the row opens. */
  value?: string;
  trailing?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ActionRow({
  icon,
  title,
  subtitle,
  value,
  trailing,
  isDestructive,
  isDisabled,
  ...touchableProps
}: ActionRowProps) {
  const isCompact = useIsCompact();
  const color = isDestructive ? 'danger' : undefined;
  const label = [title, value, subtitle].filter(part => part !== undefined).join(', ');
  return (
    <Touchable aria-label={label} disabled={isDisabled} style={styles.row} {...touchableProps}>
      {icon && !isCompact && <IconTile icon={icon} color={color} />}
      <View style={styles.texts}>
        <AppText variant="bodyMedium" color={color}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textTertiary">
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <View style={styles.value}>
          <AppText color="textTertiary" numberOfLines={1} style={styles.valueText}>
            {value}
          </AppText>
          <View>
            <ChevronRightIcon size={sizes.iconMedium} color={colors.textTertiary} />
          </View>
        </View>
      )}
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  value: { maxWidth: '48%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  valueText: { flexShrink: 1 },
});

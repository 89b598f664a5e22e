import { StyleSheet, View } from 'react-native';
import { colors, getTintStyle, radii, spacing, type ColorName } from '../design/tokens';
import { AppText } from './AppText';

export function Badge({ label, color }: { label: string; color: ColorName }) {
  return (
    <View style={[styles.badge, getTintStyle(colors[color])]}>
      <AppText variant="badge" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.small,
  },
});

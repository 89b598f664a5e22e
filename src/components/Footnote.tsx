import { StyleSheet, View } from 'react-native';
import type { IconComponent } from '../design/icons';
import { colors, sizes, spacing } from '../design/tokens';
import { AppText } from './AppText';

interface Props {
  icon: IconComponent;
  text: string;
  isCentered?: boolean;
}

export function Footnote({ icon: Icon, text, isCentered = true }: Props) {
  return (
    <View style={[styles.row, isCentered && styles.centered]}>
      <View>
        <Icon size={sizes.iconSmall} color={colors.textTertiary} />
      </View>
      <AppText variant="caption" color="textTertiary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  centered: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});

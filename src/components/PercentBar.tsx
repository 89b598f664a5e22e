import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { colors, radii, sizes, type ColorName } from '../design/tokens';

/** Decorative: the text beside it states the same figure. */
export function PercentBar({ percent, color }: { percent: number; color: ColorName }) {
  return (
    <View aria-hidden style={styles.bar}>
      <ProgressBar progress={Math.min(1, percent / 100)} color={colors[color]} style={styles.bar} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: sizes.bar, borderRadius: radii.pill },
});

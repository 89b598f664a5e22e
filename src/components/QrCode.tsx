import { create as createQrCode } from 'qrcode';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, radii } from '../design/tokens';

const MAX_SIZE = 268;
const MAX_HEIGHT_RATIO = 0.38;
/** The blank margin that scanners need, in modules. */
const QUIET_ZONE = 4;

/** Returns one unit square for each dark module. */
function createQrCodePath(text: string) {
  const { modules } = createQrCode(text);
  let path = '';
  for (let row = 0; row < modules.size; row += 1) {
    for (let column = 0; column < modules.size; column += 1) {
      if (modules.get(row, column)) {
        path += `M${column + QUIET_ZONE} ${row + QUIET_ZONE}h1v1h-1z`;
      }
    }
  }
  return { path, moduleCount: modules.size + 2 * QUIET_ZONE };
}

export function QrCode({ text, label }: { text: string; label: string }) {
  const { path, moduleCount } = useMemo(() => createQrCodePath(text), [text]);
  const size = Math.min(MAX_SIZE, Math.round(useWindowDimensions().height * MAX_HEIGHT_RATIO));
  return (
    <View accessible role="img" aria-label={label} style={styles.background}>
      <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Path d={path} fill={colors.background} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { alignSelf: 'center', borderRadius: radii.card, backgroundColor: colors.white },
});

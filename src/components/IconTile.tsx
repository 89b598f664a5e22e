import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconComponent } from '../design/icons';
import { applyOpacity, colors, opacities, radii, sizes, type ColorName } from '../design/tokens';

type TileSize = 'tile' | 'avatar';

interface TileProps {
  size: TileSize;
  backgroundColor: string;
  children: ReactNode;
}

export function Tile({ size, backgroundColor, children }: TileProps) {
  return (
    <View aria-hidden style={[styles.base, styles[size], { backgroundColor }]}>
      {children}
    </View>
  );
}

interface IconTileProps {
  icon: IconComponent;
  color?: ColorName;
  size?: TileSize;
}

export function IconTile({ icon: Icon, color = 'textSecondary', size = 'tile' }: IconTileProps) {
  return (
    <Tile size={size} backgroundColor={applyOpacity(colors[color], opacities.fill)}>
      <Icon size={size === 'tile' ? sizes.iconMedium : sizes.icon} color={colors[color]} />
    </Tile>
  );
}

const styles = StyleSheet.create({
  base: { alignItems: 'center', justifyContent: 'center' },
  tile: { width: sizes.tile, height: sizes.tile, borderRadius: radii.small },
  avatar: { width: sizes.avatar, height: sizes.avatar, borderRadius: radii.field },
});

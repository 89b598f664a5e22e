import { KeyRoundIcon, PauseIcon } from '../design/icons';
import { applyOpacity, avatarColors, opacities } from '../design/tokens';
import { isKeyPaused, type AccessKey } from '../domain/accessKey';
import { sumValues } from '../domain/collections';
import { AppText } from './AppText';
import { IconTile, Tile } from './IconTile';

function getAvatarColor(keyId: string): string {
  const checksum = sumValues([...keyId].map(character => character.charCodeAt(0)));
  return avatarColors[checksum % avatarColors.length] ?? avatarColors[0];
}

export function KeyAvatar({ accessKey }: { accessKey: AccessKey }) {
  const [initial] = accessKey.name;
  if (isKeyPaused(accessKey) || initial === undefined) {
    const icon = isKeyPaused(accessKey) ? PauseIcon : KeyRoundIcon;
    return <IconTile icon={icon} color="textTertiary" size="avatar" />;
  }
  const color = getAvatarColor(accessKey.id);
  return (
    <Tile size="avatar" backgroundColor={applyOpacity(color, opacities.fill)}>
      <AppText variant="bodyStrong" allowFontScaling={false} style={{ color }}>
        {initial.toUpperCase()}
      </AppText>
    </Tile>
  );
}

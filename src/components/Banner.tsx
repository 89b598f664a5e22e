import { StyleSheet, View } from 'react-native';
import type { IconComponent } from '../design/icons';
import { colors, getTintStyle, radii, sizes, spacing } from '../design/tokens';
import { AppText } from './AppText';
import { TextButton, type TextButtonProps } from './TextButton';
import { useAnnouncement } from './useAnnouncement';

/** The action moves to its own line before the message becomes narrower than this. */
const MIN_MESSAGE_WIDTH = 220;

export interface BannerProps {
  color: 'accent' | 'info' | 'warning' | 'danger';
  icon: IconComponent;
  title: string;
  body?: string;
  action?: Pick<TextButtonProps, 'label' | 'onPress' | 'isPending'>;
}

export function Banner({ color, icon: Icon, title, body, action }: BannerProps) {
  const isAlert = color === 'warning' || color === 'danger';
  useAnnouncement(isAlert ? [title, body].join('\n') : null);
  return (
    <View style={[styles.banner, getTintStyle(colors[color])]}>
      <View accessible role={isAlert ? 'alert' : 'status'} style={styles.message}>
        <Icon size={sizes.icon} color={colors[color]} />
        <View style={styles.texts}>
          <AppText variant="label" color={color}>
            {title}
          </AppText>
          {body !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {body}
            </AppText>
          )}
        </View>
      </View>
      {action && <TextButton color="textPrimary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.row,
    borderWidth: sizes.border,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_MESSAGE_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});

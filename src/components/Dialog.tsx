import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { IconComponent } from '../design/icons';
import { colors, radii, sizes, spacing, type ColorName } from '../design/tokens';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Overlay, type OverlayProps } from './Overlay';

interface Props extends OverlayProps {
  icon: IconComponent;
  color: ColorName;
  title: string;
  children: ReactNode;
}

export function Dialog({ isVisible, onDismiss, icon, color, title, children }: Props) {
  return (
    <Overlay isVisible={isVisible} onDismiss={onDismiss}>
      <SafeAreaView pointerEvents="box-none" style={styles.container}>
        <View role="alertdialog" aria-modal aria-label={title} style={styles.dialog}>
          <ScrollView
            style={styles.scrollView}
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <IconTile icon={icon} color={color} size="avatar" />
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {children}
          </ScrollView>
        </View>
      </SafeAreaView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    backgroundColor: colors.surface,
    borderRadius: radii.sheet,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.md, padding: spacing.xxl },
});

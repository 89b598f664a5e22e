import { useIsFocused, useRoute } from '@react-navigation/native';
import { Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { AppText } from '../../components/AppText';
import { useFloatingButtonInset, useTabBarInset } from '../../components/layout';
import { useAnnouncement } from '../../components/useAnnouncement';
import { durationsMs, radii, shadows, spacing } from '../../design/tokens';
import { useAppState, useAppStore } from '../../hooks/useAppState';
import { hideNotice } from '../../stores/notice';

/** Shows the current notice on the focused stack screen, clear of the controls at its bottom. */
export function NoticeSnackbar() {
  const store = useAppStore();
  const notice = useAppState(state => state.notice);
  const isVisible = useIsFocused() && notice.isVisible;
  const tabBarInset = useTabBarInset();
  const floatingButtonInset = useFloatingButtonInset();
  const bottom = useRoute().name === 'ServerDetail' ? floatingButtonInset : tabBarInset;
  // Android announces the snackbar by itself, as a live region.
  useAnnouncement(isVisible && Platform.OS === 'ios' ? notice.text : null);
  return (
    <Snackbar
      key={notice.id}
      visible={isVisible}
      duration={durationsMs.notice}
      onDismiss={() => hideNotice(store)}
      elevation={0}
      pointerEvents="none"
      wrapperStyle={[styles.wrapper, { bottom }]}
      style={styles.snackbar}
    >
      <AppText variant="bodyMedium">{notice.text}</AppText>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { paddingBottom: 0, paddingHorizontal: spacing.xl },
  snackbar: { margin: 0, borderRadius: radii.row, boxShadow: shadows.floating },
});

import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { TrashIcon } from '../../design/icons';
import { colors, MAX_FIXED_FONT_SCALE, radii, sizes, spacing } from '../../design/tokens';
import { useAppStore } from '../../hooks/useAppState';
import { useOverlay } from '../../hooks/useOverlay';
import { updateSettings } from '../../stores/settings';
import { RemoveServerDialog } from '../common/RemoveServerDialog';
import { useRootNavigation } from '../common/useRootNavigation';
import { ServerCard } from './ServerCard';

const ACTION_WIDTH = 96;

/** A press opens the server, and a swipe reveals Remove. */
export function ServerListItem({ serverId }: { serverId: string }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useRootNavigation();
  const removeDialog = useOverlay();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const isTouchDragRef = useRef(false);

  /** Observes the start of every touch without claiming it. */
  function observeTouchStart() {
    isTouchDragRef.current = false;
    return false;
  }

  function startDrag() {
    isTouchDragRef.current = true;
    setIsSwiped(true);
  }

  function openServer() {
    // The end of a drag can also arrive as a press.
    if (!isTouchDragRef.current) {
      updateSettings(store, { currentServerId: serverId });
      navigation.navigate('ServerDetail');
    }
  }

  function requestRemoval() {
    swipeableRef.current?.close();
    removeDialog.show();
  }

  const removeAction = (
    <View style={styles.actions}>
      {isSwiped && (
        <Touchable aria-label={t('common.remove')} onPress={requestRemoval} style={styles.remove}>
          <TrashIcon size={sizes.icon} color={colors.onAccent} />
          <AppText
            variant="label"
            color="onAccent"
            align="center"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {t('common.remove')}
          </AppText>
        </Touchable>
      )}
    </View>
  );

  return (
    <View onStartShouldSetResponderCapture={observeTouchStart}>
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        containerStyle={styles.swipeable}
        renderRightActions={() => removeAction}
        onSwipeableOpenStartDrag={startDrag}
        onSwipeableClose={() => setIsSwiped(false)}
      >
        <Touchable
          accessibilityActions={[{ name: 'remove', label: t('common.remove') }]}
          onAccessibilityAction={requestRemoval}
          onPress={openServer}
        >
          <ServerCard serverId={serverId} />
        </Touchable>
      </Swipeable>
      <RemoveServerDialog serverId={serverId} {...removeDialog.props} />
    </View>
  );
}

const styles = StyleSheet.create({
  swipeable: { overflow: 'visible' },
  actions: { width: ACTION_WIDTH, paddingLeft: spacing.sm },
  remove: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.danger,
  },
});

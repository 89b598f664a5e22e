import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Overlay, type OverlayProps } from '../../components/Overlay';
import { Divider } from '../../components/RowGroup';
import { StatusDot } from '../../components/StatusDot';
import { Touchable } from '../../components/Touchable';
import { CheckIcon, PlusIcon } from '../../design/icons';
import { colors, radii, shadows, sizes, spacing } from '../../design/tokens';
import { useAppStore, useServerIds } from '../../hooks/useAppState';
import { updateSettings } from '../../stores/settings';
import { useRootNavigation } from '../common/useRootNavigation';
import { useServerSummary } from '../common/useServerSummary';

function SwitcherItem({ serverId, onPress }: { serverId: string; onPress: () => void }) {
  const { name, host, keyCountLabel, statusColor, statusLabel, isCurrent } =
    useServerSummary(serverId);
  const details = keyCountLabel === null ? host : `${host} · ${keyCountLabel}`;
  return (
    <Touchable
      role="radio"
      aria-label={`${name}, ${statusLabel}, ${details}`}
      aria-checked={isCurrent}
      onPress={onPress}
      style={styles.item}
    >
      <View style={styles.leading}>
        <StatusDot color={statusColor} />
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyMedium" numberOfLines={1}>
          {name}
        </AppText>
        <AppText variant="caption" color="textTertiary">
          {details}
        </AppText>
        {statusColor === 'danger' && (
          <AppText variant="caption" color="danger">
            {statusLabel}
          </AppText>
        )}
      </View>
      {isCurrent && <CheckIcon size={sizes.icon} color={colors.accent} />}
    </Touchable>
  );
}

export function ServerSwitcher({ isVisible, onDismiss }: OverlayProps) {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useRootNavigation();
  const serverIds = useServerIds();

  function switchServer(serverId: string) {
    onDismiss();
    store.platform.triggerHaptic('selection');
    updateSettings(store, { currentServerId: serverId });
  }

  function openAddServer() {
    onDismiss();
    navigation.navigate('AddServer');
  }

  return (
    <Overlay isVisible={isVisible} onDismiss={onDismiss}>
      <SafeAreaView pointerEvents="box-none" style={styles.container}>
        <View
          role="dialog"
          aria-modal
          aria-label={t('serverDetail.switchServer')}
          style={styles.menu}
        >
          <ScrollView
            style={styles.scrollView}
            alwaysBounceVertical={false}
            contentContainerStyle={styles.items}
          >
            {serverIds.map(serverId => (
              <Fragment key={serverId}>
                <SwitcherItem serverId={serverId} onPress={() => switchServer(serverId)} />
                <Divider />
              </Fragment>
            ))}
            <Touchable
              aria-label={t('addServer.title')}
              onPress={openAddServer}
              style={styles.item}
            >
              <PlusIcon size={sizes.iconMedium} color={colors.accent} />
              <AppText variant="bodyMedium" color="accent">
                {t('addServer.title')}
              </AppText>
            </Touchable>
          </ScrollView>
        </View>
      </SafeAreaView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingTop: sizes.touchTarget + 2 * spacing.md,
    paddingLeft: sizes.touchTarget + spacing.md,
    paddingRight: spacing.xl,
    paddingBottom: spacing.xl,
  },
  menu: {
    flexShrink: 1,
    backgroundColor: colors.surfaceRaised,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    boxShadow: shadows.floating,
  },
  scrollView: { flexGrow: 0 },
  items: { paddingHorizontal: spacing.lg },
  item: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  leading: { width: sizes.iconMedium, alignItems: 'center' },
  texts: { flex: 1 },
});

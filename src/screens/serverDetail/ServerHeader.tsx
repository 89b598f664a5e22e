import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StatusLine } from '../../components/StatusDot';
import { Touchable } from '../../components/Touchable';
import { ChevronDownIcon } from '../../design/icons';
import { colors, sizes, spacing } from '../../design/tokens';
import { useOverlay } from '../../hooks/useOverlay';
import { BackButton } from '../common/BackButton';
import { useServerSummary } from '../common/useServerSummary';
import { ServerSwitcher } from './ServerSwitcher';

export function ServerHeader({ serverId, trailing }: { serverId: string; trailing?: ReactNode }) {
  const { t } = useTranslation();
  const { name, host, statusColor, statusLabel } = useServerSummary(serverId);
  const switcher = useOverlay();
  return (
    <ScreenHeader leading={<BackButton />} trailing={trailing}>
      <Touchable
        aria-label={`${t('serverDetail.switchServerFrom', { name })}, ${statusLabel}`}
        aria-expanded={switcher.props.isVisible}
        onPress={switcher.show}
      >
        <View style={styles.nameRow}>
          <AppText variant="title" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          <View>
            <ChevronDownIcon size={sizes.icon} color={colors.textSecondary} />
          </View>
        </View>
        <StatusLine color={statusColor}>
          <AppText variant="code" color="textTertiary" numberOfLines={1}>
            {host}
          </AppText>
        </StatusLine>
      </Touchable>
      <ServerSwitcher {...switcher.props} />
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
});

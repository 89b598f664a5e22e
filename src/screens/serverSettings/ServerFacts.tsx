import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/RowGroup';
import { Touchable } from '../../components/Touchable';
import { ValueRow } from '../../components/ValueRow';
import { CopyIcon } from '../../design/icons';
import { colors, sizes, spacing } from '../../design/tokens';
import { useAppStore, useServerState } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { splitFingerprint } from '../../i18n/formatter';
import { copyWithNotice } from '../../stores/notice';

export function ServerFacts({ serverId }: { serverId: string }) {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatter();
  const store = useAppStore();
  const { info, configuration } = useServerState(serverId, entry => entry.server);
  const unknownValue = t('common.unknownValue');
  const fingerprint = splitFingerprint(configuration.certSha256).join(' ');

  return (
    <RowGroup>
      <ValueRow label={t('serverSettings.version')} value={info.version ?? unknownValue} />
      <ValueRow
        label={t('serverSettings.created')}
        value={info.createdAtMs === null ? unknownValue : formatFullDate(info.createdAtMs)}
      />
      <ValueRow
        label={t('serverSettings.port')}
        value={String(info.portForNewKeys ?? unknownValue)}
      />
      <Touchable
        aria-label={`${t('serverSettings.copyFingerprint')}, ${fingerprint}`}
        onPress={() =>
          copyWithNotice(store, configuration.certSha256, t('serverSettings.fingerprintCopied'))
        }
        style={styles.fingerprint}
      >
        <View style={styles.labelRow}>
          <AppText color="textSecondary">{t('serverSettings.fingerprint')}</AppText>
          <CopyIcon size={sizes.iconMedium} color={colors.textTertiary} />
        </View>
        <AppText variant="code">{fingerprint}</AppText>
      </Touchable>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  fingerprint: { gap: spacing.sm, paddingVertical: spacing.md },
  labelRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

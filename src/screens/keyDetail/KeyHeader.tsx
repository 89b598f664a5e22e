import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader, ScreenTitle } from '../../components/ScreenHeader';
import { PencilIcon } from '../../design/icons';
import { spacing } from '../../design/tokens';
import type { KeySummary } from '../../domain/keySummary';
import { parseOptionalName } from '../../domain/names';
import { useAppStore, useIsServerAvailable } from '../../hooks/useAppState';
import { useOverlay } from '../../hooks/useOverlay';
import { renameKey } from '../../stores/keyActions';
import { ActivityLabel } from '../common/ActivityLabel';
import { BackButton } from '../common/BackButton';
import { RenameForm } from '../common/RenameForm';

export function KeyHeader({ serverId, summary }: { serverId: string; summary: KeySummary }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const isAvailable = useIsServerAvailable(serverId);
  const renameSheet = useOverlay();
  const { id, name } = summary.accessKey;
  const idLabel = t('key.unnamed', { id });

  return (
    <ScreenHeader
      leading={<BackButton />}
      trailing={
        <IconButton
          icon={PencilIcon}
          label={t('keyDetail.rename')}
          isDisabled={!isAvailable}
          onPress={renameSheet.show}
        />
      }
    >
      <ScreenTitle isTruncated>{name || idLabel}</ScreenTitle>
      <View style={styles.subtitle}>
        <ActivityLabel {...summary} />
        {name !== '' && (
          <AppText variant="caption" color="textTertiary" numberOfLines={1}>
            {idLabel}
          </AppText>
        )}
      </View>
      <BottomSheet {...renameSheet.props} title={t('keyDetail.renameTitle')}>
        <RenameForm
          serverId={serverId}
          initialName={name}
          placeholder={idLabel}
          successText={t('keyDetail.renamed')}
          parseName={parseOptionalName}
          saveName={newName => renameKey(store, serverId, id, newName)}
          onSaved={renameSheet.hide}
        />
      </BottomSheet>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
});

import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { FloatingBar, FloatingBarItem } from '../../../components/FloatingBar';
import { isActionApplicable } from '../../../domain/bulkAction';
import { getServerName } from '../../../domain/server';
import { useAppStore, useIsServerAvailable, useServerState } from '../../../hooks/useAppState';
import { useFormatter } from '../../../hooks/useFormatter';
import { useOverlay } from '../../../hooks/useOverlay';
import { LimitForm } from '../../common/LimitForm';
import { useBlockedKeysWarning } from '../../common/useBlockedKeysWarning';
import { BULK_ACTION_ICONS } from './bulkActionIcons';
import { BulkRunDialog } from './BulkRunDialog';
import { useBulkAction } from './useBulkAction';
import type { KeySelection } from './useKeySelection';

export function SelectionActions({
  serverId,
  selection,
}: {
  serverId: string;
  selection: KeySelection;
}) {
  const { t } = useTranslation();
  const { getPluralOptions } = useFormatter();
  const { platform } = useAppStore();
  const server = useServerState(serverId, entry => entry.server);
  const isAvailable = useIsServerAvailable(serverId);
  const { run, startAction, closeRun } = useBulkAction(serverId, selection);
  const limitSheet = useOverlay();
  const deleteDialog = useOverlay();
  const countOptions = getPluralOptions(selection.keys.length);
  const getLimitWarning = useBlockedKeysWarning(
    serverId,
    selection.keys.filter(key => isActionApplicable('setLimit', key, server)),
  );

  function submitLimit(limitBytes: number | null) {
    limitSheet.hide();
    startAction({ kind: 'setLimit', limitBytes });
  }

  function confirmDeletion() {
    deleteDialog.hide();
    platform.triggerHaptic('destructive');
    startAction({ kind: 'delete' });
  }

  const buttons = [
    { kind: 'setLimit', onPress: limitSheet.show },
    { kind: 'pause', onPress: () => startAction({ kind: 'pause' }) },
    { kind: 'resume', onPress: () => startAction({ kind: 'resume' }) },
    { kind: 'delete', onPress: deleteDialog.show },
  ] as const;

  return (
    <>
      <FloatingBar role="toolbar">
        {buttons.map(({ kind, onPress }) => (
          <FloatingBarItem
            key={kind}
            icon={BULK_ACTION_ICONS[kind]}
            label={t(`selection.action.${kind}`)}
            color={kind === 'delete' ? 'danger' : 'textPrimary'}
            isDisabled={
              !isAvailable || !selection.keys.some(key => isActionApplicable(kind, key, server))
            }
            onPress={onPress}
          />
        ))}
      </FloatingBar>
      <BottomSheet
        {...limitSheet.props}
        title={t('limit.title')}
        subtitle={`${t('limit.subtitle')} · ${t('common.keyCount', countOptions)}`}
      >
        <LimitForm
          serverId={serverId}
          initialBytes={0}
          fallbackBytes={server.info.defaultLimitBytes}
          getWarning={getLimitWarning}
          onSubmit={submitLimit}
        />
      </BottomSheet>
      <ConfirmDialog
        {...deleteDialog.props}
        title={t('selection.deleteTitle', countOptions)}
        body={t('selection.deleteBody', { name: getServerName(server) })}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDeletion}
      />
      {run !== null && <BulkRunDialog run={run} onClose={closeRun} />}
    </>
  );
}

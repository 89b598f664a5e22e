import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import type { OverlayProps } from '../../components/Overlay';
import { useAppStore, useDefaultLimitBytes, useServerState } from '../../hooks/useAppState';
import type { Write } from '../../hooks/useWrite';
import { setDefaultLimit } from '../../stores/serverActions';
import { LimitForm } from '../common/LimitForm';
import { useBlockedKeysWarning } from '../common/useBlockedKeysWarning';

export function DefaultLimitSheet({
  serverId,
  ...overlayProps
}: OverlayProps & { serverId: string }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const defaultLimitBytes = useDefaultLimitBytes(serverId);
  const keys = useServerState(serverId, entry => entry.keys);
  const getWarning = useBlockedKeysWarning(
    serverId,
    keys?.filter(key => key.limitBytes === null) ?? [],
  );

  function saveLimit(limitBytes: number | null, write: Write) {
    write.run(() => setDefaultLimit(store, serverId, limitBytes), {
      successText: t(limitBytes === null ? 'limit.removed' : 'limit.saved'),
      onSuccess: overlayProps.onDismiss,
    });
  }

  return (
    <BottomSheet
      {...overlayProps}
      title={t('serverSettings.defaultLimit')}
      subtitle={t('serverSettings.defaultLimitHint')}
    >
      <LimitForm
        serverId={serverId}
        initialBytes={defaultLimitBytes}
        fallbackBytes={null}
        getWarning={getWarning}
        onSubmit={saveLimit}
      />
    </BottomSheet>
  );
}

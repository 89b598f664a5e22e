import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import type { OverlayProps } from '../../components/Overlay';
import { PlayIcon } from '../../design/icons';
import { isKeyPaused } from '../../domain/accessKey';
import type { KeySummary } from '../../domain/keySummary';
import { useAppStore, useServerState } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import type { Write } from '../../hooks/useWrite';
import { setKeyLimit } from '../../stores/keyActions';
import { LimitForm } from '../common/LimitForm';
import { useBelowUsageWarning } from './useBelowUsageWarning';

interface Props extends OverlayProps {
  serverId: string;
  summary: KeySummary;
}

export function KeyLimitSheet({
  serverId,
  summary: { accessKey, usedBytes },
  ...overlayProps
}: Props) {
  const { t } = useTranslation();
  const { formatByteCount } = useFormatter();
  const store = useAppStore();
  const server = useServerState(serverId, entry => entry.server);
  const getWarning = useBelowUsageWarning(usedBytes);
  const isPaused = isKeyPaused(accessKey);
  const storedBytes = server.limitBytesBeforePause.get(accessKey.id);
  const subtitle =
    usedBytes === null
      ? t('limit.subtitle')
      : t('limit.subtitleWithUsage', { size: formatByteCount(usedBytes) });

  function saveLimit(limitBytes: number | null, write: Write) {
    write.run(() => setKeyLimit(store, serverId, accessKey.id, limitBytes), {
      successText: t(limitBytes === null ? 'limit.removed' : 'limit.saved'),
      onSuccess: overlayProps.onDismiss,
    });
  }

  return (
    <BottomSheet {...overlayProps} title={t('limit.title')} subtitle={subtitle}>
      {isPaused && <Banner color="info" icon={PlayIcon} title={t('limit.resumesKey')} />}
      <LimitForm
        serverId={serverId}
        initialBytes={isPaused && storedBytes !== undefined ? storedBytes : accessKey.limitBytes}
        fallbackBytes={server.info.defaultLimitBytes}
        getWarning={getWarning}
        onSubmit={saveLimit}
      />
    </BottomSheet>
  );
}

import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../components/ActionRow';
import { ErrorBanner } from '../../components/ErrorBanner';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { GaugeIcon, PauseIcon } from '../../design/icons';
import { isKeyPaused, type AccessKey } from '../../domain/accessKey';
import { canResumeKey } from '../../domain/bulkAction';
import type { KeySummary } from '../../domain/keySummary';
import type { Server } from '../../domain/server';
import { useAppStore, useIsServerAvailable, useServerState } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { useOverlay } from '../../hooks/useOverlay';
import { useWrite } from '../../hooks/useWrite';
import { pauseKey, resumeKey } from '../../stores/keyActions';
import { KeyLimitSheet } from './KeyLimitSheet';
import { RemoveLimitRow } from './RemoveLimitRow';

/** Returns the limit to show for a key, and where it comes from. */
function useLimitDescription(key: AccessKey, server: Server): { value: string; subtitle?: string } {
  const { t } = useTranslation();
  const { formatOptionalLimit } = useFormatter();
  const { defaultLimitBytes } = server.info;

  if (isKeyPaused(key)) {
    const storedBytes = server.limitBytesBeforePause.get(key.id);
    return storedBytes === undefined
      ? { value: t('keyDetail.setLimit') }
      : {
          value: formatOptionalLimit(storedBytes ?? defaultLimitBytes),
          subtitle: t('keyDetail.limitAfterResume'),
        };
  }
  if (key.limitBytes !== null) {
    return { value: formatOptionalLimit(key.limitBytes), subtitle: t('keyDetail.ownLimit') };
  }
  const subtitle = t(defaultLimitBytes === null ? 'keyDetail.setLimit' : 'keyDetail.defaultLimit');
  return { value: formatOptionalLimit(defaultLimitBytes), subtitle };
}

export function KeyLimitRows({ serverId, summary }: { serverId: string; summary: KeySummary }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const server = useServerState(serverId, entry => entry.server);
  const isAvailable = useIsServerAvailable(serverId);
  const limitSheet = useOverlay();
  const pauseWrite = useWrite();
  const removeWrite = useWrite();
  const { accessKey } = summary;
  const limitDescription = useLimitDescription(accessKey, server);
  const isPaused = isKeyPaused(accessKey);

  function togglePause() {
    removeWrite.clearError();
    if (!isPaused) {
      pauseWrite.run(() => pauseKey(store, serverId, accessKey.id), {
        successText: t('keyDetail.paused'),
      });
    } else if (canResumeKey(accessKey, server)) {
      pauseWrite.run(() => resumeKey(store, serverId, accessKey.id), {
        successText: t('keyDetail.resumed'),
      });
    } else {
      limitSheet.show();
    }
  }

  // All three rows write the same field, so each waits for the others.
  return (
    <>
      <RowGroup>
        <ActionRow
          icon={GaugeIcon}
          title={t('limit.title')}
          {...limitDescription}
          isDisabled={!isAvailable || pauseWrite.isPending || removeWrite.isPending}
          onPress={limitSheet.show}
        />
        {accessKey.limitBytes !== null && !isPaused && (
          <RemoveLimitRow
            serverId={serverId}
            summary={summary}
            write={removeWrite}
            isDisabled={!isAvailable || pauseWrite.isPending}
          />
        )}
        <SwitchRow
          icon={PauseIcon}
          title={t('keyDetail.pause')}
          subtitle={t('keyDetail.pauseHint')}
          isChecked={isPaused}
          isPending={pauseWrite.isPending}
          isDisabled={!isAvailable || removeWrite.isPending}
          onPress={togglePause}
        />
      </RowGroup>
      <ErrorBanner error={removeWrite.error ?? pauseWrite.error} />
      <KeyLimitSheet serverId={serverId} summary={summary} {...limitSheet.props} />
    </>
  );
}

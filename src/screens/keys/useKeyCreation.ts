import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingTask } from '../../components/usePendingTask';
import type { KeyDraft } from '../../domain/accessKey';
import { useAppStore, useIsServerAvailable } from '../../hooks/useAppState';
import { createKey, retryCreateKey, type CreateKeyOutcome } from '../../stores/keyCreation';
import { showNotice } from '../../stores/notice';
import { useRootNavigation } from '../common/useRootNavigation';

/** Submits the Add key form, and leads to the screen or the message that its outcome calls for. */
export function useKeyCreation(serverId: string, closeSheet: () => void) {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useRootNavigation();
  const isAvailable = useIsServerAvailable(serverId);
  const { isPending, runTask } = usePendingTask();
  const [lastOutcome, setLastOutcome] = useState<CreateKeyOutcome | null>(null);

  function handleOutcome(outcome: CreateKeyOutcome) {
    const isComplete = outcome.kind === 'created' && outcome.followUpError === null;
    setLastOutcome(outcome);
    store.platform.triggerHaptic(isComplete ? 'success' : 'failure');
    if (isComplete) {
      showNotice(store, t('addKey.created'));
    }
    if (outcome.kind === 'created') {
      const { keyId, followUpError } = outcome;
      closeSheet();
      navigation.navigate('KeyDetail', { serverId, keyId, followUpError });
    } else if (outcome.kind === 'ambiguous') {
      closeSheet();
      showNotice(store, t('addKey.ambiguous'));
    }
  }

  function submitDraft(draft: KeyDraft) {
    if (lastOutcome?.kind === 'unconfirmed') {
      runTask(() =>
        retryCreateKey(store, serverId, draft, lastOutcome.attempt).then(handleOutcome),
      );
      return;
    }
    // The return key still works while the sheet slides out after a success.
    const canCreate = lastOutcome === null || lastOutcome.kind === 'failed';
    if (canCreate && isAvailable) {
      runTask(() => createKey(store, serverId, draft).then(handleOutcome));
    }
  }

  return {
    isPending,
    isUnconfirmed: lastOutcome?.kind === 'unconfirmed',
    error: lastOutcome?.kind === 'failed' && !isPending ? lastOutcome.error : null,
    submitDraft,
  };
}

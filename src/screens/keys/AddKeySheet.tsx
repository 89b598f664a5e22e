import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { BottomSheet, useSheetGuard } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import type { OverlayProps } from '../../components/Overlay';
import { SheetScrollView } from '../../components/SheetScrollView';
import { CloudOffIcon, RefreshCwIcon } from '../../design/icons';
import { parseLimitInput, type LimitInput } from '../../domain/limitInput';
import { parseOptionalName } from '../../domain/names';
import { createSuccess } from '../../domain/result';
import { useAppState } from '../../hooks/useAppState';
import { NameField } from '../common/NameField';
import { SheetSubmit } from '../common/SheetSubmit';
import { NewKeyLimitField } from './NewKeyLimitField';
import { useKeyCreation } from './useKeyCreation';

/** Replaces the submit button after a lost response. It stays enabled while the server is failed. */
function UnconfirmedRetry({ isPending, onRetry }: { isPending: boolean; onRetry: () => void }) {
  const { t } = useTranslation();
  useSheetGuard(true, isPending);
  return (
    <>
      <Banner
        color="warning"
        icon={CloudOffIcon}
        title={t('addKey.unconfirmedTitle')}
        body={t('addKey.unconfirmedBody')}
      />
      <Button
        icon={RefreshCwIcon}
        label={t('common.retry')}
        isPending={isPending}
        onPress={onRetry}
      />
    </>
  );
}

function AddKeyForm({ serverId, onClose }: { serverId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const unitBase = useAppState(state => state.settings.unitBase);
  const creation = useKeyCreation(serverId, onClose);
  const [nameText, setNameText] = useState('');
  const [limitInput, setLimitInput] = useState<LimitInput | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const name = parseOptionalName(nameText);
  const limit = limitInput === null ? createSuccess(null) : parseLimitInput(limitInput, unitBase);

  function submitDraft() {
    setHasSubmitted(true);
    if (name.ok && limit.ok) {
      creation.submitDraft({ name: name.value, limitBytes: limit.value });
    }
  }

  return (
    <>
      <SheetScrollView>
        <NameField
          label={t('addKey.name')}
          placeholder={t('addKey.namePlaceholder')}
          value={nameText}
          parsedName={name}
          autoFocus
          onChangeText={setNameText}
          onSubmitEditing={submitDraft}
        />
        <NewKeyLimitField
          serverId={serverId}
          input={limitInput}
          error={hasSubmitted && !limit.ok ? limit.error : null}
          onChange={setLimitInput}
          onSubmit={submitDraft}
        />
      </SheetScrollView>
      {creation.isUnconfirmed ? (
        <UnconfirmedRetry isPending={creation.isPending} onRetry={submitDraft} />
      ) : (
        <SheetSubmit
          serverId={serverId}
          label={t('addKey.submit')}
          write={creation}
          isEdited={nameText !== '' || limitInput !== null}
          onSubmit={submitDraft}
        />
      )}
    </>
  );
}

export function AddKeySheet({ serverId, ...overlayProps }: OverlayProps & { serverId: string }) {
  const { t } = useTranslation();
  return (
    <BottomSheet {...overlayProps} title={t('addKey.title')}>
      <AddKeyForm serverId={serverId} onClose={overlayProps.onDismiss} />
    </BottomSheet>
  );
}

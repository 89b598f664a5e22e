import { useTranslation } from 'react-i18next';
import { UndoIcon } from '../design/icons';
import { ConfirmDialog } from './ConfirmDialog';
import type { OverlayProps } from './Overlay';

export function DiscardDialog({
  onDiscard,
  ...overlayProps
}: OverlayProps & { onDiscard: () => void }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...overlayProps}
      icon={UndoIcon}
      title={t('common.discardTitle')}
      body={t('common.discardBody')}
      cancelLabel={t('common.keepEditing')}
      confirmLabel={t('common.discard')}
      onConfirm={onDiscard}
    />
  );
}

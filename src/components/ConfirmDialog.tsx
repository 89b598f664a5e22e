import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TrashIcon, type IconComponent } from '../design/icons';
import { spacing } from '../design/tokens';
import type { OperationError } from '../domain/result';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';
import { ErrorBanner } from './ErrorBanner';
import type { OverlayProps } from './Overlay';

interface Props extends OverlayProps {
  title: string;
  body: string;
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
  icon?: IconComponent;
  color?: 'danger' | 'warning';
  isPending?: boolean;
  isDisabled?: boolean;
  error?: OperationError | null;
}

export function ConfirmDialog({
  isVisible,
  onDismiss,
  title,
  body,
  confirmLabel,
  onConfirm,
  cancelLabel,
  icon = TrashIcon,
  color = 'danger',
  isPending = false,
  isDisabled = false,
  error = null,
}: Props) {
  const { t } = useTranslation();

  function dismissUnlessPending() {
    if (!isPending) {
      onDismiss();
    }
  }

  return (
    <Dialog
      isVisible={isVisible}
      onDismiss={dismissUnlessPending}
      icon={icon}
      color={color}
      title={title}
    >
      <AppText color="textSecondary" style={styles.body}>
        {body}
      </AppText>
      <ErrorBanner error={error} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          isDisabled={isPending}
          onPress={onDismiss}
        />
        <Button
          variant={color === 'danger' ? 'danger' : 'primary'}
          label={confirmLabel}
          isPending={isPending}
          isDisabled={isDisabled}
          onPress={onConfirm}
        />
      </ButtonRow>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  body: { marginBottom: spacing.sm },
});

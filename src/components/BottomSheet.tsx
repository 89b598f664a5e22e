import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { XIcon } from '../design/icons';
import { spacing } from '../design/tokens';
import { AppText } from './AppText';
import { DiscardDialog } from './DiscardDialog';
import { IconButton } from './IconButton';
import { useBottomInset } from './layout';
import { Overlay, type OverlayProps } from './Overlay';
import { SheetPanel } from './SheetPanel';

type FormState = 'clean' | 'edited' | 'pending';

const SetFormStateContext = createContext<((state: FormState) => void) | null>(null);

/** Keeps the surrounding sheet open during a write, and makes it ask before it discards edits. */
export function useSheetGuard(isEdited: boolean, isPending: boolean): void {
  const setFormState = use(SetFormStateContext);
  const idleState = isEdited ? 'edited' : 'clean';
  const formState = isPending ? 'pending' : idleState;
  useEffect(() => setFormState?.(formState), [formState, setFormState]);
}

interface Props extends OverlayProps {
  title: string;
  subtitle?: string;
  /** Text state must live in here: a value that crosses the portal arrives late and moves the cursor. */
  children: ReactNode;
}

export function BottomSheet({ isVisible, onDismiss, title, subtitle, children }: Props) {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const [formState, setFormState] = useState<FormState>('clean');
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function closeUnlessPending() {
    if (formState !== 'pending') {
      setIsConfirmingDiscard(false);
      onDismiss();
    }
  }

  /** A drag, a tap outside and the back action can all be accidental. */
  function requestDismissal() {
    if (formState === 'edited') {
      Keyboard.dismiss();
      setIsConfirmingDiscard(true);
    } else {
      closeUnlessPending();
    }
  }

  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="title" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textTertiary">
            {subtitle}
          </AppText>
        )}
      </View>
      <IconButton
        variant="plain"
        icon={XIcon}
        label={t('common.close')}
        onPress={closeUnlessPending}
      />
    </View>
  );

  return (
    <>
      <Overlay isVisible={isVisible} onDismiss={requestDismissal}>
        <SheetPanel
          isVisible={isVisible}
          onDismiss={requestDismissal}
          label={title}
          header={header}
        >
          <View style={[styles.content, { paddingBottom: bottomInset }]}>
            <SetFormStateContext value={setFormState}>{children}</SetFormStateContext>
          </View>
        </SheetPanel>
      </Overlay>
      <DiscardDialog
        isVisible={isConfirmingDiscard}
        onDismiss={() => setIsConfirmingDiscard(false)}
        onDiscard={closeUnlessPending}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
  content: { flexShrink: 1, gap: spacing.md, paddingHorizontal: spacing.xl },
});

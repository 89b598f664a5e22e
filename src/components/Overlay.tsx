import {
  createContext,
  use,
  useDeferredValue,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

const SetOverlayCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Renders the overlays of `children` above them, and meanwhile hides them from screen readers. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.host}>
          {children}
        </View>
      </Portal.Host>
    </SetOverlayCountContext>
  );
}

export interface OverlayProps {
  isVisible: boolean;
  onDismiss: () => void;
}

interface Props extends OverlayProps {
  children: ReactNode;
}

function FullScreenModal({ isVisible, onDismiss, children }: Props) {
  const { t } = useTranslation();
  // Paper fades a modal in only when its first render is a closed one.
  const hasMounted = useDeferredValue(true, false);
  return (
    <Modal
      visible={isVisible && hasMounted}
      onDismiss={onDismiss}
      overlayAccessibilityLabel={t('common.dismiss')}
      style={styles.modal}
      contentContainerStyle={styles.content}
    >
      {/* The content fills the screen and covers the modal's own backdrop. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onDismiss}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </Modal>
  );
}

/**
 * A full-screen layer that the backdrop and the system back action dismiss. `children` are mounted
 * only while it is open, so a form inside starts with new state each time.
 */
export function Overlay(props: Props) {
  const { isVisible } = props;
  const setOverlayCount = use(SetOverlayCountContext);
  const [hasOpened, setHasOpened] = useState(isVisible);
  if (isVisible && !hasOpened) {
    setHasOpened(true);
  }

  useEffect(() => {
    if (isVisible) {
      setOverlayCount?.(count => count + 1);
      return () => setOverlayCount?.(count => count - 1);
    }
  }, [isVisible, setOverlayCount]);

  return (
    hasOpened && (
      <Portal>
        <FullScreenModal {...props} />
      </Portal>
    )
  );
}

const styles = StyleSheet.create({
  host: { flex: 1 },
  modal: { marginTop: 0, marginBottom: 0, overflow: 'hidden' },
  content: { height: '100%' },
});

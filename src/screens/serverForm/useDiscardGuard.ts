import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useRootNavigation } from '../common/useRootNavigation';

/**
 * Blocks navigation away from an edited form until the user confirms it. While `isPending`, the form
 * cannot be discarded, because its request would still save the server.
 */
export function useDiscardGuard(isEdited: boolean, isPending: boolean) {
  const navigation = useRootNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const canLeaveRef = useRef(false);

  usePreventRemove(isEdited || isPending, ({ data }) => {
    if (canLeaveRef.current) {
      navigation.dispatch(data.action);
    } else if (!isPending) {
      Keyboard.dismiss();
      setBlockedAction(data.action);
    }
  });

  function allowLeaving() {
    canLeaveRef.current = true;
  }

  function discardEdits() {
    if (blockedAction !== null) {
      navigation.dispatch(blockedAction);
    }
  }

  return {
    allowLeaving,
    dialogProps: {
      isVisible: blockedAction !== null,
      onDismiss: () => setBlockedAction(null),
      onDiscard: discardEdits,
    },
  };
}

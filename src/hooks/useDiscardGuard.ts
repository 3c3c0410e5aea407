import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Asks before a screen with unsaved text is left by any means. Render
 * `<DiscardChangesDialog {...dialogProps} />`, and call `allowLeaving` before
 * navigating away after a save.
 */
export function useDiscardGuard(hasUnsavedText: boolean) {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasUnsavedText, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function allowLeaving() {
    isLeavingAllowed.current = true;
  }

  function handleDiscard() {
    setBlockedAction(undefined);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return {
    allowLeaving,
    dialogProps: {
      isVisible: blockedAction !== undefined,
      onDiscard: handleDiscard,
      onKeepEditing: () => setBlockedAction(undefined),
    },
  };
}

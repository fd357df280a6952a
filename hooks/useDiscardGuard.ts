import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

type DiscardGuard = {
  /** The props of the `ConfirmDialog` that asks whether to discard the changes. */
  dialogProps: { isVisible: boolean; onConfirm: () => void; onCancel: () => void };
  /** Goes back without the dialog, as after a save. */
  closeScreen: () => void;
};

/** Holds back any navigation that would remove the screen while `hasUnsavedChanges` is true. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isClosingRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isClosingRef.current) return navigation.dispatch(action);
    setBlockedAction(action);
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !hasUnsavedChanges) return;
    const preventUnload = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [hasUnsavedChanges]);

  function confirmDiscard(): void {
    setBlockedAction(undefined);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  function closeScreen(): void {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    navigation.goBack();
  }

  return {
    dialogProps: {
      isVisible: blockedAction !== undefined,
      onConfirm: confirmDiscard,
      onCancel: () => setBlockedAction(undefined),
    },
    closeScreen,
  };
}

import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

/** Holds back each navigation that would remove the screen, Android Back included. */
export function useExitGuard(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  // A ref, because the exit that follows a save is dispatched before the next render.
  const isExitAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isExitAllowedRef.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  return {
    isExitPending: pendingAction !== null,
    confirmExit() {
      if (pendingAction) navigation.dispatch(pendingAction);
    },
    cancelExit: () => setPendingAction(null),
    allowExit() {
      isExitAllowedRef.current = true;
    },
  };
}

import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';
import { useDiscardConfirmation } from './useDiscardConfirmation';

interface UnsavedChangesGuard {
  /** Goes back without asking. Call it after a successful save, when the form may still be dirty. */
  leaveScreen: () => void;
}

/** Asks before the back button or the back gesture removes a screen that has unsaved changes. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isLeavingAllowedRef = useRef(false);

  async function dispatchIfAllowed(action: NavigationAction): Promise<void> {
    if (isLeavingAllowedRef.current || (await confirmDiscard())) navigation.dispatch(action);
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => void dispatchIfAllowed(data.action));

  function leaveScreen(): void {
    isLeavingAllowedRef.current = true;
    navigation.goBack();
  }

  return { leaveScreen };
}

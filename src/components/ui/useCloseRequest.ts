import { useCallback, useEffect, useRef } from 'react';
import { useAndroidBackButton } from './useAndroidBackButton';
import { useDiscardConfirmation } from './useDiscardConfirmation';

/**
 * Returns a function that closes a sheet, after asking if it has unsaved changes, and binds it to the
 * Android back button. Its identity is stable, so stacked sheets keep their order in `BackHandler`.
 */
export function useCloseRequest(onClose: () => void, hasUnsavedChanges: boolean): () => void {
  const confirmDiscard = useDiscardConfirmation();

  async function closeIfAllowed(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  const closeIfAllowedRef = useRef(closeIfAllowed);
  useEffect(() => {
    closeIfAllowedRef.current = closeIfAllowed;
  });
  const requestClose = useCallback(() => void closeIfAllowedRef.current(), []);

  useAndroidBackButton(requestClose);
  return requestClose;
}

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { ConfirmationProvider } from './ConfirmationProvider';
import { ToastProvider } from './ToastProvider';

/**
 * Hosts sheets, confirmation dialogs and toasts. Sheet content renders at this position in the tree,
 * so every context that it reads (navigation, stores, theme) must be provided above.
 */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <ToastProvider>
      <ConfirmationProvider>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      </ConfirmationProvider>
    </ToastProvider>
  );
}

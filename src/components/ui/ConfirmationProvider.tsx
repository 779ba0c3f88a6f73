import { createContext, useCallback, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmationDialog, type ConfirmationOptions } from './ConfirmationDialog';

type RequestConfirmation = (options: ConfirmationOptions) => Promise<boolean>;

interface PendingConfirmation {
  options: ConfirmationOptions;
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function ConfirmationProvider({ children }: { children: ReactNode }): ReactElement {
  const [pending, setPending] = useState<PendingConfirmation | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setPending({ options, resolve }));
  }, []);

  function handleAnswer(isConfirmed: boolean): void {
    setPending(null);
    pending?.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {pending && <ConfirmationDialog {...pending.options} onAnswer={handleAnswer} />}
    </ConfirmationContext>
  );
}

/** Returns a function that shows a confirmation dialog and resolves to true if the user confirms. */
export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = useContext(ConfirmationContext);
  if (!requestConfirmation) throw new Error('useConfirmation must be called below an OverlayProvider');
  return requestConfirmation;
}

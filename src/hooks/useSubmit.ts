import { useRef, useState } from 'react';
import type { FieldValues, Path, UseFormSetError } from 'react-hook-form';
import { getErrorMessage } from '../api/errorMessage';
import { hasErrorStatus } from '../api/requestError';
import { usePlatform } from '../platform';

interface Submission<Args extends unknown[]> {
  /** Runs the action, unless it is already running. */
  submit: (...args: Args) => void;
  isSubmitting: boolean;
  /** The failure of the last submission, or null. */
  error: unknown;
  errorMessage: string | undefined;
  clearError: () => void;
}

/** Tracks the progress and failure of an action that the user started. */
export function useSubmit<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  onError?: (error: unknown) => void,
): Submission<Args> {
  const { haptics } = usePlatform();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState<unknown>(null);
  // State updates only on the next render, which is too late for a double tap.
  const isRunningRef = useRef(false);

  async function runAction(args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsSubmitting(true);
    setError(null);
    try {
      await action(...args);
    } catch (actionError) {
      haptics.trigger('error');
      setError(actionError);
      onError?.(actionError);
    } finally {
      isRunningRef.current = false;
      setIsSubmitting(false);
    }
  }

  return {
    submit: (...args) => void runAction(args),
    isSubmitting,
    error,
    errorMessage: error ? getErrorMessage(error) : undefined,
    clearError: () => setError(null),
  };
}

/** Shows the field errors of a 422 response under the form fields of the same names. */
export function setServerFieldErrors<Values extends FieldValues>(
  error: unknown,
  setError: UseFormSetError<Values>,
): void {
  if (!hasErrorStatus(error, 422)) return;
  for (const [path, message] of Object.entries(error.details.fields ?? {})) {
    setError(path as Path<Values>, { message });
  }
}

import { useCallback } from 'react';
import { getErrorMessage } from '../api/errorMessage';
import { useToast } from '../components/ui';

/** Returns a function that reports the failure of an action that has no place for an inline error. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return useCallback((error) => showToast({ message: getErrorMessage(error), isError: true }), [showToast]);
}

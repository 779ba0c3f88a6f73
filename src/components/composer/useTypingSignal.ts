import { useRef } from 'react';
import { announceTyping } from '../../api/messages';
import { useIsOffline, useSession } from '../../hooks/useSession';
import { ignoreError } from '../../utils/ignoreError';

export const TYPING_SIGNAL_INTERVAL_MS = 3000;

/** Returns a function to call on each keystroke; it tells colleagues at most once per interval. */
export function useTypingSignal(conversationId: string): () => void {
  const { http } = useSession();
  const isOffline = useIsOffline();
  const lastSignalTimeRef = useRef(0);

  return () => {
    if (isOffline || Date.now() - lastSignalTimeRef.current < TYPING_SIGNAL_INTERVAL_MS) return;
    lastSignalTimeRef.current = Date.now();
    announceTyping(http, conversationId).catch(ignoreError);
  };
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Conversation } from '../../api/generated';
import { useIsAppVisible } from '../../hooks/useIsAppVisible';
import { useIsOffline, useSessionStore } from '../../hooks/useSession';
import { ignoreError } from '../../utils/ignoreError';

/** Marks the conversation read while the user can see its newest message. */
export function useReadMarking(
  { id, unreadCount, messageCount }: Conversation,
  lastVisibleSequence: number,
): void {
  const markConversationRead = useSessionStore('conversations', (state) => state.markConversationRead);
  const isFocused = useIsFocused();
  const isAppVisible = useIsAppVisible();
  const isOffline = useIsOffline();
  const isNewestVisible = isFocused && isAppVisible && lastVisibleSequence >= messageCount;
  const shouldMarkRead = unreadCount > 0 && isNewestVisible && !isOffline;

  useEffect(() => {
    if (shouldMarkRead) markConversationRead(id, lastVisibleSequence).catch(ignoreError);
  }, [shouldMarkRead, markConversationRead, id, lastVisibleSequence]);
}

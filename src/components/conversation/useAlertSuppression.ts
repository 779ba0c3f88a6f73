import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsAppVisible } from '../../hooks/useIsAppVisible';
import { useSessionStore } from '../../hooks/useSession';
import type { TimelineTarget } from '../../store/timelines';

/**
 * Suppresses a conversation's notifications while it is on screen. A timeline that is open at a search
 * match does not show new messages, so it suppresses none.
 */
export function useAlertSuppression({ conversationId, messageId }: TimelineTarget): void {
  const setVisibleConversationId = useSessionStore('alerts', (state) => state.setVisibleConversationId);
  const isFocused = useIsFocused();
  const isVisible = useIsAppVisible() && isFocused && !messageId;

  useEffect(() => {
    if (!isVisible) return undefined;
    setVisibleConversationId(conversationId);
    return () => setVisibleConversationId(null);
  }, [isVisible, conversationId, setVisibleConversationId]);
}

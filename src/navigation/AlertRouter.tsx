import type { NavigationHelpers, NavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsAppVisible } from '../hooks/useIsAppVisible';
import { useSession, useSessionStore } from '../hooks/useSession';
import type { RootStackParamList } from './types';

interface Props {
  state: NavigationState;
  navigation: NavigationHelpers<RootStackParamList>;
}

/** A timeline that is open at an old search match does not show new messages, so it does not count. */
function getOpenConversationId({ routes, index }: NavigationState): string | null {
  const route = routes[index];
  if (route?.name !== 'Conversation') return null;
  const { conversationId, messageId } = route.params as RootStackParamList['Conversation'];
  return messageId ? null : conversationId;
}

/** Reports the conversation on screen to the alert store, and opens the one of a tapped notification. */
export function AlertRouter({ state, navigation }: Props): null {
  const alertStore = useSession().stores.alerts;
  const requestedConversationId = useSessionStore('alerts', (alerts) => alerts.requestedConversationId);
  const isAppVisible = useIsAppVisible();
  const visibleConversationId = isAppVisible ? getOpenConversationId(state) : null;

  useEffect(() => {
    const { setVisibleConversationId } = alertStore.getState();
    setVisibleConversationId(visibleConversationId);
    return () => setVisibleConversationId(null);
  }, [alertStore, visibleConversationId]);

  useEffect(() => {
    if (!requestedConversationId || !isAppVisible) return;
    alertStore.setState({ requestedConversationId: null });
    navigation.navigate('Conversation', { conversationId: requestedConversationId });
  }, [alertStore, requestedConversationId, isAppVisible, navigation]);

  return null;
}

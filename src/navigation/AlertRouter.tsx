import type { NavigationHelpers } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsAppVisible } from '../hooks/useIsAppVisible';
import { useSession, useSessionStore } from '../hooks/useSession';
import type { RootStackParamList } from './types';

interface Props {
  navigation: NavigationHelpers<RootStackParamList>;
}

/** Opens the conversation of a tapped notification. */
export function AlertRouter({ navigation }: Props): null {
  const alertStore = useSession().stores.alerts;
  const requestedConversationId = useSessionStore('alerts', (alerts) => alerts.requestedConversationId);
  const isAppVisible = useIsAppVisible();

  useEffect(() => {
    if (!requestedConversationId || !isAppVisible) return;
    alertStore.setState({ requestedConversationId: null });
    navigation.navigate('Conversation', { conversationId: requestedConversationId });
  }, [alertStore, requestedConversationId, isAppVisible, navigation]);

  return null;
}

import { useNavigation } from '@react-navigation/native';
import type { Call } from '../../api/generated';

/** Returns a function that leaves the current call screen for the call's conversation. */
export function useOpenConversation({ conversationId }: Call): () => void {
  const navigation = useNavigation();
  return () => {
    navigation.goBack();
    navigation.navigate('Conversation', { conversationId });
  };
}

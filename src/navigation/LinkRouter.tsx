import type { NavigationHelpers } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useSessionManager } from '../hooks/useAppStores';
import { IsAppLockedContext } from '../platform/appLockContext';
import type { RootStackParamList } from './types';
import type { PendingLink } from './usePendingLink';

interface Props extends PendingLink {
  navigation: NavigationHelpers<RootStackParamList>;
}

/** Opens a deep link once the app is unlocked. A link to a conversation also waits for a sign-in. */
export function LinkRouter({ link, clearLink, navigation }: Props): null {
  const isSignedIn = useSessionManager().session !== null;
  const isLocked = useContext(IsAppLockedContext);

  useEffect(() => {
    if (!link || isLocked || (link.type === 'conversation' && !isSignedIn)) return;
    clearLink();
    if (link.type === 'conversation') {
      navigation.navigate('Conversation', { conversationId: link.conversationId });
    } else {
      navigation.navigate(link.type === 'invite' ? 'AcceptInvite' : 'SignInLink', { token: link.token });
    }
  }, [link, clearLink, navigation, isLocked, isSignedIn]);

  return null;
}

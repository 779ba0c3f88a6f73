import type { ReactElement } from 'react';
import { useSessionStore } from '../hooks/useSession';
import { SessionLoadingScreen } from '../screens/SessionLoadingScreen';
import { accountScreens } from './accountScreens';
import { AlertRouter } from './AlertRouter';
import { CallHost } from './CallHost';
import { callScreens } from './callScreens';
import { conversationScreens } from './conversationScreens';
import { inboxScreens } from './inboxScreens';
import { insightScreens } from './insightScreens';
import { LinkRouter } from './LinkRouter';
import { linkScreens } from './linkScreens';
import { recordScreens } from './recordScreens';
import { settingsScreens } from './settingsScreens';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';
import type { PendingLink } from './usePendingLink';

export function SignedInNavigator({ pendingLink }: { pendingLink: PendingLink }): ReactElement {
  const hasProfile = useSessionStore('profile', (state) => state.profile !== null);
  const hasDealership = useSessionStore('dealership', (state) => state.dealership !== null);
  const isManager = useSessionStore('profile', (state) => state.profile?.role === 'manager');

  if (!hasProfile || !hasDealership) return <SessionLoadingScreen />;

  return (
    <Stack.Navigator
      layout={(props) => (
        <>
          <LinkRouter navigation={props.navigation} {...pendingLink} />
          <AlertRouter navigation={props.navigation} />
          <CallHost {...props} />
        </>
      )}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {inboxScreens}
      {conversationScreens}
      {callScreens}
      {recordScreens}
      {insightScreens}
      {isManager && settingsScreens}
      {accountScreens}
      {linkScreens}
    </Stack.Navigator>
  );
}

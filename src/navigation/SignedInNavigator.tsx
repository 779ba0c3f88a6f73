import type { ReactElement } from 'react';
import { useSessionStore } from '../hooks/useSession';
import { SessionLoadingScreen } from '../screens/SessionLoadingScreen';
import { accountScreens } from './accountScreens';
import { CallHost } from './CallHost';
import { callScreens } from './callScreens';
import { conversationScreens } from './conversationScreens';
import { inboxScreens } from './inboxScreens';
import { insightScreens } from './insightScreens';
import { recordScreens } from './recordScreens';
import { settingsScreens } from './settingsScreens';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

export function SignedInNavigator(): ReactElement {
  const hasProfile = useSessionStore('profile', (state) => state.profile !== null);
  const hasDealership = useSessionStore('dealership', (state) => state.dealership !== null);
  const isManager = useSessionStore('profile', (state) => state.profile?.role === 'manager');

  if (!hasProfile || !hasDealership) return <SessionLoadingScreen />;

  return (
    <Stack.Navigator layout={(props) => <CallHost {...props} />} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {inboxScreens}
      {conversationScreens}
      {callScreens}
      {recordScreens}
      {insightScreens}
      {isManager && settingsScreens}
      {accountScreens}
    </Stack.Navigator>
  );
}

import type { ReactElement } from 'react';
import { LinkRouter } from './LinkRouter';
import { linkScreens } from './linkScreens';
import { signInScreens } from './signInScreens';
import { Stack } from './stack';
import type { PendingLink } from './usePendingLink';

export function SignedOutNavigator({ pendingLink }: { pendingLink: PendingLink }): ReactElement {
  return (
    <Stack.Navigator
      layout={({ navigation, children }) => (
        <>
          {children}
          <LinkRouter navigation={navigation} {...pendingLink} />
        </>
      )}
      screenOptions={{ headerShown: false }}
    >
      {signInScreens}
      {linkScreens}
    </Stack.Navigator>
  );
}

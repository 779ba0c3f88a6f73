import { NavigationContainer } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { OverlayProvider } from '../components/ui';
import { useSessionManager } from '../hooks/useAppStores';
import { usePlatform } from '../platform';
import { RenderErrorScreen } from '../screens/RenderErrorScreen';
import { createNavigationTheme, useTheme } from '../theme';
import { SignedInNavigator } from './SignedInNavigator';
import { signInScreens } from './signInScreens';
import { Stack } from './stack';

export function RootNavigator(): ReactElement | null {
  const { session, isRestoring } = useSessionManager();
  const { hideSplashScreen } = usePlatform();
  const theme = useTheme();

  useEffect(() => {
    if (!isRestoring) hideSplashScreen();
  }, [isRestoring, hideSplashScreen]);

  if (isRestoring) return null;

  // The key discards the previous user's navigation history, sheets and toasts.
  return (
    <ErrorBoundary FallbackComponent={RenderErrorScreen}>
      <NavigationContainer key={session?.userId} theme={createNavigationTheme(theme)}>
        <OverlayProvider>
          {session ? (
            <SignedInNavigator />
          ) : (
            <Stack.Navigator screenOptions={{ headerShown: false }}>{signInScreens}</Stack.Navigator>
          )}
        </OverlayProvider>
      </NavigationContainer>
    </ErrorBoundary>
  );
}

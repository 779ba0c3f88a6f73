import { NavigationContainer } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { OverlayProvider } from '../components/ui';
import { useSessionManager } from '../hooks/useAppStores';
import { usePlatform } from '../platform';
import { RenderErrorScreen } from '../screens/RenderErrorScreen';
import { createNavigationTheme, useTheme } from '../theme';
import { AppLock } from './AppLock';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';
import { usePendingLink } from './usePendingLink';

export function RootNavigator(): ReactElement | null {
  const { session, isRestoring } = useSessionManager();
  const { hideSplashScreen } = usePlatform();
  const theme = useTheme();
  const pendingLink = usePendingLink();

  useEffect(() => {
    if (!isRestoring) hideSplashScreen();
  }, [isRestoring, hideSplashScreen]);

  if (isRestoring) return null;

  const Navigator = session ? SignedInNavigator : SignedOutNavigator;
  const content = (
    <NavigationContainer theme={createNavigationTheme(theme)}>
      <OverlayProvider>
        <Navigator pendingLink={pendingLink} />
      </OverlayProvider>
    </NavigationContainer>
  );

  // The key discards the previous session's navigation history, sheets and toasts.
  return (
    <ErrorBoundary key={session?.id} FallbackComponent={RenderErrorScreen}>
      {session ? <AppLock>{content}</AppLock> : content}
    </ErrorBoundary>
  );
}

import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';
import { AppProviders } from '../../AppProviders';
import { OverlayProvider } from '../../components/ui';
import { createPreferenceStore } from '../../store/preferenceStore';
import { flushPromises, startTestSession, type SessionOptions } from './testSession';

const TestStack = createNativeStackNavigator();

function PreviousScreen() {
  return null;
}

/**
 * Renders `Screen` in a signed-in session, above an empty route named "Previous". A navigation to any
 * other route is recorded as `onNavigate(name, params)`.
 */
export async function renderScreen<Props>(
  Screen: ComponentType<Props>,
  options: SessionOptions & { params?: object } = {},
) {
  const testSession = await startTestSession(options);
  const { platform, sessionManager } = testSession;
  const preferences = createPreferenceStore(platform.keyValueStorage);
  const navigationRef = createNavigationContainerRef();
  const onNavigate = jest.fn();

  render(
    <AppProviders services={platform} appStores={{ sessionManager, preferences }}>
      <NavigationContainer
        ref={navigationRef}
        initialState={{ routes: [{ name: 'Previous' }, { name: 'Current', params: options.params }] }}
        onUnhandledAction={({ payload }) => {
          const { name, params } = payload as { name: string; params?: object };
          onNavigate(name, params);
        }}
      >
        <OverlayProvider>
          <TestStack.Navigator screenOptions={{ headerShown: false }}>
            <TestStack.Screen name="Previous" component={PreviousScreen} />
            <TestStack.Screen name="Current" component={Screen as ComponentType} />
          </TestStack.Navigator>
        </OverlayProvider>
      </NavigationContainer>
    </AppProviders>,
  );
  await act(flushPromises);
  return { ...testSession, preferences, navigationRef, onNavigate };
}

export function renderInSession(element: ReactElement, options: SessionOptions = {}) {
  return renderScreen(() => element, options);
}

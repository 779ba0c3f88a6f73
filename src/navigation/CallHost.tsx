import type { NavigationHelpers, NavigationState } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { MinimizedCallBar } from '../components/calls/MinimizedCallBar';
import { useOwnCall, useRingingCall } from '../hooks/useCalls';
import type { RootStackParamList } from './types';

interface Props {
  state: NavigationState;
  /** Unlike `useNavigation()` outside a screen, it works while the navigator is mounting. */
  navigation: NavigationHelpers<RootStackParamList>;
  children: ReactNode;
}

const CALL_ROUTE_NAMES = ['IncomingCall', 'CallInProgress'];

/** The `layout` of the signed-in navigator: opens an incoming call, and shows a minimized call as a bar. */
export function CallHost({ state, navigation, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const ownCall = useOwnCall();
  const ringingCall = useRingingCall();
  const ringingCallId = ringingCall?.id;

  const isCallScreenOpen = CALL_ROUTE_NAMES.includes(state.routes[state.index]?.name ?? '');
  const minimizedCall = isCallScreenOpen ? undefined : (ownCall ?? ringingCall);
  // The bar covers the status bar, so the screens below it need no top inset.
  const topInset = minimizedCall ? 0 : insets.top;
  const screenInsets = useMemo(() => ({ ...insets, top: topInset }), [insets, topInset]);

  const openIncomingCall = useEffectEvent((callId: string) => {
    Keyboard.dismiss();
    navigation.navigate('IncomingCall', { callId });
  });
  useEffect(() => {
    if (ringingCallId) openIncomingCall(ringingCallId);
  }, [ringingCallId]);

  return (
    <View style={styles.host}>
      {minimizedCall && (
        <MinimizedCallBar
          call={minimizedCall}
          onPress={() =>
            navigation.navigate(ownCall ? 'CallInProgress' : 'IncomingCall', { callId: minimizedCall.id })
          }
        />
      )}
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1 },
});

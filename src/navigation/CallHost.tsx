import type { NavigationHelpers, NavigationState } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Call } from '../api/generated';
import { MinimizedCallBar } from '../components/calls/MinimizedCallBar';
import { useCaller } from '../hooks/useCaller';
import { useOwnCall } from '../hooks/useCalls';
import { useIsOffline, useSession, useSessionStore } from '../hooks/useSession';
import { selectRingingCall } from '../store/callStore';
import type { RootStackParamList } from './types';

interface Props {
  state: NavigationState;
  /** Unlike `useNavigation()` outside a screen, it works while the navigator is mounting. */
  navigation: NavigationHelpers<RootStackParamList>;
  children: ReactNode;
}

const CALL_ROUTE_NAMES = ['IncomingCall', 'CallInProgress'];

/** The `layout` of the signed-in navigator: rings for incoming calls, and shows a minimized call as a bar. */
export function CallHost({ state, navigation, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const { userId } = useSession();
  const isOffline = useIsOffline();
  const ownCall = useOwnCall();
  // A phone that is on a call does not ring. Neither does an offline one, which would never be told to stop.
  const ringingCall = useSessionStore('calls', (calls) =>
    ownCall || isOffline ? undefined : selectRingingCall(calls, userId),
  );

  const isCallScreenOpen = CALL_ROUTE_NAMES.includes(state.routes[state.index]?.name ?? '');
  const minimizedCall = isCallScreenOpen ? undefined : (ownCall ?? ringingCall);
  // The bar covers the status bar, so the screens below it need no top inset.
  const topInset = minimizedCall ? 0 : insets.top;
  const screenInsets = useMemo(() => ({ ...insets, top: topInset }), [insets, topInset]);

  return (
    <View style={styles.host}>
      {ringingCall && <IncomingCallAlert key={ringingCall.id} call={ringingCall} navigation={navigation} />}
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

/** Opens the Incoming call screen, and plays the ringtone for as long as it is mounted. */
function IncomingCallAlert({ call, navigation }: { call: Call } & Pick<Props, 'navigation'>): null {
  const { title } = useCaller(call);
  const startRingtone = useSessionStore('staffCall', (state) => state.startRingtone);
  const stopRingtone = useSessionStore('staffCall', (state) => state.stopRingtone);

  const startAlert = useEffectEvent(() => {
    Keyboard.dismiss();
    startRingtone(title);
    navigation.navigate('IncomingCall', { callId: call.id });
  });

  useEffect(() => {
    startAlert();
    return stopRingtone;
  }, [stopRingtone]);

  return null;
}

const styles = StyleSheet.create({
  host: { flex: 1 },
});

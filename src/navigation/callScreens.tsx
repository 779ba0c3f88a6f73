import { CallInProgressScreen } from '../screens/CallInProgressScreen';
import { IncomingCallScreen } from '../screens/IncomingCallScreen';
import { LiveCallScreen } from '../screens/LiveCallScreen';
import { Stack } from './stack';

/** Each call must be in the call store. */
export type CallParamList = {
  LiveCall: { callId: string };
  IncomingCall: { callId: string };
  CallInProgress: { callId: string };
};

export const callScreens = (
  <Stack.Group>
    <Stack.Screen name="LiveCall" component={LiveCallScreen} />
    <Stack.Group screenOptions={{ animation: 'slide_from_bottom', gestureDirection: 'vertical' }}>
      <Stack.Screen name="IncomingCall" component={IncomingCallScreen} />
      <Stack.Screen name="CallInProgress" component={CallInProgressScreen} />
    </Stack.Group>
  </Stack.Group>
);

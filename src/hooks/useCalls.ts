import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import type { Call } from '../api/generated';
import { selectOwnCall, selectRingingCall } from '../store/callStore';
import { useIsOffline, useSession, useSessionStore } from './useSession';

const TICK_INTERVAL_MS = 250;

/** The call that a screen shows. Closes the screen once the store has dropped the call, long after its end. */
export function useScreenCall(callId: string): Call | undefined {
  const navigation = useNavigation();
  const call = useSessionStore('calls', (state) => state.callsById[callId]);
  const isDropped = call === undefined;

  useFocusEffect(
    useCallback(() => {
      if (isDropped) navigation.goBack();
    }, [isDropped, navigation]),
  );
  return call;
}

export function useOwnCall(): Call | undefined {
  const { userId } = useSession();
  return useSessionStore('calls', (state) => selectOwnCall(state, userId));
}

export function useRingingCall(): Call | undefined {
  const { userId } = useSession();
  const isOffline = useIsOffline();
  return useSessionStore('calls', (state) => selectRingingCall(state, userId, isOffline));
}

function getEpochSec(): number {
  return Math.floor(Date.now() / 1000);
}

/** Whole seconds since `instant`, updated every second. Negative before `instant`, and 0 without one. */
export function useSecondsSince(instant: string | null): number {
  const [nowSec, setNowSec] = useState(getEpochSec);

  useEffect(() => {
    const timer = setInterval(() => setNowSec(getEpochSec()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return instant ? nowSec - Math.floor(Date.parse(instant) / 1000) : 0;
}

/** Seconds since the call was answered, or its final duration. Never negative, whatever the phone's clock. */
export function useCallDurationSec(call: Call): number {
  const elapsedSec = useSecondsSince(call.answeredAt);
  return call.status === 'ended' ? call.durationSec : Math.max(0, elapsedSec);
}

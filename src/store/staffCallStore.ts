import { createStore, type StoreApi } from 'zustand';
import { postAudioOffer, postCallAction, putCallMute, type AppAudioAction } from '../api/calls';
import type { Call } from '../api/generated';
import type { AudioConnection } from '../platform/callAudio';
import { ignoreError } from '../utils/ignoreError';
import { selectOwnCall } from './callStore';
import type { StoreContext, SyncedState } from './storeContext';

/** This phone's part in a call: its ringtone, microphone and speaker. */
interface StaffCallState extends SyncedState {
  audioStatus: 'off' | 'connecting' | 'on';
  isSpeakerOn: boolean;
  startRingtone: (callerName: string) => void;
  stopRingtone: () => void;
  connectAudio: (callId: string, action: AppAudioAction) => Promise<void>;
  setSpeakerOn: (isSpeakerOn: boolean) => void;
  setMuted: (callId: string, isMuted: boolean) => Promise<void>;
  endCall: (callId: string) => Promise<void>;
}

export function createStaffCallStore({
  http,
  platform,
  userId,
  getStores,
}: StoreContext): StoreApi<StaffCallState> {
  let connection: AudioConnection | null = null;
  let unsubscribeFromCalls: (() => void) | null = null;
  let stopCurrentRingtone: (() => void) | null = null;

  function getOwnCall(): Call | undefined {
    return selectOwnCall(getStores().calls.getState(), userId);
  }

  function upsertCall(call: Call): void {
    getStores().calls.getState().upsertCall(call);
  }

  function applyStoredMute(): void {
    connection?.setMuted(getOwnCall()?.isMuted ?? false);
  }

  function stopRingtone(): void {
    stopCurrentRingtone?.();
    stopCurrentRingtone = null;
  }

  return createStore<StaffCallState>((set, get) => {
    function releaseAudio(): void {
      unsubscribeFromCalls?.();
      connection?.close();
      connection = null;
      set({ audioStatus: 'off', isSpeakerOn: false });
    }

    function keepAudioUntilCallEnds(callId: string): void {
      function releaseIfEnded(): void {
        if (getOwnCall()?.id !== callId) releaseAudio();
      }
      set({ audioStatus: 'on' });
      unsubscribeFromCalls = getStores().calls.subscribe(releaseIfEnded);
      releaseIfEnded();
    }

    /** A change of network breaks the connection. If this attempt fails too, the user can start another. */
    function reconnectAudio(callId: string): void {
      const { isSpeakerOn, connectAudio, setSpeakerOn } = get();
      releaseAudio();
      connectAudio(callId, 'app-audio').then(() => setSpeakerOn(isSpeakerOn), ignoreError);
    }

    async function negotiateAudio(callId: string, action: AppAudioAction): Promise<void> {
      const newConnection = await platform.callAudio.openConnection(() => reconnectAudio(callId));
      connection = newConnection;
      applyStoredMute();
      const { call, sdpAnswer } = await postAudioOffer(http, callId, action, newConnection.sdpOffer);
      upsertCall(call);
      await newConnection.acceptAnswer(sdpAnswer);
      keepAudioUntilCallEnds(callId);
    }

    return {
      audioStatus: 'off',
      isSpeakerOn: false,
      stopRingtone,
      startRingtone(callerName) {
        stopCurrentRingtone ??= platform.callAudio.startRingtone(callerName);
      },
      async connectAudio(callId, action) {
        if (get().audioStatus !== 'off')
          throw new Error(`connectAudio was called while audio is ${get().audioStatus}`);
        // On iOS, stopping the ringtone deactivates the audio session, so it must precede the connection.
        stopRingtone();
        set({ audioStatus: 'connecting' });
        try {
          await negotiateAudio(callId, action);
        } catch (error) {
          releaseAudio();
          throw error;
        }
      },
      setSpeakerOn(isSpeakerOn) {
        if (!connection) return;
        connection.setSpeakerOn(isSpeakerOn);
        set({ isSpeakerOn });
      },
      async setMuted(callId, isMuted) {
        connection?.setMuted(isMuted);
        await putCallMute(http, callId, isMuted).then(upsertCall).finally(applyStoredMute);
      },
      async endCall(callId) {
        // The microphone closes even when the request fails.
        releaseAudio();
        upsertCall(await postCallAction(http, callId, 'end'));
      },
      dispose() {
        stopRingtone();
        releaseAudio();
      },
    };
  });
}

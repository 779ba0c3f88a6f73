import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import { AppState } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices, RTCPeerConnection } from 'react-native-webrtc';
import { i18n } from '../../i18n';
import { ignoreError } from '../../utils/ignoreError';
import type { CallAudio } from '../callAudio';
import { openWebRtcConnection, PEER_CONFIGURATION } from '../webRtcConnection';
import { startForegroundTask } from './foregroundService';
import { ANDROID_DEFAULTS, escapeNotificationText } from './notificationOptions';

const INCOMING_CALL_ID = 'incoming-call';
/** The longest that a call rings. */
const MAX_RING_SEC = 60;
/** Alternating pauses and vibrations of one second each. */
const VIBRATION_PATTERN_MS = new Array<number>(MAX_RING_SEC).fill(1000);
/** Covers a reconnection: Android does not let a locked phone start a microphone service again. */
const SERVICE_STOP_DELAY_MS = 5000;

/** The library's types omit `null`, which restores the default route. `false` would bypass a headset. */
const audioRouter: { setForceSpeakerphoneOn(isForced: boolean | null): void } = InCallManager;

export const callAudio: CallAudio = {
  async openConnection(onFailure) {
    const microphone = await mediaDevices.getUserMedia({ audio: true });
    InCallManager.start({ media: 'audio' });
    // Android cuts off the microphone of a locked phone unless a service of this type is running.
    const stopForegroundTask = startForegroundTask({
      title: i18n.t('calls:notifications.callInProgress'),
      serviceType: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
    });

    return openWebRtcConnection({
      peerConnection: new RTCPeerConnection(PEER_CONFIGURATION),
      microphoneTracks: microphone.getAudioTracks(),
      setSpeakerOn: (isSpeakerOn) => audioRouter.setForceSpeakerphoneOn(isSpeakerOn ? true : null),
      onFailure,
      onClose() {
        microphone.release();
        InCallManager.stop();
        setTimeout(stopForegroundTask, SERVICE_STOP_DELAY_MS);
      },
    });
  },

  startRingtone(callerName) {
    InCallManager.startRingtone('_DEFAULT_', VIBRATION_PATTERN_MS, 'default', MAX_RING_SEC);
    const displayed = displayIncomingCall(callerName).catch(ignoreError);
    return () => {
      InCallManager.stopRingtone();
      displayed.then(() => notifee.cancelNotification(INCOMING_CALL_ID)).catch(ignoreError);
    };
  },
};

/** Gives a ringtone that starts in the background something to tap. */
async function displayIncomingCall(callerName: string): Promise<void> {
  if (AppState.currentState === 'active') return;
  const channelId = await notifee.createChannel({
    id: INCOMING_CALL_ID,
    name: i18n.t('calls:notifications.incomingChannel'),
    importance: AndroidImportance.HIGH,
    vibration: false,
  });
  await notifee.displayNotification({
    id: INCOMING_CALL_ID,
    title: i18n.t('calls:entry.incoming'),
    body: escapeNotificationText(callerName),
    android: {
      ...ANDROID_DEFAULTS,
      channelId,
      category: AndroidCategory.CALL,
    },
  });
}

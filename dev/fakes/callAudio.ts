import type { CallAudio } from '../../src/platform/callAudio';
import { openWebRtcConnection, PEER_CONFIGURATION } from '../../src/platform/webRtcConnection';

const EARPIECE_VOLUME = 0.4;
const RING_INTERVAL_MS = 2500;
const RING_NOTES_HZ = [784, 988, 1175];
const NOTE_DURATION_SEC = 0.18;

/** Call audio on the browser's own WebRTC. The volume stands in for the earpiece and the speaker. */
export const callAudio: CallAudio = {
  async openConnection(onFailure) {
    const microphone = await navigator.mediaDevices.getUserMedia({ audio: true });
    const player = Object.assign(new Audio(), { autoplay: true, volume: EARPIECE_VOLUME });
    const peerConnection = new RTCPeerConnection(PEER_CONFIGURATION);
    peerConnection.addEventListener('track', ({ track }) => (player.srcObject = new MediaStream([track])));

    return openWebRtcConnection({
      peerConnection,
      microphoneTracks: microphone.getAudioTracks(),
      setSpeakerOn: (isSpeakerOn) => (player.volume = isSpeakerOn ? 1 : EARPIECE_VOLUME),
      onFailure,
      onClose: () => (player.srcObject = null),
    });
  },

  startRingtone() {
    // Browsers refuse audio until the user has interacted with the page.
    if (!navigator.userActivation.hasBeenActive) return () => undefined;

    const audioContext = new AudioContext();
    playRing(audioContext);
    const interval = setInterval(() => playRing(audioContext), RING_INTERVAL_MS);
    return () => {
      clearInterval(interval);
      void audioContext.close();
    };
  },
};

function playRing(audioContext: AudioContext): void {
  const output = new GainNode(audioContext, { gain: 0.08 });
  output.connect(audioContext.destination);
  RING_NOTES_HZ.forEach((frequency, index) => {
    const oscillator = new OscillatorNode(audioContext, { frequency });
    oscillator.connect(output);
    oscillator.start(audioContext.currentTime + index * NOTE_DURATION_SEC);
    oscillator.stop(audioContext.currentTime + (index + 1) * NOTE_DURATION_SEC);
  });
}

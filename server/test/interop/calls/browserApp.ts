import { chromium } from 'playwright-core';
import { onTestFinished } from 'vitest';

/** Stands in for the app: Chromium's WebRTC stack is the one inside react-native-webrtc. It sends a tone. */
export async function startBrowserApp(toneHz) {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
    args: [
      '--allow-loopback-in-peer-connection',
      '--autoplay-policy=no-user-gesture-required',
      '--disable-features=WebRtcHideLocalIpsWithMdns',
    ],
  });
  onTestFinished(() => browser.close());
  const page = await browser.newPage();
  const peer = await page.evaluateHandle(createPeer, toneHz);

  return {
    sdpOffer: await peer.evaluate(({ connection }) => connection.localDescription.sdp),
    acceptAnswer: (sdp) =>
      peer.evaluate(({ connection }, sdp) => connection.setRemoteDescription({ type: 'answer', sdp }), sdp),
    measureReceivedTone: () => peer.evaluate(findLoudestFrequency),
    muteMicrophone: () =>
      peer.evaluate(({ connection }) => (connection.getSenders()[0].track.enabled = false)),
    closeConnection: () => peer.evaluate(({ connection }) => connection.close()),
  };
}

/** Runs in the page. */
async function createPeer(frequency) {
  const audioContext = new AudioContext();
  const microphone = audioContext.createMediaStreamDestination();
  const oscillator = new OscillatorNode(audioContext, { frequency });
  oscillator.connect(new GainNode(audioContext, { gain: 0.25 })).connect(microphone);
  oscillator.start();

  const analyser = audioContext.createAnalyser();
  const connection = new RTCPeerConnection({ iceServers: [] });
  connection.addTrack(microphone.stream.getAudioTracks()[0]);
  connection.ontrack = ({ track }) => {
    // Chromium decodes a remote track only while a media element plays it.
    const player = Object.assign(new Audio(), { srcObject: new MediaStream([track]), autoplay: true });
    audioContext.createMediaStreamSource(player.srcObject).connect(analyser);
  };
  await connection.setLocalDescription();
  return { connection, analyser };
}

/** Runs in the page. Rounds to the nearest 100 Hz. */
function findLoudestFrequency({ analyser }) {
  const levels = new Float32Array(analyser.frequencyBinCount);
  analyser.getFloatFrequencyData(levels);
  const frequencyHz = (levels.indexOf(Math.max(...levels)) * analyser.context.sampleRate) / analyser.fftSize;
  return Math.round(frequencyHz / 100) * 100;
}

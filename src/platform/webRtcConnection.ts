import type { AudioConnection } from './callAudio';

interface AudioTrack {
  enabled: boolean;
  stop: () => void;
}

/** The part of the standard RTCPeerConnection that a call uses. */
interface PeerConnection<Track> {
  readonly connectionState: string;
  addTrack: (track: Track) => unknown;
  addEventListener: (type: 'connectionstatechange', listener: () => void) => void;
  createOffer: () => Promise<{ sdp?: string }>;
  setLocalDescription: (description: { type: 'offer'; sdp: string }) => Promise<void>;
  setRemoteDescription: (description: { type: 'answer'; sdp: string }) => Promise<void>;
  close: () => void;
}

interface Options<Track> {
  peerConnection: PeerConnection<Track>;
  microphoneTracks: Track[];
  setSpeakerOn: AudioConnection['setSpeakerOn'];
  onFailure: () => void;
  onClose: () => void;
}

/** The server is an ICE-lite peer with a reachable address, so the app needs no STUN or TURN server. */
export const PEER_CONFIGURATION = { iceServers: [] };

/** Creates the offer without waiting for ICE candidates: the server learns them from connectivity checks. */
export async function openWebRtcConnection<Track extends AudioTrack>({
  peerConnection,
  microphoneTracks,
  setSpeakerOn,
  onFailure,
  onClose,
}: Options<Track>): Promise<AudioConnection> {
  function close(): void {
    microphoneTracks.forEach((track) => track.stop());
    peerConnection.close();
    onClose();
  }

  function setMuted(isMuted: boolean): void {
    for (const track of microphoneTracks) track.enabled = !isMuted;
  }

  function acceptAnswer(sdp: string): Promise<void> {
    return peerConnection.setRemoteDescription({ type: 'answer', sdp });
  }

  peerConnection.addEventListener('connectionstatechange', () => {
    if (peerConnection.connectionState === 'failed') onFailure();
  });

  try {
    microphoneTracks.forEach((track) => peerConnection.addTrack(track));
    const { sdp = '' } = await peerConnection.createOffer();
    await peerConnection.setLocalDescription({ type: 'offer', sdp });
    return { sdpOffer: sdp, acceptAnswer, setMuted, setSpeakerOn, close };
  } catch (error) {
    close();
    throw error;
  }
}

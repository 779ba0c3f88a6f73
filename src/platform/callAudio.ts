/** Two-way WebRTC audio between this phone and the server. */
export interface AudioConnection {
  sdpOffer: string;
  acceptAnswer: (sdpAnswer: string) => Promise<void>;
  setMuted: (isMuted: boolean) => void;
  setSpeakerOn: (isSpeakerOn: boolean) => void;
  /** Releases the microphone. */
  close: () => void;
}

export interface CallAudio {
  /** Requires the microphone permission. `onFailure` is called when the connection is lost for good. */
  openConnection: (onFailure: () => void) => Promise<AudioConnection>;
  /** Rings until the returned function is called. */
  startRingtone: (callerName: string) => () => void;
}

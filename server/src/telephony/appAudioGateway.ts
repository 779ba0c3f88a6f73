import type { CallLeg } from './callLeg.ts';

export interface AppAudioConnection {
  /** Ringing until the app's audio connects. */
  leg: CallLeg;
  sdpAnswer: string;
}

/** Audio between the server and the staff app. */
export interface AppAudioGateway {
  /** Resolves null when `sdpOffer` describes no audio that the server can use. */
  acceptOffer(sdpOffer: string): Promise<AppAudioConnection | null>;
}

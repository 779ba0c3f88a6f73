import type { Gateway } from '../channels/gateway.ts';
import type { CallLeg, IncomingCallLeg } from './callLeg.ts';

export interface IncomingCall {
  /** Ringing; the caller hears ringback until the leg is answered or ended. */
  leg: IncomingCallLeg;
  /** E.164, or null when the caller ID is withheld or invalid. */
  callerNumber: string | null;
  /** E.164 numbers that the call was addressed to: its final destination first, then any that forwarded it. */
  dialedNumbers: string[];
}

export interface DialRequest {
  /** E.164 number to ring. */
  to: string;
  /** E.164 number that the called party sees. */
  callerId: string;
  /** The leg ends with `no_answer` when it is still ringing after this long. */
  timeoutMs: number;
}

export type IncomingCallHandler = (call: IncomingCall) => void;

/** The connection to the telephone network. Stopping it ends every leg. */
export interface TelephonyGateway extends Gateway<IncomingCallHandler> {
  /** Returns a ringing leg. A failure to connect is reported as the leg's end reason. */
  dial(request: DialRequest): CallLeg;
}

import type { CallLeg } from './callLeg.ts';
import type { CallWriteQueue } from './callWriteQueue.ts';

export interface AiCallRequest {
  /** Already answered. */
  leg: CallLeg;
  call: {
    id: string;
    dealershipId: string;
    customerId: string;
    /** E.164, or null when the caller ID is withheld or invalid. */
    callerNumber: string | null;
  };
  /** Shared with routing, so that the transcript and outcome are stored before the call's next state. */
  writes: CallWriteQueue;
  /**
   * Rings staff once more while the caller hears ringback; absent outside business hours. When it resolves
   * true a staff member has answered, and the AI finishes without speaking again.
   */
  ringStaff?: () => Promise<boolean>;
}

export interface AiCall {
  /** Says that a colleague is being connected, and resolves once the AI has stopped using the leg. */
  handOver(): Promise<void>;
  /** Resolves once the AI has stopped using the leg and has enqueued its last write. Never rejects. */
  finished: Promise<void>;
}

/** Lets the AI talk with a caller. Routing closes the call record afterwards. */
export type StartAiCall = (request: AiCallRequest) => AiCall;

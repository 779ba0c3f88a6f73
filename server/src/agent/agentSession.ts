/** Transcribed or typed words. */
export interface AgentTextTurn {
  type: 'text';
  text: string;
  /** The caller kept talking after their previous turn and has not heard the latest question. */
  isContinuation?: boolean;
}

/** One input to the dialogue. The session knows no audio: speech arrives as text. */
export type AgentTurn =
  | AgentTextTurn
  /** One key: 0-9, * or #. */
  | { type: 'digit'; digit: string }
  /** The silence timeout elapsed after the last reply. */
  | { type: 'silence' }
  /** Speech was detected, but the recognizer returned no words. */
  | { type: 'unintelligible' }
  /** The recognizer failed; the rest of the call uses the keypad. */
  | { type: 'recognizerUnavailable' }
  /** Nobody answered after a `ringStaff` step. */
  | { type: 'staffUnavailable' }
  /** A staff member is taking the call over. The replies announce it. */
  | { type: 'takeover' }
  /** The maximum call length was reached. The replies end the call. */
  | { type: 'timeLimit' };

/** One sentence to speak or show. */
export interface AgentReply {
  text: string;
  /** BCP 47 language code. */
  language: string;
  /** The text holds no caller data and recurs across calls, so its audio can be cached. */
  isFixed: boolean;
  /** Barge-in must not stop playback before the end of this reply. */
  isUninterruptible?: true;
}

/** What the caller's line does once the replies have been played. */
export type AgentNextStep = 'listen' | 'listenForKeys' | 'ringStaff' | 'end';

/** The booking details collected so far, for the Live call screen. */
export interface AgentProgress {
  /** Name of the service type. */
  service: string | null;
  /** For example "2019 Accord". */
  vehicle: string | null;
  /** Start of the chosen slot, as an ISO 8601 instant. */
  time: string | null;
}

export interface AgentResponse {
  /** Empty while the caller is keying in a phone number, or has asked for time. */
  replies: AgentReply[];
  next: AgentNextStep;
  /** The language that the dialogue is now in. */
  language: string;
  progress: AgentProgress;
}

export const ATTENTION_REASONS = [
  'emergency',
  'possibleEmergency',
  'personRequested',
  'messageTaken',
  'callbackRequested',
  'salesLead',
  'notUnderstood',
  'unsupportedLanguage',
  'abandoned',
] as const;

export type AgentAttentionReason = (typeof ATTENTION_REASONS)[number];

export interface AgentOutcome {
  /** In the dealership's language. */
  summary: string;
  /** The language that the caller spoke or chose; null until that is certain. */
  language: string | null;
  /** Why staff must follow up; null when the call needs no attention. */
  attentionReason: AgentAttentionReason | null;
  /** The appointment that was last booked, moved or cancelled in this call. */
  appointmentId: string | null;
  /** The caller. Differs from the matched customer when someone else on a shared number called. */
  customerId: string;
}

export interface AgentSessionOptions {
  dealershipId: string;
  /** The call record, to which a booked appointment links. */
  callId: string;
  /** The customer that the call was matched to or created for. */
  customerId: string;
  /** E.164, or null when the caller ID is withheld or invalid. */
  callerNumber: string | null;
  /** False when no recognizer is configured: the whole call then uses the keypad. */
  canTranscribe: boolean;
}

/** The dialogue of one AI call. Turns are processed one at a time, in the order of submission. */
export interface AgentSession {
  /** Returns the disclosure, the greeting and the first question. */
  start(): Promise<AgentResponse>;
  /** Never rejects: a failure inside a turn becomes an apology and a callback request. */
  handleTurn(turn: AgentTurn): Promise<AgentResponse>;
  /**
   * Whether `text` fully answers the open question, so that the reply need not wait out the
   * silence. Has no side effects. Always false when a yes would book, move or cancel.
   */
  isCompleteAnswer(text: string): boolean;
  /** The result if the call ended now. A request still in progress counts as `abandoned`. */
  getOutcome(): AgentOutcome;
}

export type AgentSessionFactory = (options: AgentSessionOptions) => Promise<AgentSession>;

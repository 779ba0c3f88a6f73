import type { Temporal } from 'temporal-polyfill';

/** The kind of answer that the agent's last prompt asked for. */
export type ExpectedAnswer =
  /** An open question: "How can I help?" or "Anything else?". */
  | 'request'
  | 'service'
  /** A day and a time. */
  | 'schedule'
  /** One of `offeredSlots`: open slots, or the caller's appointments. */
  | 'slot'
  /** Yes or no. */
  | 'confirmation'
  /** The caller's name; on a shared number, one of `customers`. */
  | 'name'
  /** A new vehicle or one of `vehicles`. */
  | 'vehicle'
  | 'phone'
  /** Free text for staff. Apart from danger, an opt-out and a service, a command must be the whole utterance. */
  | 'message';

/**
 * What a yes/no question is about, where that changes how its answer is read. A `clarification` guesses at a request,
 * which the caller may restate in place of a yes or no.
 */
export type ConfirmationTopic = 'cancellation' | 'safety' | 'clarification';

export interface VehicleDescription {
  year: number | null;
  make: string | null;
  model: string | null;
}

export interface InterpreterContext {
  /** BCP 47 primary subtag of the language that the agent is speaking. */
  language: string;
  enabledLanguages: string[];
  /** Wall-clock time at the dealership, like every date and time in this module. */
  now: Temporal.PlainDateTime;
  expectedAnswer: ExpectedAnswer;
  confirmationTopic?: ConfirmationTopic;
  /** Start times in the last prompt, in spoken order. In a read-back, the one slot being confirmed. */
  offeredSlots: Temporal.PlainDateTime[];
  serviceTypes: { id: string; name: string }[];
  /** The caller's vehicles on file, in spoken order. */
  vehicles: (VehicleDescription & { id: string })[];
  hasAppointments: boolean;
  /** The customers who share the caller's number. */
  customers: { id: string; name: string }[];
  /** The manager's questions. `phrasings` holds the question in each language that it was written in. */
  questions: { id: string; phrasings: string[] }[];
}

/** Inclusive bounds on a slot's start time. `from` equals `to` for an exact time, and null is unbounded. */
export interface TimeRange {
  from: Temporal.PlainTime | null;
  to: Temporal.PlainTime | null;
}

/**
 * What one utterance says about when to come in. An absent field was not mentioned, so its earlier value stands.
 * "Whenever" and "the earliest you have" give `dates: []` and an unbounded `time`.
 */
export interface SchedulePreference {
  /** Acceptable days, ascending. Empty means any day. */
  dates?: Temporal.PlainDate[];
  /** Days that the caller ruled out: "not Monday". */
  excludedDates?: Temporal.PlainDate[];
  time?: TimeRange;
  /** A request relative to `offeredSlots`: "anything later?", "another day". */
  shift?: 'earlier' | 'later' | 'otherDay';
  /** An exact distance from the slot under discussion: "half an hour earlier" is -30. */
  offsetMinutes?: number;
}

export type Command =
  /** `serviceTypeId` and `date` tell which appointment to move or cancel: "move my Tuesday oil change". */
  | {
      type: 'startFlow';
      flow: 'book' | 'reschedule' | 'cancel';
      serviceTypeId?: string;
      date?: Temporal.PlainDate;
    }
  /** An unconditional yes. "Yes, but make it ten" gives only `setSchedule`. */
  | { type: 'confirm' }
  | { type: 'deny' }
  /** "Never mind", "I will call back". */
  | { type: 'abort' }
  /** A field named without a new value: "a different car". */
  | { type: 'changeField'; field: 'schedule' | 'service' | 'vehicle' }
  /**
   * `serviceTypeId` is null when no service type fits and the dealership has no diagnostic type. `notes` holds the
   * caller's words when they say more than the type's name. `isAdditional` is true for "and also".
   */
  | { type: 'setService'; serviceTypeId: string | null; notes: string | null; isAdditional: boolean }
  | ({ type: 'setSchedule' } & SchedulePreference)
  /** `index` points into `offeredSlots`. */
  | { type: 'selectSlot'; index: number }
  /** "Cancel both", or "both" in reply to "Which one?". */
  | { type: 'selectAllAppointments' }
  | { type: 'selectVehicle'; vehicleId: string }
  | ({ type: 'setVehicle' } & VehicleDescription)
  | { type: 'selectCustomer'; customerId: string }
  | { type: 'setName'; name: string }
  /** The digits as spoken, with a leading "+" if one was said. The flow normalizes and validates them. */
  | { type: 'setPhone'; digits: string }
  | { type: 'askHours'; date: Temporal.PlainDate | null }
  | { type: 'askQuestion'; questionId: string }
  | { type: 'askRepairStatus' }
  | { type: 'askAppointment' }
  /** "How long does it take?" */
  | { type: 'askDuration' }
  /** "Are you a real person?" */
  | { type: 'askAssistantIdentity' }
  /**
   * A request that only staff can answer. `question` is one that the manager has not answered. `message` asks to
   * leave a message, and with `notice` the utterance is the message.
   */
  | { type: 'requestStaff'; reason: 'person' | 'message' | 'notice' | 'sales' | 'price' | 'question' }
  | { type: 'reportDanger' }
  /** "Stop texting me". */
  | { type: 'optOut' }
  /** The caller named a language, which may be one that is not enabled. */
  | { type: 'switchLanguage'; language: string }
  | { type: 'repeat' }
  /** "Hold on", "let me check": the caller needs time, which is not a failure to understand. */
  | { type: 'wait' }
  /** A greeting or thanks with no request. */
  | { type: 'greet' }
  | { type: 'goodbye' };

/** Short of `reportDanger`: the words hint at danger, or are too unfamiliar to rule it out. */
export type Risk = 'none' | 'unknown' | 'hinted';

export interface Interpretation {
  /** At most one command of each type, in no particular order. Empty when nothing was understood. */
  commands: Command[];
  /** The utterance's language, enabled or not. Null when it cannot be told, as for "OK" or a name. */
  language: string | null;
  /** True when the request or answer was not understood, or when danger is not ruled out. */
  isUnsure: boolean;
  risk: Risk;
  /** True when the utterance answers the prompt and does not stop mid-sentence, so an early reply is safe. */
  isComplete: boolean;
}

/** Turns one caller utterance into commands. It has no side effects and never rejects. */
export interface Interpreter {
  interpret(utterance: string, context: InterpreterContext): Promise<Interpretation>;
}

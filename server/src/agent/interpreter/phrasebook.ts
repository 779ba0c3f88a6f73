import type { Rewrite } from './patterns.ts';
import type { RiskSignal } from './riskSignals.ts';

/** Everything that the built-in interpreter knows about one language. patterns.ts describes the pattern syntax. */
export interface Phrasebook {
  language: string;
  vocabulary: Vocabulary;
  intents: IntentPhrases;
  answers: AnswerPhrases;
  dates: DatePhrases;
  times: TimePhrases;
  schedule: SchedulePhrases;
  topics: TopicPhrases;
  safety: SafetyPhrases;
  identity: IdentityPhrases;
}

export interface Vocabulary {
  /** Expand contractions, unify spellings and drop hesitations. Only these patterns see apostrophes. */
  rewrites: Rewrite[];
  numberTable: Map<string, string>;
  /** Applied after number words have become digits. */
  numericRewrites: Rewrite[];
  /** Frequent words that identify the language, and never a service, a question or a person. */
  stopWords: Set<string>;
  /** The end of a sentence that the caller has not finished. Tested before `rewrites`. */
  unfinishedEnding: RegExp;
}

export type Intent =
  | 'book'
  /** Makes a named service a request for it: "I need", "is due for". */
  | 'need'
  | 'reschedule'
  /** "Can I push it to eleven?" It counts only at an open question, from a caller who has an appointment. */
  | 'impliedReschedule'
  | 'cancel'
  /** "Both", "all of them". */
  | 'allAppointments'
  | 'duration'
  | 'abort'
  | 'changeSchedule'
  | 'changeService'
  | 'changeVehicle'
  | 'additionalService'
  /** Takes back an earlier detail: "actually", "instead". */
  | 'correction'
  | 'appointmentQuery'
  | 'hours'
  | 'repairStatus'
  | 'assistantIdentity'
  | 'person'
  | 'message'
  /** Buying or ordering a part, as opposed to having it fitted. */
  | 'parts'
  /** A statement that is itself the message for staff: "I am running late", "I was charged twice". */
  | 'notice'
  | 'optOut'
  | 'sales'
  | 'price'
  | 'question'
  /** "Do you do windshields?" */
  | 'serviceOffer'
  /** A question that names a service but needs an advisor: "what kind of oil does it take?". */
  | 'advice'
  | 'repeat'
  | 'wait'
  | 'greeting'
  /** A greeting that speakers of other languages do not borrow, unlike "hello". */
  | 'nativeGreeting'
  | 'wrongNumber'
  | 'goodbye';

export interface IntentPhrases {
  patterns: Record<Intent, RegExp>;
  /** Precedes an intent or a language that the caller rejects: "I do not want to". */
  negationPrefix: RegExp;
  /** Precedes a language name that is a request to speak it. */
  languageCue: RegExp;
}

export interface AnswerPhrases {
  yes: RegExp;
  /** A word that may only mean "I heard you": "okay, how much is it?". */
  acknowledgement: RegExp;
  /** Approval without a subject or a verb. Before a question it is an acknowledgement: "nice, how much is it?". */
  interjection: RegExp;
  /** A no to "anything else?" that would be a yes to an offer: "that is it". */
  dismissal: RegExp;
  /** A no and a thank-you, with any few words between them: "no, you have been great, thanks". */
  politeRefusal: RegExp;
  /** Approval that counts as a yes only in reply to an offer: "sounds good". */
  approval: RegExp;
  /** Agreement that contains a negative word: "no problem". */
  negativeIdiom: RegExp;
  no: RegExp;
  /** Any other negative word. It rules out a yes. */
  negation: RegExp;
  /** What callers add to a yes when they cancel. In reply to an offer it would be a refusal: "I can not make it". */
  cancellationReason: RegExp;
  hedge: RegExp;
  /** Makes a yes conditional: "but", "only if". */
  condition: RegExp;
  /** Starts a question, whose words are not an answer: "is that right". */
  questionStart: RegExp;
}

export interface DatePhrases {
  /** January first. */
  months: string[];
  /** Monday first. */
  weekdays: string[];
  /** Groups: `day`, and optionally `month` (name, abbreviation or number) or `nextMonth`. */
  calendarDates: RegExp[];
  /** Groups: `weekday`, and optionally `thisWeek` or `nextWeek`. */
  weekday: RegExp;
  /** Groups: `dayCount` or `weekCount`, counted from today or from an optional `weekday`. */
  offsets: RegExp[];
  /** Tried in order. */
  relativeDays: [pattern: RegExp, dayOffset: number][];
  /** Optional groups: `nextWeek` or `weekAfterNext`, and `early`, `late`, `workweek` or `weekend`. */
  weeks: RegExp[];
  /** Optional groups: `month` or `nextMonth`, and `late`. */
  wholeMonth: RegExp;
}

export type DayPeriod =
  'earlyMorning' | 'lateMorning' | 'midday' | 'earlyAfternoon' | 'evening' | 'morning' | 'afternoon';

export interface TimePhrases {
  /** Tried in order. Groups: `hour`, and optionally `minute` or `minutesBefore`, and `am` or `pm`. */
  clockTimes: RegExp[];
  /** A number that is a time only when the agent asked for one. Same groups as `clockTimes`. */
  bareHour: RegExp;
  periods: Record<DayPeriod, RegExp>;
}

export interface SchedulePhrases {
  /** Date and time words that request nothing: "good morning", "since Monday". */
  ignored: RegExp;
  /** The day and time of an appointment that the caller already has: "my Tuesday appointment". */
  existingAppointment: RegExp;
  afterPrefix: RegExp;
  beforePrefix: RegExp;
  /** Like `afterPrefix` and `beforePrefix`, but including the day or time itself. */
  fromPrefix: RegExp;
  untilPrefix: RegExp;
  negationPrefix: RegExp;
  negationSuffix: RegExp;
  /** Words that list days or times: "or". */
  conjunctions: Set<string>;
  /** Words that may stand between a day and its time: "at", "in the". */
  connectors: Set<string>;
  anyDay: RegExp;
  anyTime: RegExp;
  earliest: RegExp;
  earlier: RegExp;
  later: RegExp;
  otherDay: RegExp;
  /** These three refer to the first offered slot. */
  sameDay: RegExp;
  sameTime: RegExp;
  weekAfter: RegExp;
  /** "An hour later". Groups: `halfHour`, `minutes`, `hours`, `days` or `weeks`, and optionally `count` and `earlier`. */
  slotOffsets: RegExp[];
  /** Groups: `position` (from 1), `middle` or `last`. A match with no group is the first option. */
  options: RegExp[];
}

export type ServiceConcept =
  | 'diagnostic'
  | 'lights'
  | 'transmission'
  | 'oil'
  | 'tireRotation'
  | 'alignment'
  | 'tires'
  | 'brakes'
  | 'keys'
  | 'battery'
  | 'filter'
  | 'climate'
  | 'coolant'
  | 'wipers'
  | 'glass'
  | 'exhaust'
  | 'suspension'
  | 'recall'
  | 'detailing'
  | 'bodywork'
  | 'inspection'
  | 'maintenance';

export type QuestionTopic =
  | 'shuttle'
  | 'loaner'
  | 'dropOff'
  | 'location'
  | 'waitingArea'
  | 'wifi'
  | 'payment'
  | 'financing'
  | 'warranty'
  | 'towing'
  | 'walkIn'
  | 'discount';

/** Language-neutral concepts connect a caller's words to names and questions that a manager wrote in any language. */
export interface TopicPhrases {
  /** Tried in order, and each match is consumed: "oil leak" is listed before "oil". */
  services: Record<ServiceConcept, RegExp>;
  questions: Record<QuestionTopic, RegExp>;
  symptom: RegExp;
  /** Precedes a service that was already done: "since the". */
  pastServicePrefix: RegExp;
}

export interface SafetyPhrases {
  /** States an emergency outright: "on fire". */
  danger: RegExp;
  signals: Record<RiskSignal, RegExp>;
  /** One word of an everyday fault report that is no signal of its own: "rear", "several". */
  harmlessWord: RegExp;
  /** A yes to "Is everyone safe?", whatever negative words surround it: "no, nobody is hurt". */
  reassurance: RegExp;
}

export interface IdentityPhrases {
  /** Always precedes a name: "my name is". */
  nameIntroduction: RegExp;
  /** Precedes a name if the agent asked for one or the next word is capitalized: "this is". */
  weakNameIntroduction: RegExp;
  /** Precedes a name even in a transcript that has no capitals: "hi this is". */
  greetingNameIntroduction: RegExp;
  /** Precedes a name only if the agent asked for one: "it is". */
  nameAnswerPrefix: RegExp;
  /** Reduce spelling aids to letters and drop titles: "d as in David" becomes "d". */
  nameRewrites: Rewrite[];
  /** Stop words that can start a name: "Will". */
  ambiguousNames: Set<string>;
  /** Precedes a model that is named without its make: "my". */
  vehiclePrefix: RegExp;
  /** Follows a number that is a distance and not a year. */
  distanceSuffix: RegExp;
  /** Precedes a two-digit year that follows the model: "un Sentra del 18". */
  shortYearPrefix: RegExp;
  olderVehicle: RegExp;
  newerVehicle: RegExp;
}

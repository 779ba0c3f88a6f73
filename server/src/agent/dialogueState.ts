import { z } from 'zod';
import { DateSchema, IdSchema, TimeOfDaySchema } from '../schemas/common.ts';
import { LanguageSchema } from '../schemas/dealership.ts';
import { ATTENTION_REASONS } from './agentSession.ts';

/** A start time on the dealership's wall clock, such as "2027-01-12T09:30". Slots sort as strings. */
const SlotSchema = z.iso.datetime({ local: true, precision: -1 });

const VehicleSchema = z.object({
  /** Null until the vehicle is stored, which happens when a booking is made. */
  id: IdSchema.nullable(),
  year: z.int().nullable(),
  make: z.string().nullable(),
  model: z.string().nullable(),
});

const AppointmentSchema = z.object({
  id: IdSchema,
  serviceTypeId: IdSchema,
  serviceName: z.string(),
  vehicleId: IdSchema.nullable(),
  slot: SlotSchema,
});

const CallerSchema = z.object({
  customerId: IdSchema,
  name: z.string().nullable(),
  preferredLanguage: z.string().nullable(),
  vehicles: z.array(VehicleSchema),
  /** Upcoming appointments, soonest first. */
  appointments: z.array(AppointmentSchema),
});

/** What the caller has said about when to come in. An empty list or a null bound restricts nothing. */
const SlotFilterSchema = z.object({
  dates: z.array(DateSchema),
  excludedDates: z.array(DateSchema),
  excludedSlots: z.array(SlotSchema),
  earliestTime: TimeOfDaySchema.nullable(),
  latestTime: TimeOfDaySchema.nullable(),
  afterSlot: SlotSchema.nullable(),
  beforeSlot: SlotSchema.nullable(),
});

const ScheduleSchema = z.object({
  filter: SlotFilterSchema,
  /** Ask for a day and time before offering slots. */
  needsPreference: z.boolean(),
  offer: z
    .object({ kind: z.enum(['soonest', 'matching', 'nearest']), slots: z.array(SlotSchema) })
    .nullable(),
  selectedSlot: SlotSchema.nullable(),
});

const BookingTaskSchema = z.object({
  type: z.literal('book'),
  /** False while the caller has only asked about a service, as in "how much is an oil change?". */
  isRequested: z.boolean(),
  serviceTypeId: IdSchema.nullable(),
  /** Which part of the service list the keypad menu reads. */
  servicePageIndex: z.int(),
  notes: z.array(z.string()),
  vehicle: VehicleSchema.nullable(),
  vehicleStep: z.enum(['select', 'describe', 'complete']),
  schedule: ScheduleSchema,
  /** The caller wants this booking in addition to one for the same service and vehicle. */
  isDuplicateAllowed: z.boolean(),
  /** The caller said "also", so the work may belong on an appointment that they already have. */
  isAddition: z.boolean(),
  isReadBackDenied: z.boolean(),
});

const ChangeTaskSchema = z.object({
  type: z.enum(['reschedule', 'cancel']),
  appointmentId: IdSchema.nullable(),
  /** After "cancel both", the appointments that still need a yes or no. */
  pendingAppointmentIds: z.array(IdSchema).optional(),
  schedule: ScheduleSchema,
});

/** A request that staff must answer, for which a message or contact details are still being collected. */
const FollowUpSchema = z.object({
  reason: z.enum(ATTENTION_REASONS),
  step: z.enum(['message', 'contact', 'textOffer']),
  /** What the caller is told once staff have what they need. */
  closingPrompt: z.enum(['messageTaken', 'callbackRequested']).nullable(),
});

/** A request that was not understood, until the caller has said what it is about. */
const UnrecognizedRequestSchema = z.object({
  text: z.string(),
  /** The questions still to ask before the last one, which offers a service visit. */
  steps: z.array(z.enum(['repair', 'appointment', 'appointmentAction'])),
  /** Holds the service, vehicle or day that was found in `text`. */
  booking: BookingTaskSchema.nullable(),
});

/** Everything that a dialogue remembers. It is plain JSON, so a rehearsal can resume in any process. */
export const DialogueStateSchema = z.object({
  language: LanguageSchema,
  isLanguageConfirmed: z.boolean(),
  /** The caller's language, when the agent cannot speak it. */
  unsupportedLanguage: z.string().nullable(),
  canTranscribe: z.boolean(),
  /** Questions are read out as key menus. */
  usesKeypad: z.boolean(),

  caller: CallerSchema,
  /** The customers who share the caller's number. Empty once the caller is identified. */
  candidateCustomers: z.array(z.object({ id: IdSchema, name: z.string() })),
  isIdentificationSkipped: z.boolean(),
  nameStep: z.enum(['missing', 'onFile', 'collected', 'skipped']),
  phone: z.string().nullable(),
  phoneStep: z.enum(['collect', 'confirm', 'complete']),
  /** The part of a phone number entered so far. */
  phoneDigits: z.string(),

  task: z.union([BookingTaskSchema, ChangeTaskSchema]).nullable(),
  /** Questions about the caller's records that are not answered yet. */
  pendingLookups: z.array(z.enum(['askRepairStatus', 'askAppointment'])),
  followUp: FollowUpSchema.nullable(),
  unrecognizedRequest: UnrecognizedRequestSchema.nullable(),
  /** Selects "Anything else?" over "How can I help?". */
  hasCompletedRequest: z.boolean(),
  /** What the next words may continue: the message just taken, or the hours just given ("and tomorrow?"). */
  openTopic: z.enum(['message', 'hours']).nullable(),
  hasRungStaff: z.boolean(),
  /** How far the call has gone in ruling out an emergency. Each step happens once. */
  safetyStep: z.enum(['none', 'advised', 'asked']),
  /** The words that may describe an emergency, until the caller's reply rules that out. */
  safetyConcern: z.string().nullable(),
  failureCount: z.int(),
  silenceCount: z.int(),
  /** Silence timeouts still to be ignored because the caller asked for time. */
  holdSilenceCount: z.int(),
  /** What the last response stated before its question, for "say that again". */
  lastStatements: z.array(z.object({ text: z.string(), language: z.string(), isFixed: z.boolean() })),

  summarySentences: z.array(z.object({ key: z.string(), text: z.string() })),
  attentionReason: z.enum(ATTENTION_REASONS).nullable(),
  appointmentId: IdSchema.nullable(),
});

export type DialogueState = z.infer<typeof DialogueStateSchema>;
export type SummarySentence = DialogueState['summarySentences'][number];
export type Slot = z.infer<typeof SlotSchema>;
export type Caller = z.infer<typeof CallerSchema>;
export type CallerVehicle = z.infer<typeof VehicleSchema>;
export type CallerAppointment = z.infer<typeof AppointmentSchema>;
export type SlotFilter = z.infer<typeof SlotFilterSchema>;
export type Schedule = z.infer<typeof ScheduleSchema>;
export type BookingTask = z.infer<typeof BookingTaskSchema>;
export type ChangeTask = z.infer<typeof ChangeTaskSchema>;
export type UnrecognizedRequest = z.infer<typeof UnrecognizedRequestSchema>;
export type FollowUp = z.infer<typeof FollowUpSchema>;

type CallDetails = Pick<
  DialogueState,
  'language' | 'canTranscribe' | 'caller' | 'candidateCustomers' | 'phone'
>;

export function createDialogueState(details: CallDetails): DialogueState {
  return {
    ...details,
    isLanguageConfirmed: false,
    unsupportedLanguage: null,
    usesKeypad: !details.canTranscribe,
    isIdentificationSkipped: false,
    nameStep: details.caller.name ? 'onFile' : 'missing',
    phoneStep: details.phone ? 'complete' : 'collect',
    phoneDigits: '',
    task: null,
    pendingLookups: [],
    followUp: null,
    unrecognizedRequest: null,
    hasCompletedRequest: false,
    openTopic: null,
    hasRungStaff: false,
    safetyStep: 'none',
    safetyConcern: null,
    failureCount: 0,
    silenceCount: 0,
    holdSilenceCount: 0,
    lastStatements: [],
    summarySentences: [],
    attentionReason: null,
    appointmentId: null,
  };
}

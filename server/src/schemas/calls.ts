import { z } from 'zod';
import { AppointmentSchema } from './appointments.ts';
import { allowNull, createPageSchema, DIRECTIONS, IdSchema, InstantSchema, VersionSchema } from './common.ts';

const MAX_SDP_LENGTH = 20_000;

export const CALL_HANDLERS = ['staff', 'ai', 'missed'] as const;
export const AI_REASONS = ['afterHours', 'overflow', 'sentToAi'] as const;
export const STAFF_LEG_TYPES = ['app', 'mobile', 'desk'] as const;
export const SPEAKERS = ['customer', 'ai'] as const;

export const CALL_STATUSES = [
  /** An incoming call rings for staff. */
  'ringing',
  /** An incoming call is being routed, or joined to the staff member who answered or took over. */
  'connecting',
  'withAi',
  /** A callback rings the staff mobile or waits for its key press. */
  'ringingStaff',
  'dialingCustomer',
  'connected',
  'ended',
] as const;

export const CALL_END_REASONS = [
  'completed',
  /** Nobody took an incoming call. */
  'missed',
  /** The caller hung up before anybody answered. */
  'abandoned',
  /** The staff member ended a callback before the customer answered. */
  'cancelled',
  /** The staff mobile was not answered, or 1 was not pressed. */
  'staffNoAnswer',
  'busy',
  'noAnswer',
  'refused',
  /** The call could not be set up. */
  'failed',
  /** A party of a connected call disappeared. */
  'dropped',
  /** The server stopped during the call. */
  'interrupted',
] as const;

const CallEndReasonSchema = z.enum(CALL_END_REASONS).meta({ id: 'CallEndReason' });

const TranscriptTurnSchema = z
  .object({
    speaker: z.enum(SPEAKERS),
    text: z.string(),
    language: z.string(),
    offsetSec: z.int32().describe('Since `answeredAt`.'),
  })
  .meta({ id: 'TranscriptTurn' });

const BookingProgressSchema = z
  .object({ service: z.string().nullable(), vehicle: z.string().nullable(), time: InstantSchema.nullable() })
  .meta({ id: 'BookingProgress' });

export const CallSchema = z
  .object({
    id: IdSchema,
    version: VersionSchema,
    messageId: IdSchema,
    conversationId: IdSchema,
    direction: z.enum(DIRECTIONS),
    status: z.enum(CALL_STATUSES).meta({ id: 'CallStatus' }),
    endReason: allowNull(CallEndReasonSchema),
    handledBy: z
      .enum(CALL_HANDLERS)
      .nullable()
      .describe('Null until an incoming call is answered or missed.'),
    startedAt: InstantSchema,
    answeredAt: InstantSchema.nullable(),
    durationSec: z.int32().describe('From `answeredAt` to the end; 0 until the call has ended.'),
    ringingUserIds: z.array(IdSchema).describe('The staff members whose app rings now.'),
    aiAnswersAt: InstantSchema.nullable().describe('While ringing; null when the AI is off.'),
    staffId: IdSchema.nullable(),
    staffName: z.string().nullable(),
    staffLeg: z.enum(STAFF_LEG_TYPES).nullable(),
    isMuted: z.boolean(),
    aiReason: z.enum(AI_REASONS).nullable().describe('Why the AI answered. It stays set after a takeover.'),
    language: z.string().nullable(),
    summary: z.string().nullable(),
    transcript: z.string().nullable().describe('`turns` as plain text, one line each.'),
    turns: z.array(TranscriptTurnSchema),
    progress: allowNull(BookingProgressSchema).describe(
      'What the AI has collected; null once the call has ended.',
    ),
    appointments: z.array(AppointmentSchema).describe('What the AI booked in this call.'),
  })
  .meta({ id: 'Call' });

export const CallPageSchema = createPageSchema(CallSchema).meta({ id: 'CallPage' });
export const CallbackInputSchema = z.object({ conversationId: IdSchema }).meta({ id: 'CallbackInput' });
export const MuteInputSchema = z.object({ isMuted: z.boolean() }).meta({ id: 'MuteInput' });

export const AppAudioOfferSchema = z
  .object({
    sdpOffer: z.string().max(MAX_SDP_LENGTH).describe('One audio section. It needs no ICE candidates.'),
  })
  .meta({ id: 'AppAudioOffer' });

export const AppAudioAnswerSchema = z
  .object({ call: CallSchema, sdpAnswer: z.string() })
  .meta({ id: 'AppAudioAnswer' });

export type Call = z.infer<typeof CallSchema>;
export type CallEndReason = z.infer<typeof CallEndReasonSchema>;
export type AiReason = (typeof AI_REASONS)[number];
export type TranscriptTurn = z.infer<typeof TranscriptTurnSchema>;
export type BookingProgress = z.infer<typeof BookingProgressSchema>;
export type AppAudioAnswer = z.infer<typeof AppAudioAnswerSchema>;

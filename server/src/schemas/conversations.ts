import { z } from 'zod';
import { allowNull, DIRECTIONS, IdSchema, InstantSchema, PhoneInputSchema, VersionSchema } from './common.ts';
import { AuthorTypeSchema, MessageKindSchema } from './messages.ts';

export const CHANNELS = ['call', 'sms', 'email', 'webchat'] as const;
export const CONVERSATION_STATUSES = ['open', 'waiting', 'closed'] as const;

export const ChannelSchema = z.enum(CHANNELS).meta({ id: 'Channel' });
export const ConversationStatusSchema = z.enum(CONVERSATION_STATUSES).meta({ id: 'ConversationStatus' });
const ReplyKindSchema = z.enum(['text', 'email', 'chat']).meta({ id: 'ReplyKind' });

const MessagePreviewSchema = z
  .object({
    kind: MessageKindSchema,
    direction: z.enum(DIRECTIONS),
    snippet: z.string(),
    authorType: AuthorTypeSchema,
    authorId: IdSchema.nullable(),
    mediaCount: z.int32(),
    hasFailed: z.boolean(),
    isMissedCall: z.boolean(),
  })
  .meta({ id: 'MessagePreview' });

const CustomerSummarySchema = z
  .object({
    name: z.string().nullable(),
    phone: z.string().nullable().describe("The customer's first number."),
    isDeleted: z.boolean(),
    vehicle: z
      .object({
        year: z.int32().nullable(),
        make: z.string(),
        model: z.string(),
        mileage: z.int32().nullable(),
      })
      .nullable()
      .describe('The vehicle of the open repair order, else the one added last.'),
    openRepairOrder: z
      .object({ roNumber: z.string(), totalCents: z.int32(), description: z.string().nullable() })
      .nullable(),
    bookedUntil: InstantSchema.nullable().describe('The end of the last booked or confirmed appointment.'),
  })
  .meta({ id: 'CustomerSummary' });

export const ConversationSchema = z
  .object({
    id: IdSchema,
    version: VersionSchema,
    customerId: IdSchema,
    customer: CustomerSummarySchema,
    channel: ChannelSchema,
    status: ConversationStatusSchema,
    assigneeId: IdSchema.nullable(),
    needsAttention: z.boolean(),
    aiHandled: z.boolean(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
    subject: z.string().nullable(),
    replyKind: allowNull(ReplyKindSchema).describe('How a reply is sent; null when there is no address.'),
    isOptedOut: z.boolean().describe('Whether `phone` has opted out of texts.'),
    messageCount: z.int32(),
    lastMessage: allowNull(MessagePreviewSchema).describe(
      'The newest message apart from notes, system entries and automatic messages.',
    ),
    lastActivityAt: InstantSchema,
    unreadBy: z.array(IdSchema),
    unreadCount: z.int32().describe('For the signed-in staff member.'),
  })
  .meta({ id: 'Conversation' });

export const ConversationChangesSchema = z
  .object({ status: ConversationStatusSchema, assigneeId: IdSchema.nullable(), needsAttention: z.boolean() })
  .partial()
  .meta({ id: 'ConversationChanges' });

export const ConversationInputSchema = z
  .object({ customerId: IdSchema, phone: PhoneInputSchema })
  .partial()
  .meta({
    id: 'ConversationInput',
    description: 'With `customerId`, `phone` defaults to the first number of that customer.',
  });

export const ReadPositionSchema = z
  .object({ sequence: z.int32().min(0).describe('The newest message that has been on screen.') })
  .meta({ id: 'ReadPosition' });

export type Channel = z.infer<typeof ChannelSchema>;
export type ReplyKind = z.infer<typeof ReplyKindSchema>;
export type MessagePreview = z.infer<typeof MessagePreviewSchema>;
export type CustomerSummary = z.infer<typeof CustomerSummarySchema>;
export type Conversation = z.infer<typeof ConversationSchema>;
export type ConversationChanges = z.infer<typeof ConversationChangesSchema>;
export type ConversationInput = z.infer<typeof ConversationInputSchema>;

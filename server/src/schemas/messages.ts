import { z } from 'zod';
import { CallSchema } from './calls.ts';
import { allowNull, createPageSchema, DIRECTIONS, IdSchema, InstantSchema, VersionSchema } from './common.ts';
import { EmailDetailsSchema, FailureReasonSchema } from './delivery.ts';
import { MediaFileSchema } from './media.ts';

export const MESSAGE_KINDS = ['text', 'email', 'chat', 'call', 'system', 'note'] as const;
export const AUTHOR_TYPES = ['customer', 'staff', 'ai', 'system'] as const;
export const SEND_STATES = ['queued', 'sent', 'delivered', 'failed'] as const;
export const MAX_TEXT_LENGTH = 1600;
const MAX_BODY_LENGTH = 10_000;
const MAX_PHOTO_COUNT = 5;

export const MessageKindSchema = z.enum(MESSAGE_KINDS).meta({ id: 'MessageKind' });
export const AuthorTypeSchema = z.enum(AUTHOR_TYPES).meta({ id: 'AuthorType' });

const SystemEntrySchema = z
  .object({
    type: z.enum(['assigned', 'unassigned', 'closed', 'reopened', 'optedOut', 'optedIn', 'missedCall']),
    assigneeId: IdSchema.optional(),
    assigneeName: z.string().optional(),
  })
  .meta({ id: 'SystemEntry', description: 'What a `system` message records. Its author is who did it.' });

export const MessageSchema = z
  .object({
    id: IdSchema,
    version: VersionSchema,
    conversationId: IdSchema,
    sequence: z.int32().describe('1, 2, 3... within the conversation, without gaps.'),
    clientMessageId: z.string().nullable(),
    direction: z.enum(DIRECTIONS),
    kind: MessageKindSchema,
    body: z.string(),
    photoUrls: z.array(z.string()),
    attachments: z.array(MediaFileSchema).describe('The files that are not photos.'),
    authorType: AuthorTypeSchema,
    authorId: IdSchema.nullable(),
    authorName: z.string().nullable(),
    sendState: z.enum(SEND_STATES).meta({ id: 'SendState' }),
    attempts: z.int32(),
    failureReason: allowNull(FailureReasonSchema),
    call: allowNull(CallSchema),
    emailDetails: allowNull(EmailDetailsSchema),
    systemEntry: allowNull(SystemEntrySchema),
    createdAt: InstantSchema,
  })
  .meta({ id: 'Message' });

export const MessageQuerySchema = z.object({
  cursor: z.coerce.number().int().min(1).optional().describe('Returns the messages before this sequence.'),
  after: z.coerce.number().int().min(0).optional().describe('Returns the messages after this sequence.'),
  around: IdSchema.optional().describe('Centers the page on this message.'),
  limit: z.coerce.number().int().min(1).max(100).default(40),
});

export const MessagePageSchema = createPageSchema(MessageSchema).meta({
  id: 'MessagePage',
  description: 'Newest first. `nextCursor` leads to older messages.',
});

export const MessageInputSchema = z
  .object({
    clientMessageId: z.string().min(1).max(64).describe('Repeating it returns the first message.'),
    body: z.string().trim().max(MAX_BODY_LENGTH, 'A message can have up to 10,000 characters.').default(''),
    mediaIds: z.array(IdSchema).max(MAX_PHOTO_COUNT, 'A message can have up to 5 photos.').default([]),
    isNote: z.boolean().default(false).describe('A team note is never sent to the customer.'),
  })
  .refine((input) => input.body !== '' || input.mediaIds.length > 0, {
    path: ['body'],
    message: 'Write a message or add a photo.',
  })
  .meta({ id: 'MessageInput' });

export type SystemEntry = z.infer<typeof SystemEntrySchema>;
export type Message = z.infer<typeof MessageSchema>;
export type MessageQuery = z.infer<typeof MessageQuerySchema>;
export type MessageInput = z.infer<typeof MessageInputSchema>;

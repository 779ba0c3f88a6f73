import { z } from 'zod';
import { InstantSchema, PhoneInputSchema } from './common.ts';
import { MAX_TEXT_LENGTH } from './messages.ts';

export const MAX_VISITOR_NAME_LENGTH = 80;

export const ChatProfileSchema = z
  .object({
    dealershipName: z.string(),
    dealershipNumber: z.string(),
    isOpen: z.boolean(),
    nextOpenAt: InstantSchema.nullable().describe('Null while open, or when no opening is scheduled.'),
    canText: z.boolean().describe('Whether the widget offers "Text me".'),
  })
  .meta({ id: 'ChatProfile' });

export const ChatMessageInputSchema = z
  .object({
    clientMessageId: z
      .string()
      .regex(/^[\w-]{1,48}$/)
      .describe('Repeating it stores nothing new.'),
    body: z.string().trim().min(1).max(MAX_TEXT_LENGTH),
  })
  .meta({ id: 'ChatMessageInput' });

export const ChatInputSchema = z
  .object({
    name: z.string().trim().min(1).max(MAX_VISITOR_NAME_LENGTH),
    phone: PhoneInputSchema.optional().describe('With a number, the visitor is answered by text only.'),
    language: z.enum(['en', 'es', 'fr']).default('en'),
    message: ChatMessageInputSchema,
  })
  .meta({ id: 'ChatInput' });

export const ChatMessageQuerySchema = z.object({
  after: z.coerce.number().int().min(0).max(1_000_000).default(0).describe('The last `sequence` received.'),
});

const ChatMessageSchema = z
  .object({
    sequence: z.int32(),
    clientMessageId: z.string().nullable(),
    isFromVisitor: z.boolean(),
    authorName: z.string().nullable().describe("A staff member's first name."),
    body: z.string(),
    createdAt: InstantSchema,
  })
  .meta({ id: 'ChatMessage' });

export const ChatMessageListSchema = z
  .object({ items: z.array(ChatMessageSchema) })
  .meta({ id: 'ChatMessageList' });

export type ChatProfile = z.infer<typeof ChatProfileSchema>;
export type ChatMessageInput = z.infer<typeof ChatMessageInputSchema>;
export type ChatInput = z.infer<typeof ChatInputSchema>;
export type ChatMessage = z.infer<typeof ChatMessageSchema>;
export type ChatMessageList = z.infer<typeof ChatMessageListSchema>;

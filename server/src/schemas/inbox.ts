import { z } from 'zod';
import { createPageSchema, QueryFlagSchema } from './common.ts';
import { ChannelSchema, ConversationSchema, ConversationStatusSchema } from './conversations.ts';

const CommaSeparatedListSchema = z.string().transform((list) => list.split(','));

export const InboxQuerySchema = z.object({
  channel: CommaSeparatedListSchema.pipe(z.array(ChannelSchema)).optional(),
  status: CommaSeparatedListSchema.pipe(z.array(ConversationStatusSchema)).optional(),
  mine: QueryFlagSchema.optional(),
  attention: QueryFlagSchema.optional(),
  ai: QueryFlagSchema.optional(),
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number().int().min(1).max(100).default(30),
});

export const InboxPageSchema = createPageSchema(ConversationSchema).meta({ id: 'InboxPage' });

export const InboxCountsSchema = z
  .object({ unread: z.int32(), needsAttention: z.int32() })
  .meta({ id: 'InboxCounts' });

export type InboxQuery = z.infer<typeof InboxQuerySchema>;
export type InboxCounts = z.infer<typeof InboxCountsSchema>;

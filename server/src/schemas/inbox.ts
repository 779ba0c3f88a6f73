import { z } from 'zod';
import { allowNull, createPageSchema, QueryFlagSchema } from './common.ts';
import { ChannelSchema, ConversationSchema, ConversationStatusSchema } from './conversations.ts';
import { SearchMatchSchema, SearchTextSchema } from './search.ts';

const CommaSeparatedListSchema = z.string().transform((list) => list.split(','));

export const InboxQuerySchema = z.object({
  query: SearchTextSchema,
  channel: CommaSeparatedListSchema.pipe(z.array(ChannelSchema)).optional(),
  status: CommaSeparatedListSchema.pipe(z.array(ConversationStatusSchema)).optional(),
  mine: QueryFlagSchema.optional(),
  attention: QueryFlagSchema.optional(),
  ai: QueryFlagSchema.optional(),
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number().int().min(1).max(100).default(30),
});

const InboxItemSchema = z
  .object({
    ...ConversationSchema.shape,
    match: allowNull(SearchMatchSchema).describe('Why `query` found the conversation.'),
  })
  .meta({ id: 'InboxItem' });

export const InboxPageSchema = createPageSchema(InboxItemSchema).meta({ id: 'InboxPage' });

export const InboxCountsSchema = z
  .object({ unread: z.int32(), needsAttention: z.int32() })
  .meta({ id: 'InboxCounts' });

export type InboxQuery = z.infer<typeof InboxQuerySchema>;
export type InboxItem = z.infer<typeof InboxItemSchema>;
export type InboxCounts = z.infer<typeof InboxCountsSchema>;

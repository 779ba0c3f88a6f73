import { z } from 'zod';
import { DateSchema, IdSchema, InstantSchema } from './common.ts';
import { InboxQuerySchema } from './inbox.ts';

const CallCountsSchema = z
  .object({ staff: z.int32(), ai: z.int32(), missed: z.int32() })
  .meta({ id: 'CallCounts' });

const InsightFigureSchema = z
  .enum(['calls', 'staffCalls', 'aiCalls', 'missedCalls', 'firstReplies', 'replies', 'waiting'])
  .meta({ id: 'InsightFigure' });

export const InsightsQuerySchema = z.object({
  days: z.coerce
    .number()
    .int()
    .min(1)
    .max(30)
    .default(7)
    .describe("The period ends today, in the dealership's time zone."),
});

export const InsightsSchema = z
  .object({
    from: DateSchema,
    to: DateSchema,
    calls: CallCountsSchema,
    callsByDay: z.array(
      z.object({ date: DateSchema, ...CallCountsSchema.shape }).meta({ id: 'DailyCallCounts' }),
    ),
    aiBookedCount: z.int32(),
    medianFirstReplySec: z.int32().nullable(),
    waiting: z.object({ count: z.int32(), longestSince: InstantSchema.nullable() }),
    staffReplies: z
      .array(
        z
          .object({
            id: IdSchema,
            name: z.string(),
            replyCount: z.int32(),
            medianFirstReplySec: z.int32().nullable(),
          })
          .meta({ id: 'StaffReplies' }),
      )
      .nullable()
      .describe('Most replies first. Null for an advisor.'),
  })
  .meta({ id: 'Insights' });

export const InsightConversationQuerySchema = InboxQuerySchema.pick({ cursor: true, limit: true }).extend({
  figure: InsightFigureSchema,
  from: DateSchema,
  to: DateSchema,
  staffId: IdSchema.optional().describe('Narrows `replies` to one author. Managers only.'),
});

export type CallCounts = z.infer<typeof CallCountsSchema>;
export type Insights = z.infer<typeof InsightsSchema>;
export type InsightConversationQuery = z.infer<typeof InsightConversationQuerySchema>;

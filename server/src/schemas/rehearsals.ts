import { z } from 'zod';
import { InstantSchema } from './common.ts';

export const RehearsalTurnInputSchema = z
  .object({
    state: z.string().describe('From the previous response.'),
    text: z.string().trim().min(1).max(500),
  })
  .meta({ id: 'RehearsalTurnInput' });

export const RehearsalResponseSchema = z
  .object({
    state: z
      .string()
      .nullable()
      .describe('Opaque; send it with the next turn. Null once the call has ended.'),
    replies: z.array(z.object({ text: z.string(), language: z.string() })),
    progress: z.object({
      service: z.string().nullable(),
      vehicle: z.string().nullable(),
      time: InstantSchema.nullable(),
    }),
    summary: z.string().describe('What staff would read if the call ended now.'),
    needsAttention: z.boolean(),
  })
  .meta({ id: 'RehearsalResponse' });

export type RehearsalTurnInput = z.infer<typeof RehearsalTurnInputSchema>;
export type RehearsalResponse = z.infer<typeof RehearsalResponseSchema>;

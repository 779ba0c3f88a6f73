import { z } from 'zod';
import { DIRECTIONS, IdSchema, InstantSchema, VersionSchema } from './common.ts';

export const CallSchema = z
  .object({
    id: IdSchema,
    version: VersionSchema,
    messageId: IdSchema,
    conversationId: IdSchema,
    direction: z.enum(DIRECTIONS),
    handledBy: z.enum(['staff', 'ai', 'missed']).nullable(),
    startedAt: InstantSchema,
    durationSec: z.int32(),
    language: z.string().nullable(),
    summary: z.string().nullable(),
  })
  .meta({ id: 'Call' });

export type Call = z.infer<typeof CallSchema>;

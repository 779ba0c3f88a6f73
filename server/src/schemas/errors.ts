import { z } from 'zod';
import { InstantSchema } from './common.ts';

const ErrorDetailsSchema = z.object({
  fields: z
    .record(z.string(), z.string())
    .optional()
    .describe('A message per invalid field, by dotted path.'),
  retryAfterSec: z.int32().optional(),
  nextOpenStart: InstantSchema.optional().describe('With `slot_full`: the start of the next open slot.'),
});

export const ErrorResponseSchema = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      requestId: z.string(),
      details: ErrorDetailsSchema,
    }),
  })
  .meta({ id: 'ErrorResponse' });

export type ErrorDetails = z.infer<typeof ErrorDetailsSchema>;
export type ErrorResponse = z.infer<typeof ErrorResponseSchema>;

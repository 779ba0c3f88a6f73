import { z } from 'zod';
import { IdSchema, VersionSchema } from './common.ts';
import { MAX_TEXT_LENGTH } from './messages.ts';

export const SavedReplyInputSchema = z
  .object({
    title: z.string().trim().min(1, 'Enter a title.').max(60),
    body: z
      .string()
      .trim()
      .min(1, 'Write the reply.')
      .max(MAX_TEXT_LENGTH)
      .describe('The app fills in {customer}, {vehicle}, {staff} and {dealership}.'),
  })
  .meta({ id: 'SavedReplyInput' });

export const SavedReplyUpdateSchema = z
  .object({ ...SavedReplyInputSchema.shape, version: VersionSchema })
  .meta({ id: 'SavedReplyUpdate' });

export const SavedReplySchema = z
  .object({ id: IdSchema, ...SavedReplyUpdateSchema.shape })
  .meta({ id: 'SavedReply' });

export type SavedReplyInput = z.infer<typeof SavedReplyInputSchema>;
export type SavedReplyUpdate = z.infer<typeof SavedReplyUpdateSchema>;
export type SavedReply = z.infer<typeof SavedReplySchema>;

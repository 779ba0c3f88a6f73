import { z } from 'zod';
import { IdSchema } from './common.ts';

export const MediaFileSchema = z
  .object({
    id: IdSchema,
    url: z.string().describe('A path on this server. It needs the bearer token.'),
    contentType: z.string(),
    fileName: z.string(),
    sizeBytes: z.int32(),
  })
  .meta({ id: 'MediaFile' });

export type MediaFile = z.infer<typeof MediaFileSchema>;

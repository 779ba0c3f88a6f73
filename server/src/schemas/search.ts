import { z } from 'zod';
import { createPageSchema, IdSchema } from './common.ts';

export const SearchTextSchema = z.string().trim().max(200).optional();

const SearchFieldSchema = z
  .enum([
    'name',
    'similarName',
    'phone',
    'email',
    'vin',
    'repairOrder',
    'vehicle',
    'subject',
    'message',
    'note',
    'call',
  ])
  .meta({ id: 'SearchField' });

const TextRangeSchema = z
  .object({ start: z.int32(), end: z.int32() })
  .meta({ id: 'TextRange', description: 'UTF-16 offsets; `end` is exclusive.' });

export const SearchMatchSchema = z
  .object({
    field: SearchFieldSchema,
    excerpt: z.string(),
    highlights: z.array(TextRangeSchema).describe('Ranges of `excerpt`, ascending and disjoint.'),
    detail: z.string().nullable().describe("A VIN's vehicle, or a repair order's first line."),
    messageId: IdSchema.nullable(),
  })
  .meta({ id: 'SearchMatch' });

export const CustomerQuerySchema = z.object({ query: SearchTextSchema });

const CustomerSearchResultSchema = z
  .object({
    id: IdSchema,
    name: z.string().nullable(),
    phones: z.array(z.string()),
    emails: z.array(z.string()),
  })
  .meta({ id: 'CustomerSearchResult' });

export const CustomerSearchPageSchema = createPageSchema(CustomerSearchResultSchema).meta({
  id: 'CustomerSearchPage',
});

export type SearchField = z.infer<typeof SearchFieldSchema>;
export type TextRange = z.infer<typeof TextRangeSchema>;
export type SearchMatch = z.infer<typeof SearchMatchSchema>;
export type CustomerSearchResult = z.infer<typeof CustomerSearchResultSchema>;

import { z } from 'zod';
import { normalizePhoneNumber } from '../utils/phoneNumbers.ts';

export const DIRECTIONS = ['in', 'out'] as const;

export const IdSchema = z.uuid();
export const IdParamsSchema = z.object({ id: IdSchema });
export const InstantSchema = z.iso.datetime({ offset: true });
export const DateSchema = z.iso.date();
export const TimeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time as HH:mm.');
export const VersionSchema = z.int32().min(1);

/** Accepts a number as people type it and outputs E.164. */
export const PhoneInputSchema = z
  .string()
  .max(40)
  .transform(normalizePhoneNumber)
  .pipe(z.string('Enter a phone number with its area code.'));

export const EmailInputSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter a valid email address.'));

/** A query parameter that is "true" or "false"; "1" and "0" are accepted too. */
export const QueryFlagSchema = z
  .enum(['true', 'false', '1', '0'])
  .transform((flag) => flag === 'true' || flag === '1');

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** For named schemas: `.nullable()` would make the shared OpenAPI component itself nullable. */
export function allowNull<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodUnion<readonly [Schema, z.ZodNull]> {
  return z.union([schema, z.null()]);
}

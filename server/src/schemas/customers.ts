import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { DateSchema, EmailInputSchema, IdSchema, InstantSchema, PhoneInputSchema } from './common.ts';
import { VehicleSchema } from './vehicles.ts';

export const MAX_CONTACT_COUNT = 10;

export const CustomerSchema = z
  .object({
    id: IdSchema,
    dealershipId: IdSchema,
    name: z.string().nullable(),
    phones: z.array(z.string()),
    emails: z.array(z.string()),
    preferredLanguage: z.string().nullable(),
    vehicles: z.array(VehicleSchema).describe('The one added last comes first.'),
    firstRepairOrderDate: DateSchema.nullable(),
    createdAt: InstantSchema,
    updatedAt: InstantSchema,
  })
  .meta({ id: 'Customer' });

export const CustomerInputSchema = z
  .object({
    name: z
      .string()
      .trim()
      .max(120, 'A name can have up to 120 characters.')
      .nullable()
      .transform((name) => name || null),
    phones: z.array(PhoneInputSchema).max(MAX_CONTACT_COUNT).overwrite(uniq),
    emails: z.array(EmailInputSchema).max(MAX_CONTACT_COUNT).overwrite(uniq),
    preferredLanguage: z
      .string()
      .regex(/^[a-z]{2,3}(-[A-Za-z0-9]{2,8}){0,3}$/, 'Enter a BCP 47 language tag, such as es or fr-CA.')
      .nullable(),
  })
  .partial()
  .meta({ id: 'CustomerInput' });

export type Customer = z.infer<typeof CustomerSchema>;
export type CustomerInput = z.infer<typeof CustomerInputSchema>;

import { z } from 'zod';
import { IdSchema } from './common.ts';

const VIN_LENGTH = 17;
const YEAR_MESSAGE = 'Enter a four-digit model year.';
const MILEAGE_MESSAGE = 'Mileage is a whole number from 0 to 2,000,000.';

/** Accepts a VIN as people paste it: in any case, with spaces or dashes. */
const VinInputSchema = z
  .string()
  .max(60)
  .transform((input) => input.replace(/[\s-]/g, '').toUpperCase())
  .pipe(
    z
      .string()
      .regex(/^[^O]*$/, 'A VIN has no letter O. Use the digit 0.')
      .regex(/^[^I]*$/, 'A VIN has no letter I. Use the digit 1.')
      .regex(/^[^Q]*$/, 'A VIN has no letter Q. Use the digit 0 or 9.')
      .regex(/^[A-Z0-9]*$/, 'A VIN has only letters and digits.')
      .length(VIN_LENGTH, `A VIN has ${VIN_LENGTH} characters.`),
  );

export const VehicleSchema = z
  .object({
    id: IdSchema,
    customerId: IdSchema,
    vin: z.string().nullable(),
    year: z.int32().nullable(),
    make: z.string(),
    model: z.string(),
    mileage: z.int32().nullable(),
  })
  .meta({ id: 'Vehicle' });

export const VehicleInputSchema = z
  .object({
    vin: VinInputSchema.nullable(),
    year: z.int32(YEAR_MESSAGE).min(1900, YEAR_MESSAGE).max(2100, YEAR_MESSAGE).nullable(),
    make: z.string().trim().max(60),
    model: z.string().trim().max(60),
    mileage: z.int32(MILEAGE_MESSAGE).min(0, MILEAGE_MESSAGE).max(2_000_000, MILEAGE_MESSAGE).nullable(),
  })
  .partial()
  .meta({ id: 'VehicleInput', description: 'A vehicle needs at least one of `vin`, `make` and `model`.' });

export type VehicleInput = z.infer<typeof VehicleInputSchema>;

import { z } from 'zod';
import type { Vehicle } from '../../api/generated';
import { zVehicleInput } from '../../api/generated/zod.gen';
import { i18n } from '../../i18n';

const VIN_LENGTH = 17;

/** Names the first rule that `vin` breaks. An empty VIN is allowed. */
function findVinError(vin: string): string | undefined {
  if (vin.includes('O')) return i18n.t('customers:validation.vinLetterO');
  if (vin.includes('I')) return i18n.t('customers:validation.vinLetterI');
  if (vin.includes('Q')) return i18n.t('customers:validation.vinLetterQ');
  if (/[^A-Z0-9]/.test(vin)) return i18n.t('customers:validation.vinCharacters');
  if (vin !== '' && vin.length !== VIN_LENGTH)
    return i18n.t('customers:validation.vinLength', { length: vin.length });
  return undefined;
}

/** Reads "38410", "38,410", "38.410" and "38 410 mi" alike. Other text gives NaN. */
function parseMileage(text: string): number | null {
  const digits = text.replace(/[,.\s](?=\d{3}(?!\d))/g, '').replace(/\s*mi(les|llas)?\.?$/i, '');
  if (text === '') return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** Checks a value against the API's generated schema, with a message in the app's language. */
function checkApiRule(field: 'year' | 'make' | 'model' | 'mileage'): z.core.$ZodCheck<unknown> {
  return z.refine((value) => zVehicleInput.shape[field].safeParse(value).success, {
    error: () => i18n.t(`customers:validation.${field}`),
  });
}

export const VehicleFormSchema = z
  .object({
    vin: z
      .string()
      .transform((text) => text.replace(/[\s-]/g, '').toUpperCase())
      .superRefine((vin, context) => {
        const message = findVinError(vin);
        if (message) context.addIssue({ code: 'custom', message });
      })
      .transform((vin) => vin || null),
    year: z
      .string()
      .trim()
      .transform((text) => (text === '' ? null : Number(text)))
      .check(checkApiRule('year')),
    make: z.string().trim().check(checkApiRule('make')),
    model: z.string().trim().check(checkApiRule('model')),
    mileage: z.string().trim().transform(parseMileage).check(checkApiRule('mileage')),
  })
  .refine(({ vin, make, model }) => vin || make || model, {
    path: ['make'],
    error: () => i18n.t('customers:errors.vehicle_empty'),
  });

export function getVehicleFormValues(vehicle: Vehicle | undefined): z.input<typeof VehicleFormSchema> {
  return {
    vin: vehicle?.vin ?? '',
    year: vehicle?.year?.toString() ?? '',
    make: vehicle?.make ?? '',
    model: vehicle?.model ?? '',
    mileage: vehicle?.mileage?.toLocaleString('en-US') ?? '',
  };
}

import { z } from 'zod';
import { DateSchema, IdSchema, TimeOfDaySchema, VersionSchema } from './common.ts';

const BusinessHoursSchema = z
  .object({
    weekday: z.int32().min(0).max(6).describe('0 is Sunday.'),
    open: TimeOfDaySchema,
    close: TimeOfDaySchema,
  })
  .meta({ id: 'BusinessHours' });

const HolidaySchema = z
  .object({ date: DateSchema, name: z.string().trim().min(1).max(60) })
  .meta({ id: 'Holiday' });

const ServiceTypeSchema = z
  .object({ id: IdSchema, name: z.string(), durationMin: z.int32() })
  .meta({ id: 'ServiceType' });

export const DealershipSchema = z
  .object({
    id: IdSchema,
    version: VersionSchema,
    name: z.string(),
    timezone: z.string(),
    language: z.string(),
    dealershipNumber: z.string(),
    deskNumber: z.string().nullable(),
    businessHours: z.array(BusinessHoursSchema),
    holidays: z.array(HolidaySchema),
    overflowRingSec: z.int32().min(10).max(60),
    aiEnabled: z.boolean(),
    aiGreeting: z.string().max(500),
    aiLanguages: z.array(z.string()),
    slotCapacity: z.int32().min(1),
    serviceTypes: z.array(ServiceTypeSchema),
  })
  .meta({ id: 'Dealership' });

export type BusinessHours = z.infer<typeof BusinessHoursSchema>;
export type Holiday = z.infer<typeof HolidaySchema>;
export type Dealership = z.infer<typeof DealershipSchema>;

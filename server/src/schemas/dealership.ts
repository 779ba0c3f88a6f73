import { Temporal } from 'temporal-polyfill';
import { z } from 'zod';
import { DateSchema, IdSchema, PhoneInputSchema, TimeOfDaySchema, VersionSchema } from './common.ts';
import { DATE_ORDERS } from './repairOrders.ts';

export const LanguageSchema = z.string().regex(/^[a-z]{2,3}$/, 'Enter a language code such as "es".');
const GreetingSchema = z.string().trim().max(500);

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
  .object({ id: IdSchema, name: z.string().trim().min(1).max(60), durationMin: z.int32().min(5).max(600) })
  .meta({ id: 'ServiceType' });

const ServiceTypeInputSchema = z.object({ ...ServiceTypeSchema.shape, id: IdSchema.optional() });

const AiQuestionTextSchema = z
  .object({ question: z.string().trim().min(1).max(200), answer: z.string().trim().min(1).max(500) })
  .meta({ id: 'AiQuestionText' });

const AiQuestionSchema = z
  .object({
    id: IdSchema,
    translations: z
      .record(LanguageSchema, AiQuestionTextSchema)
      .refine(
        (translations) => Object.keys(translations).length > 0,
        'Write the question in at least one language.',
      )
      .describe('By language code.'),
  })
  .meta({ id: 'AiQuestion' });

const settingsShape = {
  timezone: z.string(),
  deskNumber: z.string().nullable(),
  businessHours: z.array(BusinessHoursSchema).describe('A weekday that is absent is closed.'),
  holidays: z.array(HolidaySchema).max(200),
  overflowRingSec: z.int32().min(10).max(60),
  aiEnabled: z.boolean(),
  aiGreeting: GreetingSchema.describe("In the dealership's language. Empty selects the built-in greeting."),
  aiGreetingTranslations: z
    .record(LanguageSchema, GreetingSchema)
    .describe('The greeting in other languages.'),
  aiLanguages: z.array(LanguageSchema),
  aiQuestions: z.array(AiQuestionSchema).max(40),
  slotCapacity: z.int32().min(1).max(50),
  serviceTypes: z.array(ServiceTypeSchema),
  importDateOrder: z
    .enum(DATE_ORDERS)
    .nullable()
    .describe('For an imported file whose dates fit both orders.'),
};

export const DealershipSchema = z
  .object({
    id: IdSchema,
    version: VersionSchema,
    name: z.string(),
    language: z.string(),
    dealershipNumber: z.string(),
    ...settingsShape,
  })
  .meta({ id: 'Dealership' });

/** Both libraries must know the zone: `Intl` alone accepts "PST", and `Temporal` alone accepts "+05:00". */
function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    Temporal.Now.zonedDateTimeISO(timeZone);
    return true;
  } catch {
    return false;
  }
}

export const TimeZoneSchema = z.string().refine(isTimeZone, 'Enter a time zone such as America/Chicago.');

function hasUniqueKeys<Item>(getKey: (item: Item) => unknown): (items: Item[]) => boolean {
  return (items) => new Set(items.map(getKey)).size === items.length;
}

export const DealershipUpdateSchema = z
  .object({
    ...settingsShape,
    version: VersionSchema.describe('The version that the changes are based on.'),
    timezone: TimeZoneSchema,
    deskNumber: PhoneInputSchema.nullable(),
    businessHours: settingsShape.businessHours
      .refine(
        (days) => days.every(({ open, close }) => open < close),
        'Closing time must be after opening time.',
      )
      .refine(
        hasUniqueKeys(({ weekday }: BusinessHours) => weekday),
        'List each weekday once.',
      ),
    holidays: settingsShape.holidays.refine(
      hasUniqueKeys(({ date }: Holiday) => date),
      'List each date once.',
    ),
    aiLanguages: settingsShape.aiLanguages.refine(hasUniqueKeys(String), 'List each language once.'),
    aiQuestions: settingsShape.aiQuestions.refine(
      hasUniqueKeys(({ id }: AiQuestion) => id),
      'List each question once.',
    ),
    serviceTypes: z
      .array(ServiceTypeInputSchema)
      .min(1, 'Keep at least one service.')
      .max(50)
      .refine(
        hasUniqueKeys(({ name }: ServiceTypeInput) => name.toLowerCase()),
        'Give each service its own name.',
      )
      .refine(
        hasUniqueKeys(({ id, name }: ServiceTypeInput) => id ?? name),
        'List each service once.',
      )
      .describe('The whole list, in order. A service type that is absent is archived.'),
  })
  .partial()
  .meta({ id: 'DealershipUpdate' });

export const AvailableLanguagesSchema = z
  .object({ languages: z.array(LanguageSchema) })
  .meta({ id: 'AvailableLanguages' });

export type BusinessHours = z.infer<typeof BusinessHoursSchema>;
export type Holiday = z.infer<typeof HolidaySchema>;
export type ServiceType = z.infer<typeof ServiceTypeSchema>;
type ServiceTypeInput = z.infer<typeof ServiceTypeInputSchema>;
export type AiQuestion = z.infer<typeof AiQuestionSchema>;
export type Dealership = z.infer<typeof DealershipSchema>;
export type DealershipUpdate = z.infer<typeof DealershipUpdateSchema>;

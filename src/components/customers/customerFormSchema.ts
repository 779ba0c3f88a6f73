import { z } from 'zod';
import type { CustomerInput } from '../../api/generated';
import { zCustomerInput } from '../../api/generated/zod.gen';
import { i18n } from '../../i18n';
import { formatPhoneNumber, normalizePhoneNumber } from '../../utils/phoneNumbers';

const PhoneTextSchema = z
  .string()
  .trim()
  .refine((text) => text === '' || normalizePhoneNumber(text), {
    error: () => i18n.t('customers:validation.phone'),
  })
  .overwrite((text) => normalizePhoneNumber(text) ?? text);

const EmailTextSchema = z
  .string()
  .trim()
  .refine((text) => text === '' || z.email().safeParse(text).success, {
    error: () => i18n.t('customers:validation.email'),
  });

/** A field array holds objects. Blank rows are dropped. */
function createContactListSchema(zText: z.ZodString): z.ZodType<string[], { text: string }[]> {
  return z.array(z.object({ text: zText })).transform((rows) => rows.map((row) => row.text).filter(Boolean));
}

export const CustomerFormSchema = z.object({
  name: z
    .string()
    .trim()
    .refine((name) => zCustomerInput.shape.name.safeParse(name).success, {
      error: () => i18n.t('customers:validation.name'),
    }),
  phones: createContactListSchema(PhoneTextSchema),
  emails: createContactListSchema(EmailTextSchema),
  preferredLanguage: z.string().nullable(),
});

export type CustomerFormValues = z.input<typeof CustomerFormSchema>;
export type CustomerFormOutput = z.output<typeof CustomerFormSchema>;

export function getCustomerFormValues({
  name,
  phones = [],
  emails = [],
  preferredLanguage,
}: CustomerInput): CustomerFormValues {
  return {
    name: name ?? '',
    phones: createContactRows(phones.map(formatPhoneNumber)),
    emails: createContactRows(emails),
    preferredLanguage: preferredLanguage ?? null,
  };
}

/** Starts a new customer from what was typed into the customer search. */
export function parseCustomerQuery(query: string): CustomerInput {
  if (query.includes('@')) return { emails: [query] };
  return /^[\d\s()+.-]+$/.test(query) ? { phones: [query] } : { name: query };
}

function createContactRows(texts: string[]): { text: string }[] {
  return texts.length === 0 ? [{ text: '' }] : texts.map((text) => ({ text }));
}

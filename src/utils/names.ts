import type { Conversation } from '../api/generated';
import { i18n } from '../i18n';
import { formatPhoneNumber } from './phoneNumbers';

interface CustomerIdentity {
  name: string | null;
  phone?: string | null;
  email?: string | null;
}

/** The customer's name, else their phone number, else their email address. */
export function formatCustomerName({ name, phone, email }: CustomerIdentity): string {
  if (name) return name;
  if (phone) return formatPhoneNumber(phone);
  return email ?? i18n.t('formats:unknownCustomer');
}

export function formatConversationTitle({ customer, channel, phone, email }: Conversation): string {
  if (customer.isDeleted) return i18n.t('formats:deletedCustomer');
  if (channel === 'webchat' && !customer.name && !phone) return i18n.t('formats:unknownVisitor');
  return formatCustomerName({ name: customer.name, phone: phone ?? customer.phone, email });
}

export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? '';
}

import type { Conversation, Message, SearchField } from '../api/generated';
import { formatPhoneNumber } from '../utils/phoneNumbers';
import type { CustomerDetails } from './customerStore';

/** A value by which a conversation can be found. */
export interface SearchableText {
  field: SearchField;
  text: string;
  messageId: string | null;
}

/** What the phone has stored of one conversation. */
export interface CachedRecords {
  conversation: Conversation;
  customer?: CustomerDetails;
  messages?: Message[];
}

function createTexts(
  field: SearchField,
  values: (string | null | undefined)[],
  messageId: string | null = null,
): SearchableText[] {
  return values.flatMap((text) => (text ? { field, text, messageId } : []));
}

function listMessageTexts({ id, kind, body, call }: Message): SearchableText[] {
  if (kind === 'system') return [];
  if (kind === 'call') return createTexts('call', [call?.summary, call?.transcript], id);
  return createTexts(kind === 'note' ? 'note' : 'message', [body], id);
}

/** In order of relevance: the customer's details, then the messages from the newest. */
export function listSearchableTexts({
  conversation,
  customer,
  messages = [],
}: CachedRecords): SearchableText[] {
  const { name, phone, vehicle, openRepairOrder } = conversation.customer;
  const { phones = [], emails = [], vehicles = [], repairOrders = [] } = customer ?? {};

  return [
    ...createTexts('name', [name]),
    ...createTexts('phone', [conversation.phone ?? phone ?? '', ...phones].map(formatPhoneNumber)),
    ...createTexts('email', [conversation.email, ...emails]),
    ...createTexts(
      'vin',
      vehicles.map(({ vin }) => vin),
    ),
    ...createTexts(
      'repairOrder',
      [openRepairOrder, ...repairOrders].map((order) => order?.roNumber),
    ),
    ...createTexts('vehicle', [[vehicle?.year, vehicle?.make, vehicle?.model].join(' ').trim()]),
    ...createTexts('subject', [conversation.subject]),
    ...[...messages].reverse().flatMap(listMessageTexts),
    ...createTexts('message', [conversation.lastMessage?.snippet]),
  ];
}

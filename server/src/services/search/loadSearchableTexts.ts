import { and, between, desc, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';
import { compact, groupBy, mapValues, uniq } from 'es-toolkit';
import type { Queryable } from '../../db/database.ts';
import { calls } from '../../db/schema/calls.ts';
import { conversations } from '../../db/schema/conversations.ts';
import { customers, type CustomerRow } from '../../db/schema/customers.ts';
import { messages } from '../../db/schema/messages.ts';
import { formatPhoneNumber } from '../../utils/phoneNumbers.ts';
import type { SearchableText } from './searchableText.ts';
import { splitIntoPassages } from './splitIntoPassages.ts';

interface ConversationTexts {
  conversationId: string;
  dealershipId: string;
  messageCount: number;
  texts: SearchableText[];
}

/** A range of each conversation's messages, counted from its newest. */
interface TimelinePage {
  offset: number;
  limit: number;
}

const vinTexts = sql<SearchableText[]>`array(
  select json_build_object('field', 'vin', 'text', vin, 'detail', nullif(concat_ws(' ', year, model), ''))
  from vehicles where customer_id = customers.id and vin is not null
)`;

const repairOrderTexts = sql<SearchableText[]>`array(
  select json_build_object('field', 'repairOrder', 'text', ro_number, 'detail', lines -> 0 ->> 'description')
  from repair_orders where customer_id = customers.id order by opened_at desc
)`;

const vehicleTexts = sql<SearchableText[]>`array(
  select json_build_object('field', 'vehicle', 'text', concat_ws(' ', year, make, model))
  from vehicles where customer_id = customers.id
)`;

const transcriptLines = sql<
  string[]
>`array(select text from transcript_turns where call_id = calls.id order by sequence)`;

export function getContactTexts({
  name,
  phones,
  emails,
}: Pick<CustomerRow, 'name' | 'phones' | 'emails'>): SearchableText[] {
  return [
    { field: 'name', text: name ?? '' },
    ...phones.map((phone) => ({ field: 'phone' as const, text: formatPhoneNumber(phone) })),
    ...emails.map((email) => ({ field: 'email' as const, text: email })),
  ];
}

/** Loads each conversation's contact details, vehicles, repair orders and subject, in order of relevance. */
export async function loadRecordTexts(
  db: Queryable,
  conversationIds: string[],
): Promise<ConversationTexts[]> {
  const rows = await db
    .select({
      conversationId: conversations.id,
      dealershipId: conversations.dealershipId,
      messageCount: conversations.messageCount,
      phone: conversations.phone,
      email: conversations.email,
      subject: conversations.subject,
      name: customers.name,
      phones: customers.phones,
      emails: customers.emails,
      vinTexts,
      repairOrderTexts,
      vehicleTexts,
    })
    .from(conversations)
    .innerJoin(customers, eq(customers.id, conversations.customerId))
    .where(inArray(conversations.id, conversationIds));

  return rows.map(({ conversationId, dealershipId, messageCount, ...row }) => ({
    conversationId,
    dealershipId,
    messageCount,
    texts: [
      ...getContactTexts({
        name: row.name,
        phones: uniq(compact([row.phone, ...row.phones])),
        emails: uniq(compact([row.email, ...row.emails])),
      }),
      ...row.vinTexts,
      ...row.repairOrderTexts,
      ...row.vehicleTexts,
      { field: 'subject', text: row.subject ?? '' },
    ],
  }));
}

function isInPage({ offset, limit }: TimelinePage): SQL {
  const { messageCount } = conversations;
  return between(
    messages.sequence,
    sql`${messageCount} - ${offset + limit - 1}`,
    sql`${messageCount} - ${offset}`,
  );
}

/** Loads messages, notes and transcript turns by conversation id, newest message first. */
export async function loadTimelineTexts(
  db: Queryable,
  conversationIds: string[],
  page?: TimelinePage,
): Promise<Record<string, SearchableText[]>> {
  const rows = await db
    .select({
      conversationId: messages.conversationId,
      messageId: messages.id,
      kind: messages.kind,
      body: messages.body,
      transcriptLines,
    })
    .from(conversations)
    .innerJoin(messages, and(eq(messages.conversationId, conversations.id), page && isInPage(page)))
    .leftJoin(calls, eq(calls.messageId, messages.id))
    .where(and(inArray(conversations.id, conversationIds), ne(messages.kind, 'system')))
    .orderBy(desc(messages.sequence));

  return mapValues(
    groupBy(rows, (row) => row.conversationId),
    (conversationRows) =>
      conversationRows.flatMap(({ messageId, kind, body, transcriptLines }): SearchableText[] => {
        const field = kind === 'call' || kind === 'note' ? kind : 'message';
        return [body, ...transcriptLines]
          .flatMap(splitIntoPassages)
          .map((text) => ({ field, text, messageId }));
      }),
  );
}

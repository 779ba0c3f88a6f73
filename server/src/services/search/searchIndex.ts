import { and, eq, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import { equalsAny, upsertRows } from '../../db/bulkQueries.ts';
import type { Transaction } from '../../db/database.ts';
import { conversations } from '../../db/schema/conversations.ts';
import { customers, type CustomerRow } from '../../db/schema/customers.ts';
import { conversationSearch, customerSearch } from '../../db/schema/search.ts';
import { getContactTexts, loadRecordTexts, loadTimelineTexts } from './loadSearchableTexts.ts';
import { splitIntoPassages } from './splitIntoPassages.ts';
import { formatLargeTsvector, formatTsvector } from './tsvector.ts';

const BATCH_SIZE = 1000;
/** A larger row is rebuilt instead of extended, so that it never reaches the 1 MB limit of a tsvector. */
const MAX_ROW_BYTES = 600_000;

type CustomerTerms = typeof customerSearch.$inferInsert;

/** Makes a locked conversation searchable by `text`, which is a stored message or transcript turn. */
export async function indexConversationText(
  tx: Transaction,
  conversationId: string,
  text: string,
): Promise<void> {
  const newTerms = await formatLargeTsvector(
    splitIntoPassages(text).map((passage) => ({ field: 'message', text: passage })),
  );
  const { rowCount } = await tx
    .update(conversationSearch)
    .set({ terms: sql`${conversationSearch.terms} || ${newTerms}::tsvector` })
    .where(
      and(
        eq(conversationSearch.conversationId, conversationId),
        sql`octet_length(${conversationSearch.terms}::text) <= ${MAX_ROW_BYTES}`,
      ),
    );

  // The conversation has no row yet, or its row is full.
  if (!rowCount) await rebuildConversationTerms(tx, [conversationId]);
}

/**
 * Rebuilds the terms of the customers and of all their conversations. Call it after a change to their contact
 * details, vehicles or repair orders, after moving a conversation to them, and after rewriting their messages.
 */
export async function reindexCustomers(tx: Transaction, customerIds: string[]): Promise<void> {
  await reindexCustomerConversations(tx, customerIds);
  for (const customerIdBatch of chunk(customerIds, BATCH_SIZE))
    await rebuildCustomerTerms(tx, customerIdBatch);
}

/** The part of `reindexCustomers` that is enough while their names, phones and emails are unchanged. */
export async function reindexCustomerConversations(tx: Transaction, customerIds: string[]): Promise<void> {
  for (const customerIdBatch of chunk(customerIds, BATCH_SIZE)) {
    const conversationIds = await lockConversations(tx, customerIdBatch);
    for (const conversationIdBatch of chunk(conversationIds, BATCH_SIZE)) {
      await rebuildConversationTerms(tx, conversationIdBatch);
    }
  }
}

/** Keeps a rebuild from overwriting the terms of a message that commits while the rebuild is reading. */
async function lockConversations(tx: Transaction, customerIds: string[]): Promise<string[]> {
  const rows = await tx
    .select({ id: conversations.id })
    .from(conversations)
    .where(equalsAny(conversations.customerId, customerIds))
    .orderBy(conversations.id)
    .for('no key update');
  return rows.map(({ id }) => id);
}

async function rebuildConversationTerms(tx: Transaction, conversationIds: string[]): Promise<void> {
  const records = await loadRecordTexts(tx, conversationIds);
  const timelineTextsById = await loadTimelineTexts(tx, conversationIds);
  const rows = [];
  for (const { conversationId, dealershipId, texts } of records) {
    // The timeline is newest first, so a conversation with too many words loses its oldest ones.
    const terms = await formatLargeTsvector([...texts, ...(timelineTextsById[conversationId] ?? [])]);
    rows.push({ conversationId, dealershipId, terms });
  }
  await upsertRows(tx, conversationSearch, rows);
}

async function rebuildCustomerTerms(tx: Transaction, customerIds: string[]): Promise<void> {
  const customerRows = await tx
    .select()
    .from(customers)
    .where(equalsAny(customers.id, customerIds))
    .orderBy(customers.id);
  await storeCustomerTerms(tx, customerRows.map(buildCustomerTerms));
}

export function buildCustomerTerms(
  customer: Pick<CustomerRow, 'id' | 'dealershipId' | 'name' | 'phones' | 'emails'>,
): CustomerTerms {
  const terms = formatTsvector(getContactTexts(customer));
  return { customerId: customer.id, dealershipId: customer.dealershipId, terms };
}

/** Indexes a customer completely only while they have no conversation. Otherwise call `reindexCustomers`. */
export async function storeCustomerTerms(tx: Transaction, rows: CustomerTerms[]): Promise<void> {
  await upsertRows(tx, customerSearch, rows);
}

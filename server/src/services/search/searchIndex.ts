import { eq, inArray, sql, type SQL } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import { upsertRows } from '../../db/bulkQueries.ts';
import type { Transaction } from '../../db/database.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { conversations } from '../../db/schema/conversations.ts';
import { customers, type CustomerRow } from '../../db/schema/customers.ts';
import { conversationSearch, customerSearch } from '../../db/schema/search.ts';
import { getContactTexts, loadRecordTexts, loadTimelineTexts } from './loadSearchableTexts.ts';
import { tokenizeSearchableText, type SearchableText } from './searchableText.ts';

const BATCH_SIZE = 1000;
/** One write holds about 30,000 distinct words. The rest are dropped, oldest first. */
const MAX_WRITE_BYTES = 300_000;
/** A larger row is rebuilt, so that the next append cannot reach the 1 MB limit of a tsvector. */
const MAX_ROW_BYTES = 600_000;

type CustomerTerms = typeof customerSearch.$inferInsert;

/** Makes a conversation searchable by `text`, which is a stored message or transcript turn. */
export async function indexConversationText(
  tx: Transaction,
  conversationId: string,
  text: string,
): Promise<void> {
  const { customerId } = await lockConversations(tx, eq(conversations.id, conversationId)).then(getOnlyRow);
  const [row] = await tx
    .update(conversationSearch)
    .set({
      terms: sql`${conversationSearch.terms} || ${buildTsvector([{ field: 'message', text }])}::tsvector`,
    })
    .where(eq(conversationSearch.conversationId, conversationId))
    .returning({ byteCount: sql<number>`octet_length(${conversationSearch.terms}::text)` });

  if (!row || row.byteCount > MAX_ROW_BYTES) await rebuildConversationTerms(tx, [conversationId]);
  if (!row) await rebuildCustomerTerms(tx, [customerId]);
}

/**
 * Rebuilds the terms of the customers and of all their conversations. Call it after a change to their contact
 * details, vehicles or repair orders, after moving a conversation to them, and after rewriting their messages.
 */
export async function reindexCustomers(tx: Transaction, customerIds: string[]): Promise<void> {
  for (const customerIdBatch of chunk(customerIds, BATCH_SIZE)) {
    const lockedConversations = await lockConversations(
      tx,
      inArray(conversations.customerId, customerIdBatch),
    );
    for (const conversationBatch of chunk(lockedConversations, BATCH_SIZE)) {
      await rebuildConversationTerms(
        tx,
        conversationBatch.map(({ id }) => id),
      );
    }
    await rebuildCustomerTerms(tx, customerIdBatch);
  }
}

/** Keeps a rebuild from overwriting the terms of a message that commits while the rebuild is reading. */
async function lockConversations(
  tx: Transaction,
  condition: SQL,
): Promise<{ id: string; customerId: string }[]> {
  return tx
    .select({ id: conversations.id, customerId: conversations.customerId })
    .from(conversations)
    .where(condition)
    .orderBy(conversations.id)
    .for('no key update');
}

async function rebuildConversationTerms(tx: Transaction, conversationIds: string[]): Promise<void> {
  const records = await loadRecordTexts(tx, conversationIds);
  const timelineTextsById = await loadTimelineTexts(tx, conversationIds);
  const rows = records.map(({ conversationId, dealershipId, texts }) => ({
    conversationId,
    dealershipId,
    terms: buildTsvector([...texts, ...(timelineTextsById[conversationId] ?? [])]),
  }));
  await upsertRows(tx, conversationSearch, rows);
}

async function rebuildCustomerTerms(tx: Transaction, customerIds: string[]): Promise<void> {
  const customerRows = await tx
    .select()
    .from(customers)
    .where(inArray(customers.id, customerIds))
    .orderBy(customers.id);
  await storeCustomerTerms(tx, customerRows.map(buildCustomerTerms));
}

export function buildCustomerTerms(
  customer: Pick<CustomerRow, 'id' | 'dealershipId' | 'name' | 'phones' | 'emails'>,
): CustomerTerms {
  const terms = buildTsvector(getContactTexts(customer));
  return { customerId: customer.id, dealershipId: customer.dealershipId, terms };
}

/** Indexes a customer completely only while they have no conversation. Otherwise call `reindexCustomers`. */
export async function storeCustomerTerms(tx: Transaction, rows: CustomerTerms[]): Promise<void> {
  await upsertRows(tx, customerSearch, rows);
}

/** Returns a tsvector literal of the distinct terms of `texts`, in order, up to MAX_WRITE_BYTES. */
function buildTsvector(texts: SearchableText[]): string {
  const lexemes = new Set<string>();
  let byteCount = 0;
  for (const text of texts) {
    for (const { term } of tokenizeSearchableText(text)) {
      const lexeme = `'${term}' `;
      if (lexemes.has(lexeme) || byteCount > MAX_WRITE_BYTES) continue;
      lexemes.add(lexeme);
      byteCount += Buffer.byteLength(lexeme);
    }
  }
  return [...lexemes].join('');
}

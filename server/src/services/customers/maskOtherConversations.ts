import { and, asc, eq, inArray, ne, or } from 'drizzle-orm';
import { compact, difference, uniq } from 'es-toolkit';
import type { Transaction } from '../../db/database.ts';
import { conversations, type ConversationRow } from '../../db/schema/conversations.ts';
import { customers, type CustomerRow } from '../../db/schema/customers.ts';
import { conversationSearch } from '../../db/schema/search.ts';
import { getDealershipRow } from '../dealerships/getDealership.ts';
import { reindexCustomers } from '../search/searchIndex.ts';
import { parseSearchQuery } from '../search/searchQuery.ts';
import { matchesClauses } from '../search/termConditions.ts';
import { listVehicles } from '../vehicles/vehicles.ts';
import { buildIdentifierPatterns, createMask, type CustomerIdentifiers } from './identifierMask.ts';
import { maskTimeline } from './maskTimeline.ts';
import { findCustomersByContact } from './matchCustomer.ts';

/**
 * Masks a deleted customer in the conversations of others: the thread of a shared phone or email, and those
 * that quote a contact that was theirs alone. An identifier that the conversation's own customer has is kept.
 */
export async function maskOtherConversations(
  tx: Transaction,
  deletedCustomer: CustomerRow,
  identifiers: CustomerIdentifiers,
): Promise<void> {
  const rows = await lockOtherConversations(tx, deletedCustomer, identifiers);
  const patterns = buildIdentifierPatterns(identifiers);
  for (const { conversation, owner } of rows) {
    const vins = compact((await listVehicles(tx, owner.id)).map(({ vin }) => vin));
    const ownerPatterns = buildIdentifierPatterns({ ...owner, vins, roNumbers: [] });
    await maskTimeline(tx, conversation, createMask(difference(patterns, ownerPatterns)));
  }
  await reindexCustomers(tx, uniq(rows.map(({ owner }) => owner.id)));
}

async function lockOtherConversations(
  tx: Transaction,
  { id: customerId, dealershipId }: CustomerRow,
  identifiers: CustomerIdentifiers,
): Promise<{ conversation: ConversationRow; owner: CustomerRow }[]> {
  const quotingConversationIds = await findQuotingConversationIds(tx, dealershipId, identifiers);
  return tx
    .select({ conversation: conversations, owner: customers })
    .from(conversations)
    .innerJoin(customers, eq(customers.id, conversations.customerId))
    .where(
      and(
        eq(conversations.dealershipId, dealershipId),
        ne(conversations.customerId, customerId),
        or(
          inArray(conversations.phone, identifiers.phones),
          inArray(conversations.email, identifiers.emails),
          inArray(conversations.id, quotingConversationIds),
        ),
      ),
    )
    .orderBy(asc(conversations.id))
    .for('no key update', { of: conversations });
}

/** Searches for each phone and email of `identifiers` that no remaining customer has. */
async function findQuotingConversationIds(
  tx: Transaction,
  dealershipId: string,
  { phones, emails }: CustomerIdentifiers,
): Promise<string[]> {
  const { dealershipNumber, deskNumber } = await getDealershipRow(tx, dealershipId);
  // A forwarded call can give a customer the dealership's own number, which many conversations quote.
  const personalPhones = difference(phones, compact([dealershipNumber, deskNumber]));
  const conversationIds: string[] = [];
  for (const contact of [
    ...personalPhones.map((phone) => ({ phone })),
    ...emails.map((email) => ({ email })),
  ]) {
    const otherOwners = await findCustomersByContact(tx, dealershipId, contact);
    if (otherOwners.length > 0) continue;

    const clauses = parseSearchQuery('phone' in contact ? contact.phone : contact.email);
    const rows = await tx
      .select({ id: conversationSearch.conversationId })
      .from(conversationSearch)
      .where(
        and(
          eq(conversationSearch.dealershipId, dealershipId),
          matchesClauses(conversationSearch.terms, clauses),
        ),
      );
    conversationIds.push(...rows.map(({ id }) => id));
  }
  return conversationIds;
}

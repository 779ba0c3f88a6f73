import { and, asc, eq, inArray, ne, or } from 'drizzle-orm';
import { compact, difference, union, uniq } from 'es-toolkit';
import type { Transaction } from '../../db/database.ts';
import { conversations, type ConversationRow } from '../../db/schema/conversations.ts';
import { customers, type CustomerRow } from '../../db/schema/customers.ts';
import { conversationSearch } from '../../db/schema/search.ts';
import { getDealershipRow } from '../dealerships/getDealership.ts';
import { reindexCustomers } from '../search/searchIndex.ts';
import { parseSearchQuery } from '../search/searchQuery.ts';
import { matchesClauses } from '../search/termConditions.ts';
import { listVehicles } from '../vehicles/vehicles.ts';
import { findMentions, type Mention } from './findMentions.ts';
import {
  buildIdentifierPatterns,
  createMask,
  type CustomerIdentifiers,
  type TextMask,
} from './identifierMask.ts';
import { maskTimeline } from './maskTimeline.ts';
import { findCustomersByContact } from './matchCustomer.ts';

/**
 * Masks a deleted customer in the conversations of others. One that is linked to them by a phone or an email
 * loses every identifier that its own customer does not share. Any other loses only unambiguous mentions.
 */
export async function maskOtherConversations(
  tx: Transaction,
  deletedCustomer: CustomerRow,
  identifiers: CustomerIdentifiers,
): Promise<void> {
  const linkedIds = await findLinkedConversationIds(tx, deletedCustomer.dealershipId, identifiers);
  const mentions = await findMentions(tx, deletedCustomer, identifiers);
  const mentioningIds = mentions.map(({ conversationId }) => conversationId);
  const rows = await lockOtherConversations(tx, deletedCustomer, union(linkedIds, mentioningIds));

  for (const { conversation, owner } of rows) {
    const maskText = linkedIds.includes(conversation.id)
      ? createMask(await listUnsharedPatterns(tx, identifiers, owner))
      : combineMasks(mentions.filter(({ conversationId }) => conversationId === conversation.id));
    await maskTimeline(tx, conversation, maskText);
  }
  await reindexCustomers(tx, uniq(rows.map(({ owner }) => owner.id)));
}

function combineMasks(mentions: Mention[]): TextMask {
  return (text) => mentions.reduce((maskedText, { maskText }) => maskText(maskedText), text);
}

async function listUnsharedPatterns(
  tx: Transaction,
  identifiers: CustomerIdentifiers,
  owner: CustomerRow,
): Promise<string[]> {
  const vins = compact((await listVehicles(tx, owner.id)).map(({ vin }) => vin));
  const ownerPatterns = buildIdentifierPatterns({ ...owner, vins, roNumbers: [] });
  return difference(buildIdentifierPatterns(identifiers), ownerPatterns);
}

async function lockOtherConversations(
  tx: Transaction,
  deletedCustomer: CustomerRow,
  conversationIds: string[],
): Promise<{ conversation: ConversationRow; owner: CustomerRow }[]> {
  return tx
    .select({ conversation: conversations, owner: customers })
    .from(conversations)
    .innerJoin(customers, eq(customers.id, conversations.customerId))
    .where(and(inArray(conversations.id, conversationIds), ne(conversations.customerId, deletedCustomer.id)))
    .orderBy(asc(conversations.id))
    .for('no key update', { of: conversations });
}

/** Finds the threads on a phone or an email of `identifiers`, and the conversations that quote one. */
async function findLinkedConversationIds(
  tx: Transaction,
  dealershipId: string,
  identifiers: CustomerIdentifiers,
): Promise<string[]> {
  const threads = await tx
    .select({ id: conversations.id })
    .from(conversations)
    .where(
      and(
        eq(conversations.dealershipId, dealershipId),
        or(
          inArray(conversations.phone, identifiers.phones),
          inArray(conversations.email, identifiers.emails),
        ),
      ),
    );
  return [
    ...threads.map(({ id }) => id),
    ...(await findQuotingConversationIds(tx, dealershipId, identifiers)),
  ];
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

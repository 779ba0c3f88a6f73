import { and, eq, or, sql } from 'drizzle-orm';
import { chunk, compact, difference, uniqBy } from 'es-toolkit';
import { equalsAny } from '../../db/bulkQueries.ts';
import type { Queryable } from '../../db/database.ts';
import { conversations, type ConversationRow } from '../../db/schema/conversations.ts';
import type { CustomerRow } from '../../db/schema/customers.ts';
import { messages } from '../../db/schema/messages.ts';
import { conversationSearch } from '../../db/schema/search.ts';
import { matchesWholeWords } from '../search/termConditions.ts';
import {
  buildFullNamePattern,
  buildFullVinPattern,
  buildOrderReferencePattern,
  createMask,
  isCapitalizedAsName,
  listSignificantNameWords,
  type CustomerIdentifiers,
  type TextMask,
} from './identifierMask.ts';
import { findVinsInUse, isNameInUse } from './sharedIdentifiers.ts';

/** A name in the conversations of more customers is treated as an ordinary phrase, such as "Will Call". */
export const MAX_MENTIONING_CUSTOMER_COUNT = 10;
/** Conversations whose texts are matched in one turn of the event loop. */
const BATCH_SIZE = 200;

interface MentionQuery {
  /** A candidate has every word of any one of these. */
  searchTexts: string[];
  /** A text has a mention if this changes it. */
  maskText: TextMask;
  /** With mentions by more customers than this, the query has no result. */
  maxCustomerCount?: number;
}

export interface Mention {
  conversationId: string;
  maskText: TextMask;
}

type MatchingConversation = Pick<ConversationRow, 'id' | 'customerId'>;

const timelineTexts = sql<string[]>`array(
  select body from messages where conversation_id = conversations.id
  union all
  select text from calls join transcript_turns on call_id = calls.id where conversation_id = conversations.id
)`;

/**
 * Finds where others mention a full name, a VIN or an order number that can only be the deleted customer's.
 * Call it after deleting the customer's records. It takes no lock.
 */
export async function findMentions(
  db: Queryable,
  deletedCustomer: CustomerRow,
  identifiers: CustomerIdentifiers,
): Promise<Mention[]> {
  const mentions: Mention[] = [];
  // One expression for all the orders of a fleet would block the event loop for seconds.
  for (const query of await buildMentionQueries(db, deletedCustomer, identifiers)) {
    const matches = await findMatchingConversations(db, deletedCustomer.dealershipId, query);
    mentions.push(...matches.map(({ id }) => ({ conversationId: id, maskText: query.maskText })));
  }
  return mentions;
}

async function buildMentionQueries(
  db: Queryable,
  deletedCustomer: CustomerRow,
  { name, vins, roNumbers }: CustomerIdentifiers,
): Promise<MentionQuery[]> {
  const { dealershipId } = deletedCustomer;
  const unsharedVins = difference(vins, await findVinsInUse(db, dealershipId, vins));
  const queries: MentionQuery[] = [
    // A VIN that was typed with spaces is indexed in parts, the last of which ends with its serial number.
    ...unsharedVins.map((vin) => ({
      searchTexts: [vin, vin.slice(-6)],
      maskText: createMask([buildFullVinPattern(vin)]),
    })),
    ...roNumbers.map((roNumber) => ({
      searchTexts: [roNumber],
      maskText: createMask([buildOrderReferencePattern(roNumber)]),
    })),
  ];
  if (!name) return queries;

  const nameWords = listSignificantNameWords(name);
  const searchText = nameWords.join(' ');
  if (nameWords.length < 2 || (await isNameInUse(db, dealershipId, searchText))) return queries;

  const namePatterns = [buildFullNamePattern(name)];
  const isUnverified = roNumbers.length === 0 && (await couldChooseOwnName(db, deletedCustomer));
  return [
    ...queries,
    {
      searchTexts: [searchText],
      maskText: isUnverified ? createMask(namePatterns, isCapitalizedAsName) : createMask(namePatterns),
      maxCustomerCount: MAX_MENTIONING_CUSTOMER_COUNT,
    },
  ];
}

/** The chat form, a sales lead and the From header of a nameless customer accept any phrase as a name. */
async function couldChooseOwnName(db: Queryable, customer: CustomerRow): Promise<boolean> {
  if (customer.name === null) return true;
  const rows = await db
    .select({ id: messages.id })
    .from(messages)
    .innerJoin(conversations, eq(conversations.id, messages.conversationId))
    .where(
      and(
        eq(conversations.customerId, customer.id),
        or(eq(messages.kind, 'chat'), eq(sql`${messages.emailDetails} ->> 'category'`, 'salesLead')),
      ),
    )
    .limit(1);
  return rows.length > 0;
}

async function findMatchingConversations(
  db: Queryable,
  dealershipId: string,
  { searchTexts, maskText, maxCustomerCount = Infinity }: MentionQuery,
): Promise<MatchingConversation[]> {
  const candidateIds = await findCandidateIds(db, dealershipId, searchTexts);
  const matches: MatchingConversation[] = [];
  for (const idBatch of chunk(candidateIds, BATCH_SIZE)) {
    matches.push(...(await filterConversations(db, idBatch, maskText)));
    if (uniqBy(matches, ({ customerId }) => customerId).length > maxCustomerCount) return [];
  }
  return matches;
}

/** The index stores no word positions, so a candidate may have the words of a search text far apart. */
async function findCandidateIds(
  db: Queryable,
  dealershipId: string,
  searchTexts: string[],
): Promise<string[]> {
  const rows = await db
    .select({ id: conversationSearch.conversationId })
    .from(conversationSearch)
    .where(
      and(
        eq(conversationSearch.dealershipId, dealershipId),
        matchesWholeWords(conversationSearch.terms, searchTexts),
      ),
    );
  return rows.map(({ id }) => id);
}

/** Returns the conversations whose subject, messages or transcripts `maskText` changes. */
async function filterConversations(
  db: Queryable,
  conversationIds: string[],
  maskText: TextMask,
): Promise<MatchingConversation[]> {
  const hasMention = (text: string): boolean => maskText(text) !== text.normalize('NFC');
  const { id, customerId, subject } = conversations;
  const rows = await db
    .select({ id, customerId, subject, timelineTexts })
    .from(conversations)
    .where(equalsAny(id, conversationIds));
  return rows.filter((row) => compact([row.subject, ...row.timelineTexts]).some(hasMention));
}

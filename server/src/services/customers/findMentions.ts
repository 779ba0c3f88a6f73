import { and, eq, sql } from 'drizzle-orm';
import { chunk, compact, difference, uniqBy } from 'es-toolkit';
import { equalsAny } from '../../db/bulkQueries.ts';
import type { Queryable } from '../../db/database.ts';
import { conversations, type ConversationRow } from '../../db/schema/conversations.ts';
import { conversationSearch } from '../../db/schema/search.ts';
import { matchesWholeWords } from '../search/termConditions.ts';
import {
  buildFullNamePattern,
  buildFullVinPattern,
  buildOrderReferencePattern,
  createMatcher,
  listSignificantNameWords,
  type CustomerIdentifiers,
} from './identifierMask.ts';
import { findVinsInUse, isNameInUse } from './sharedIdentifiers.ts';

/** A name in the conversations of more customers is treated as an ordinary phrase, such as "Will Call". */
export const MAX_MENTIONING_CUSTOMER_COUNT = 10;
/** Conversations whose texts are matched in one turn of the event loop. */
const BATCH_SIZE = 200;

interface MentionQuery {
  /** A candidate has every word of any one of these. */
  searchTexts: string[];
  /** The regular expression source that matches a mention. */
  pattern: string;
  /** With mentions by more customers than this, the query has no result. */
  maxCustomerCount?: number;
}

interface Mention {
  conversationId: string;
  pattern: string;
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
  dealershipId: string,
  identifiers: CustomerIdentifiers,
): Promise<Mention[]> {
  const mentions: Mention[] = [];
  // One expression for all the orders of a fleet would block the event loop for seconds.
  for (const query of await buildMentionQueries(db, dealershipId, identifiers)) {
    const matches = await findMatchingConversations(db, dealershipId, query);
    mentions.push(...matches.map(({ id }) => ({ conversationId: id, pattern: query.pattern })));
  }
  return mentions;
}

async function buildMentionQueries(
  db: Queryable,
  dealershipId: string,
  { name, vins, roNumbers }: CustomerIdentifiers,
): Promise<MentionQuery[]> {
  const unsharedVins = difference(vins, await findVinsInUse(db, dealershipId, vins));
  const queries: MentionQuery[] = [
    // A VIN that was typed with spaces is indexed in parts, the last of which ends with its serial number.
    ...unsharedVins.map((vin) => ({ searchTexts: [vin, vin.slice(-6)], pattern: buildFullVinPattern(vin) })),
    ...roNumbers.map((roNumber) => ({
      searchTexts: [roNumber],
      pattern: buildOrderReferencePattern(roNumber),
    })),
  ];
  if (!name) return queries;

  const nameWords = listSignificantNameWords(name);
  const searchText = nameWords.join(' ');
  if (nameWords.length < 2 || (await isNameInUse(db, dealershipId, searchText))) return queries;
  return [
    ...queries,
    {
      searchTexts: [searchText],
      pattern: buildFullNamePattern(name),
      maxCustomerCount: MAX_MENTIONING_CUSTOMER_COUNT,
    },
  ];
}

async function findMatchingConversations(
  db: Queryable,
  dealershipId: string,
  { searchTexts, pattern, maxCustomerCount = Infinity }: MentionQuery,
): Promise<MatchingConversation[]> {
  const candidateIds = await findCandidateIds(db, dealershipId, searchTexts);
  const matches: MatchingConversation[] = [];
  for (const idBatch of chunk(candidateIds, BATCH_SIZE)) {
    matches.push(...(await filterConversations(db, idBatch, pattern)));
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

/** Returns the conversations whose subject, messages or transcripts match `pattern`. */
async function filterConversations(
  db: Queryable,
  conversationIds: string[],
  pattern: string,
): Promise<MatchingConversation[]> {
  const isMatching = createMatcher(pattern);
  const { id, customerId, subject } = conversations;
  const rows = await db
    .select({ id, customerId, subject, timelineTexts })
    .from(conversations)
    .where(equalsAny(id, conversationIds));
  return rows.filter((row) => compact([row.subject, ...row.timelineTexts]).some(isMatching));
}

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
const NO_MENTIONS: Mentions = { conversationIds: [], patterns: [] };

interface Mentions {
  conversationIds: string[];
  /** The regular expression sources to mask in those conversations. */
  patterns: string[];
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
): Promise<Mentions> {
  const numberMentions = await findNumberMentions(db, dealershipId, identifiers);
  const nameMentions = await findNameMentions(db, dealershipId, identifiers.name ?? '');
  return {
    conversationIds: [...numberMentions.conversationIds, ...nameMentions.conversationIds],
    patterns: [...numberMentions.patterns, ...nameMentions.patterns],
  };
}

async function findNumberMentions(
  db: Queryable,
  dealershipId: string,
  { vins, roNumbers }: CustomerIdentifiers,
): Promise<Mentions> {
  const unsharedVins = difference(vins, await findVinsInUse(db, dealershipId, vins));
  const patterns = [...unsharedVins.map(buildFullVinPattern), ...roNumbers.map(buildOrderReferencePattern)];
  // A VIN that was typed with spaces is indexed in parts, the last of which ends with its serial number.
  const serialNumbers = unsharedVins.map((vin) => vin.slice(-6));
  const candidateIds = await findCandidateIds(db, dealershipId, [
    ...unsharedVins,
    ...serialNumbers,
    ...roNumbers,
  ]);

  const matches: MatchingConversation[] = [];
  for (const idBatch of chunk(candidateIds, BATCH_SIZE)) {
    matches.push(...(await filterConversations(db, idBatch, patterns)));
  }
  return { conversationIds: matches.map(({ id }) => id), patterns };
}

async function findNameMentions(db: Queryable, dealershipId: string, name: string): Promise<Mentions> {
  const words = listSignificantNameWords(name);
  const searchText = words.join(' ');
  if (words.length < 2 || (await isNameInUse(db, dealershipId, searchText))) return NO_MENTIONS;

  const patterns = [buildFullNamePattern(name)];
  const candidateIds = await findCandidateIds(db, dealershipId, [searchText]);
  const matches: MatchingConversation[] = [];
  for (const idBatch of chunk(candidateIds, BATCH_SIZE)) {
    matches.push(...(await filterConversations(db, idBatch, patterns)));
    const customerCount = uniqBy(matches, ({ customerId }) => customerId).length;
    if (customerCount > MAX_MENTIONING_CUSTOMER_COUNT) return NO_MENTIONS;
  }
  return { conversationIds: matches.map(({ id }) => id), patterns };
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

/** Returns the conversations whose subject, messages or transcripts match any of `patterns`. */
async function filterConversations(
  db: Queryable,
  conversationIds: string[],
  patterns: string[],
): Promise<MatchingConversation[]> {
  const isMatching = createMatcher(patterns);
  const { id, customerId, subject } = conversations;
  const rows = await db
    .select({ id, customerId, subject, timelineTexts })
    .from(conversations)
    .where(equalsAny(id, conversationIds));
  return rows.filter((row) => compact([row.subject, ...row.timelineTexts]).some(isMatching));
}

import { and, desc, eq, gt, isNull, type SQL } from 'drizzle-orm';
import { unionBy, uniqBy } from 'es-toolkit';
import type { Queryable } from '../../db/database.ts';
import { conversations } from '../../db/schema/conversations.ts';
import { customers } from '../../db/schema/customers.ts';
import { customerSearch } from '../../db/schema/search.ts';
import type { Page } from '../../schemas/common.ts';
import type { CustomerSearchResult } from '../../schemas/search.ts';
import type { Actor, ServiceContext } from '../context.ts';
import { parseSearchQuery } from './searchQuery.ts';
import { matchesClauses, matchesSimilarName } from './termConditions.ts';

const MAX_RESULT_COUNT = 30;
/** Bounds the rows that a broad query, such as one letter, joins and sorts. */
const MAX_CANDIDATE_COUNT = 300;
const RESULT_COLUMNS = {
  id: customers.id,
  name: customers.name,
  phones: customers.phones,
  emails: customers.emails,
};

/** Returns one page for a picker, which narrows the query instead of paging. */
export async function searchCustomers(
  { db }: ServiceContext,
  { dealershipId }: Actor,
  queryText: string | undefined,
): Promise<Page<CustomerSearchResult>> {
  const clauses = queryText ? parseSearchQuery(queryText) : undefined;
  const matches = await findCustomers(
    db,
    dealershipId,
    clauses && matchesClauses(customerSearch.terms, clauses),
  );
  const items =
    clauses && matches.length === 0
      ? await findCustomers(db, dealershipId, matchesSimilarName(customerSearch.terms, clauses))
      : matches;
  return { items, nextCursor: null };
}

/** Customers with a recent conversation come first, and the others follow by name. */
async function findCustomers(
  db: Queryable,
  dealershipId: string,
  termCondition?: SQL,
): Promise<CustomerSearchResult[]> {
  const recentCustomers = uniqBy(await findRecentCustomers(db, dealershipId, termCondition), ({ id }) => id);
  const otherCustomers =
    recentCustomers.length < MAX_RESULT_COUNT
      ? await findCustomersInNameOrder(db, dealershipId, termCondition)
      : [];
  return unionBy(recentCustomers, otherCustomers, ({ id }) => id).slice(0, MAX_RESULT_COUNT);
}

async function findRecentCustomers(
  db: Queryable,
  dealershipId: string,
  termCondition?: SQL,
): Promise<CustomerSearchResult[]> {
  const recent = db
    .select({ customerId: conversations.customerId, lastActivityAt: conversations.lastActivityAt })
    .from(conversations)
    .where(and(eq(conversations.dealershipId, dealershipId), gt(conversations.messageCount, 0)))
    .orderBy(desc(conversations.lastActivityAt))
    .limit(MAX_CANDIDATE_COUNT)
    .as('recent');

  return db
    .select(RESULT_COLUMNS)
    .from(recent)
    .innerJoin(customers, eq(customers.id, recent.customerId))
    .innerJoin(customerSearch, eq(customerSearch.customerId, recent.customerId))
    .where(and(isNull(customers.anonymizedAt), termCondition))
    .orderBy(desc(recent.lastActivityAt));
}

async function findCustomersInNameOrder(
  db: Queryable,
  dealershipId: string,
  termCondition?: SQL,
): Promise<CustomerSearchResult[]> {
  const candidates = db
    .select({ customerId: customerSearch.customerId })
    .from(customerSearch)
    .where(and(eq(customerSearch.dealershipId, dealershipId), termCondition))
    .limit(MAX_CANDIDATE_COUNT)
    .as('candidates');

  return db
    .select(RESULT_COLUMNS)
    .from(candidates)
    .innerJoin(customers, eq(customers.id, candidates.customerId))
    .where(isNull(customers.anonymizedAt))
    .orderBy(customers.name, customers.id)
    .limit(MAX_RESULT_COUNT);
}

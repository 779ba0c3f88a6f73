import { and, desc, eq, gt, inArray, isNull, max, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database.ts';
import { conversations } from '../../db/schema/conversations.ts';
import { customers } from '../../db/schema/customers.ts';
import { customerSearch } from '../../db/schema/search.ts';
import type { Page } from '../../schemas/common.ts';
import type { CustomerSearchResult } from '../../schemas/search.ts';
import type { Actor, ServiceContext } from '../context.ts';
import { allowNameTypos, matchesClauses, parseSearchQuery, type QueryClause } from './searchQuery.ts';

const MAX_RESULT_COUNT = 30;
const RECENT_CONVERSATION_COUNT = 200;

/** Returns one page for a picker, which narrows the query instead of paging. */
export async function searchCustomers(
  { db }: ServiceContext,
  { dealershipId }: Actor,
  queryText: string | undefined,
): Promise<Page<CustomerSearchResult>> {
  if (!queryText) return selectCustomers(db, dealershipId);

  const clauses = parseSearchQuery(queryText);
  const page = await selectCustomers(db, dealershipId, hasMatchingTerms(db, dealershipId, clauses));
  return page.items.length > 0
    ? page
    : selectCustomers(db, dealershipId, hasMatchingTerms(db, dealershipId, allowNameTypos(clauses)));
}

function hasMatchingTerms(db: Queryable, dealershipId: string, clauses: QueryClause[]): SQL {
  const matchingIds = db
    .select({ id: customerSearch.customerId })
    .from(customerSearch)
    .where(and(eq(customerSearch.dealershipId, dealershipId), matchesClauses(customerSearch.terms, clauses)));
  return inArray(customers.id, matchingIds);
}

/** Customers with a recent conversation come first, and the others follow by name. */
async function selectCustomers(
  db: Queryable,
  dealershipId: string,
  condition?: SQL,
): Promise<Page<CustomerSearchResult>> {
  const recent = db
    .select({ customerId: conversations.customerId, lastActivityAt: conversations.lastActivityAt })
    .from(conversations)
    .where(and(eq(conversations.dealershipId, dealershipId), gt(conversations.messageCount, 0)))
    .orderBy(desc(conversations.lastActivityAt))
    .limit(RECENT_CONVERSATION_COUNT)
    .as('recent');

  const items = await db
    .select({ id: customers.id, name: customers.name, phones: customers.phones, emails: customers.emails })
    .from(customers)
    .leftJoin(recent, eq(recent.customerId, customers.id))
    .where(and(eq(customers.dealershipId, dealershipId), isNull(customers.anonymizedAt), condition))
    .groupBy(customers.id)
    .orderBy(sql`${max(recent.lastActivityAt)} desc nulls last`, customers.name, customers.id)
    .limit(MAX_RESULT_COUNT);
  return { items, nextCursor: null };
}

import { chunk } from 'es-toolkit';
import { equalsAny, insertMissingRows } from '../../db/bulkQueries.ts';
import type { Queryable, Transaction } from '../../db/database.ts';
import { customers } from '../../db/schema/customers.ts';
import { customerSearch } from '../../db/schema/search.ts';
import { enqueueJob, type JobPayloads } from '../jobQueue.ts';
import { buildCustomerTerms } from './searchIndex.ts';

/** Customers tokenized in one turn of the event loop. */
const BATCH_SIZE = 250;
/** A backlog of these jobs must not delay the delivery of messages. */
const JOB_PRIORITY = 1;

/** Terms that already exist were written by a later edit or deletion of the customer, so they are kept. */
export async function insertCustomerTerms(
  { db }: { db: Queryable },
  { customerIds }: JobPayloads['insertCustomerTerms'],
): Promise<void> {
  const { id, dealershipId, name, phones, emails } = customers;
  for (const customerIdBatch of chunk(customerIds, BATCH_SIZE)) {
    const rows = await db
      .select({ id, dealershipId, name, phones, emails })
      .from(customers)
      .where(equalsAny(id, customerIdBatch));
    await insertMissingRows(db, customerSearch, rows.map(buildCustomerTerms));
  }
}

/** Indexes the customers that `tx` created. More than a batch are left to a job, which runs beside the import. */
export async function indexNewCustomers(tx: Transaction, customerIds: string[]): Promise<void> {
  if (customerIds.length <= BATCH_SIZE) await insertCustomerTerms({ db: tx }, { customerIds });
  else await enqueueJob(tx, 'insertCustomerTerms', { customerIds }, { priority: JOB_PRIORITY });
}

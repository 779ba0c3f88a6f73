import { sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { mapKeys, memoize, snakeCase } from 'es-toolkit';
import type { Transaction } from '../../db/database.ts';

const getColumnName = memoize(snakeCase);

/**
 * Inserts `rows`, or updates those whose id exists. All rows must have the same keys. They travel as one JSON
 * parameter, because building a VALUES list with a parameter per cell takes longer than running it.
 */
export async function upsertRows<Table extends PgTable>(
  tx: Transaction,
  table: Table,
  rows: (Table['$inferInsert'] & { id: string })[],
): Promise<void> {
  const records = rows.map((row) => mapKeys(row, (_value, key) => getColumnName(String(key))));
  if (!records[0]) return;

  const columns = Object.keys(records[0]).map((name) => sql.identifier(name));
  const columnList = sql.join(columns, sql`, `);
  const assignments = columns.map((column) => sql`${column} = excluded.${column}`);
  await tx.execute(sql`
    insert into ${table} (${columnList})
    select ${columnList} from json_populate_recordset(null::${table}, ${JSON.stringify(records)})
    on conflict (id) do update set ${sql.join(assignments, sql`, `)}`);
}

import { type Column, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { snakeCase } from 'es-toolkit';
import type { Transaction } from './database.ts';

// Both functions send a batch as one parameter. Building a statement with a parameter per value, as `inArray` and
// `values` do, takes longer than running it.

export function equalsAny(column: Column, values: string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** Inserts `rows`, or updates those whose primary key exists. All rows must have the same keys, that one among them. */
export async function upsertRows<Table extends PgTable>(
  tx: Transaction,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;

  const columns = Object.entries<Column>(getTableColumns(table)).filter(([key]) => key in firstRow);
  const names = columns.map(([key]) => sql.identifier(snakeCase(key)));
  const keyNames = columns
    .filter(([, column]) => column.primary)
    .map(([key]) => sql.identifier(snakeCase(key)));
  const recordFields = columns.map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  const assignments = names.map((name) => sql`${name} = excluded.${name}`);
  await tx.execute(sql`
    insert into ${table} (${sql.join(names, sql`, `)})
    select * from json_to_recordset(${JSON.stringify(rows)}) as record(${sql.join(recordFields, sql`, `)})
    on conflict (${sql.join(keyNames, sql`, `)}) do update set ${sql.join(assignments, sql`, `)}`);
}

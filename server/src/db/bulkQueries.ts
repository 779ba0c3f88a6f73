import { type Column, getTableColumns, type Name, sql, type SQL, type SQLChunk } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { snakeCase } from 'es-toolkit';
import type { Queryable } from './database.ts';

// These functions send a batch as one parameter. Building a statement with a parameter per value, as `inArray` and
// `values` do, takes longer than running it.

export function equalsAny(column: Column, values: string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

function getColumnName(key: string): Name {
  return sql.identifier(snakeCase(key));
}

function joinWithCommas(parts: SQLChunk[]): SQL {
  return sql.join(parts, sql`, `);
}

type Row<Table extends PgTable> = Table['$inferInsert'];

/** Returns the keys and columns of `table` that `values` sets. */
function getSetColumns(table: PgTable, values: object = {}): [string, Column][] {
  return Object.entries<Column>(getTableColumns(table)).filter(([key]) => key in values);
}

/** All rows must have the same keys. */
function buildInsert(table: PgTable, rows: object[], sharedValues: object = {}): SQL {
  const columns = getSetColumns(table, rows[0]);
  const keys = [...columns.map(([key]) => key), ...Object.keys(sharedValues)];
  const selection = [sql`*`, ...Object.values(sharedValues).map((value) => sql.param(value))];
  const recordFields = columns.map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`
    insert into ${table} (${joinWithCommas(keys.map(getColumnName))})
    select ${joinWithCommas(selection)}
    from json_to_recordset(${JSON.stringify(rows)}) as record(${joinWithCommas(recordFields)})`;
}

/** Inserts those of `rows` whose primary key does not exist. */
export async function insertMissingRows<Table extends PgTable>(
  db: Queryable,
  table: Table,
  rows: Row<Table>[],
): Promise<void> {
  if (rows.length > 0) await db.execute(sql`${buildInsert(table, rows)} on conflict do nothing`);
}

/** Inserts `rows`, or updates those whose primary key exists. Every row also gets `sharedValues`. */
export async function upsertRows<Table extends PgTable, SharedKey extends keyof Row<Table> = never>(
  db: Queryable,
  table: Table,
  rows: Omit<Row<Table>, NoInfer<SharedKey>>[],
  sharedValues?: Pick<Row<Table>, SharedKey>,
): Promise<void> {
  if (rows.length === 0) return;

  const columns = getSetColumns(table, { ...rows[0], ...sharedValues });
  const keyNames = columns.filter(([, column]) => column.primary).map(([key]) => getColumnName(key));
  const assignments = columns.map(([key]) => sql`${getColumnName(key)} = excluded.${getColumnName(key)}`);
  await db.execute(sql`${buildInsert(table, rows, sharedValues)}
    on conflict (${joinWithCommas(keyNames)}) do update set ${joinWithCommas(assignments)}`);
}

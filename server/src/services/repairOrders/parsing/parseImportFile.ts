import { setImmediate } from 'node:timers/promises';
import type { ColumnMapping, DateOrder, RepairOrderStatus, RowIssue } from '../../../schemas/repairOrders.ts';
import type { ImportedOrder } from '../importedOrder.ts';
import { removeSharedContacts } from './contacts.ts';
import { convertWorkbook } from './convertWorkbook.ts';
import { decideDateOrder } from './dateOrder.ts';
import { ImportFileError } from './errors.ts';
import type { DraftFile } from './orderDraft.ts';
import { parseOrder } from './parseOrder.ts';
import { readJson } from './readJson.ts';
import { findHeader, readTable } from './readTable.ts';

const ZIP_SIGNATURE = 'PK\x03\x04';
/** Orders parsed between two turns of the event loop. */
const PARSE_BATCH_SIZE = 100;

interface FileSettings {
  columnMapping: ColumnMapping;
  defaultDateOrder: DateOrder | null;
  defaultStatus?: RepairOrderStatus;
  timezone: string;
  /** The dealership's own numbers, which identify no customer. */
  excludedContacts: string[];
}

export interface ParsedFile {
  orders: ImportedOrder[];
  errors: RowIssue[];
  warnings: RowIssue[];
}

async function readDrafts(content: Buffer, columnMapping: ColumnMapping): Promise<DraftFile> {
  if (content.length === 0) throw new ImportFileError('The file is empty.');
  const start = content.toString('utf8', 0, 1024);
  if (/^\s*(\{|\[\s*[{\]])/.test(start)) return readJson(content);

  const tables = start.startsWith(ZIP_SIGNATURE) ? await convertWorkbook(content) : [content];
  for (const table of tables) {
    const header = await findHeader(table, columnMapping);
    if (header) return readTable(table, header);
  }
  throw new ImportFileError(
    'The file has no header row with an order number and an open date. Use CSV, TSV, XLSX or JSON, and map unusual headers to roNumber and openedAt.',
  );
}

/** A history and a report of open orders look alike, and an order that was closed by mistake never reopens. */
function requireDefaultStatus({ defaultStatus }: FileSettings): RepairOrderStatus {
  if (defaultStatus) return defaultStatus;
  throw new ImportFileError(
    'The file has no status or close date column, so its orders could be open or closed. Map a column to status or closedAt, or import it with --default-status (defaultStatus in the API) set to open or closed.',
  );
}

/** Reads a JSON, CSV, TSV or XLSX file. Throws an `ImportFileError` when no part of it can be trusted. */
export async function parseImportFile(content: Buffer, settings: FileSettings): Promise<ParsedFile> {
  const { drafts, tracksStatus, warnings } = await readDrafts(content, settings.columnMapping);
  const dateOrder = decideDateOrder(drafts, settings.defaultDateOrder);
  const fileStatus = tracksStatus ? null : requireDefaultStatus(settings);

  const file: ParsedFile = { orders: [], errors: [], warnings };
  while (drafts.length > 0) {
    // Removing each batch lets its drafts be collected while the orders accumulate.
    for (const draft of drafts.splice(0, PARSE_BATCH_SIZE)) {
      const result = parseOrder(draft, { dateOrder, timezone: settings.timezone, fileStatus });
      if ('error' in result) {
        file.errors.push(result.error);
      } else {
        file.orders.push(result.order);
        file.warnings.push(...result.warnings);
      }
    }
    await setImmediate();
  }
  removeSharedContacts(file.orders, settings.excludedContacts);
  return file;
}

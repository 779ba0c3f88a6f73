import { isAscii, isUtf8 } from 'node:buffer';
import { setImmediate } from 'node:timers/promises';
import { chunk } from 'es-toolkit';
import iconv from 'iconv-lite';
import type {
  ColumnMapping,
  DateOrder,
  ImportEncoding,
  RepairOrderStatus,
  RowIssue,
} from '../../../schemas/repairOrders.ts';
import type { ImportedOrder } from '../importedOrder.ts';
import { CustomerGrouper } from './customerGrouper.ts';
import { DateOrderDetector } from './dateOrder.ts';
import { ImportFileError } from './errors.ts';
import { type DraftFile, type PackedDraft, unpackCells, unpackDraft } from './packedDraft.ts';
import { parseOrder, type ParseSettings } from './parseOrder.ts';
import { readDelimitedText } from './readDelimitedText.ts';
import { readJson } from './readJson.ts';
import { readFirstTable } from './readTable.ts';
import { readWorkbook } from './readWorkbook.ts';

const ZIP_SIGNATURE = 'PK\x03\x04';
const BATCH_SIZE = 2000;
/** Orders parsed between two turns of the event loop. More would delay the queries that store the previous batch. */
const PARSE_YIELD_INTERVAL = 10;
/** Orders grouped between two turns of the event loop. */
const GROUP_YIELD_INTERVAL = 500;

interface FileSettings {
  encoding?: ImportEncoding;
  columnMapping: ColumnMapping;
  defaultDateOrder: DateOrder | null;
  defaultStatus?: RepairOrderStatus;
  timezone: string;
  /** These identify no customer. */
  dealershipNumbers: string[];
}

interface ParsedBatch {
  orders: ImportedOrder[];
  errors: RowIssue[];
  warnings: RowIssue[];
}

export interface ParsedFile {
  /** Includes the orders that a batch will reject. */
  orderCount: number;
  /** About the file as a whole. */
  warnings: RowIssue[];
  /** Each batch is parsed on demand, so that the orders of a large file are never in memory together. */
  batches: AsyncGenerator<ParsedBatch>;
}

/** Refuses a file that is already UTF-8, because later imports would not correct the names that this garbles. */
function convertToUtf8(content: Buffer, encoding: ImportEncoding): Buffer {
  if (isUtf8(content) && !isAscii(content))
    throw new ImportFileError(`The file is UTF-8, not ${encoding}. Import it without an encoding.`);
  return Buffer.from(iconv.decode(content, encoding));
}

async function readDrafts(content: Buffer, { encoding, columnMapping }: FileSettings): Promise<DraftFile> {
  if (content.length === 0) throw new ImportFileError('The file is empty.');
  const start = content.toString('utf8', 0, 1024);
  if (start.startsWith(ZIP_SIGNATURE)) return readFirstTable(await readWorkbook(content), columnMapping);

  const text = encoding ? convertToUtf8(content, encoding) : content;
  const isJsonArray = /^\s*\[\s*[{\]]/.test(start);
  return isJsonArray || /^\s*\{/.test(start)
    ? readJson(text, isJsonArray)
    : readFirstTable(readDelimitedText(text), columnMapping);
}

/** A history and a report of open orders look alike, and an order that was closed by mistake never reopens. */
function requireDefaultStatus({ defaultStatus }: FileSettings): RepairOrderStatus {
  if (defaultStatus) return defaultStatus;
  throw new ImportFileError(
    'The file has no status or close date column, so its orders could be open or closed. Map a column to status or closedAt, or import it with --default-status (defaultStatus in the API) set to open or closed.',
  );
}

async function* parseBatches(drafts: PackedDraft[], settings: ParseSettings): AsyncGenerator<ParsedBatch> {
  while (drafts.length > 0) {
    const batch: ParsedBatch = { orders: [], errors: [], warnings: [] };
    // Removing the drafts lets them be garbage-collected.
    for (const draftChunk of chunk(drafts.splice(0, BATCH_SIZE), PARSE_YIELD_INTERVAL)) {
      for (const result of draftChunk.map((draft) => parseOrder(unpackDraft(draft), settings))) {
        if ('error' in result) {
          batch.errors.push(result.error);
        } else {
          batch.orders.push(result.order);
          batch.warnings.push(...result.warnings);
        }
      }
      await setImmediate();
    }
    yield batch;
  }
}

/** Reads a JSON, CSV, TSV or XLSX file. Throws an `ImportFileError` when no part of it can be trusted. */
export async function parseImportFile(content: Buffer, settings: FileSettings): Promise<ParsedFile> {
  const { drafts, tracksStatus, warnings } = await readDrafts(content, settings);
  const dateOrderDetector = new DateOrderDetector();
  const grouper = new CustomerGrouper(settings.dealershipNumbers);
  for (const draftChunk of chunk(drafts, GROUP_YIELD_INTERVAL)) {
    for (const draft of draftChunk) {
      const cells = unpackCells(draft.packedCells);
      dateOrderDetector.addDates(draft.rowNumber, cells);
      grouper.addDraft(draft, cells);
    }
    await setImmediate();
  }

  return {
    orderCount: drafts.length,
    warnings,
    batches: parseBatches(grouper.getSortedDrafts(), {
      dateOrder: dateOrderDetector.decideOrder(settings.defaultDateOrder),
      timezone: settings.timezone,
      fileStatus: tracksStatus ? null : requireDefaultStatus(settings),
      excludedContacts: grouper.excludedContacts,
    }),
  };
}

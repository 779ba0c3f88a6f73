import { Readable } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { type ColumnMapping, IMPORT_FIELDS } from '../../../schemas/repairOrders.ts';
import { type ColumnIndexes, findColumns } from './columns.ts';
import { DraftCollector } from './draftCollector.ts';
import { ImportFileError } from './errors.ts';
import { MAX_ROW_BYTES, MAX_ROW_COUNT, splitIntoChunks } from './fileChunks.ts';
import type { DraftFile } from './orderDraft.ts';

const MAX_TITLE_ROW_COUNT = 50;
const DELIMITERS = [',', '\t', ';', '|'];
const NO_CHARGES_WARNING =
  'No header is known as amount or total, so new orders total 0. Map a column to one.';

interface TableHeader {
  delimiter: string;
  rowNumber: number;
  cells: string[];
  columns: ColumnIndexes;
}

function readRows(content: Buffer, delimiter: string): AsyncIterable<string[]> {
  return Readable.from(splitIntoChunks(content)).pipe(
    parse({
      delimiter,
      bom: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      max_record_size: MAX_ROW_BYTES,
    }),
  );
}

async function findHeaderRow(
  content: Buffer,
  delimiter: string,
  mapping: ColumnMapping,
): Promise<TableHeader | null> {
  let rowNumber = 0;
  try {
    for await (const cells of readRows(content, delimiter)) {
      rowNumber += 1;
      const columns = findColumns(cells, mapping);
      if (columns.roNumber !== undefined && columns.openedAt !== undefined)
        return { delimiter, rowNumber, cells, columns };
      if (rowNumber > MAX_TITLE_ROW_COUNT) break;
    }
  } catch (error) {
    // The wrong delimiter can unbalance the quotes.
    if (!(error instanceof CsvError)) throw error;
  }
  return null;
}

/** Finds the delimiter and the header row, below any title rows. Returns null if the table has no such row. */
async function findHeader(content: Buffer, mapping: ColumnMapping): Promise<TableHeader | null> {
  for (const delimiter of DELIMITERS) {
    const header = await findHeaderRow(content, delimiter, mapping);
    if (!header) continue;

    const missingField = IMPORT_FIELDS.find((field) => mapping[field] && header.columns[field] === undefined);
    if (missingField)
      throw new ImportFileError(`The file has no column "${mapping[missingField]}" for ${missingField}.`);
    return header;
  }
  return null;
}

async function readTable(content: Buffer, header: TableHeader): Promise<DraftFile> {
  const collector = new DraftCollector(header.cells, header.columns);
  let rowNumber = 0;
  try {
    for await (const cells of readRows(content, header.delimiter)) {
      rowNumber += 1;
      if (rowNumber > header.rowNumber) collector.addRow(rowNumber, cells);
      if (rowNumber > MAX_ROW_COUNT)
        throw new ImportFileError(`The file has more than ${MAX_ROW_COUNT} rows.`);
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new ImportFileError(
      `Row ${Number(error.records) + 1} has a quote that is never closed, or is too long.`,
    );
  }
  const { status, closedAt, amount, total } = header.columns;
  const hasCharges = amount !== undefined || total !== undefined;
  return {
    drafts: collector.drafts,
    tracksStatus: status !== undefined || closedAt !== undefined,
    warnings: hasCharges ? [] : [{ row: header.rowNumber, message: NO_CHARGES_WARNING }],
  };
}

/** Reads the first of `tables` that has a header row. A workbook has one table per sheet. */
export async function readFirstTable(tables: Buffer[], mapping: ColumnMapping): Promise<DraftFile> {
  for (const table of tables) {
    const header = await findHeader(table, mapping);
    if (header) return readTable(table, header);
  }
  throw new ImportFileError(
    'The file has no header row with an order number and an open date. Use CSV, TSV, XLSX or JSON, and map unusual headers to roNumber and openedAt.',
  );
}

import { type ColumnMapping, IMPORT_FIELDS } from '../../../schemas/repairOrders.ts';
import { type ColumnIndexes, findColumns } from './columns.ts';
import { DraftCollector } from './draftCollector.ts';
import { ImportFileError } from './errors.ts';
import { MAX_ROW_COUNT } from './fileChunks.ts';
import type { DraftFile } from './packedDraft.ts';

const MAX_TITLE_ROW_COUNT = 50;
const NO_CHARGES_WARNING =
  'No header is known as amount or total, so new orders total 0. Map a column to one.';

/** Each call iterates from the first row, and throws an `ImportFileError` at a row that cannot be read. */
export type TableReader = () => AsyncIterable<string[]>;

interface TableHeader {
  rowNumber: number;
  cells: string[];
  columns: ColumnIndexes;
}

/** Finds the header row, below any title rows. Returns null if the table has no such row. */
async function findHeader(readRows: TableReader, mapping: ColumnMapping): Promise<TableHeader | null> {
  let rowNumber = 0;
  try {
    for await (const cells of readRows()) {
      rowNumber += 1;
      const columns = findColumns(cells, mapping);
      if (columns.roNumber !== undefined && columns.openedAt !== undefined)
        return { rowNumber, cells, columns };
      if (rowNumber > MAX_TITLE_ROW_COUNT) break;
    }
  } catch (error) {
    // The wrong delimiter can unbalance the quotes.
    if (!(error instanceof ImportFileError)) throw error;
  }
  return null;
}

async function readTable(readRows: TableReader, header: TableHeader): Promise<DraftFile> {
  const collector = new DraftCollector(header.cells, header.columns);
  let rowNumber = 0;
  for await (const cells of readRows()) {
    rowNumber += 1;
    if (rowNumber > header.rowNumber) collector.addRow(rowNumber, cells);
    if (rowNumber > MAX_ROW_COUNT) throw new ImportFileError(`The file has more than ${MAX_ROW_COUNT} rows.`);
  }
  const { status, closedAt, amount, total } = header.columns;
  const hasCharges = amount !== undefined || total !== undefined;
  return {
    drafts: collector.drafts,
    tracksStatus: status !== undefined || closedAt !== undefined,
    warnings: hasCharges ? [] : [{ row: header.rowNumber, message: NO_CHARGES_WARNING }],
  };
}

/** Reads the first table that has a header row. */
export async function readFirstTable(readers: TableReader[], mapping: ColumnMapping): Promise<DraftFile> {
  for (const readRows of readers) {
    const header = await findHeader(readRows, mapping);
    if (!header) continue;

    const missingField = IMPORT_FIELDS.find((field) => mapping[field] && header.columns[field] === undefined);
    if (missingField)
      throw new ImportFileError(`The file has no column "${mapping[missingField]}" for ${missingField}.`);
    return readTable(readRows, header);
  }
  throw new ImportFileError(
    'The file has no header row with an order number and an open date. Use CSV, TSV, XLSX or JSON, and map unusual headers to roNumber and openedAt.',
  );
}

import { compact } from 'es-toolkit';
import { IMPORT_FIELDS, type RowIssue } from '../../../schemas/repairOrders.ts';
import { type Cells, type LineDraft, type OrderDraft } from './orderDraft.ts';

// `cleanCell` leaves neither separator in a cell.
const CELL_SEPARATOR = '\t';
const LINE_TERMINATOR = '\n';

/** The form in which all drafts of a file are held. It takes under half the memory of a string per cell. */
export interface PackedDraft extends Pick<OrderDraft, 'rowNumber' | 'defect'> {
  packedCells: string;
  packedLines: string;
}

export interface DraftFile {
  drafts: PackedDraft[];
  /** False for a table that has neither a status nor a close date column. */
  tracksStatus: boolean;
  warnings: RowIssue[];
}

export function packCells(cells: Cells): string {
  return IMPORT_FIELDS.map((field) => cells[field]).join(CELL_SEPARATOR);
}

export function unpackCells(packedCells: string): Cells {
  const texts = packedCells.split(CELL_SEPARATOR);
  const cells: Cells = {};
  IMPORT_FIELDS.forEach((field, index) => {
    if (texts[index]) cells[field] = texts[index];
  });
  return cells;
}

/** The results of two calls can be concatenated. */
export function packLines(lines: LineDraft[]): string {
  return lines
    .map(({ rowNumber, description, amount }) =>
      [rowNumber, description, amount + LINE_TERMINATOR].join(CELL_SEPARATOR),
    )
    .join('');
}

function unpackLines(packedLines: string): LineDraft[] {
  return compact(packedLines.split(LINE_TERMINATOR)).map((line) => {
    const [rowNumber, description = '', amount = ''] = line.split(CELL_SEPARATOR);
    return { rowNumber: Number(rowNumber), description, amount };
  });
}

export function unpackDraft({ rowNumber, packedCells, packedLines, defect }: PackedDraft): OrderDraft {
  return { rowNumber, cells: unpackCells(packedCells), lines: unpackLines(packedLines), defect };
}

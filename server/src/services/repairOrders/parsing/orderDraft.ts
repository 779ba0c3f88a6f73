import type { ImportField, RowIssue } from '../../../schemas/repairOrders.ts';

export const MAX_LINE_COUNT = 500;

export type Cells = Partial<Record<ImportField, string>>;

export interface LineDraft {
  rowNumber: number;
  description: string;
  amount: string;
}

/** One order as the file spells it. Its cells are parsed only after the whole file has settled the date order. */
export interface OrderDraft {
  /** The order's first row as a spreadsheet numbers it, or its position in a JSON array, from 1. */
  rowNumber: number;
  /** Empty cells are absent. */
  cells: Cells;
  lines: LineDraft[];
  /** Why the order is rejected whatever its cells hold. */
  defect?: RowIssue;
}

/** ASCII words with single spaces, which is nearly every cell and needs no cleaning. */
const PLAIN_TEXT = /^(?![='])([!-~]+( [!-~]+)*)?$/;
const EMPTY_MARKER = /^(-+|—|#?n\/?a|null|none|nan|unknown)$/i;

/** Collapses whitespace and control characters, unwraps Excel's ="010517" and '010517, and empties "N/A". */
export function cleanCell(cell: string): string {
  const text = PLAIN_TEXT.test(cell)
    ? cell
    : cell
        .normalize('NFC')
        .replace(/(?!\p{Join_Control})\p{Cf}/gu, '')
        .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
        .trim()
        .replace(/^="(.*)"$|^'(?=[\d+])/, '$1');
  return EMPTY_MARKER.test(text) ? '' : text;
}

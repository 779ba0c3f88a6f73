import { range } from 'es-toolkit';
import { IMPORT_FIELDS, type ImportField } from '../../../schemas/repairOrders.ts';
import { getNumberKey } from '../importedOrder.ts';
import type { ColumnIndexes } from './columns.ts';
import { type Cells, cleanCell, type LineDraft, MAX_LINE_COUNT } from './orderDraft.ts';
import { packCells, type PackedDraft, packLines, unpackCells } from './packedDraft.ts';

const TOTAL_LABEL = /^(\S+ )?(sub|grand)?totals?\b/i;
/** Stricter, because the description of a line can also start with the word: "Total Care package". */
const TOTAL_DESCRIPTION =
  /^(\S+ )?(sub|grand)?totals?( for .+| (labor|parts|due|sales?|amount|charges))?(:.*)?$/i;
const LINE_SEPARATOR = /\||\r?\n/;
const EXTRA_CELLS_MESSAGE =
  'The row has more cells than the header. Put quotes around values that contain the delimiter.';

/** Rows of one order must agree on these, or they are two orders with one number. */
const CONSISTENT_FIELDS = ['openedAt', 'vin', 'total'] as const;

interface CollectedDraft extends PackedDraft {
  lineCount: number;
}

/** Groups the rows below a header into orders, whether the file has one row per order or one per line. */
export class DraftCollector {
  readonly drafts: PackedDraft[] = [];
  private readonly draftsByNumberKey = new Map<string, CollectedDraft>();
  /** The file's fields that describe an order and not one of its lines. */
  private readonly orderFields: ImportField[];
  private previousDraft: CollectedDraft | undefined;

  constructor(
    private readonly headerCells: string[],
    private readonly columns: ColumnIndexes,
  ) {
    this.orderFields = IMPORT_FIELDS.filter(
      (field) => columns[field] !== undefined && field !== 'description' && field !== 'amount',
    );
  }

  addRow(rowNumber: number, row: string[]): void {
    const cells = this.readOrderCells(row);
    if (this.isLayoutRow(row, cells)) return;

    const packedCells = packCells(cells);
    const draft = this.findDraft(cells) ?? this.addDraft(rowNumber, cells.roNumber, packedCells);
    this.previousDraft = draft;
    // `parseOrder` rejects this order, so its further rows need no time or memory.
    if (draft.lineCount > MAX_LINE_COUNT) return;

    if (this.hasExtraCells(row)) draft.defect ??= { row: rowNumber, message: EXTRA_CELLS_MESSAGE };
    if (packedCells !== draft.packedCells) this.mergeCells(draft, rowNumber, cells);
    const lines = this.readLines(rowNumber, row);
    draft.packedLines += packLines(lines);
    draft.lineCount += lines.length;
  }

  private getCell(row: string[], field: keyof Cells): string {
    return row[this.columns[field] ?? row.length] ?? '';
  }

  private readOrderCells(row: string[]): Cells {
    const cells: Cells = {};
    for (const field of this.orderFields) {
      const text = cleanCell(this.getCell(row, field));
      if (text) cells[field] = text;
    }
    return cells;
  }

  /** Splits a row that lists several lines in one cell: "Timing belt|Coupon" with "1,204.10|25.00-". */
  private readLines(rowNumber: number, row: string[]): LineDraft[] {
    const descriptionCell = this.getCell(row, 'description');
    const amounts = this.getCell(row, 'amount').trim().split(LINE_SEPARATOR);
    const hasSingleAmount = amounts.length === 1 && amounts[0] !== '';
    const descriptions = hasSingleAmount ? [descriptionCell] : descriptionCell.trim().split(LINE_SEPARATOR);
    const lineCount = Math.max(descriptions.length, amounts.length);
    // One line past the limit is enough for `parseOrder` to reject the order.
    return range(Math.min(lineCount, MAX_LINE_COUNT + 1)).map((index) => ({
      rowNumber,
      description: cleanCell(descriptions[index] ?? ''),
      amount: cleanCell(amounts[index] ?? ''),
    }));
  }

  /** Tests for what reports print between orders: blank rows, repeated headers, totals and footers. */
  private isLayoutRow(row: string[], cells: Cells): boolean {
    if (cells.roNumber === cleanCell(this.getCell(this.headerCells, 'roNumber'))) return true;
    if (cells.vin || /\d/.test(cells.openedAt ?? '')) return false;

    const texts = row.map(cleanCell).filter((text) => text !== '');
    const description = cleanCell(this.getCell(row, 'description'));
    if (texts.some((text) => (text === description ? TOTAL_DESCRIPTION : TOTAL_LABEL).test(text)))
      return true;
    if (cells.roNumber) return texts.length === 1 && !/^\S*\d\S*$/.test(cells.roNumber);
    return !this.namesOrder(cells) && description === '';
  }

  private namesOrder({ total, ...otherCells }: Cells): boolean {
    return Object.keys(otherCells).length > 0;
  }

  /** A row with only a line continues the order above it, as merged cells are saved. */
  private findDraft(cells: Cells): CollectedDraft | undefined {
    if (cells.roNumber) return this.draftsByNumberKey.get(getNumberKey(cells.roNumber));
    return this.namesOrder(cells) ? undefined : this.previousDraft;
  }

  private addDraft(rowNumber: number, roNumber: string | undefined, packedCells: string): CollectedDraft {
    const draft = { rowNumber, packedCells, packedLines: '', lineCount: 0 };
    this.drafts.push(draft);
    if (roNumber) this.draftsByNumberKey.set(getNumberKey(roNumber), draft);
    return draft;
  }

  private hasExtraCells(row: string[]): boolean {
    return row.slice(this.headerCells.length).some((cell) => cell.trim() !== '');
  }

  /** Gives `draft` the cells of a later row that its earlier rows left empty. */
  private mergeCells(draft: PackedDraft, rowNumber: number, cells: Cells): void {
    const draftCells = unpackCells(draft.packedCells);
    const field = CONSISTENT_FIELDS.find(
      (name) =>
        cells[name] && draftCells[name] && cells[name].toUpperCase() !== draftCells[name].toUpperCase(),
    );
    if (field) {
      const message = `${field} differs from row ${draft.rowNumber}, which has the same order number.`;
      draft.defect ??= { row: rowNumber, message };
    }
    // Packing copies every cell, which is too slow to repeat for each row when one cell is long.
    const addsCell = Object.keys(cells).some((name) => !(name in draftCells));
    if (addsCell) draft.packedCells = packCells({ ...cells, ...draftCells });
  }
}

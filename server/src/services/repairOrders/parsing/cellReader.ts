import { ZodError } from 'zod';
import type { ImportField, RowIssue } from '../../../schemas/repairOrders.ts';
import { parseAmountCents } from './amounts.ts';
import { RowError } from './errors.ts';
import type { LineDraft, OrderDraft } from './orderDraft.ts';

const MAX_CELL_LENGTH = 120;

/** Parses the cells of one order, and collects a message for each cell that is not valid. */
export class CellReader {
  readonly errors: RowIssue[] = [];
  readonly warnings: RowIssue[] = [];

  constructor(readonly draft: OrderDraft) {}

  /** Reads a cell that rejects the order when it is not valid. */
  read<Value>(field: ImportField, parse: (text: string) => Value): NonNullable<Value> | null {
    return this.parseText(this.errors, this.draft.rowNumber, field, this.draft.cells[field], parse);
  }

  /** Reads a cell that is left out, with a warning, when it is not valid. */
  readOptional<Value>(field: ImportField, parse: (text: string) => Value): NonNullable<Value> | null {
    return this.parseText(this.warnings, this.draft.rowNumber, field, this.draft.cells[field], parse);
  }

  readAmount({ rowNumber, amount }: LineDraft): number {
    return this.parseText(this.errors, rowNumber, 'amount', amount, parseAmountCents) ?? 0;
  }

  reject(message: string): void {
    this.errors.push({ row: this.draft.rowNumber, message });
  }

  private parseText<Value>(
    issues: RowIssue[],
    row: number,
    field: ImportField,
    text: string | undefined,
    parse: (text: string) => Value,
  ): NonNullable<Value> | null {
    if (!text) return null;
    try {
      if (text.length > MAX_CELL_LENGTH)
        throw new RowError(`Expected at most ${MAX_CELL_LENGTH} characters.`);
      return parse(text) ?? null;
    } catch (error) {
      if (!(error instanceof RowError || error instanceof ZodError)) throw error;
      const cause = error instanceof ZodError ? error.issues[0]?.message : error.message;
      issues.push({ row, message: `${field} "${text.slice(0, MAX_CELL_LENGTH)}": ${cause}` });
      return null;
    }
  }
}

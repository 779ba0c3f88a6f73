import type { DateOrder } from '../../../schemas/repairOrders.ts';
import { NUMERIC_DATE } from './dates.ts';
import { ImportFileError } from './errors.ts';
import type { Cells } from './orderDraft.ts';

const DATE_FIELDS = ['openedAt', 'closedAt', 'promisedAt', 'promisedTime'] as const;

/**
 * Decides once per file whether 5/2/2024 is in May or February. Dates that fit only one order vote, so one mistyped
 * date is a bad row and does not change the rest.
 */
export class DateOrderDetector {
  private monthFirstLead = 0;
  private hasVotes = false;
  private ambiguousExample: string | undefined;

  addDates(rowNumber: number, cells: Cells): void {
    for (const field of DATE_FIELDS) {
      const match = NUMERIC_DATE.exec(cells[field] ?? '');
      if (!match) continue;
      const [first, second] = [Number(match.groups?.first), Number(match.groups?.second)];
      const fitsMonthFirst = first <= 12 && second <= 31;
      const fitsDayFirst = second <= 12 && first <= 31;
      this.monthFirstLead += Number(fitsMonthFirst) - Number(fitsDayFirst);
      this.hasVotes ||= fitsMonthFirst !== fitsDayFirst;
      if (first !== second) this.ambiguousExample ??= `${match[0]} in row ${rowNumber}`;
    }
  }

  /** Without a majority, `defaultOrder` applies. */
  decideOrder(defaultOrder: DateOrder | null): DateOrder {
    if (this.monthFirstLead !== 0) return this.monthFirstLead > 0 ? 'monthFirst' : 'dayFirst';
    if (defaultOrder || !this.ambiguousExample) return defaultOrder ?? 'monthFirst';
    const cause = this.hasVotes
      ? 'The file has both month-first and day-first dates.'
      : `The date ${this.ambiguousExample} could be month first or day first.`;
    throw new ImportFileError(
      `${cause} Choose the date order in the dealership's settings, or give it with the import.`,
    );
  }
}

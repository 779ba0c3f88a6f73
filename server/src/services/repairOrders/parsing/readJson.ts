import { setImmediate } from 'node:timers/promises';
import { z } from 'zod';
import { getNumberKey } from '../importedOrder.ts';
import { ImportFileError } from './errors.ts';
import { cleanCell, type DraftFile, type OrderDraft } from './orderDraft.ts';
import { MAX_ROW_COUNT } from './readTable.ts';

/** Records validated between two turns of the event loop. */
const RECORD_BATCH_SIZE = 200;

const CellSchema = z
  .union([z.string(), z.number()], 'Expected text or a number')
  .nullish()
  .transform((value) => cleanCell(String(value ?? '')) || undefined);

const CENTS_MESSAGE = 'Expected a whole number of cents';
const CentsSchema = z
  .union([z.number().transform(String), z.string()], CENTS_MESSAGE)
  .pipe(z.string().regex(/^-?\d+$/, CENTS_MESSAGE))
  .transform((cents) => (Number(cents) / 100).toFixed(2));

const RecordSchema = z.object({
  roNumber: CellSchema,
  vin: CellSchema,
  openedAt: CellSchema,
  closedAt: CellSchema,
  promisedAt: CellSchema,
  status: CellSchema,
  customerName: CellSchema,
  phone: CellSchema,
  email: CellSchema,
  year: CellSchema,
  make: CellSchema,
  model: CellSchema,
  mileage: CellSchema,
  lines: z.array(z.object({ description: CellSchema, amountCents: CentsSchema })).nullish(),
  totalCents: CentsSchema.nullish(),
});

function createDraft(record: unknown, index: number): OrderDraft {
  const rowNumber = index + 1;
  const result = RecordSchema.safeParse(record);
  if (!result.success) {
    const [issue] = result.error.issues;
    const message = `${issue?.path.join('.') || 'record'}: ${issue?.message}.`;
    return { rowNumber, cells: {}, lines: [], defect: { row: rowNumber, message } };
  }

  const { lines, totalCents, ...cells } = result.data;
  return {
    rowNumber,
    cells: { total: totalCents ?? undefined, ...cells },
    lines: (lines ?? []).map(({ description = '', amountCents }) => ({
      rowNumber,
      description,
      amount: amountCents,
    })),
  };
}

function rejectRepeatedNumbers(drafts: OrderDraft[]): void {
  const firstRowNumbers = new Map<string, number>();
  for (const draft of drafts) {
    if (!draft.cells.roNumber) continue;
    const numberKey = getNumberKey(draft.cells.roNumber);
    const firstRowNumber = firstRowNumbers.get(numberKey);
    if (firstRowNumber)
      draft.defect = { row: draft.rowNumber, message: `Record ${firstRowNumber} has the same roNumber.` };
    else firstRowNumbers.set(numberKey, draft.rowNumber);
  }
}

function parseRecords(content: Buffer): unknown[] {
  try {
    return [JSON.parse(new TextDecoder().decode(content))].flat();
  } catch {
    throw new ImportFileError('The file is not valid JSON. It must hold one record or an array of records.');
  }
}

/** Reads one record or an array of records. */
export async function readJson(content: Buffer): Promise<DraftFile> {
  const records = parseRecords(content);
  if (records.length > MAX_ROW_COUNT)
    throw new ImportFileError(`The file has more than ${MAX_ROW_COUNT} records.`);

  const drafts: OrderDraft[] = [];
  while (records.length > 0) {
    // Removing each batch lets its records be collected while the drafts accumulate.
    for (const record of records.splice(0, RECORD_BATCH_SIZE))
      drafts.push(createDraft(record, drafts.length));
    await setImmediate();
  }
  rejectRepeatedNumbers(drafts);
  return { drafts, tracksStatus: true, warnings: [] };
}

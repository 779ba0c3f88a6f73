import { StringDecoder } from 'node:string_decoder';
import { JSONParser } from '@streamparser/json';
import { z } from 'zod';
import { getNumberKey } from '../importedOrder.ts';
import { ImportFileError } from './errors.ts';
import { MAX_ROW_BYTES, MAX_ROW_COUNT, splitIntoChunks } from './fileChunks.ts';
import { cleanCell } from './orderDraft.ts';
import { type DraftFile, packCells, type PackedDraft, packLines, unpackCells } from './packedDraft.ts';

const CellSchema = z
  .union([z.string(), z.number()], 'Expected text or a number')
  .nullish()
  .transform((value) => cleanCell(String(value ?? '')) || undefined);

const CENTS_MESSAGE = 'Expected a whole number of cents';
const CentsSchema = z
  .union([z.number().transform(String), z.string()], CENTS_MESSAGE)
  .pipe(z.string().regex(/^-?\d+$/, CENTS_MESSAGE))
  .transform((cents) => (Number(cents) / 100).toFixed(2));

const RecordSchema = z.compile(
  z.object({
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
  }),
);

function createDraft(record: unknown, index: number): PackedDraft {
  const rowNumber = index + 1;
  const result = RecordSchema.safeParse(record);
  if (!result.success) {
    const [issue] = result.error.issues;
    const message = `${issue?.path.join('.') || 'record'}: ${issue?.message}.`;
    return { rowNumber, packedCells: '', packedLines: '', defect: { row: rowNumber, message } };
  }

  const { lines, totalCents, ...cells } = result.data;
  return {
    rowNumber,
    packedCells: packCells({ total: totalCents ?? undefined, ...cells }),
    packedLines: packLines(
      (lines ?? []).map(({ description = '', amountCents }) => ({
        rowNumber,
        description,
        amount: amountCents,
      })),
    ),
  };
}

function rejectRepeatedNumbers(drafts: PackedDraft[]): void {
  const firstRowNumbers = new Map<string, number>();
  for (const draft of drafts) {
    const { roNumber } = unpackCells(draft.packedCells);
    if (!roNumber) continue;
    const numberKey = getNumberKey(roNumber);
    const firstRowNumber = firstRowNumbers.get(numberKey);
    if (firstRowNumber)
      draft.defect = { row: draft.rowNumber, message: `Record ${firstRowNumber} has the same roNumber.` };
    else firstRowNumbers.set(numberKey, draft.rowNumber);
  }
}

function refuseInvalidJson(): never {
  throw new ImportFileError(
    'The file is not valid JSON. It must hold one record, an array of records, or a record on each line.',
  );
}

/** Parses one chunk at a time, so that neither the whole text nor all the records are in memory at once. */
async function* readRecords(content: Buffer, isArray: boolean): AsyncGenerator<unknown[]> {
  const records: unknown[] = [];
  const parser = new JSONParser({ paths: [isArray ? '$.*' : '$'], keepStack: false, separator: '' });
  parser.onValue = ({ value }) => records.push(value);
  parser.onError = refuseInvalidJson;

  // Given bytes, the parser fails on invalid UTF-8. Decoding first leaves `parseOrder` to reject only that record.
  const decoder = new StringDecoder();
  let recordByteCount = 0;
  for await (const chunk of splitIntoChunks(content)) {
    parser.write(decoder.write(chunk));
    recordByteCount = records.length > 0 ? 0 : recordByteCount + chunk.length;
    if (recordByteCount > MAX_ROW_BYTES)
      throw new ImportFileError(
        `A record is longer than ${MAX_ROW_BYTES / 1024} kB. Each must be one order.`,
      );
    yield records.splice(0);
  }
  parser.end();
}

export async function readJson(content: Buffer, isArray: boolean): Promise<DraftFile> {
  const drafts: PackedDraft[] = [];
  for await (const records of readRecords(content, isArray)) {
    for (const record of records) drafts.push(createDraft(record, drafts.length));
    if (drafts.length > MAX_ROW_COUNT)
      throw new ImportFileError(`The file has more than ${MAX_ROW_COUNT} records.`);
  }
  rejectRepeatedNumbers(drafts);
  return { drafts, tracksStatus: true, warnings: [] };
}

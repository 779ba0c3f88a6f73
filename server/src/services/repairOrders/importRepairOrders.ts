import { compact, sum } from 'es-toolkit';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import type { DealershipRow } from '../../db/schema/dealerships.ts';
import type {
  ColumnMapping,
  DateOrder,
  ImportEncoding,
  ImportReport,
  RepairOrderStatus,
  RowIssue,
} from '../../schemas/repairOrders.ts';
import type { ServiceContext } from '../context.ts';
import { recordImport } from './importHistory.ts';
import { ImportFileError } from './parsing/errors.ts';
import { cleanCell } from './parsing/orderDraft.ts';
import { type ParsedFile, parseImportFile } from './parsing/parseImportFile.ts';
import { storeBatch } from './storeBatch.ts';
import type { ImportColumns } from './storeOrders.ts';

export const MAX_IMPORT_MEGABYTES = 50;
const MAX_REPORTED_ISSUE_COUNT = 1000;
const MAX_FILE_NAME_LENGTH = 120;

type ImportContext = Pick<ServiceContext, 'db' | 'clock'>;

interface ImportInput {
  fileName: string;
  content: Buffer;
  /** The encoding of a text file that is neither UTF-8 nor UTF-16. */
  encoding?: ImportEncoding;
  columnMapping?: ColumnMapping;
  /** Replaces the dealership's setting. Like it, it applies only when the file's dates fit both orders. */
  dateOrder?: DateOrder;
  /** The status of every order in a file that has no status or close date column. */
  defaultStatus?: RepairOrderStatus;
  isDryRun?: boolean;
  onProgress?: (processedCount: number, totalCount: number) => void;
}

function getDefaultDateOrder({ importDateOrder, dealershipNumber }: DealershipRow): DateOrder | null {
  return (
    importDateOrder ?? (parsePhoneNumberFromString(dealershipNumber)?.country === 'US' ? 'monthFirst' : null)
  );
}

function limitIssues(issues: RowIssue[]): RowIssue[] {
  return issues.toSorted((a, b) => a.row - b.row).slice(0, MAX_REPORTED_ISSUE_COUNT);
}

/** An interrupted import keeps the batches that committed, and running it again adds the rest. */
async function storeFile(
  context: ImportContext,
  file: ParsedFile,
  importColumns: ImportColumns,
  input: ImportInput,
): Promise<ImportReport> {
  const counts = { create: 0, update: 0, keep: 0, skip: 0 };
  const errors: RowIssue[] = [];
  const warnings = [...file.warnings];

  let nextBatch = await file.batches.next();
  while (!nextBatch.done) {
    const batch = nextBatch.value;
    // The following batch is parsed while PostgreSQL stores this one.
    const [changes, followingBatch] = await Promise.all([
      storeBatch(context.db, batch.orders, importColumns, input),
      file.batches.next(),
    ]);
    nextBatch = followingBatch;

    errors.push(...batch.errors);
    warnings.push(...batch.warnings);
    for (const change of changes) {
      if (change.action === 'reject') errors.push({ row: change.row, message: change.message });
      else counts[change.action] += 1;
    }
    input.onProgress?.(sum(Object.values(counts)) + errors.length, file.orderCount);
  }

  return {
    createdCount: counts.create,
    updatedCount: counts.update,
    unchangedCount: counts.keep,
    skippedCount: counts.skip,
    rejectedCount: errors.length,
    errors: limitIssues(errors),
    warnings: limitIssues(warnings),
  };
}

/** Imports a file of repair orders and records the outcome. Throws an `ImportFileError` when it refuses the file. */
export async function importRepairOrders(
  context: ImportContext,
  dealership: DealershipRow,
  input: ImportInput,
): Promise<ImportReport> {
  const fileName = cleanCell(input.fileName.slice(0, MAX_FILE_NAME_LENGTH));
  const importedAt = context.clock.now();

  async function recordOutcome(outcome: {
    orderCount: number;
    rejectedCount: number;
    failureMessage?: string;
  }): Promise<void> {
    if (input.isDryRun) return;
    await recordImport(context.db, {
      dealershipId: dealership.id,
      fileName,
      createdAt: importedAt,
      ...outcome,
    });
  }

  const file = await parseImportFile(input.content, {
    encoding: input.encoding,
    columnMapping: input.columnMapping ?? {},
    defaultDateOrder: input.dateOrder ?? getDefaultDateOrder(dealership),
    defaultStatus: input.defaultStatus,
    timezone: dealership.timezone,
    dealershipNumbers: compact([dealership.dealershipNumber, dealership.deskNumber]),
  }).catch(async (error: unknown) => {
    if (error instanceof ImportFileError)
      await recordOutcome({ orderCount: 0, rejectedCount: 0, failureMessage: error.message });
    throw error;
  });

  const report = await storeFile(
    context,
    file,
    { dealershipId: dealership.id, source: fileName, importedAt },
    input,
  );
  await recordOutcome({
    orderCount: report.createdCount + report.updatedCount + report.unchangedCount,
    rejectedCount: report.rejectedCount,
  });
  return report;
}

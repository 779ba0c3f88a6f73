import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { Command, Option } from 'commander';
import { NotFoundError } from '../errors.ts';
import { PhoneInputSchema } from '../schemas/common.ts';
import {
  type ColumnMapping,
  ColumnPairsSchema,
  DATE_ORDERS,
  type DateOrder,
  IMPORT_ENCODINGS,
  type ImportEncoding,
  type ImportReport,
  REPAIR_ORDER_STATUSES,
  type RepairOrderStatus,
} from '../schemas/repairOrders.ts';
import { findDealershipByNumber } from '../services/dealerships/getDealership.ts';
import { importRepairOrders, MAX_IMPORT_MEGABYTES } from '../services/repairOrders/importRepairOrders.ts';
import { ImportFileError } from '../services/repairOrders/parsing/errors.ts';
import { createArgumentParser, runWithContext } from './commandContext.ts';

/** Tells a scheduler that some rows were rejected. A refused file exits with 1. */
const PARTIAL_IMPORT_EXIT_CODE = 2;
const PROGRESS_INTERVAL = 10_000;

interface ImportOptions {
  dealership: string;
  encoding?: ImportEncoding;
  column?: ColumnMapping;
  dateOrder?: DateOrder;
  defaultStatus?: RepairOrderStatus;
  dryRun?: boolean;
}

function addColumn(pair: string, mapping: ColumnMapping | undefined): ColumnMapping {
  return { ...mapping, ...createArgumentParser(ColumnPairsSchema)(pair) };
}

async function readImportFile(filePath: string): Promise<Buffer> {
  const rejectFile = ({ code }: NodeJS.ErrnoException): never => {
    throw new ImportFileError(`Cannot read ${path.resolve(filePath)} (${code}).`);
  };
  const { size } = await stat(filePath).catch(rejectFile);
  if (size > MAX_IMPORT_MEGABYTES * 2 ** 20)
    throw new ImportFileError(`The file is larger than ${MAX_IMPORT_MEGABYTES} MB.`);
  return readFile(filePath).catch(rejectFile);
}

function printProgress(processedCount: number, totalCount: number): void {
  if (processedCount % PROGRESS_INTERVAL === 0 || processedCount === totalCount) {
    console.error(`Processed ${processedCount} of ${totalCount} orders`);
  }
}

function printReport(report: ImportReport): void {
  for (const { row, message } of report.warnings) console.log(`Row ${row}, value ignored: ${message}`);
  for (const { row, message } of report.errors) console.log(`Row ${row} rejected: ${message}`);
  console.log(
    `${report.createdCount} created, ${report.updatedCount} updated, ${report.unchangedCount} unchanged, ${report.skippedCount} skipped, ${report.rejectedCount} rejected.`,
  );
}

export const importRepairOrdersCommand = new Command('import-repair-orders')
  .description('import repair orders from a JSON, CSV, TSV or XLSX file')
  .argument('<file>')
  .requiredOption(
    '--dealership <number>',
    "the dealership's phone number",
    createArgumentParser(PhoneInputSchema),
  )
  .option('--column <field=header>', 'read a field from the column with this header (repeatable)', addColumn)
  .addOption(
    new Option('--date-order <order>', "used when the file's dates fit both orders").choices(DATE_ORDERS),
  )
  .addOption(
    new Option('--default-status <status>', 'used when the file has no status or close date column').choices(
      REPAIR_ORDER_STATUSES,
    ),
  )
  .addOption(
    new Option('--encoding <name>', 'for a text file that is neither UTF-8 nor UTF-16').choices(
      IMPORT_ENCODINGS,
    ),
  )
  .option('--dry-run', 'report what would change, and change nothing')
  .action((filePath: string, options: ImportOptions) =>
    runWithContext(async (context) => {
      const dealership = await findDealershipByNumber(context.db, options.dealership);
      if (!dealership) throw new NotFoundError(`Dealership ${options.dealership}`);

      const report = await importRepairOrders(context, dealership, {
        fileName: path.basename(filePath),
        content: await readImportFile(filePath),
        encoding: options.encoding,
        columnMapping: options.column,
        dateOrder: options.dateOrder,
        defaultStatus: options.defaultStatus,
        isDryRun: options.dryRun,
        onProgress: printProgress,
      });
      printReport(report);
      if (options.dryRun) console.log('Dry run: nothing was changed.');
      if (report.rejectedCount > 0) process.exitCode = PARTIAL_IMPORT_EXIT_CODE;
    }),
  );

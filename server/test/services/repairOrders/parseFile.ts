import { parseImportFile } from '../../../src/services/repairOrders/parsing/parseImportFile.ts';

/** Parses a whole file, and joins its batches. */
export async function parseFile(content: Buffer | string, settings = {}) {
  const { batches, warnings } = await parseImportFile(Buffer.from(content), {
    columnMapping: {},
    defaultDateOrder: 'monthFirst',
    defaultStatus: 'closed',
    timezone: 'America/Chicago',
    dealershipNumbers: [],
    ...settings,
  });
  const file = { orders: [], errors: [], warnings };
  for await (const batch of batches) {
    file.orders.push(...batch.orders);
    file.errors.push(...batch.errors);
    file.warnings.push(...batch.warnings);
  }
  return file;
}

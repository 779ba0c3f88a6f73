import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import { unzipSync } from 'fflate';
import { z } from 'zod';
import { ImportFileError } from './errors.ts';
import { MAX_ROW_BYTES } from './fileChunks.ts';
import type { TableReader } from './readTable.ts';

const MAX_UNCOMPRESSED_MEGABYTES = 100;
const WORKER_HEAP_LIMITS = { maxOldGenerationSizeMb: 300, maxYoungGenerationSizeMb: 12 };
/** Rows read between two turns of the event loop. */
const YIELD_INTERVAL = 100;

const TextsSchema = z.compile(z.array(z.string()));

function getUncompressedMegabytes(content: Buffer): number {
  let byteCount = 0;
  // A filter that accepts no entry reads only the archive's directory.
  unzipSync(content, {
    filter({ originalSize }) {
      byteCount += originalSize;
      return false;
    },
  });
  return byteCount / 2 ** 20;
}

/** Returns each sheet's rows as JSON arrays. A worker does it, which bounds its memory and keeps calls running. */
async function convertWorkbook(content: Buffer): Promise<string[][]> {
  try {
    if (getUncompressedMegabytes(content) > MAX_UNCOMPRESSED_MEGABYTES) {
      throw new ImportFileError(
        `The workbook unpacks to more than ${MAX_UNCOMPRESSED_MEGABYTES} MB. Save it as CSV UTF-8.`,
      );
    }
    const worker = new Worker(new URL('./workbook.worker.js', import.meta.url), {
      workerData: content,
      execArgv: [],
      resourceLimits: WORKER_HEAP_LIMITS,
    });
    const [sheets] = z.tuple([z.array(TextsSchema)]).parse(await once(worker, 'message'));
    await worker.terminate();
    return sheets;
  } catch (error) {
    if (error instanceof ImportFileError) throw error;
    throw new ImportFileError('The workbook is damaged, too large or not XLSX. Save it as CSV UTF-8.');
  }
}

async function* readRows(jsonRows: string[]): AsyncGenerator<string[]> {
  for (const [index, jsonRow] of jsonRows.entries()) {
    if (jsonRow.length > MAX_ROW_BYTES)
      throw new ImportFileError(`Row ${index + 1} is longer than ${MAX_ROW_BYTES / 1024} kB.`);
    yield TextsSchema.parse(JSON.parse(jsonRow));
    if (index % YIELD_INTERVAL === 0) await setImmediate();
  }
}

/** Returns one reader per sheet of an XLSX file. */
export async function readWorkbook(content: Buffer): Promise<TableReader[]> {
  const sheets = await convertWorkbook(content);
  return sheets.map((jsonRows) => () => readRows(jsonRows));
}

import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { unzipSync } from 'fflate';
import { z } from 'zod';
import { ImportFileError } from './errors.ts';

const MAX_UNCOMPRESSED_MEGABYTES = 100;
const WORKER_HEAP_LIMITS = { maxOldGenerationSizeMb: 300, maxYoungGenerationSizeMb: 12 };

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

/** Converts each sheet of an XLSX file to CSV. A worker does it, which bounds its memory and keeps calls running. */
export async function convertWorkbook(content: Buffer): Promise<Buffer[]> {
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
    const [tables] = z.tuple([z.array(z.instanceof(ArrayBuffer))]).parse(await once(worker, 'message'));
    await worker.terminate();
    return tables.map((table) => Buffer.from(table));
  } catch (error) {
    if (error instanceof ImportFileError) throw error;
    throw new ImportFileError('The workbook is damaged, too large or not XLSX. Save it as CSV UTF-8.');
  }
}

import { Readable } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { ImportFileError } from './errors.ts';
import { MAX_ROW_BYTES, splitIntoChunks } from './fileChunks.ts';
import type { TableReader } from './readTable.ts';

const DELIMITERS = [',', '\t', ';', '|'];

async function* readRows(content: Buffer, delimiter: string): AsyncGenerator<string[]> {
  try {
    yield* Readable.from(splitIntoChunks(content)).pipe(
      parse({
        delimiter,
        bom: true,
        record_delimiter: ['\r\n', '\n', '\r'],
        relax_column_count: true,
        relax_quotes: true,
        max_record_size: MAX_ROW_BYTES,
      }),
    );
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new ImportFileError(
      `Row ${Number(error.records) + 1} has a quote that is never closed, or is too long.`,
    );
  }
}

/** Returns one reader per possible delimiter. Only the right one yields a header row. */
export function readDelimitedText(content: Buffer): TableReader[] {
  return DELIMITERS.map((delimiter) => () => readRows(content, delimiter));
}

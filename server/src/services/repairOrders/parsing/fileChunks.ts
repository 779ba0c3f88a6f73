import { setImmediate } from 'node:timers/promises';

/** A JSON record counts as one row. */
export const MAX_ROW_COUNT = 500_000;
export const MAX_ROW_BYTES = 256 * 1024;
const CHUNK_BYTES = 16 * 1024;

/** Yields to the event loop between chunks, because this process may be carrying calls. */
export async function* splitIntoChunks(content: Buffer): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < content.length; offset += CHUNK_BYTES) {
    yield content.subarray(offset, offset + CHUNK_BYTES);
    await setImmediate();
  }
}

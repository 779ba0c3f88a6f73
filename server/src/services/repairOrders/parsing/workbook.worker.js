import { parentPort, workerData } from 'node:worker_threads';
import readWorkbook from 'read-excel-file/universal';

/** @param {import('read-excel-file/universal').Row[number]} value */
function formatCell(value) {
  // Exactly three decimals could be read as thousands, so a fourth is added.
  if (typeof value === 'number') return String(value).replace(/\.\d{3}$/, '$&0');
  if (!(value instanceof Date)) return String(value ?? '');
  // A date cell is a wall-clock time stored as a fraction of days, and a time of day is one on day zero.
  const dateTime = new Date(Math.round(value.getTime() / 1000) * 1000).toISOString().slice(0, 16);
  return value.getUTCFullYear() < 1905 ? dateTime.slice(11) : dateTime.replace('T00:00', '');
}

if (!(workerData instanceof Uint8Array)) throw new TypeError('workerData must be a Uint8Array');
const sheets = await readWorkbook(workerData);

// One string per row is copied to the other thread much faster than one per cell.
parentPort?.postMessage(sheets.map(({ data }) => data.map((row) => JSON.stringify(row.map(formatCell)))));

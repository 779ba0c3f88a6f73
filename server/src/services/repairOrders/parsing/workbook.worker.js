import { parentPort, workerData } from 'node:worker_threads';
import readWorkbook from 'read-excel-file/universal';
import { z } from 'zod';

const sheets = await readWorkbook(z.instanceof(Uint8Array).parse(workerData));

const tables = sheets.map(({ data }) => {
  const rows = data.map((row) =>
    row.map((value) => {
      // Exactly three decimals could be read as thousands, so a fourth is added.
      if (typeof value === 'number') return String(value).replace(/\.\d{3}$/, '$&0');
      if (!(value instanceof Date)) return `"${String(value ?? '').replaceAll('"', '""')}"`;
      // A date cell is a wall-clock time stored as a fraction of days, and a time of day is one on day zero.
      const dateTime = new Date(Math.round(value.getTime() / 1000) * 1000).toISOString().slice(0, 16);
      return value.getUTCFullYear() < 1905 ? dateTime.slice(11) : dateTime.replace('T00:00', '');
    }),
  );
  return rows.map((cells) => cells.join(',')).join('\n');
});

parentPort?.postMessage(tables);

import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { createCsv } from './importFiles.ts';
import { parseFile } from './parseFile.ts';

describe('bad rows', () => {
  it.each([
    [{ VIN: '1HGCM82633AO04352' }, 'A VIN has no letter O'],
    [{ 'Open Date': '2/30/2024' }, 'openedAt "2/30/2024"'],
    [{ Amount: 'TBD' }, 'amount "TBD"'],
    [{ 'RO Number': '' }, 'roNumber is missing'],
  ])('reports %o and keeps the other rows', async (cells, cause) => {
    const file = await parseFile(createCsv({}, { 'RO Number': 'R2', ...cells }));

    expect(file).toMatchObject({
      orders: [{ roNumber: 'R1' }],
      errors: [{ row: 3, message: expect.stringContaining(cause) }],
    });
  });

  it.each([
    ['a bad amount', { Amount: 'TBD' }],
    ['another VIN', { VIN: '5FNYF6H59MB071846' }],
  ])('rejects the whole order when its second line has %s', async (_description, cells) => {
    expect(await parseFile(createCsv({}, cells))).toMatchObject({ orders: [], errors: [{ row: 3 }] });
  });

  it('rejects a row that an unquoted delimiter has shifted', async () => {
    expect((await parseFile('RO,Date,Amount\nR1,5/2/2024,1,204.10')).errors[0].message).toContain(
      'more cells',
    );
  });

  it('rejects an order with more than 500 lines', async () => {
    const { errors } = await parseFile(createCsv(...Array(501).fill({})));

    expect(errors).toEqual([{ row: 2, message: 'The order has more than 500 lines.' }]);
  });

  it('stops reading the rows of an order that has more than 500 lines', async () => {
    const { errors } = await parseFile(createCsv(...Array(501).fill({}), { 'Open Date': '2024-05-03' }));

    expect(errors).toEqual([{ row: 2, message: 'The order has more than 500 lines.' }]);
  });

  it('rejects a row whose text is not UTF-8', async () => {
    const { errors } = await parseFile(Buffer.from('RO,Date,Name\nR1,5/2/2024,Lucía', 'latin1'));

    expect(errors[0].message).toMatch(/CSV UTF-8.*--encoding/);
  });

  it('rejects only the JSON record whose text is not UTF-8', async () => {
    const records = [
      { roNumber: 'R1', openedAt: '2024-05-02', customerName: 'Lucía' },
      { roNumber: 'R2', openedAt: '2024-05-02', customerName: 'Marcus' },
    ];

    expect(await parseFile(Buffer.from(JSON.stringify(records), 'latin1'))).toMatchObject({
      orders: [{ roNumber: 'R2' }],
      errors: [{ row: 1, message: expect.stringContaining('--encoding') }],
    });
  });

  it('reports a JSON record by its position', async () => {
    const { errors } = await parseFile(JSON.stringify([{ roNumber: 'R1', lines: [{ amountCents: 69.95 }] }]));

    expect(errors).toEqual([{ row: 1, message: 'lines.0.amountCents: Expected a whole number of cents.' }]);
  });

  it('rejects a JSON record that repeats an order number', async () => {
    const record = { roNumber: 'R1', openedAt: '2024-05-02' };

    expect(await parseFile(JSON.stringify([record, record]))).toMatchObject({
      orders: [record],
      errors: [{ row: 2 }],
    });
  });

  it('keeps an order with a bad phone number, and warns', async () => {
    expect(await parseFile(createCsv({ Phone: '3.13E+09' }))).toMatchObject({
      orders: [{ customer: { phones: [] } }],
      warnings: [{ row: 2 }],
    });
  });
});

describe('refused files', () => {
  it.each([
    ['an empty file', '', 'is empty'],
    ['unknown headers', 'Folio,Fecha\nR1,2024-05-02', 'no header row'],
    ['truncated JSON', '[{"roNumber":', 'not valid JSON'],
    ['JSON that ends after a whole record', '[{"roNumber":"R1"}', 'not valid JSON'],
    ['text after the JSON', '[{"roNumber":"R1"}] done', 'not valid JSON'],
    ['deeply nested JSON', `{"lines":${'['.repeat(300_000)}`, 'longer than 256 kB'],
    ['an unclosed quote', 'RO,Date\nR1,5/2/2024\n"R2,5/2/2024', 'Row 3 has a quote'],
    ['an archive that is not a workbook', zipSync({ 'notes.txt': new Uint8Array(1) }), 'not XLSX'],
  ])('names the cause for %s', async (_description, content, cause) => {
    await expect(parseFile(content)).rejects.toThrow(cause);
  });

  it('names the row of a workbook that is too long', async () => {
    const content = await writeWorkbook([
      ['RO', 'Date'],
      ['R1', 'x'.repeat(300_000)],
    ]).toBuffer();

    await expect(parseFile(content)).rejects.toThrow('Row 2 is longer than 256 kB');
  });

  it('refuses another encoding for a file that is UTF-8', async () => {
    await expect(parseFile(createCsv({ Customer: 'Lucía' }), { encoding: 'windows-1252' })).rejects.toThrow(
      'The file is UTF-8, not windows-1252',
    );
  });

  it('names a mapped column that is missing', async () => {
    await expect(parseFile(createCsv({}), { columnMapping: { total: 'Net' } })).rejects.toThrow(
      'no column "Net" for total',
    );
  });
});

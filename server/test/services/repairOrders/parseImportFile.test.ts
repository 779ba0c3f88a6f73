import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { parseImportFile } from '../../../src/services/repairOrders/parsing/parseImportFile.ts';
import { createCsv, readFixture, VIN } from './importFiles.ts';

const SAMPLE_ORDERS = [
  { roNumber: 'R10442', openedAt: '2024-05-02', status: 'closed', totalCents: 6995, vehicle: { vin: VIN } },
  {
    roNumber: '010517',
    openedAt: '2024-05-21',
    status: 'open',
    totalCents: 117910,
    lines: [
      { description: 'Timing belt', amountCents: 120410 },
      { description: 'Coupon', amountCents: -2500 },
    ],
  },
];

function parseFile(content: Buffer | string, settings = {}) {
  return parseImportFile(Buffer.from(content), {
    columnMapping: {},
    defaultDateOrder: 'monthFirst',
    defaultStatus: 'closed',
    timezone: 'America/Chicago',
    excludedContacts: [],
    ...settings,
  });
}

describe('formats', () => {
  it.each(['repair-orders.json', 'repair-orders-by-line.csv', 'repair-orders-report.txt'])(
    'reads %s',
    async (fileName) => {
      expect(await parseFile(readFixture(fileName))).toMatchObject({
        orders: SAMPLE_ORDERS,
        errors: [],
        warnings: [],
      });
    },
  );

  it.each([
    ['a byte order mark and CRLF', (text) => `\uFEFF${text.replaceAll('\n', '\r\n')}`],
    ['UTF-16', (text) => Buffer.from(`\uFEFF${text}`, 'utf16le')],
    ['semicolons', (text) => `sep=;\n${text.replaceAll('\t', ';')}`],
    ['a repeated page header', (text) => text.replace(/^(RO#.*\n)(.*\n)/m, '$1$2Page 2\n$1')],
    ['a form feed before a page header', (text) => text.replace(/^(RO#.*\n)(.*\n)/m, '$1$2\f$1')],
    ["Excel's subtotal rows", (text) => text.replace(/^010517/m, `R10442 Total${'\t'.repeat(14)}69.95\n$&`)],
    ['text formulas', (text) => text.replace('010517', '="010517"')],
    ['a repeated row', (text) => text.replace(/^010517.*\n/m, '$&$&')],
  ])('reads the report saved with %s', async (_description, convertText) => {
    const content = convertText(readFixture('repair-orders-report.txt').toString());

    expect(await parseFile(content)).toMatchObject({ orders: SAMPLE_ORDERS, errors: [] });
  });

  it('reads typed cells from the first sheet that has a header', async () => {
    const dateCell = { value: new Date('2024-05-02'), format: 'mm/dd/yyyy' };
    const content = await writeWorkbook([
      { sheet: 'Cover', data: [['Service history']] },
      {
        sheet: 'Orders',
        data: [
          ['RO', 'Opened', 'Phone', 'Total'],
          [10442, dateCell, 3125550117, 69.95],
        ],
      },
    ]).toBuffer();

    const { orders } = await parseFile(content);

    expect(orders).toMatchObject([
      { roNumber: '10442', openedAt: '2024-05-02', totalCents: 6995, customer: { phones: ['+13125550117'] } },
    ]);
  });

  it('continues an order through rows that hold only a line', async () => {
    const { orders } = await parseFile(
      'RO,Date,Description,Amount\nR1,5/2/2024,Belt,100\n,,Labor,50\n,,Total,150',
    );

    expect(orders).toMatchObject([
      { totalCents: 15000, lines: [{ description: 'Belt' }, { description: 'Labor' }] },
    ]);
  });

  it('keeps a line whose description starts with "Total"', async () => {
    const { orders } = await parseFile(
      'RO,Date,Description,Amount\nR1,5/2/2024,Belt,100\n,,Total Care plan,50',
    );

    expect(orders[0].totalCents).toBe(15000);
  });

  it('reads "Total" beside a quantity as the amount of the line', async () => {
    const { orders } = await parseFile('RO,Date,Qty,Price,Total\nR1,5/2/2024,2,10,20\nR1,5/2/2024,4,5,20');

    expect(orders[0].totalCents).toBe(4000);
  });

  it('warns when no column holds an amount or a total', async () => {
    const { warnings } = await parseFile('RO,Date,Labor,Parts\nR1,5/2/2024,10,20');

    expect(warnings).toEqual([{ row: 1, message: expect.stringContaining('amount or total') }]);
  });

  it.each(['00/00/0000', '1/0/1900', '0001-01-01T00:00:00', '  /  /  ', '0', '12/31/9999'])(
    'leaves an order with the close date %j open',
    async (closeDate) => {
      const { orders } = await parseFile(createCsv({ Status: '', 'Close Date': closeDate }));

      expect(orders).toMatchObject([{ status: 'open', closedAt: null }]);
    },
  );

  it('refuses a file with no status or close date column, and says how to proceed', async () => {
    await expect(parseFile('RO,Date\nR1,5/2/2024', { defaultStatus: undefined })).rejects.toThrow(
      /no status or close date column.*--default-status/,
    );
  });

  it.each(['open', 'closed'])(
    'applies the default status %s to a file without those columns',
    async (defaultStatus) => {
      const { orders } = await parseFile('RO,Date\nR1,5/2/2024', { defaultStatus });

      expect(orders).toMatchObject([{ status: defaultStatus }]);
    },
  );

  it('ignores the default status in a file that has a status column', async () => {
    const { orders } = await parseFile(createCsv({ Status: 'Open' }), { defaultStatus: 'closed' });

    expect(orders).toMatchObject([{ status: 'open' }]);
  });

  it('reads unusual headers through a mapping', async () => {
    const { orders } = await parseFile('Folio,Fecha\nR1,2024-05-02', {
      columnMapping: { roNumber: 'folio', openedAt: 'Fecha' },
    });

    expect(orders).toMatchObject([{ roNumber: 'R1', openedAt: '2024-05-02' }]);
  });

  it.each([
    ['Promised', '5/2/2024 3:30 PM'],
    ['Promise Date,Promise Time', '02MAY24,15:30'],
    ['Promised Time', '3:30pm'],
    ['Date Promised', '05/02/2024 03:30:00 PM CDT'],
  ])("reads the promised time from %s in the dealership's time zone", async (headers, cells) => {
    const { orders } = await parseFile(`RO,Date,${headers}\nR1,5/2/2024,${cells}`);

    expect(orders[0].promisedAt).toEqual(new Date('2024-05-02T20:30:00Z'));
  });
});

describe('date order', () => {
  const createDatedCsv = (...dates: string[]) =>
    createCsv(...dates.map((date, index) => ({ 'RO Number': `R${index}`, 'Open Date': date })));

  it("follows the file's values over the setting", async () => {
    expect((await parseFile(createDatedCsv('2/5/2024', '21/5/2024'))).orders[0].openedAt).toBe('2024-05-02');
  });

  it('follows the setting when every date fits both orders', async () => {
    expect(
      (await parseFile(createDatedCsv('2/5/2024'), { defaultDateOrder: 'dayFirst' })).orders[0].openedAt,
    ).toBe('2024-05-02');
  });

  it('rejects the one row that contradicts the others', async () => {
    expect((await parseFile(createDatedCsv('5/21/2024', '5/22/2024', '23/5/2024'))).errors).toMatchObject([
      { row: 4 },
    ]);
  });

  it('refuses an ambiguous file when there is no setting', async () => {
    await expect(parseFile(createDatedCsv('2/5/2024'), { defaultDateOrder: null })).rejects.toThrow(
      '2/5/2024 in row 2 could be month first or day first',
    );
  });
});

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

  it('rejects a row whose text is not UTF-8', async () => {
    const { errors } = await parseFile(Buffer.from('RO,Date,Name\nR1,5/2/2024,Lucía', 'latin1'));

    expect(errors[0].message).toContain('Save the file as CSV UTF-8');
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
    ['an unclosed quote', 'RO,Date\nR1,5/2/2024\n"R2,5/2/2024', 'Row 3 has a quote'],
    ['an archive that is not a workbook', zipSync({ 'notes.txt': new Uint8Array(1) }), 'not XLSX'],
  ])('names the cause for %s', async (_description, content, cause) => {
    await expect(parseFile(content)).rejects.toThrow(cause);
  });

  it('names a mapped column that is missing', async () => {
    await expect(parseFile(createCsv({}), { columnMapping: { total: 'Net' } })).rejects.toThrow(
      'no column "Net" for total',
    );
  });
});

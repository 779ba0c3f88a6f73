import { range } from 'es-toolkit';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { createCsv, readFixture, VIN } from './importFiles.ts';
import { parseFile } from './parseFile.ts';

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

  it.each([
    ['a byte order mark', (records) => `\uFEFF${JSON.stringify(records)}`],
    ['a record on each line', (records) => records.map((record) => `${JSON.stringify(record)}\r\n`).join('')],
  ])('reads JSON saved with %s', async (_description, formatRecords) => {
    const content = formatRecords(JSON.parse(readFixture('repair-orders.json').toString()));

    expect(await parseFile(content)).toMatchObject({ orders: SAMPLE_ORDERS, errors: [] });
  });

  it('reads a JSON file of many chunks without splitting a character', async () => {
    const customerName = 'Ñ'.repeat(50) + 'é'.repeat(50);
    const records = range(1, 1501).map((roNumber) => ({ roNumber, openedAt: '2024-05-02', customerName }));

    const { orders } = await parseFile(JSON.stringify(records));

    expect(orders.map(({ customer }) => customer.name)).toEqual(records.map(() => customerName));
  });

  it.each(['windows-1252', 'macintosh'])('reads text in the given encoding %s', async (encoding) => {
    const content = iconv.encode('RO,Date,Name\nR1,5/2/2024,Lucía O’Neil', encoding);

    const { orders } = await parseFile(content, { encoding });

    expect(orders[0].customer.name).toBe('Lucía O’Neil');
  });

  it('reads a number cell with three decimals as a fraction', async () => {
    const content = await writeWorkbook([
      ['RO', 'Opened', 'Total'],
      ['R1', '2024-05-02', 12.346],
    ]).toBuffer();

    expect((await parseFile(content)).orders[0].totalCents).toBe(1235);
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

  it("takes a cell that an order's first row leaves empty from a later row", async () => {
    const { orders } = await parseFile(createCsv({ Mileage: '' }, { Mileage: '38,410' }));

    expect(orders).toMatchObject([{ vehicle: { mileage: 38410 } }]);
  });

  it('reads a tab or a line break in a cell as a space', async () => {
    const { orders } = await parseFile(
      createCsv({ Customer: 'Marcus\tBell', Description: 'Oil\tand\nfilter' }),
    );

    expect(orders).toMatchObject([
      { customer: { name: 'Marcus Bell' }, lines: [{ description: 'Oil and filter' }] },
    ]);
  });

  it('keeps a quote that starts an unquoted cell', async () => {
    const { orders } = await parseFile('RO\tDate\tDescription\nR1\t5/2/2024\t"Check engine" light');

    expect(orders).toMatchObject([{ lines: [{ description: '"Check engine" light' }] }]);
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

  it('refuses a file with as many dates of each order when there is no setting', async () => {
    await expect(
      parseFile(createDatedCsv('21/5/2024', '5/21/2024'), { defaultDateOrder: null }),
    ).rejects.toThrow('both month-first and day-first dates');
  });
});

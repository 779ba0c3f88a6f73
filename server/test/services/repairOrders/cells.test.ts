import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { IMPORT_FIELDS } from '../../../src/schemas/repairOrders.ts';
import { parseAmountCents } from '../../../src/services/repairOrders/parsing/amounts.ts';
import {
  parseCustomerName,
  parseEmail,
  parsePhone,
} from '../../../src/services/repairOrders/parsing/contacts.ts';
import { parseDate } from '../../../src/services/repairOrders/parsing/dates.ts';
import { RowError } from '../../../src/services/repairOrders/parsing/errors.ts';
import { parseOrder } from '../../../src/services/repairOrders/parsing/parseOrder.ts';

const SETTINGS = {
  excludedContacts: new Set(),
  dateOrder: 'monthFirst',
  timezone: 'America/Chicago',
  fileStatus: null,
};
const PROPERTY_OPTIONS = { seed: 5, numRuns: 2000 };

describe('amounts', () => {
  it.each([
    ['$1,204.10', 120410],
    ['1,204', 120400],
    ['69,95', 6995],
    ['.5', 50],
    ['69.950000000000003', 6995],
    ['(25.00)', -2500],
    ['25.00-', -2500],
    ['25.00 CR', -2500],
    ['$ -', 0],
  ])('reads %s', (text, cents) => {
    expect(parseAmountCents(text)).toBe(cents);
  });

  it.each(['1.204', '12,34,56', '$', 'call', '1.2E+09', '99999999999'])('rejects %s', (text) => {
    expect(() => parseAmountCents(text)).toThrow(RowError);
  });

  it('reads back any amount as a locale formats it', () => {
    const formats = ['en-US', 'en-CA', 'fr-CA', 'de-DE'].map(
      (locale) =>
        new Intl.NumberFormat(locale, { style: 'currency', currency: 'CAD', currencySign: 'accounting' }),
    );

    fc.assert(
      fc.property(fc.integer({ min: -1e9, max: 1e9 }), fc.constantFrom(...formats), (cents, format) => {
        expect(parseAmountCents(format.format(cents / 100))).toBe(cents);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('dates', () => {
  it.each([
    '2024-05-02',
    '5/2/24',
    '05/02/2024 3:15 PM',
    '02MAY24',
    '2-May-2024',
    'Thursday, May 2, 2024',
    '20240502',
    '45414',
    '2024-05-03T01:30:00Z',
    '2024-05-02T00:00:00.000Z',
  ])('reads %s', (text) => {
    expect(parseDate(text, SETTINGS)).toBe('2024-05-02');
  });

  it.each(['2/30/2024', '13/13/2024', '2024-05', 'yesterday', '########'])('rejects %s', (text) => {
    expect(() => parseDate(text, SETTINGS)).toThrow(RowError);
  });

  it('reads back any date in either order', () => {
    const formats = [
      ['monthFirst', new Intl.DateTimeFormat('en-US', { dateStyle: 'short', timeZone: 'UTC' })],
      ['dayFirst', new Intl.DateTimeFormat('en-GB', { dateStyle: 'short', timeZone: 'UTC' })],
    ];
    const date = fc.date({ min: new Date('1990-01-01'), max: new Date('2060-01-01'), noInvalidDate: true });

    fc.assert(
      fc.property(date, fc.constantFrom(...formats), (instant, [dateOrder, format]) => {
        expect(parseDate(format.format(instant), { ...SETTINGS, dateOrder })).toBe(
          instant.toISOString().slice(0, 10),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('customer details', () => {
  it.each([
    ['BELL,MARCUS', 'Marcus Bell'],
    ["O'BRIEN-MCCOY, LUCÍA", "Lucía O'Brien-McCoy"],
    ['ACME, LLC', 'Acme, LLC'],
    ['Ana de la Cruz', 'Ana de la Cruz'],
  ])('writes the name %s as %s', (text, name) => {
    expect(parseCustomerName(text)).toBe(name);
  });

  it.each(['000-000-0000', '9999999999', '(312) 000-0000'])('drops the placeholder phone %s', (text) => {
    expect(parsePhone(text)).toBeNull();
  });

  it.each(['none@none.com', 'NOEMAIL@dealer.example', 'declined'])(
    'drops the placeholder email %s',
    (text) => {
      expect(parseEmail(text)).toBeNull();
    },
  );
});

describe('arbitrary cells', () => {
  it('give an order with a whole total, or an error with its row', () => {
    const cell = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: fc.constantFrom(...'0123456789/-:.,() $TZapm'), maxLength: 22 }),
    );
    const cells = fc.dictionary(fc.constantFrom(...IMPORT_FIELDS), cell, { maxKeys: 3 });

    fc.assert(
      fc.property(cells, (randomCells) => {
        const result = parseOrder(
          { rowNumber: 2, cells: { roNumber: 'R1', openedAt: '5/2/2024', ...randomCells }, lines: [] },
          SETTINGS,
        );

        expect(result.error ? result.error.row === 2 : Number.isInteger(result.order.totalCents)).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

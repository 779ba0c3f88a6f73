import { deburr } from 'es-toolkit';
import { type ColumnMapping, IMPORT_FIELDS, type ImportField } from '../../../schemas/repairOrders.ts';

export type ColumnIndexes = Partial<Record<ImportField, number>>;

const NUMBER = '(number|num|nbr|no|id)';
const LINE_AMOUNT = '((operation)?line|ext|extended)(amount|total|sale|price)s?';
const PERSON = '(customer|cust|client|owner)';

/** Spellings of each field's header after `normalizeHeader`, best first. */
const HEADER_SPELLINGS: Record<ImportField, string[]> = {
  roNumber: [`(ro|repairorder|workorder|serviceorder|wo)${NUMBER}?`, `(order|invoice|ticket)${NUMBER}?`],
  openedAt: [
    '(ro)?(open|opened)(date|datetime|at|on)?|date(open|opened|in)',
    '(ro|order|service)?date|created(date|at|on)?',
  ],
  closedAt: [
    '(ro)?(close|closed)(date|datetime|at|on)?|date(closed|out)',
    '(invoice|invoiced|completed|completion)date',
  ],
  promisedAt: ['(promise|promised)(date|datetime|at|by)?|datepromised', 'duedate'],
  promisedTime: ['(promise|promised)time|timepromised'],
  status: ['(ro|order|repairorder)status', 'status(code|desc|description)?'],
  customerName: [`${PERSON}(full)?name|fullname`, 'name', PERSON],
  firstName: [`${PERSON}?(first(name)?|givenname)`],
  lastName: [`${PERSON}?(last(name)?|surname)`],
  phone: [
    `${PERSON}?(cell|cellular|mobile)(phone)?${NUMBER}?`,
    `(${PERSON}|primary|contact)?(phone|telephone|tel)${NUMBER}?1?`,
  ],
  otherPhone: [`${PERSON}?(home|other|alternate|alt)phone|phone2`, `${PERSON}?(phone|telephone)${NUMBER}?`],
  email: [`(${PERSON}|primary|contact)?email(address)?1?`],
  vin: [`(vehicle)?vin${NUMBER}?|vehicleidentificationnumber`, `serial${NUMBER}?`],
  year: ['(vehicle|veh|model)?(year|yr)'],
  make: ['(vehicle|veh)?make'],
  model: ['(vehicle|veh)?model'],
  mileage: ['(ro|vehicle)?(mileage|miles|odometer|odo)(in|out)?'],
  description: [
    '(line|job|service|work|operation|op)(code)?(description|desc)s?',
    'descriptions?|desc',
    'services?|operations?|jobs?|workperformed|concern|complaint',
  ],
  amount: [LINE_AMOUNT, 'amount|amt|price|charge|sale'],
  // A dealer system's grand total includes warranty and internal work, which the customer does not pay.
  total: [
    `${PERSON}(pay)?total(sale|amount)?|${PERSON}pay(amount)?|cptotal`,
    '(ro|order|invoice|grand)?total(sale|amount|due)?',
  ],
};

const HEADER_PATTERNS = IMPORT_FIELDS.flatMap((field) =>
  HEADER_SPELLINGS[field].map((spelling) => ({ field, pattern: new RegExp(`^(${spelling})$`) })),
);

/** Ignores case, accents, punctuation and a currency, so "R.O. #" equals "ro number". */
function normalizeHeader(header: string): string {
  return deburr(header)
    .toLowerCase()
    .replace('#', 'number')
    .replace(/\((usd|cad)\)|[^\p{L}\d]/gu, '');
}

function hasUnitPriceOnly(headers: string[]): boolean {
  const hasHeader = (pattern: RegExp): boolean => headers.some((header) => pattern.test(header));
  return hasHeader(/^(qty|quantity)$/) && !hasHeader(new RegExp(`^(${LINE_AMOUNT}|amount|amt)$`));
}

/** Assigns each column of a candidate header row to at most one field. `mapping` overrides the known spellings. */
export function findColumns(cells: string[], mapping: ColumnMapping): ColumnIndexes {
  const headers = cells.map(normalizeHeader);
  const columns: ColumnIndexes = {};

  function assignColumn(field: ImportField, isMatch: (header: string) => boolean): void {
    const index = headers.findIndex(
      (header, headerIndex) => isMatch(header) && !Object.values(columns).includes(headerIndex),
    );
    if (index !== -1) columns[field] ??= index;
  }

  for (const field of IMPORT_FIELDS) {
    const mappedHeader = mapping[field];
    if (mappedHeader) assignColumn(field, (header) => header === normalizeHeader(mappedHeader));
  }
  // Beside a quantity, "Price" is that of one unit and "Total" is that of the line.
  if (!mapping.amount && hasUnitPriceOnly(headers)) assignColumn('amount', (header) => header === 'total');
  for (const { field, pattern } of HEADER_PATTERNS) {
    if (!mapping[field]) assignColumn(field, (header) => pattern.test(header));
  }
  return columns;
}

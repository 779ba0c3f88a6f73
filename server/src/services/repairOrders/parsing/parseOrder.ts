import { sumBy, uniqBy } from 'es-toolkit';
import { Temporal } from 'temporal-polyfill';
import { z } from 'zod';
import type { RepairOrderLine, RepairOrderStatus, RowIssue } from '../../../schemas/repairOrders.ts';
import { VehicleInputSchema } from '../../../schemas/vehicles.ts';
import { toInstant } from '../../dealerships/businessHours.ts';
import type { ImportedOrder } from '../importedOrder.ts';
import { classifySourceStatus } from '../sourceStatus.ts';
import { MAX_AMOUNT_CENTS, parseAmountCents, parseWholeNumber } from './amounts.ts';
import { CellReader } from './cellReader.ts';
import { parseVehicleName, readCustomer } from './contacts.ts';
import {
  type DateSettings,
  expandYear,
  isPlaceholderDate,
  isTimeOnly,
  parseDate,
  parseTimeOfDay,
} from './dates.ts';
import { RowError } from './errors.ts';
import { MAX_LINE_COUNT, type OrderDraft } from './orderDraft.ts';

const MAX_DESCRIPTION_LENGTH = 4000;
const ENCODING_MESSAGE =
  'The text is not UTF-8. Save the file as CSV UTF-8, or import it with --encoding (encoding in the API) set to windows-1252.';

const { shape } = VehicleInputSchema;
const vehicleFields = {
  vin: z.compile(shape.vin),
  year: z.compile(shape.year),
  make: z.compile(shape.make),
  model: z.compile(shape.model),
  mileage: z.compile(shape.mileage),
};

export interface ParseSettings extends DateSettings {
  /** The status of every order, or null when the rows tell it. */
  fileStatus: RepairOrderStatus | null;
  /** Phones and emails that identify no customer. */
  excludedContacts: ReadonlySet<string>;
}

/** Only ASCII is accepted, where `getNumberKey` and PostgreSQL agree on upper case. */
function parseOrderNumber(text: string): string {
  if (!/^[\w #./-]+$/.test(text)) throw new RowError('Expected letters, digits and dashes.');
  return text.replace(/(?<=^\d+)\.00?$/, '');
}

function readCharges(reader: CellReader): Pick<ImportedOrder, 'lines' | 'totalCents'> {
  const lines: RepairOrderLine[] = reader.draft.lines
    .map((line) => ({ description: line.description, amountCents: reader.readAmount(line) }))
    .filter(({ description, amountCents }) => description !== '' || amountCents !== 0);
  const totalCents = reader.read('total', parseAmountCents) ?? sumBy(lines, (line) => line.amountCents);

  if (Math.abs(totalCents) > MAX_AMOUNT_CENTS) reader.reject('The total is too large.');
  if (reader.draft.lines.length > MAX_LINE_COUNT)
    reader.reject(`The order has more than ${MAX_LINE_COUNT} lines.`);
  if (lines.some(({ description }) => description.length > MAX_DESCRIPTION_LENGTH)) {
    reader.reject(`A description has more than ${MAX_DESCRIPTION_LENGTH} characters.`);
  }

  // Equal lines are real (two wiper blades) unless the stated total shows that the export repeated them.
  const distinctLines = uniqBy(lines, (line) => `${line.amountCents} ${line.description}`);
  if (sumBy(distinctLines, (line) => line.amountCents) === totalCents)
    return { lines: distinctLines, totalCents };

  const isSingleUnpricedLine = lines.length === 1 && reader.draft.lines.every(({ amount }) => amount === '');
  return {
    lines: isSingleUnpricedLine ? lines.map((line) => ({ ...line, amountCents: totalCents })) : lines,
    totalCents,
  };
}

/** The date and time may share a cell or have one each. A time alone is on the day that the order was opened. */
function readPromisedAt(reader: CellReader, openedAt: string, settings: DateSettings): Date | null {
  const field = reader.draft.cells.promisedTime ? 'promisedTime' : 'promisedAt';
  return reader.readOptional(field, (text) => {
    const dateText = reader.draft.cells.promisedAt ?? text;
    if (isPlaceholderDate(dateText)) return null;
    const date = isTimeOnly(dateText) ? openedAt : parseDate(dateText, settings);
    const time = parseTimeOfDay(text, settings.timezone);
    return time === null ? null : toInstant(Temporal.PlainDate.from(date), time, settings.timezone);
  });
}

function readStatus(
  reader: CellReader,
  settings: ParseSettings,
): Pick<ImportedOrder, 'status' | 'sourceStatus' | 'closedAt'> {
  const sourceStatus = reader.read('status', String);
  const closedAt = reader.read('closedAt', (text) =>
    isPlaceholderDate(text) ? null : parseDate(text, settings),
  );
  const meaning = classifySourceStatus(sourceStatus);
  const isClosed =
    meaning === 'closed' || (meaning !== 'open' && closedAt !== null) || settings.fileStatus === 'closed';
  return { status: isClosed ? 'closed' : 'open', sourceStatus, closedAt: isClosed ? closedAt : null };
}

function readVehicle(reader: CellReader): ImportedOrder['vehicle'] {
  return {
    vin: reader.read('vin', (text) => vehicleFields.vin.parse(text)),
    year: reader.readOptional('year', (text) => vehicleFields.year.parse(parseWholeNumber(expandYear(text)))),
    make: reader.readOptional('make', (text) => vehicleFields.make.parse(parseVehicleName(text))) ?? '',
    model: reader.readOptional('model', (text) => vehicleFields.model.parse(parseVehicleName(text))) ?? '',
    mileage: reader.readOptional('mileage', (text) => vehicleFields.mileage.parse(parseWholeNumber(text))),
  };
}

function hasUndecodableText({ cells, lines }: OrderDraft): boolean {
  return [...Object.values(cells), ...lines.map((line) => line.description)].some((text) =>
    text?.includes('\uFFFD'),
  );
}

/** Returns the order with its warnings, or the first reason to reject it. */
export function parseOrder(
  draft: OrderDraft,
  settings: ParseSettings,
): { order: ImportedOrder; warnings: RowIssue[] } | { error: RowIssue } {
  const row = draft.rowNumber;
  if (draft.defect) return { error: draft.defect };
  if (hasUndecodableText(draft)) return { error: { row, message: ENCODING_MESSAGE } };

  const reader = new CellReader(draft);
  const roNumber = reader.read('roNumber', parseOrderNumber);
  const openedAt = reader.read('openedAt', (text) => parseDate(text, settings));
  if (!roNumber || !openedAt) {
    return {
      error: reader.errors[0] ?? { row, message: `${roNumber ? 'openedAt' : 'roNumber'} is missing.` },
    };
  }

  const order = {
    rowNumber: row,
    roNumber,
    openedAt,
    promisedAt: readPromisedAt(reader, openedAt, settings),
    customer: readCustomer(reader, settings.excludedContacts),
    vehicle: readVehicle(reader),
    ...readStatus(reader, settings),
    ...readCharges(reader),
  };
  const [error] = reader.errors;
  return error ? { error } : { order, warnings: reader.warnings };
}

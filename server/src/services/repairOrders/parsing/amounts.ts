import { RowError } from './errors.ts';

/** Keeps an amount, and the sum of an order's lines, within a PostgreSQL integer. */
export const MAX_AMOUNT_CENTS = 2_000_000_000;

const NEGATIVE_AMOUNT = /^\((.+)\)$|^[-−–](.+)$|^(.+?)(?:-|CR)$/i;
const DECIMAL_POINT_AMOUNT = /^(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d+))?$/;
const DECIMAL_COMMA_AMOUNT = /^(\d+|[1-9]\d{0,2}(?:\.\d{3})+),(\d\d?)$/;
const AMBIGUOUS_AMOUNT = /^[1-9]\d{0,2}\.\d{3}$/;

/** Parses money as reports print it: "$1,204.10", "1 204,10 $", "(25.00)", "25.00-", "25.00 CR". */
export function parseAmountCents(text: string): number {
  const signedText = text.replace(/USD|CAD|(US|CA?)?\$|[\s'’+]/gi, '');
  // Excel's accounting format prints zero as "$ -".
  if (signedText === '-') return 0;

  const negativeMatch = NEGATIVE_AMOUNT.exec(signedText);
  const digits = negativeMatch ? negativeMatch.slice(1).join('') : signedText;
  if (AMBIGUOUS_AMOUNT.test(digits))
    throw new RowError('The point could mark thousands or decimals. Use two decimals.');

  const match = DECIMAL_POINT_AMOUNT.exec(digits) ?? DECIMAL_COMMA_AMOUNT.exec(digits);
  if (!match || digits === '') throw new RowError('Expected an amount such as 1,204.10.');

  const [, wholePart = '', fraction = '0'] = match;
  const cents = Math.round(Number(`${wholePart.replace(/\D/g, '')}.${fraction}e2`));
  if (cents > MAX_AMOUNT_CENTS) throw new RowError('The amount is too large.');
  return negativeMatch && cents > 0 ? -cents : cents;
}

/** Parses a year or a mileage: "138,410", "138 410 mi", "2021.0". Tenths are dropped. */
export function parseWholeNumber(text: string): number {
  const match = /^(\d{1,3}(?:[ ,.'’]\d{3})+|\d+)(?:[.,]\d\d?)?(?: ?(?:mi|miles|km))?$/i.exec(text);
  if (!match?.[1]) throw new RowError('Expected a whole number.');
  return Number(match[1].replace(/\D/g, ''));
}

import { matchAny, type Span, TextScanner } from '../patterns.ts';

/** The digit count of a North American number with its area code. */
export const FULL_PHONE_DIGIT_COUNT = 10;
/** A caller who is asked for a number may pause after the area code. */
const PARTIAL_PHONE_DIGIT_COUNT = 3;

const DIGIT_GROUPS = matchAny('(\\+ ?)?[0-9]+( (, )?[0-9]+)*');

/** Finds a run of digit groups that is long enough for a phone number. */
export function findPhoneNumber(
  numericText: string,
  isPhoneExpected: boolean,
): (Span & { digits: string }) | null {
  const minDigitCount = isPhoneExpected ? PARTIAL_PHONE_DIGIT_COUNT : FULL_PHONE_DIGIT_COUNT;
  const candidates = new TextScanner(numericText)
    .consume(DIGIT_GROUPS)
    .map(({ start, end, text }) => ({ start, end, digits: text.replace(/[ ,]/g, '') }));
  // The last number wins, because callers correct themselves.
  return candidates.findLast(({ digits }) => digits.length >= minDigitCount) ?? null;
}

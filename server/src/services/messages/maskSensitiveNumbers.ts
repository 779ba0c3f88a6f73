const MASK_CHARACTER = '•';
const VISIBLE_CARD_DIGIT_COUNT = 4;

/**
 * Digit groups joined by spaces or punctuation that are not part of a VIN, a code or an E.164 number. Only a label
 * may touch them, as in "visa4111111111111111exp".
 */
const DIGIT_RUN =
  /(?<=^|[^a-z\d+]|card|visa|amex|\bcc)\d+(?:[\s.,\u2010-\u2015-]{1,3}\d+)*(?=$|[^a-z\d]|exp|cv[cv])/gi;

/** Issuer prefix and length of Visa, Mastercard, American Express, Discover, Diners Club, JCB and UnionPay. */
const CARD_FORMATS = [
  /^4(?:\d{12}|\d{15}|\d{18})$/,
  /^(?:5[1-5]\d{2}|222[1-9]|22[3-9]\d|2[3-6]\d{2}|27[01]\d|2720)\d{12}$/,
  /^3[47]\d{13}$/,
  /^(?:6011|64[4-9]\d|65\d{2}|62\d{2})\d{12}$/,
  /^3(?:0[0-5]|[689]\d)\d{11}$/,
  /^35(?:2[89]|[3-8]\d)\d{12}$/,
];
const CARD_LENGTHS = [13, 14, 15, 16, 19];

/** One in ten digit strings passes Luhn, so groupings that no card is written in are excluded. */
const NON_CARD_GROUPINGS = [
  /(?<!\d)(?:\d{3}\D+\d{3}\D+\d{4}|\d{10})(?!\d)/, // A phone number
  /^\d{5,7}\D/, // A repair order number
  /\d(?:\.\d\d|,\d{3})(?!\d)/, // A price or a mileage
  /(?<![\d-])\d\d?-\d\d?-(?:20)?\d\d(?![\d-])/, // A date
];

const DASHED_SSN = /(?<![A-Za-z\d+]|\d-)\d{3}\p{Pd}\d{2}\p{Pd}\d{4}(?![A-Za-z\d]|-\d)/gu;
const SSN_LABEL =
  /\b(?:s\.?s\.?n|ss ?#|my ss|social(?: security)?|seguro social|sécurité sociale|assurance sociale)(?![a-z])/;
const NINE_DIGITS = /(?<!\d[ .-]?|\) )\d(?:[ .-]?\d){8}(?![.-]?\d)/;
const SSN_AFTER_LABEL = new RegExp(`${SSN_LABEL.source}[^\\d\\n]{0,25}\\s*${NINE_DIGITS.source}`, 'gi');
const SSN_BEFORE_LABEL = new RegExp(`${NINE_DIGITS.source} (?:is my |es mi |\\()${SSN_LABEL.source}`, 'gi');

/**
 * Masks payment card numbers (all but the last four digits) and Social Security numbers (every digit).
 * The result has the same length as `text`. VINs, phone numbers and repair order numbers are unchanged.
 */
export function maskSensitiveNumbers(text: string): string {
  return text
    .replace(DIGIT_RUN, maskCardNumbers)
    .replace(DASHED_SSN, maskDigits)
    .replace(SSN_AFTER_LABEL, maskDigits)
    .replace(SSN_BEFORE_LABEL, maskDigits);
}

export function maskDigits(text: string): string {
  return text.replace(/\d/g, MASK_CHARACTER);
}

/** A run can hold other numbers around a card ("4111 1111 1111 1111 12 28"), so each group is a possible start. */
function maskCardNumbers(digitRun: string): string {
  const digits = digitRun.replace(/\D/g, '');
  if (digits.length < Math.min(...CARD_LENGTHS)) return digitRun;

  const runIndexes = Array.from(digitRun.matchAll(/\d/g), (match) => match.index);
  const groupBoundaries = findGroupBoundaries(digitRun);
  const characters = [...digitRun];

  for (const start of groupBoundaries) {
    for (const length of CARD_LENGTHS) {
      const end = start + length;
      if (!groupBoundaries.has(end) || !isCardNumber(digits.slice(start, end))) continue;
      const candidate = digitRun.slice(runIndexes[start], runIndexes[end]);
      if (NON_CARD_GROUPINGS.some((grouping) => grouping.test(candidate))) continue;
      for (const index of runIndexes.slice(start, end - VISIBLE_CARD_DIGIT_COUNT))
        characters[index] = MASK_CHARACTER;
    }
  }
  return characters.join('');
}

/** Returns the digit counts at which a group starts or ends: 0, 4 and 6 for "4111 12". */
function findGroupBoundaries(digitRun: string): Set<number> {
  const boundaries = new Set([0]);
  let digitCount = 0;
  for (const group of digitRun.split(/\D+/)) {
    digitCount += group.length;
    boundaries.add(digitCount);
  }
  return boundaries;
}

function isCardNumber(digits: string): boolean {
  return hasValidLuhnChecksum(digits) && CARD_FORMATS.some((format) => format.test(digits));
}

function hasValidLuhnChecksum(digits: string): boolean {
  let sum = 0;
  for (let index = 0; index < digits.length; index++) {
    const isDoubled = (digits.length - index) % 2 === 0;
    const value = Number(digits[index]) * (isDoubled ? 2 : 1);
    sum += value > 9 ? value - 9 : value;
  }
  return sum % 10 === 0;
}

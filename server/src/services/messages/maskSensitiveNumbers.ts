const MASK_CHARACTER = '•';
const VISIBLE_CARD_DIGIT_COUNT = 4;

/** Digit groups joined by spaces, dots or dashes that are not part of a VIN, a code or an E.164 number. */
const DIGIT_RUN = /(?<![A-Za-z\d+])\d+(?:[\s.\u2010-\u2015-]{1,3}\d+)*(?![A-Za-z\d])/g;

/** Issuer prefix and length of Visa, Mastercard, American Express, Discover, Diners Club, JCB and UnionPay. */
const CARD_FORMATS = [
  /^4(?:\d{12}|\d{15}|\d{18})$/,
  /^(?:5[1-5]\d{2}|222[1-9]|22[3-9]\d|2[3-6]\d{2}|27[01]\d|2720)\d{12}$/,
  /^3[47]\d{13}$/,
  /^(?:6011|64[4-9]\d|65\d{2}|62\d{2})\d{12}$/,
  /^3(?:0[0-5]|[689]\d)\d{11}$/,
  /^35(?:2[89]|[3-8]\d)\d{12}$/,
];
const MAX_CARD_DIGIT_COUNT = 19;

/** No card is written in groups of 3, 3 and 4 digits, but a phone number beside another number can pass Luhn. */
const FORMATTED_PHONE_NUMBER = /(?<!\d)(?:\d{3}\D+\d{3}\D+\d{4}|\d{10})(?!\d)/;

const DASHED_SSN = /(?<![A-Za-z\d+]|\d-)\d{3}-\d{2}-\d{4}(?![A-Za-z\d]|-\d)/g;
const NAMED_SSN =
  /(\b(?:ssn|ss ?#|social(?: security)?|seguro social|sécurité sociale|assurance sociale)(?![a-z])[^\d\n]{0,25}\s*)(\d(?:[ .-]?\d){8})(?![.-]?\d)/gi;

/**
 * Masks payment card numbers (all but the last four digits) and Social Security numbers (every digit).
 * The result has the same length as `text`. VINs, phone numbers and repair order numbers are unchanged.
 */
export function maskSensitiveNumbers(text: string): string {
  return text
    .replace(DIGIT_RUN, maskCardNumbers)
    .replace(DASHED_SSN, maskDigits)
    .replace(NAMED_SSN, (_match, label: string, digits: string) => label + maskDigits(digits));
}

function maskDigits(text: string): string {
  return text.replace(/\d/g, MASK_CHARACTER);
}

/** A run can hold other numbers around a card ("4111 1111 1111 1111 12 28"), so each group is a possible start. */
function maskCardNumbers(digitRun: string): string {
  const characters = [...digitRun];
  const groups = [...digitRun.matchAll(/\d+/g)];

  groups.forEach((firstGroup, groupIndex) => {
    const digitIndexes: number[] = [];
    for (const group of groups.slice(groupIndex, groupIndex + MAX_CARD_DIGIT_COUNT)) {
      if (digitIndexes.length + group[0].length > MAX_CARD_DIGIT_COUNT) return;
      digitIndexes.push(...Array.from(group[0], (_digit, offset) => group.index + offset));
      if (isCardNumber(digitRun.slice(firstGroup.index, group.index + group[0].length))) {
        for (const index of digitIndexes.slice(0, -VISIBLE_CARD_DIGIT_COUNT))
          characters[index] = MASK_CHARACTER;
        return;
      }
    }
  });
  return characters.join('');
}

function isCardNumber(candidate: string): boolean {
  const digits = candidate.replace(/\D/g, '');
  return (
    CARD_FORMATS.some((format) => format.test(digits)) &&
    hasValidLuhnChecksum(digits) &&
    !FORMATTED_PHONE_NUMBER.test(candidate)
  );
}

function hasValidLuhnChecksum(digits: string): boolean {
  const sum = [...digits].reverse().reduce((total, digit, index) => {
    const value = Number(digit) * (index % 2 === 0 ? 1 : 2);
    return total + (value > 9 ? value - 9 : value);
  }, 0);
  return sum % 10 === 0;
}

import { describe, expect, it } from 'vitest';
import { maskSensitiveNumbers } from '../../../src/services/messages/maskSensitiveNumbers.ts';

describe('maskSensitiveNumbers', () => {
  it.each([
    ['4111111111111111', '••••••••••••1111'],
    ['Use 5555-5555-5555-4444.', 'Use ••••-••••-••••-4444.'],
    ['Amex 3782 822463 10005', 'Amex •••• •••••• •0005'],
    ['6011 1111 1111 1117 12 28 123', '•••• •••• •••• 1117 12 28 123'],
    ['RO 10442 4242 4242 4242 4242', 'RO 10442 •••• •••• •••• 4242'],
    ['4 1 1 1 1 1 1 1 1 1 1 1 1 1 1 1', '• • • • • • • • • • • • 1 1 1 1'],
    ['4111, 1111, 1111, 1111', '••••, ••••, ••••, 1111'],
    ['4111 1111\n1111 1111', '•••• ••••\n•••• 1111'],
    ['visa4111111111111111exp 12/28', 'visa••••••••••••1111exp 12/28'],
    ['4111 1111 1111 1111 49.95', '•••• •••• •••• 1111 49.95'],
    ['卡号4111111111111111', '卡号••••••••••••1111'],
  ])('masks the card number in %j', (text, expected) => {
    expect(maskSensitiveNumbers(text)).toBe(expected);
  });

  it.each([
    ['It is 219-09-9999.', 'It is •••-••-••••.'],
    ['SSN: 219099999', 'SSN: •••••••••'],
    ['my social security number is 219 09 9999', 'my social security number is ••• •• ••••'],
    ['219–09–9999', '•••–••–••••'],
    ['S.S.N. 219099999', 'S.S.N. •••••••••'],
    ['219099999 is my SSN', '••••••••• is my SSN'],
    ['mi seguro social es 219099999', 'mi seguro social es •••••••••'],
  ])('masks the Social Security number in %j', (text, expected) => {
    expect(maskSensitiveNumbers(text)).toBe(expected);
  });

  it.each([
    ['a VIN', '4T1BF1FK5CU004352'],
    ['a phone number', '(312) 555-0117'],
    ['an international number that passes the Luhn check', '+4915112345678'],
    ['a phone number followed by a repair order number', '415-555-0117 010511'],
    ['three repair order numbers that together pass the Luhn check', '37828, 22463, 10005'],
    ['prices that together pass the Luhn check', '503.99, 424.95, 661.95, 839.99'],
    ['mileages that together pass the Luhn check', '40,000, 115,000, 40,000'],
    ['dates that together pass the Luhn check', '4-22-2027, 7-5-2027'],
    ['a nine-digit repair order number', 'RO 219099999'],
    ['a number that fails the Luhn check', '4111 1111 1111 1112'],
    ['a number with no issuer prefix', '9111 1111 1111 1110'],
    ['a phone number after the word "social"', 'Saw you on social, call 312-555-0117'],
  ])('leaves %s unchanged', (_description, text) => {
    expect(maskSensitiveNumbers(text)).toBe(text);
  });
});

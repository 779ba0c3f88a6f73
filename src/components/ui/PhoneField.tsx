import type { ReactElement } from 'react';
import { formatWithMask, Masks } from 'react-native-mask-input';
import { TextField, type TextFieldProps } from './TextField';

const NATIONAL_DIGIT_COUNT = 10;

/**
 * Formats a North American number, with or without its country code, as "(312) 555-0117".
 * International and overlong input is returned unchanged, because the mask would drop digits.
 */
function maskPhoneNumber(text: string): string {
  const digits = text.replace(/\D/g, '');
  const isInternational = text.trimStart().startsWith('+') && !/^1\d/.test(digits);
  // No area code starts with 1, so a leading 1 is the country code.
  const nationalDigits = digits.replace(/^1(?=\d)/, '');
  if (isInternational || nationalDigits.length > NATIONAL_DIGIT_COUNT) return text;
  return formatWithMask({ text: nationalDigits, mask: Masks.USA_PHONE }).masked;
}

/** Displays any phone format, E.164 included, and reports the displayed text. The form's schema normalizes it. */
export function PhoneField({ value = '', onChangeText, ...fieldProps }: TextFieldProps): ReactElement {
  return (
    <TextField
      icon="phone-outline"
      inputMode="tel"
      autoComplete="tel"
      {...fieldProps}
      value={maskPhoneNumber(value)}
      onChangeText={(text) => onChangeText?.(maskPhoneNumber(text))}
    />
  );
}

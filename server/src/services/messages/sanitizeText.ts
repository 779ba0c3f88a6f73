import { maskSensitiveNumbers } from './maskSensitiveNumbers.ts';

/** Prepares outside text for storage: masks sensitive numbers and removes what PostgreSQL text or jsonb rejects. */
export function sanitizeText(text: string): string {
  return maskSensitiveNumbers(text.replace(/[\0\p{Surrogate}]/gu, ''));
}

/** `sanitizeText` for a name or a subject: one line of at most `maxLength` characters. */
export function sanitizeLine(text: string, maxLength: number): string {
  // Masking sees twice the length, so that the cut cannot leave most of a card number unmasked.
  const line = sanitizeText(text.replace(/\s+/g, ' ').slice(0, 2 * maxLength));
  return [...line].slice(0, maxLength).join('').trim();
}

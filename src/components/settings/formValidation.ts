import { z } from 'zod';
import { i18n } from '../../i18n';

/** Applies a generated API rule to text as it will be stored, without surrounding whitespace. */
export function trimBefore(apiSchema: z.ZodString): z.ZodPipe<z.ZodString, z.ZodString> {
  return z.string().trim().pipe(apiSchema);
}

/** Parse options that give the generated schemas' length rules translated messages. */
export const LENGTH_MESSAGES = {
  error: (issue: z.core.$ZodRawIssue): string =>
    issue.code === 'too_big'
      ? i18n.t('settings:validation.tooLong', { maxLength: Number(issue.maximum) })
      : i18n.t('settings:validation.required'),
};

import { z } from 'zod';
import { zPasswordChange } from '../../api/generated/zod.gen';
import { i18n } from '../../i18n';
import { LENGTH_MESSAGES } from '../settings/formValidation';

export const MIN_PASSWORD_LENGTH = zPasswordChange.shape.newPassword.minLength;

export const EmailAddressSchema = z.string().trim().pipe(z.email());

/** Parse options that translate the rules for email addresses, passwords and text length. */
export const CREDENTIAL_MESSAGES = {
  error(issue: z.core.$ZodRawIssue): string {
    if (issue.code === 'invalid_format') return i18n.t('signIn:invalidEmail');
    if (issue.code === 'too_small' && issue.minimum === MIN_PASSWORD_LENGTH) {
      return i18n.t('signIn:passwordRule', { minLength: MIN_PASSWORD_LENGTH });
    }
    return LENGTH_MESSAGES.error(issue);
  },
};

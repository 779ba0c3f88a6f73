import { z } from 'zod';
import { zProfileChanges } from '../../api/generated/zod.gen';
import { i18n } from '../../i18n';
import { normalizePhoneNumber } from '../../utils/phoneNumbers';
import { trimBefore } from '../settings/formValidation';

/** An empty mobile number becomes null, which removes it. */
export const ProfileFormSchema = z.object({
  name: trimBefore(zProfileChanges.shape.name.unwrap()),
  mobile: z
    .string()
    .trim()
    .refine((text) => text === '' || normalizePhoneNumber(text) !== null, {
      error: () => i18n.t('calls:mobile.invalid'),
    })
    .transform(normalizePhoneNumber),
});

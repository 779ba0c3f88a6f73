import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSessionStore } from '../../hooks/useSession';
import { setServerFieldErrors, useSubmit } from '../../hooks/useSubmit';
import { getFirstName } from '../../utils/names';
import { normalizePhoneNumber } from '../../utils/phoneNumbers';
import { Button, FormField, PhoneField, Prompt, PromptButtons, Sheet } from '../ui';

interface Props {
  isOpen: boolean;
  customerName: string | null;
  onClose: () => void;
  onSaved: () => void;
}

/** The form's state lives above the sheet, so a number typed before an accidental close is still there. */
export function MobileNumberSheet({ isOpen, customerName, onClose, onSaved }: Props): ReactElement {
  const { t } = useTranslation('calls');
  const updateProfile = useSessionStore('profile', (state) => state.updateProfile);
  const schema = z.object({
    mobile: z
      .string()
      .transform(normalizePhoneNumber)
      .pipe(z.string(t('mobile.invalid'))),
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { mobile: '' } });

  const { submit, isSubmitting, errorMessage } = useSubmit(
    form.handleSubmit(async (changes) => {
      await updateProfile(changes);
      onSaved();
    }),
    (error) => setServerFieldErrors(error, form.setError),
  );

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <Prompt
        icon="shield-lock-outline"
        title={t('mobile.title')}
        message={
          customerName
            ? t('mobile.message', { name: getFirstName(customerName) })
            : t('mobile.unnamedMessage')
        }
      />
      <FormField
        as={PhoneField}
        control={form.control}
        name="mobile"
        icon="cellphone"
        label={t('mobile.label')}
        placeholder={t('mobile.label')}
        isLabelHidden
        error={errorMessage}
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
      <PromptButtons onDismiss={onClose}>
        <Button label={t('mobile.saveAndCall')} isLoading={isSubmitting} onPress={submit} />
      </PromptButtons>
    </Sheet>
  );
}

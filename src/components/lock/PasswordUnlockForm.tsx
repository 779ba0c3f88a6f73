import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { zPasswordInput } from '../../api/generated/zod.gen';
import { useSessionStore } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { PasswordField } from '../signIn/credentialFields';
import { CREDENTIAL_MESSAGES } from '../signIn/credentialValidation';
import { Button, FormField } from '../ui';

const resolver = zodResolver(zPasswordInput, CREDENTIAL_MESSAGES);

export function PasswordUnlockForm(): ReactElement {
  const { t } = useTranslation(['account', 'signIn']);
  const unlockWithPassword = useSessionStore('lock', (state) => state.unlockWithPassword);
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { password: '' } });
  const { submit, isSubmitting, errorMessage } = useSubmit(
    handleSubmit(({ password }) => unlockWithPassword(password)),
  );

  return (
    <>
      <FormField
        as={PasswordField}
        control={control}
        name="password"
        label={t('signIn:password')}
        error={errorMessage}
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <Button label={t('lock.unlock')} isLoading={isSubmitting} onPress={submit} />
    </>
  );
}

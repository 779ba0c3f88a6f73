import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { zInviteAcceptance } from '../../api/generated/zod.gen';
import { acceptInvite } from '../../api/invites';
import { useSessionManager } from '../../hooks/useAppStores';
import { useSubmit } from '../../hooks/useSubmit';
import { trimBefore } from '../settings/formValidation';
import { Button, FieldError, FormField, useUnsavedChangesGuard } from '../ui';
import { NewPasswordField } from './credentialFields';
import { CREDENTIAL_MESSAGES } from './credentialValidation';

const resolver = zodResolver(
  zInviteAcceptance.extend({ name: trimBefore(zInviteAcceptance.shape.name) }),
  CREDENTIAL_MESSAGES,
);

export function InviteAcceptanceForm({ token }: { token: string }): ReactElement {
  const { t } = useTranslation('signIn');
  const { publicHttp, completeSignIn } = useSessionManager();
  const form = useForm({ resolver, defaultValues: { token, name: '', password: '' } });
  const { submit, isSubmitting, errorMessage } = useSubmit(
    form.handleSubmit(async (acceptance) => completeSignIn(await acceptInvite(publicHttp, acceptance))),
  );
  useUnsavedChangesGuard(form.formState.isDirty);

  return (
    <>
      <FormField
        control={form.control}
        name="name"
        label={t('invite.name')}
        icon="account-outline"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        as={NewPasswordField}
        control={form.control}
        name="password"
        label={t('invite.password')}
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <FieldError message={errorMessage} />
      <Button label={t('invite.submit')} isLoading={isSubmitting} onPress={submit} />
    </>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { getErrorMessage } from '../api/errorMessage';
import { zPasswordChange, zPasswordInput } from '../api/generated/zod.gen';
import { changePassword, getPasswordPolicy } from '../api/passwords';
import { hasErrorCode } from '../api/requestError';
import { ForgottenPasswordSection } from '../components/account/ForgottenPasswordSection';
import { EditorLayout } from '../components/settings/EditorLayout';
import { NewPasswordField, PasswordField } from '../components/signIn/credentialFields';
import { CREDENTIAL_MESSAGES } from '../components/signIn/credentialValidation';
import { Banner, FormField, useToast, useUnsavedChangesGuard } from '../components/ui';
import { useServerData } from '../hooks/useServerData';
import { useSession } from '../hooks/useSession';
import { useSubmit } from '../hooks/useSubmit';

export function PasswordScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { http } = useSession();
  const showToast = useToast();
  // The server waives the current password for an hour after a sign-in by email link.
  const requiresCurrentPassword = useServerData(getPasswordPolicy).data?.requiresCurrentPassword ?? true;
  const schema = zPasswordChange.extend({
    currentPassword: requiresCurrentPassword ? zPasswordInput.shape.password : z.string(),
  });
  const form = useForm({
    resolver: zodResolver(schema, CREDENTIAL_MESSAGES),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);

  const save = useSubmit(
    form.handleSubmit(async (change) => {
      await changePassword(http, change);
      showToast({ message: t('password.changed') });
      leaveScreen();
    }),
    (error) => {
      if (hasErrorCode(error, 'wrong_password')) {
        form.setError('currentPassword', { message: getErrorMessage(error) });
      }
    },
  );

  return (
    <EditorLayout
      title={t('password.title')}
      isDirty={form.formState.isDirty}
      isSaving={save.isSubmitting}
      errorMessage={hasErrorCode(save.error, 'wrong_password') ? undefined : save.errorMessage}
      onSave={save.submit}
    >
      <Banner icon="cellphone-lock" tone="info" message={t('password.otherDevices')} />
      {requiresCurrentPassword && (
        <FormField
          as={PasswordField}
          control={form.control}
          name="currentPassword"
          label={t('password.current')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
      )}
      <FormField
        as={NewPasswordField}
        control={form.control}
        name="newPassword"
        label={t('password.new')}
        enterKeyHint="done"
        onSubmitEditing={() => save.submit()}
      />
      {requiresCurrentPassword && <ForgottenPasswordSection />}
    </EditorLayout>
  );
}

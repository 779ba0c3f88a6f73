import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { zInviteInput } from '../../api/generated/zod.gen';
import { createInvite } from '../../api/invites';
import { hasErrorCode } from '../../api/requestError';
import { useSession } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { EmailField } from '../signIn/credentialFields';
import { EmailAddressSchema } from '../signIn/credentialValidation';
import { Button, FieldError, FormField, Sheet, useToast } from '../ui';
import { RolePicker } from './RolePicker';

interface Props {
  onSent: () => void;
  onClose: () => void;
}

const InviteFormSchema = zInviteInput.extend({ email: EmailAddressSchema });

export function InviteSheet({ onSent, onClose }: Props): ReactElement {
  const { t } = useTranslation(['account', 'signIn']);
  const { http } = useSession();
  const showToast = useToast();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(InviteFormSchema, { error: () => t('invites.invalidEmail') }),
    defaultValues: { email: '', role: 'advisor' as const },
  });
  const { field: roleField } = useController({ control, name: 'role' });

  const { submit, isSubmitting, error, errorMessage } = useSubmit(
    handleSubmit(async (input) => {
      const { email } = await createInvite(http, input);
      showToast({ message: t('invites.sent', { email }) });
      onSent();
      onClose();
    }),
  );

  return (
    <Sheet isOpen onClose={onClose} title={t('invites.add')} hasUnsavedChanges={formState.isDirty}>
      <FormField
        as={EmailField}
        control={control}
        name="email"
        label={t('invites.email')}
        hint={t('invites.emailHint')}
        autoComplete="off"
        enterKeyHint="done"
      />
      <RolePicker selectedRole={roleField.value} onSelect={roleField.onChange} />
      <FieldError
        message={hasErrorCode(error, 'channel_not_connected') ? t('signIn:emailNotConnected') : errorMessage}
      />
      <Button label={t('invites.send')} isLoading={isSubmitting} onPress={submit} />
    </Sheet>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, FieldError, FormField } from '../ui';
import { EmailField } from './credentialFields';
import { CREDENTIAL_MESSAGES, EmailAddressSchema } from './credentialValidation';
import { useLinkRequest } from './useLinkRequest';

const resolver = zodResolver(z.object({ email: EmailAddressSchema }), CREDENTIAL_MESSAGES);

export function NewLinkForm(): ReactElement {
  const { t } = useTranslation('signIn');
  const navigation = useNavigation();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { email: '' } });
  const { requestLink, isSubmitting, errorMessage } = useLinkRequest((email) =>
    navigation.dispatch(StackActions.replace('CheckEmail', { email })),
  );
  const submitForm = (): void => void handleSubmit(({ email }) => requestLink(email))();

  return (
    <>
      <FormField
        as={EmailField}
        control={control}
        name="email"
        label={t('email')}
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <FieldError message={errorMessage} />
      <Button label={t('link.requestNew')} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}

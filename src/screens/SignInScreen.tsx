import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { signInWithPassword } from '../api/auth';
import type { Credentials } from '../api/generated';
import { zCredentials } from '../api/generated/zod.gen';
import { hasErrorStatus, isClientError } from '../api/requestError';
import { EmailField, PasswordField } from '../components/signIn/credentialFields';
import { EmailAddressSchema } from '../components/signIn/credentialValidation';
import { SignInLayout } from '../components/signIn/SignInLayout';
import { useLinkRequest } from '../components/signIn/useLinkRequest';
import { Banner, Button, FieldError } from '../components/ui';
import { useSessionManager } from '../hooks/useAppStores';
import { useCountdown } from '../hooks/useCountdown';
import { useSubmit } from '../hooks/useSubmit';
import type { RootScreenProps } from '../navigation/types';
import { spacing } from '../theme';

const SignInFormSchema = zCredentials.extend({ email: EmailAddressSchema });

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('signIn');
  const { publicHttp, completeSignIn, hasSessionExpired } = useSessionManager();
  const { remainingSec, startCountdown } = useCountdown();
  const form = useForm({
    resolver: zodResolver(SignInFormSchema),
    defaultValues: { email: '', password: '' },
  });
  const signIn = useSubmit(
    async (credentials: Credentials) => completeSignIn(await signInWithPassword(publicHttp, credentials)),
    handleError,
  );
  const linkRequest = useLinkRequest((email) => navigation.navigate('CheckEmail', { email }));
  const isCoolingDown = remainingSec > 0;
  const hasOwnErrorDisplay = hasErrorStatus(signIn.error, 401) || hasErrorStatus(signIn.error, 429);

  function handleError(error: unknown): void {
    // The fifth 401 announces the cooldown too, before any request is refused with a 429.
    if (isClientError(error) && error.details.retryAfterSec) startCountdown(error.details.retryAfterSec);
    if (hasErrorStatus(error, 401)) form.setError('password', { type: 'server' });
  }

  function submitForm(): void {
    if (!isCoolingDown) void form.handleSubmit(signIn.submit)();
  }

  async function requestLink(): Promise<void> {
    form.clearErrors('password');
    signIn.clearError();
    const isEmailValid = await form.trigger('email', { shouldFocus: true });
    if (isEmailValid) linkRequest.requestLink(form.getValues('email').trim());
  }

  return (
    <SignInLayout title={t('title')} footnote={t('inviteHint')}>
      {hasSessionExpired && <Banner icon="information-outline" tone="info" message={t('sessionExpired')} />}
      <Controller
        control={form.control}
        name="email"
        render={({ field: { ref, value, onChange }, fieldState: { error } }) => (
          <EmailField
            ref={ref}
            label={t('email')}
            value={value}
            onChangeText={onChange}
            error={error && t('invalidEmail')}
            autoComplete="username"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('password')}
          />
        )}
      />
      <Controller
        control={form.control}
        name="password"
        render={({ field: { ref, value, onChange }, fieldState: { error } }) => (
          <PasswordField
            ref={ref}
            label={t('password')}
            value={value}
            onChangeText={onChange}
            error={error && t(value === '' ? 'missingPassword' : 'errors.invalid_credentials')}
            enterKeyHint="go"
            onSubmitEditing={submitForm}
          />
        )}
      />
      {isCoolingDown && <Banner icon="timer-sand" message={t('cooldown')} />}
      {!hasOwnErrorDisplay && <FieldError message={signIn.errorMessage} />}
      <View style={styles.buttons}>
        <Button
          label={isCoolingDown ? t('retryIn', { remainingSec }) : t('submit')}
          onPress={submitForm}
          isLoading={signIn.isSubmitting}
          isDisabled={isCoolingDown}
        />
        <Button
          variant="secondary"
          label={t('link.request')}
          onPress={() => void requestLink()}
          isLoading={linkRequest.isSubmitting}
        />
      </View>
      <FieldError message={linkRequest.errorMessage} />
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm, marginTop: spacing.sm },
});

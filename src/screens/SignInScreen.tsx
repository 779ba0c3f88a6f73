import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { signInWithPassword } from '../api/auth';
import type { Credentials } from '../api/generated';
import { zCredentials } from '../api/generated/zod.gen';
import { hasErrorStatus, isClientError } from '../api/requestError';
import { SignInLayout } from '../components/signIn/SignInLayout';
import { Banner, Button, FieldError, TextField } from '../components/ui';
import { useSessionManager } from '../hooks/useAppStores';
import { useCountdown } from '../hooks/useCountdown';
import { useSubmit } from '../hooks/useSubmit';
import { spacing } from '../theme';

const zSignInForm = zCredentials.extend({ email: z.string().trim().pipe(z.email()) });

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('signIn');
  const { publicHttp, completeSignIn, hasSessionExpired } = useSessionManager();
  const { remainingSec, startCountdown } = useCountdown();
  const form = useForm({ resolver: zodResolver(zSignInForm), defaultValues: { email: '', password: '' } });
  const signIn = useSubmit(
    async (credentials: Credentials) => completeSignIn(await signInWithPassword(publicHttp, credentials)),
    handleError,
  );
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

  return (
    <SignInLayout title={t('title')} footnote={t('inviteHint')}>
      {hasSessionExpired && <Banner icon="information-outline" tone="info" message={t('sessionExpired')} />}
      <Controller
        control={form.control}
        name="email"
        render={({ field: { ref, value, onChange }, fieldState: { error } }) => (
          <TextField
            ref={ref}
            label={t('email')}
            icon="email-outline"
            value={value}
            onChangeText={onChange}
            error={error && t('invalidEmail')}
            inputMode="email"
            autoComplete="username"
            autoCapitalize="none"
            autoCorrect={false}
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
          <TextField
            ref={ref}
            label={t('password')}
            icon="lock-outline"
            isSecure
            value={value}
            onChangeText={onChange}
            error={error && t(value === '' ? 'missingPassword' : 'errors.invalid_credentials')}
            autoComplete="current-password"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={submitForm}
          />
        )}
      />
      {isCoolingDown && <Banner icon="timer-sand" message={t('cooldown')} />}
      {!hasOwnErrorDisplay && <FieldError message={signIn.errorMessage} />}
      <Button
        label={isCoolingDown ? t('retryIn', { remainingSec }) : t('submit')}
        onPress={submitForm}
        isLoading={signIn.isSubmitting}
        isDisabled={isCoolingDown}
        style={styles.submitButton}
      />
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  submitButton: { marginTop: spacing.sm },
});

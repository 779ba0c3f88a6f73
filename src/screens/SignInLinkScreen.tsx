import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../api/requestError';
import { signInWithLink } from '../api/signInLinks';
import { CurrentAccountBanner } from '../components/signIn/CurrentAccountBanner';
import { NewLinkForm } from '../components/signIn/NewLinkForm';
import { ReturnButton } from '../components/signIn/ReturnButton';
import { SignInLayout } from '../components/signIn/SignInLayout';
import { SignInNotice } from '../components/signIn/SignInNotice';
import { Button, FieldError } from '../components/ui';
import { useSessionManager } from '../hooks/useAppStores';
import { useSubmit } from '../hooks/useSubmit';
import type { RootScreenProps } from '../navigation/types';

/** Redeems an emailed link at once, or after a confirmation if somebody is signed in. */
export function SignInLinkScreen({ route }: RootScreenProps<'SignInLink'>): ReactElement {
  const { t } = useTranslation('signIn');
  const { session, publicHttp, completeSignIn } = useSessionManager();
  const { submit, isSubmitting, error, errorMessage } = useSubmit(async () =>
    completeSignIn(await signInWithLink(publicHttp, route.params.token)),
  );

  const redeemIfSignedOut = useEffectEvent(() => {
    if (!session) submit();
  });
  useEffect(() => redeemIfSignedOut(), []);

  if (hasErrorCode(error, 'link_expired')) {
    return (
      <SignInLayout title={t('link.expiredTitle')}>
        <SignInNotice
          icon="link-variant-off"
          tone="warning"
          title={t('link.expiredSummary')}
          message={t('link.expiredMessage')}
        />
        {!session && <NewLinkForm />}
        <ReturnButton />
      </SignInLayout>
    );
  }

  return (
    <SignInLayout title={t('link.title')}>
      {session && <CurrentAccountBanner />}
      <FieldError message={errorMessage} />
      <Button
        label={t(isSubmitting ? 'link.signingIn' : 'link.continue')}
        isLoading={isSubmitting}
        onPress={submit}
      />
      {!isSubmitting && <ReturnButton />}
    </SignInLayout>
  );
}

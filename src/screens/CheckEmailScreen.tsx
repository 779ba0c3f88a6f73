import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReturnButton } from '../components/signIn/ReturnButton';
import { SignInLayout } from '../components/signIn/SignInLayout';
import { SignInNotice } from '../components/signIn/SignInNotice';
import { useLinkRequest } from '../components/signIn/useLinkRequest';
import { Button, FieldError } from '../components/ui';
import { useCountdown } from '../hooks/useCountdown';
import type { RootScreenProps } from '../navigation/types';
import { addEmailBreakPoint } from '../utils/addEmailBreakPoint';

const RESEND_DELAY_SEC = 30;

export function CheckEmailScreen({ route }: RootScreenProps<'CheckEmail'>): ReactElement {
  const { t } = useTranslation('signIn');
  const { email } = route.params;
  const { remainingSec, startCountdown } = useCountdown(RESEND_DELAY_SEC);
  const { requestLink, isSubmitting, errorMessage } = useLinkRequest(() => startCountdown(RESEND_DELAY_SEC));

  return (
    <SignInLayout title={t('link.sentTitle')} footnote={t('link.forgottenPassword')}>
      <SignInNotice
        icon="email-fast-outline"
        title={addEmailBreakPoint(email)}
        message={t('link.sentMessage')}
      />
      <FieldError message={errorMessage} />
      <Button
        variant="secondary"
        label={remainingSec > 0 ? t('link.resendIn', { remainingSec }) : t('link.resend')}
        isLoading={isSubmitting}
        isDisabled={remainingSec > 0}
        onPress={() => requestLink(email)}
      />
      <ReturnButton />
    </SignInLayout>
  );
}

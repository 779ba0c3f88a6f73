import { useTranslation } from 'react-i18next';
import { hasErrorCode, hasErrorStatus } from '../../api/requestError';
import { requestSignInLink } from '../../api/signInLinks';
import { useSessionManager } from '../../hooks/useAppStores';
import { useSubmit } from '../../hooks/useSubmit';

interface LinkRequest {
  requestLink: (email: string) => void;
  isSubmitting: boolean;
  errorMessage: string | undefined;
}

/** Asks the server to email a sign-in link. */
export function useLinkRequest(onRequested: (email: string) => void): LinkRequest {
  const { t } = useTranslation('signIn');
  const { publicHttp } = useSessionManager();
  const { submit, isSubmitting, error, errorMessage } = useSubmit(async (email: string) => {
    await requestSignInLink(publicHttp, email);
    onRequested(email);
  });

  function describeError(): string | undefined {
    if (hasErrorCode(error, 'channel_not_connected')) return t('emailNotConnected');
    const retryAfterSec = hasErrorStatus(error, 429) ? error.details.retryAfterSec : undefined;
    return retryAfterSec ? t('link.rateLimited', { count: Math.ceil(retryAfterSec / 60) }) : errorMessage;
  }

  return { requestLink: submit, isSubmitting, errorMessage: describeError() };
}

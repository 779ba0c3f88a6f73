import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ErrorState, ScreenLayout } from '../components/ui';

/** Replaces the navigator after a render error. The session keeps running, and with it the outbox and calls. */
export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation('errors');

  return (
    <ScreenLayout>
      <ErrorState
        message={t('renderFailure.message')}
        detail={t('renderFailure.detail')}
        onRetry={resetErrorBoundary}
      />
    </ScreenLayout>
  );
}

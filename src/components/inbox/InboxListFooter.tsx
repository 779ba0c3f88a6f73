import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline, useSessionStore } from '../../hooks/useSession';
import { Button } from '../ui';

/** Scrolling loads the next page by itself. The button shows its progress and retries it after a failure. */
export function InboxListFooter(): ReactElement | null {
  const { t } = useTranslation('inbox');
  const isOffline = useIsOffline();
  const { result, pendingRequest, loadNextPage } = useSessionStore('inbox', (state) => state);
  if (!result?.nextCursor || isOffline) return null;

  return (
    <Button
      variant="plain"
      label={t('showOlder')}
      isLoading={pendingRequest !== null}
      onPress={loadNextPage}
    />
  );
}

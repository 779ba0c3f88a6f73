import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionManager } from '../../hooks/useAppStores';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useSession } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { selectNonEmptyDrafts } from '../../store/draftStore';
import { Button, useConfirmation } from '../ui';

export function SignOutButton({ variant }: { variant: 'plain' | 'dangerSecondary' }): ReactElement {
  const { t } = useTranslation('account');
  const { stores } = useSession();
  const { signOut } = useSessionManager();
  const requestConfirmation = useConfirmation();

  const { submit } = useSubmit(async () => {
    const draftCount = Object.keys(selectNonEmptyDrafts(stores.drafts.getState())).length;
    const unsentCount = stores.outbox.getState().messages.length + draftCount;
    const hasUnsent = unsentCount > 0;
    const isConfirmed = await requestConfirmation({
      icon: hasUnsent ? 'message-alert-outline' : 'logout',
      title: hasUnsent ? t('signOut.unsentTitle', { count: unsentCount }) : t('signOut.title'),
      message: t(hasUnsent ? 'signOut.unsentMessage' : 'signOut.message'),
      confirmLabel: t(hasUnsent ? 'signOut.discard' : 'signOut.label'),
      isDestructive: true,
    });
    if (isConfirmed) await signOut();
  }, useErrorToast());

  return <Button variant={variant} icon="logout" label={t('signOut.label')} onPress={submit} />;
}

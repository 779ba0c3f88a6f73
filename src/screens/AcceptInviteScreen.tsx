import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getErrorMessage } from '../api/errorMessage';
import { previewInvite } from '../api/invites';
import { hasErrorCode } from '../api/requestError';
import { CurrentAccountBanner } from '../components/signIn/CurrentAccountBanner';
import { InviteAcceptanceForm } from '../components/signIn/InviteAcceptanceForm';
import { ReturnButton } from '../components/signIn/ReturnButton';
import { SignInLayout } from '../components/signIn/SignInLayout';
import { SignInNotice } from '../components/signIn/SignInNotice';
import { Button, Skeleton, SkeletonList } from '../components/ui';
import { useSessionManager } from '../hooks/useAppStores';
import type { RootScreenProps } from '../navigation/types';
import { createQueryStore } from '../store/queryStore';
import { radius, sizes } from '../theme';
import { addEmailBreakPoint } from '../utils/addEmailBreakPoint';

export function AcceptInviteScreen({ route }: RootScreenProps<'AcceptInvite'>): ReactElement {
  const { t } = useTranslation(['signIn', 'common']);
  const { token } = route.params;
  const { session, publicHttp } = useSessionManager();
  const [inviteStore] = useState(() => createQueryStore(() => previewInvite(publicHttp, token)));
  const { data: invite, error, reload } = useStore(inviteStore);

  useEffect(() => void reload(), [reload]);

  if (invite) {
    return (
      <SignInLayout title={t('invite.title', { dealership: invite.dealershipName })}>
        <SignInNotice
          icon="email-check-outline"
          title={addEmailBreakPoint(invite.email)}
          message={t(`invite.${invite.role}`)}
        />
        {session && <CurrentAccountBanner />}
        <InviteAcceptanceForm token={token} />
        <ReturnButton />
      </SignInLayout>
    );
  }

  if (hasErrorCode(error, 'invite_expired')) {
    return (
      <SignInLayout title={t('invite.expiredTitle')}>
        <SignInNotice
          icon="email-remove-outline"
          tone="warning"
          title={t('invite.expiredSummary')}
          message={t('invite.expiredMessage')}
        />
        <ReturnButton />
      </SignInLayout>
    );
  }

  return (
    <SignInLayout title={t('invite.pendingTitle')}>
      {error ? (
        <>
          <SignInNotice
            icon="cloud-alert-outline"
            tone="danger"
            title={t('invite.loadFailed')}
            message={getErrorMessage(error)}
          />
          <Button label={t('common:retry')} onPress={() => void reload()} />
        </>
      ) : (
        <>
          <SkeletonList rowCount={1} />
          <Skeleton height={sizes.control} borderRadius={radius.control} />
          <Skeleton height={sizes.control} borderRadius={radius.control} />
        </>
      )}
      <ReturnButton />
    </SignInLayout>
  );
}

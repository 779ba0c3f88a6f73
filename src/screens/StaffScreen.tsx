import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listInvites, InvitesSchema } from '../api/invites';
import { LoadErrorBanner } from '../components/common/LoadErrorBanner';
import { OfflineBanner } from '../components/common/OfflineBanner';
import { InviteItem } from '../components/staff/InviteItem';
import { InviteSheet } from '../components/staff/InviteSheet';
import { TeamSection } from '../components/staff/TeamSection';
import {
  Button,
  ListCard,
  ListItem,
  ScreenHeader,
  ScreenLayout,
  Section,
  SkeletonList,
} from '../components/ui';
import { useServerData } from '../hooks/useServerData';
import { useIsOffline } from '../hooks/useSession';

export function StaffScreen(): ReactElement {
  const { t } = useTranslation(['account', 'settings']);
  const isOffline = useIsOffline();
  const [isInviting, setIsInviting] = useState(false);
  const invites = useServerData(listInvites, {
    // Accepting an invite creates a staff member.
    reloadOn: (event) => event.type === 'staff.updated',
    cache: { key: 'invites', schema: InvitesSchema },
  });
  const reloadInvites = (): void => void invites.reload();

  function renderInvites(): ReactElement {
    if (!invites.data) {
      if (!invites.error) return <SkeletonList rowCount={1} />;
      return <LoadErrorBanner message={t('invites.loadFailed')} onRetry={reloadInvites} />;
    }
    return (
      <ListCard>
        {invites.data.length === 0 && (
          <ListItem
            icon="email-outline"
            tone="neutral"
            title={t('invites.empty')}
            subtitle={t('invites.emptyDetail')}
          />
        )}
        {invites.data.map((invite) => (
          <InviteItem key={invite.id} invite={invite} onRequestSettled={reloadInvites} />
        ))}
      </ListCard>
    );
  }

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('staff.title')} />}
      footer={
        <Button
          icon="account-plus-outline"
          label={t('invites.add')}
          isDisabled={isOffline}
          onPress={() => setIsInviting(true)}
        />
      }
    >
      <OfflineBanner message={t('settings:offline')} />
      <TeamSection />
      <Section title={t('invites.section')}>{renderInvites()}</Section>
      {isInviting && <InviteSheet onSent={reloadInvites} onClose={() => setIsInviting(false)} />}
    </ScreenLayout>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Invite } from '../../api/generated';
import { resendInvite, revokeInvite } from '../../api/invites';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useSession } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { addEmailBreakPoint } from '../../utils/addEmailBreakPoint';
import { formatMonthDay, toDayjs } from '../../utils/dates';
import { ListItem, OptionSheet, useConfirmation, useToast } from '../ui';

interface Props {
  invite: Invite;
  /** Called after every request, because a failure can mean that the invite was just accepted. */
  onRequestSettled: () => void;
}

export function InviteItem({
  invite: { id, email, role, expiresAt },
  onRequestSettled,
}: Props): ReactElement {
  const { t } = useTranslation('account');
  const { http } = useSession();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isExpired = toDayjs(expiresAt).isBefore(useCurrentMinute());
  const expiry = t(isExpired ? 'invites.expired' : 'invites.expires', { date: formatMonthDay(expiresAt) });
  const subtitle = `${t(`roles.${role}.name`)} · ${expiry}`;

  const resend = useSubmit(async () => {
    await resendInvite(http, id).finally(onRequestSettled);
    showToast({ message: t('invites.sent', { email }) });
  }, showErrorToast);

  const revoke = useSubmit(async () => {
    const isConfirmed = await requestConfirmation({
      icon: 'email-remove-outline',
      title: t('invites.revoke.title'),
      message: t('invites.revoke.message', { email: addEmailBreakPoint(email) }),
      confirmLabel: t('invites.revoke.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await revokeInvite(http, id).finally(onRequestSettled);
    showToast({ message: t('invites.revoke.done') });
  }, showErrorToast);

  return (
    <>
      <ListItem
        icon={isExpired ? 'email-alert-outline' : 'email-fast-outline'}
        tone={isExpired ? 'warning' : 'info'}
        title={addEmailBreakPoint(email)}
        subtitle={subtitle}
        aria-label={`${email}, ${subtitle}`}
        isDisabled={resend.isSubmitting || revoke.isSubmitting}
        onPress={() => setIsMenuOpen(true)}
      />
      <OptionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('invites.menuTitle')}
        options={[
          {
            value: 'resend',
            label: t('invites.resend'),
            subtitle: t('invites.resendDetail', { email }),
            icon: 'email-sync-outline',
          },
          { value: 'revoke', label: t('invites.revoke.label'), icon: 'email-remove-outline', tone: 'danger' },
        ]}
        onSelect={(action) => (action === 'resend' ? resend.submit() : revoke.submit())}
      />
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StaffMember, StaffRole } from '../../api/generated';
import { useIsOffline, useSession, useSessionStore } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { DestructiveButton } from '../common/DestructiveButton';
import { FieldError, Sheet, useConfirmation, useToast } from '../ui';
import { RolePicker } from './RolePicker';
import { StaffMemberCard } from './StaffMemberCard';

interface Props {
  staffMember: StaffMember;
  onClose: () => void;
}

export function StaffMemberSheet({ staffMember, onClose }: Props): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { id, name } = staffMember;
  const { userId, stores } = useSession();
  const isOffline = useIsOffline();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const isSelf = id === userId;
  const hasOtherManager = useSessionStore('staff', (state) =>
    state.staffMembers.some((member) => member.active && member.role === 'manager' && member.id !== id),
  );
  const isLastManager = isSelf && !hasOtherManager;

  /** Any other role change can be reversed from this sheet, so only this one asks first. */
  function confirmOwnDemotion(): Promise<boolean> {
    return requestConfirmation({
      icon: 'shield-off-outline',
      title: t('staff.demoteSelf.title'),
      message: t('staff.demoteSelf.message'),
      confirmLabel: t('staff.demoteSelf.confirm'),
      isDestructive: true,
    });
  }

  const roleChange = useSubmit(async (role: StaffRole) => {
    if (role === staffMember.role || (isSelf && !(await confirmOwnDemotion()))) return;
    await stores.staff.getState().changeRole(id, role);
    showToast({ message: t(`roles.${role}.assigned`, { name }) });
    onClose();
  });

  return (
    <Sheet isOpen onClose={onClose}>
      <StaffMemberCard staffMember={staffMember} />
      <RolePicker
        selectedRole={staffMember.role}
        footnote={isLastManager ? t('staff.lastManager') : undefined}
        isDisabled={isLastManager || isOffline || roleChange.isSubmitting}
        onSelect={roleChange.submit}
      />
      <FieldError message={roleChange.errorMessage} />
      {!isSelf && (
        <DestructiveButton
          icon="account-remove-outline"
          texts={{
            label: t('staff.remove.label'),
            title: t('staff.remove.title', { name }),
            message: t('staff.remove.message'),
            confirmLabel: t('common:remove'),
            success: t('staff.remove.done', { name }),
          }}
          onConfirm={() => stores.staff.getState().removeStaffMember(staffMember).then(onClose)}
        />
      )}
    </Sheet>
  );
}

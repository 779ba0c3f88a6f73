import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StaffMember } from '../../api/generated';
import { useIsManager, useIsOffline, useProfile, useSessionStore } from '../../hooks/useSession';
import { sizes } from '../../theme';
import { OfflineBanner } from '../common/OfflineBanner';
import { Avatar, IconTile, OptionSheet, Text, type Option } from '../ui';

interface Props {
  isOpen: boolean;
  onClose: () => void;
  assigneeId: string | null;
  onSelect: (assigneeId: string | null) => void;
}

/** A manager assigns anyone. An advisor takes an unassigned conversation or releases their own. */
export function AssignSheet({ assigneeId, ...sheetProps }: Props): ReactElement {
  const { t } = useTranslation(['conversation', 'account', 'inbox']);
  const profile = useProfile();
  const isManager = useIsManager();
  const isOffline = useIsOffline();
  const staffMembers = useSessionStore('staff', (state) => state.staffMembers);
  const colleagues = staffMembers.filter(({ id, active }) => active && id !== profile.id);
  const canAssign = isManager || assigneeId === null || assigneeId === profile.id;

  function createOption({ id, name, role }: StaffMember): Option<string | null> {
    return {
      value: id,
      label: id === profile.id ? t('account:staff.self', { name }) : name,
      subtitle: t(`account:roles.${role}.name`),
      leading: <Avatar name={name} size={sizes.iconTile} />,
    };
  }

  function listOptions(): Option<string | null>[] {
    if (!canAssign) return colleagues.filter(({ id }) => id === assigneeId).map(createOption);
    const candidates = isManager ? [profile, ...colleagues] : [profile];
    return [
      ...candidates.map(createOption),
      {
        value: null,
        label: t('assign.unassigned'),
        leading: <IconTile icon="account-off-outline" tone="neutral" />,
      },
    ];
  }

  return (
    <OptionSheet
      {...sheetProps}
      title={t('assign.title')}
      options={listOptions().map((option) => ({ ...option, isDisabled: isOffline }))}
      selectedValue={assigneeId}
    >
      <OfflineBanner message={t('inbox:actions.offline')} />
      {!isManager && (
        <Text variant="small" color="textMuted" align="center">
          {t(canAssign ? 'assign.advisorHint' : 'assign.managerOnly')}
        </Text>
      )}
    </OptionSheet>
  );
}

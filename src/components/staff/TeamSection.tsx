import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession, useSessionStore } from '../../hooks/useSession';
import { sizes } from '../../theme';
import { Avatar, ListCard, ListItem, Section, SkeletonList } from '../ui';
import { StaffMemberSheet } from './StaffMemberSheet';

export function TeamSection(): ReactElement {
  const { t } = useTranslation('account');
  const { userId } = useSession();
  const staffMembers = useSessionStore('staff', (state) => state.staffMembers).filter(({ active }) => active);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedMember = staffMembers.find(({ id }) => id === selectedId);

  // A loaded list includes the user.
  if (staffMembers.length === 0) return <SkeletonList />;

  return (
    <Section title={t('staff.team', { memberCount: staffMembers.length })}>
      <ListCard>
        {staffMembers.map(({ id, name, role }) => (
          <ListItem
            key={id}
            leading={<Avatar name={name} size={sizes.iconTile} />}
            title={id === userId ? t('staff.self', { name }) : name}
            subtitle={t(`roles.${role}.name`)}
            onPress={() => setSelectedId(id)}
          />
        ))}
      </ListCard>
      {selectedMember && (
        <StaffMemberSheet staffMember={selectedMember} onClose={() => setSelectedId(null)} />
      )}
    </Section>
  );
}

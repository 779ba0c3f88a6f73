import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StaffRole } from '../../api/generated';
import { Icon, ListCard, ListItem, Section } from '../ui';

interface Props {
  selectedRole: StaffRole;
  onSelect: (role: StaffRole) => void;
  footnote?: string;
  isDisabled?: boolean;
}

const ROLES = [
  { role: 'advisor', icon: 'headset', tone: 'info' },
  { role: 'manager', icon: 'shield-account-outline', tone: 'primary' },
] as const;

export function RolePicker({ selectedRole, onSelect, footnote, isDisabled }: Props): ReactElement {
  const { t } = useTranslation('account');

  return (
    <Section title={t('staff.role')} footnote={footnote}>
      <ListCard>
        {ROLES.map(({ role, icon, tone }) => (
          <ListItem
            key={role}
            role="radio"
            aria-checked={role === selectedRole}
            icon={icon}
            tone={tone}
            title={t(`roles.${role}.name`)}
            subtitle={t(`roles.${role}.detail`)}
            trailing={
              role === selectedRole ? (
                <Icon name="check-circle" color="primary" />
              ) : (
                <Icon name="circle-outline" />
              )
            }
            hasChevron={false}
            isDisabled={isDisabled}
            onPress={() => onSelect(role)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

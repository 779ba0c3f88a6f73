import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StaffRole } from '../../api/generated';
import { Tag } from '../ui';

export function RoleTag({ role }: { role: StaffRole }): ReactElement {
  const { t } = useTranslation('account');
  return <Tag label={t(`roles.${role}.name`)} tone={role === 'manager' ? 'primary' : 'neutral'} />;
}

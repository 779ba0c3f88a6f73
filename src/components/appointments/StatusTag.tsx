import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppointmentStatus } from '../../api/generated';
import type { Tone } from '../../theme';
import { Tag } from '../ui';

const STATUS_TONES: Record<AppointmentStatus, Tone> = {
  booked: 'info',
  confirmed: 'success',
  completed: 'neutral',
  cancelled: 'danger',
};

export function StatusTag({ status }: { status: AppointmentStatus }): ReactElement {
  const { t } = useTranslation('appointments');
  return <Tag label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />;
}

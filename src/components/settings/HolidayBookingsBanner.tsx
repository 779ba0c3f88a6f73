import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppointments } from '../../hooks/useAppointments';
import { Banner } from '../ui';

/** Warns of the upcoming appointments on `date`, which a holiday does not cancel. */
export function HolidayBookingsBanner({ date }: { date: string }): ReactElement | null {
  const { t } = useTranslation('settings');
  const { appointments = [] } = useAppointments(
    useMemo(() => ({ from: date, to: date, upcoming: 'true' }), [date]),
  );

  if (appointments.length === 0) return null;
  return <Banner icon="calendar-alert" message={t('holidays.bookings', { count: appointments.length })} />;
}

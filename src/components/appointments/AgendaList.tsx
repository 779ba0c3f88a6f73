import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AppointmentsQuery } from '../../hooks/useAppointments';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useDealership } from '../../hooks/useSession';
import { filterAppointments } from '../../store/appointmentFilter';
import { spacing } from '../../theme';
import { addDays, formatLongWeekdayDate, getAgendaRange } from '../../utils/calendarDates';
import { formatIsoDate, formatMonthDay } from '../../utils/dates';
import { Button, Card, EmptyState, Section } from '../ui';
import { AppointmentList } from './AppointmentList';
import { isClosedOn } from './bookableDates';

interface Props {
  /** Covers `getAgendaRange(selectedDate)`. */
  query: AppointmentsQuery;
  selectedDate: string;
  onSelectDate: (date: string) => void;
  onAdd: () => void;
}

const OPEN_DAY_TILES = [
  { icon: 'car-side', tone: 'primary' },
  { icon: 'calendar-check', tone: 'success' },
  { icon: 'wrench', tone: 'warning' },
] as const;

/** The appointments of `selectedDate`, followed by those of the next days. */
export function AgendaList({ query, selectedDate, onSelectDate, onAdd }: Props): ReactElement {
  const { t } = useTranslation('appointments');
  const { timezone } = useDealership();
  const appointments = useMemo(
    () => query.appointments && filterAppointments(query.appointments, { from: selectedDate }, timezone),
    [query.appointments, selectedDate, timezone],
  );
  const firstStart = appointments?.[0]?.start;
  const isDayEmpty = !firstStart || formatIsoDate(firstStart, timezone) !== selectedDate;
  const nextDate = addDays(getAgendaRange(selectedDate).to, 1);

  return (
    <AppointmentList
      key={selectedDate}
      query={{ ...query, appointments: query.isLoaded || firstStart ? appointments : undefined }}
      header={query.isLoaded && isDayEmpty && <EmptyDay date={selectedDate} onAdd={onAdd} />}
      footer={
        <Button
          variant="plain"
          label={t('day.showFrom', { date: formatMonthDay(nextDate) })}
          onPress={() => onSelectDate(nextDate)}
        />
      }
    />
  );
}

function EmptyDay({ date, onAdd }: { date: string; onAdd: () => void }): ReactElement {
  const { t } = useTranslation('appointments');
  const dealership = useDealership();
  const holiday = dealership.holidays.find((candidate) => candidate.date === date);
  const isPast = date < formatIsoDate(useCurrentMinute(), dealership.timezone);

  return (
    <Section title={formatLongWeekdayDate(date)} style={styles.emptyDay}>
      <Card isPadded={false}>
        {isClosedOn(dealership, date) ? (
          <EmptyState
            tiles={[{ icon: 'store-clock-outline', tone: 'neutral' }]}
            message={t('day.closed')}
            detail={holiday?.name}
            style={styles.emptyState}
          />
        ) : (
          <EmptyState
            tiles={OPEN_DAY_TILES}
            message={t('day.empty')}
            action={isPast ? undefined : { label: t('day.book'), onPress: onAdd }}
            style={styles.emptyState}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  emptyDay: { marginBottom: spacing.lg },
  emptyState: { paddingVertical: spacing.xl },
});

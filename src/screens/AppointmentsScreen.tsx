import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppointmentFilter } from '../api/appointments';
import { AgendaList } from '../components/appointments/AgendaList';
import { AppointmentList } from '../components/appointments/AppointmentList';
import { ScheduleCalendar, type CalendarPeriod } from '../components/appointments/ScheduleCalendar';
import { ScheduleHeader } from '../components/appointments/ScheduleHeader';
import { ScheduleToolbar } from '../components/appointments/ScheduleToolbar';
import { EmptyState, ScreenLayout } from '../components/ui';
import { useAppointments } from '../hooks/useAppointments';
import { useCurrentMinute } from '../hooks/useCurrentMinute';
import { useDealership } from '../hooks/useSession';
import type { TabScreenProps } from '../navigation/types';
import { getAgendaRange } from '../utils/calendarDates';
import { formatIsoDate, toDayjs } from '../utils/dates';

const UNCONFIRMED_FILTER: AppointmentFilter = { bookedBy: 'ai', status: 'booked', upcoming: 'true' };

export function AppointmentsScreen({ navigation }: TabScreenProps<'Appointments'>): ReactElement {
  const today = formatIsoDate(useCurrentMinute(), useDealership().timezone);
  // Null follows `today`, so that a tab left open overnight moves on to the new day.
  const [pickedDate, setPickedDate] = useState<string | null>(null);
  const [period, setPeriod] = useState<CalendarPeriod>('week');
  const [isFiltered, setIsFiltered] = useState(false);
  const selectedDate = pickedDate ?? today;

  const { from, to } = getAgendaRange(selectedDate);
  const agendaQuery = useAppointments(useMemo(() => ({ from, to }), [from, to]));
  const unconfirmedQuery = useAppointments(UNCONFIRMED_FILTER);
  const unconfirmedCount = unconfirmedQuery.appointments?.length ?? 0;

  function selectDate(date: string): void {
    setPickedDate(date === today ? null : date);
    setIsFiltered(false);
  }

  function stepPeriod(periodOffset: number): void {
    selectDate(formatIsoDate(toDayjs(selectedDate).add(periodOffset, period)));
  }

  function openNewAppointment(): void {
    navigation.navigate('AppointmentForm', { date: selectedDate });
  }

  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <ScheduleHeader
          selectedDate={selectedDate}
          period={period}
          isRefreshing={agendaQuery.isLoading && agendaQuery.appointments !== undefined}
          onPeriodChange={setPeriod}
          onAdd={openNewAppointment}
        />
      }
    >
      <ScheduleCalendar
        period={period}
        selectedDate={selectedDate}
        today={today}
        onSelectDate={(date) => {
          selectDate(date);
          setPeriod('week');
        }}
        onSwipe={stepPeriod}
      />
      <ScheduleToolbar
        unconfirmedCount={unconfirmedCount}
        isFiltered={isFiltered}
        period={period}
        onToggleFilter={() => setIsFiltered(!isFiltered)}
        onSelectToday={selectedDate === today ? undefined : () => selectDate(today)}
        onStep={stepPeriod}
      />
      {isFiltered ? (
        <AppointmentList
          query={unconfirmedQuery}
          hasConfirmationActions
          header={
            unconfirmedCount === 0 && <UnconfirmedEmptyState onClearFilter={() => setIsFiltered(false)} />
          }
        />
      ) : (
        <AgendaList
          query={agendaQuery}
          selectedDate={selectedDate}
          onSelectDate={selectDate}
          onAdd={openNewAppointment}
        />
      )}
    </ScreenLayout>
  );
}

function UnconfirmedEmptyState({ onClearFilter }: { onClearFilter: () => void }): ReactElement {
  const { t } = useTranslation('appointments');
  return (
    <EmptyState
      tiles={[
        { icon: 'creation', tone: 'primary' },
        { icon: 'calendar-check', tone: 'success' },
      ]}
      message={t('toConfirm.empty')}
      detail={t('toConfirm.emptyDetail')}
      action={{ label: t('toConfirm.showAll'), onPress: onClearFilter }}
    />
  );
}

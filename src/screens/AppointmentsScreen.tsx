import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AppointmentFilter } from '../api/appointments';
import { AgendaList } from '../components/appointments/AgendaList';
import { AppointmentList } from '../components/appointments/AppointmentList';
import { ScheduleCalendar, type CalendarPeriod } from '../components/appointments/ScheduleCalendar';
import { ScheduleHeader } from '../components/appointments/ScheduleHeader';
import { ScheduleToolbar } from '../components/appointments/ScheduleToolbar';
import { EmptyState, ScreenLayout, useIsWideLayout } from '../components/ui';
import { useAppointments } from '../hooks/useAppointments';
import { useCurrentMinute } from '../hooks/useCurrentMinute';
import { useDealership } from '../hooks/useSession';
import type { TabScreenProps } from '../navigation/types';
import { spacing } from '../theme';
import { getAgendaRange } from '../utils/calendarDates';
import { formatIsoDate, toDayjs } from '../utils/dates';

const UNCONFIRMED_FILTER: AppointmentFilter = { bookedBy: 'ai', status: 'booked', upcoming: 'true' };

export function AppointmentsScreen({ navigation, route }: TabScreenProps<'Appointments'>): ReactElement {
  const today = formatIsoDate(useCurrentMinute(), useDealership().timezone);
  const { date: selectedDate = today, isFiltered = false } = route.params ?? {};
  const isWideLayout = useIsWideLayout();
  const [narrowLayoutPeriod, setNarrowLayoutPeriod] = useState<CalendarPeriod>('week');
  const period = isWideLayout ? 'month' : narrowLayoutPeriod;

  const { from, to } = getAgendaRange(selectedDate);
  const agendaQuery = useAppointments(useMemo(() => ({ from, to }), [from, to]));
  const unconfirmedQuery = useAppointments(UNCONFIRMED_FILTER);
  const unconfirmedCount = unconfirmedQuery.appointments?.length ?? 0;

  function selectDate(date: string): void {
    navigation.setParams({ date: date === today ? undefined : date, isFiltered: false });
  }

  function toggleFilter(): void {
    navigation.setParams({ isFiltered: !isFiltered });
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
      isWide
      header={
        <ScheduleHeader
          selectedDate={selectedDate}
          period={period}
          isRefreshing={agendaQuery.isLoading && agendaQuery.appointments !== undefined}
          onPeriodChange={isWideLayout ? undefined : setNarrowLayoutPeriod}
          onAdd={openNewAppointment}
        />
      }
    >
      <View style={[styles.panes, isWideLayout && styles.widePanes]}>
        <View style={isWideLayout && styles.sidebar}>
          <ScheduleCalendar
            period={period}
            selectedDate={selectedDate}
            today={today}
            onSelectDate={(date) => {
              selectDate(date);
              setNarrowLayoutPeriod('week');
            }}
            onSwipe={stepPeriod}
          />
          <ScheduleToolbar
            unconfirmedCount={unconfirmedCount}
            isFiltered={isFiltered}
            period={period}
            onToggleFilter={toggleFilter}
            onSelectToday={selectedDate === today ? undefined : () => selectDate(today)}
            onStep={stepPeriod}
          />
        </View>
        <View style={styles.list}>
          {isFiltered ? (
            <AppointmentList
              query={unconfirmedQuery}
              hasConfirmationActions
              header={unconfirmedCount === 0 && <UnconfirmedEmptyState onClearFilter={toggleFilter} />}
            />
          ) : (
            <AgendaList
              query={agendaQuery}
              selectedDate={selectedDate}
              onSelectDate={selectDate}
              onAdd={openNewAppointment}
            />
          )}
        </View>
      </View>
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

const styles = StyleSheet.create({
  panes: { flex: 1 },
  widePanes: { flexDirection: 'row' },
  // The calendar and the list each have a screen margin; one is enough between them.
  sidebar: { width: '44%', marginEnd: -spacing.lg },
  list: { flex: 1 },
});

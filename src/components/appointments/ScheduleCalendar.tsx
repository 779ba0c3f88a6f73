import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { listAppointmentDays } from '../../api/appointments';
import { zListAppointmentDaysResponse } from '../../api/generated/zod.gen';
import type { HttpClient } from '../../api/httpClient';
import { useServerData } from '../../hooks/useServerData';
import { spacing } from '../../theme';
import { getMonthGridRange, listWeekDates } from '../../utils/calendarDates';
import { Card, EnterTransition } from '../ui';
import { CalendarDay, type CalendarViewProps } from './CalendarDay';
import { MonthCalendar } from './MonthCalendar';

export type CalendarPeriod = 'week' | 'month';

interface Props extends Omit<CalendarViewProps, 'countsByDate'> {
  period: CalendarPeriod;
  /** Called with 1 for the next period and -1 for the previous one. */
  onSwipe: (periodOffset: number) => void;
}

const SWIPE_THRESHOLD = 24;

/** The week strip, or the month that it expands to. A dot marks each day that has appointments. */
export function ScheduleCalendar({ period, onSwipe, ...selectionProps }: Props): ReactElement {
  const { selectedDate, today } = selectionProps;
  const viewProps = { ...selectionProps, countsByDate: useAppointmentCounts(selectedDate, today) };
  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
    .runOnJS(true)
    .onEnd(({ translationX }) => onSwipe(translationX < 0 ? 1 : -1));

  return (
    <GestureDetector gesture={swipeGesture}>
      <View role="radiogroup" collapsable={false}>
        <Card isPadded={false} style={styles.card}>
          {period === 'month' ? (
            <EnterTransition>
              <MonthCalendar {...viewProps} />
            </EnterTransition>
          ) : (
            <View style={styles.week}>
              {listWeekDates(selectedDate).map((date) => (
                <CalendarDay key={date} {...viewProps} date={date} hasWeekday />
              ))}
            </View>
          )}
        </Card>
      </View>
    </GestureDetector>
  );
}

function useAppointmentCounts(selectedDate: string, today: string): Record<string, number> {
  const { from, to } = getMonthGridRange(selectedDate);
  const isCurrentMonth = from === getMonthGridRange(today).from;
  const loadDays = useCallback((http: HttpClient) => listAppointmentDays(http, { from, to }), [from, to]);
  const { data: days = [] } = useServerData(loadDays, {
    reloadOn: (event) => 'appointment' in event || event.type === 'customer.deleted',
    cache: isCurrentMonth
      ? { key: 'appointmentDays', schema: zListAppointmentDaysResponse.shape.items }
      : undefined,
  });
  return Object.fromEntries(days.map(({ date, count }) => [date, count]));
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginTop: spacing.xs, padding: spacing.sm },
  week: { flexDirection: 'row' },
});

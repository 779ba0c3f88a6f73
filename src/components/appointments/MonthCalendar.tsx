import { createContext, useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { spacing } from '../../theme';
import { formatShortWeekday, listWeekDates } from '../../utils/calendarDates';
import { Text } from '../ui';
import { CalendarDay, MAX_CALENDAR_FONT_SCALE, type CalendarViewProps } from './CalendarDay';

/** `Calendar` reads its theme once, so colors come from `CalendarDay` and the card behind it. */
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** `Calendar` passes no custom props to its `dayComponent`. */
const CalendarViewContext = createContext<CalendarViewProps | null>(null);

/** Shows the month of `selectedDate`. */
export function MonthCalendar(props: CalendarViewProps): ReactElement {
  return (
    <CalendarViewContext value={props}>
      <Calendar
        initialDate={props.selectedDate}
        current={props.selectedDate}
        hideExtraDays
        customHeader={WeekdayNames}
        dayComponent={MonthDay}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </CalendarViewContext>
  );
}

function WeekdayNames({ current }: { current: string }): ReactElement {
  return (
    <View aria-hidden style={styles.weekdayNames}>
      {listWeekDates(current).map((date) => (
        <Text
          key={date}
          variant="caption"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
          style={styles.weekdayName}
        >
          {formatShortWeekday(date)}
        </Text>
      ))}
    </View>
  );
}

function MonthDay({ date }: { date?: DateData }): ReactElement | null {
  const viewProps = useContext(CalendarViewContext);
  return date && viewProps ? <CalendarDay {...viewProps} date={date.dateString} /> : null;
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekdayNames: { flexDirection: 'row', paddingTop: spacing.sm, paddingBottom: spacing.xs },
  weekdayName: { flex: 1 },
});

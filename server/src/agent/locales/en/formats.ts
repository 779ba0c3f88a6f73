import type { SpokenFormats, TimeOfDay } from '../../prompts/locale.ts';

function formatClockTime({ hour, minute }: TimeOfDay): string {
  if (hour === 12 && minute === 0) return 'noon';
  const minutes = minute === 0 ? '' : `:${String(minute).padStart(2, '0')}`;
  return `${hour % 12 || 12}${minutes} ${hour < 12 ? 'AM' : 'PM'}`;
}

export const formats: SpokenFormats = {
  formatDate: ({ weekday, month, day }) => `on ${weekday}, ${month} ${day}`,
  formatTime: (time) => `at ${formatClockTime(time)}`,
  formatTimeRange: (start, end) => `from ${formatClockTime(start)} to ${formatClockTime(end)}`,
  formatWeekday: (weekday) => `on ${weekday}`,
  formatWeekdayRange: (first, last) => `${first} to ${last}`,
  vehicleFieldOrder: ['year', 'make', 'model'],
};

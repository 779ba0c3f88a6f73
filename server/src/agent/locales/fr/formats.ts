import type { SpokenFormats, TimeOfDay } from '../../prompts/locale.ts';

function formatHour(hour: number): string {
  if (hour === 0) return 'minuit';
  if (hour === 1) return 'une heure';
  return hour === 12 ? 'midi' : `${hour} heures`;
}

function formatClockTime({ hour, minute }: TimeOfDay): string {
  return minute === 0 ? formatHour(hour) : `${formatHour(hour)} ${minute}`;
}

export const formats: SpokenFormats = {
  formatDate: ({ weekday, month, day }) => `le ${weekday} ${day === 1 ? 'premier' : day} ${month}`,
  formatTime: (time) => `à ${formatClockTime(time)}`,
  formatTimeRange: (start, end) => `de ${formatClockTime(start)} à ${formatClockTime(end)}`,
  formatWeekday: (weekday) => weekday,
  formatWeekdayRange: (first, last) => `du ${first} au ${last}`,
  vehicleFieldOrder: ['make', 'model', 'year'],
};

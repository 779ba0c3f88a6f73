import type { SpokenFormats, TimeOfDay } from '../../prompts/locale.ts';

function formatDayPeriod(hour: number): string {
  if (hour === 0 || hour >= 20) return 'de la noche';
  if (hour === 12) return 'del mediodía';
  return hour < 12 ? 'de la mañana' : 'de la tarde';
}

function formatClockTime({ hour, minute }: TimeOfDay): string {
  const clockHour = hour % 12 || 12;
  const minutes = minute === 0 ? '' : `:${String(minute).padStart(2, '0')}`;
  return `${clockHour === 1 ? 'la' : 'las'} ${clockHour}${minutes} ${formatDayPeriod(hour)}`;
}

export const formats: SpokenFormats = {
  formatDate: ({ weekday, month, day }) => `el ${weekday} ${day === 1 ? 'primero' : day} de ${month}`,
  formatTime: (time) => `a ${formatClockTime(time)}`,
  formatTimeRange: (start, end) => `de ${formatClockTime(start)} a ${formatClockTime(end)}`,
  formatWeekday: (weekday) => `el ${weekday}`,
  formatWeekdayRange: (first, last) => `de ${first} a ${last}`,
  vehicleFieldOrder: ['make', 'model', 'year'],
};

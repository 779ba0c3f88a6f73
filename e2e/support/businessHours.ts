const HOUR_MS = 60 * 60 * 1000;
const LOADED_AT = new Date();

/** Open only on the weekday three days from now. */
export const CLOSED_NOW = {
  businessHours: [{ weekday: (LOADED_AT.getUTCDay() + 3) % 7, open: '08:00', close: '18:00' }],
};

/** Open every day, in the time zone where it is now about noon, so that no test runs across its midnight. */
export const OPEN_NOW = {
  timezone: `Etc/GMT${(LOADED_AT.getUTCHours() - 12).toLocaleString('en-US', { signDisplay: 'always' })}`,
  businessHours: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, open: '08:00', close: '18:00' })),
};

/** The ISO instant of `hour`:00, `dayOffset` days from today, in the time zone of OPEN_NOW. */
export function getSlotStart(hour: number, dayOffset = 0) {
  const noonMs = Math.floor(LOADED_AT.getTime() / HOUR_MS) * HOUR_MS;
  return new Date(noonMs + (dayOffset * 24 + hour - 12) * HOUR_MS).toISOString();
}

/** Open only on the weekday three days from now. */
export const CLOSED_NOW = {
  businessHours: [{ weekday: (new Date().getUTCDay() + 3) % 7, open: '08:00', close: '18:00' }],
};

/** Open every day, in the time zone where it is now about noon. */
export const OPEN_NOW = {
  timezone: `Etc/GMT${(new Date().getUTCHours() - 12).toLocaleString('en-US', { signDisplay: 'always' })}`,
  businessHours: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, open: '08:00', close: '18:00' })),
};

import { formatClockTime, formatDuration, formatRelativeDay, formatTime } from '../../utils/dates';

const TIME_ZONE = 'America/Chicago';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-15T05:30:00Z') }));

it.each([
  ['2027-03-15T05:00:00Z', 'Today'],
  ['2027-03-15T04:59:00Z', 'Yesterday'],
  ['2027-03-14T06:00:00Z', 'Yesterday'],
  ['2027-03-16T14:00:00Z', 'Tomorrow'],
  ['2027-03-14T05:59:00Z', 'Sat, Mar 13'],
  ['2026-12-31T18:00:00Z', 'Dec 31, 2026'],
])('formats the day of %s as "%s" just after a daylight saving change', (instant, expectedText) => {
  expect(formatRelativeDay(instant, TIME_ZONE)).toBe(expectedText);
});

it('formats an instant in the given time zone', () => {
  expect(formatTime('2027-01-12T15:05:00Z', TIME_ZONE)).toBe('9:05\u00a0AM');
});

it('formats a wall-clock time', () => {
  expect(formatClockTime('18:00')).toBe('6:00\u00a0PM');
});

it.each([
  [0, '0:00'],
  [72, '1:12'],
  [3723, '1:02:03'],
])('formats %i s as %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});

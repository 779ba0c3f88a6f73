import { Temporal } from 'temporal-polyfill';
import { describe, expect, it } from 'vitest';
import { getCommand, getCommands, READ_BACK, SLOT_OFFER } from './interpreterContext.ts';

const [SATURDAY, MONDAY, TUESDAY, WEDNESDAY, FRIDAY] = ['09', '11', '12', '13', '15'].map(
  (day) => `2027-01-${day}`,
);

function getSchedule(text: string, overrides = {}) {
  return getCommand('setSchedule', text, { expectedAnswer: 'schedule', ...overrides });
}

describe('days', () => {
  it.each([
    ['tomorrow', SATURDAY],
    ['Tuesday', TUESDAY],
    ['Friday', FRIDAY],
    ['this Friday', '2027-01-08'],
    ['Tuesday next week', TUESDAY],
    ['a week from Tuesday', '2027-01-19'],
    ['the fifteenth', FRIDAY],
    ['the 3rd', '2027-02-03'],
    ['Jan 20', '2027-01-20'],
    ['January 2nd', '2028-01-02'],
    ['2/3', '2027-02-03'],
    ['Monday no wait Tuesday', TUESDAY],
    ['mañana por la mañana', SATURDAY],
    ['el quince de enero', FRIDAY],
    ['el miercoles de la proxima semana', WEDNESDAY],
    ['après-demain', '2027-01-10'],
    ['le 1er février', '2027-02-01'],
    ['dans quinze jours', '2027-01-22'],
  ])('reads "%s" as %s', (text, date) => {
    expect(getSchedule(text).dates).toEqual([date]);
  });

  it.each([
    'Monday through Wednesday',
    'Monday, Tuesday or Wednesday',
    'early next week',
    'de lunes a miércoles',
    'entre lundi et mercredi',
  ])('reads "%s" as several days', (text) => {
    expect(getSchedule(text).dates).toEqual([MONDAY, TUESDAY, WEDNESDAY]);
  });

  it.each([
    'not Monday, Wednesday',
    'not monday wednesday',
    'Wednesday, not Monday',
    'monday doesnt work how about wednesday',
    'el lunes no, el miércoles',
    'no puedo el lunes mejor el miercoles',
    'pas lundi, mercredi',
    'lundi je ne peux pas, plutôt mercredi',
  ])('separates the rejected day from the requested one in "%s"', (text) => {
    expect(getSchedule(text)).toMatchObject({ dates: [WEDNESDAY], excludedDates: [MONDAY] });
  });

  it('rejects every day of a negated list', () => {
    expect(getSchedule("I can't do Monday or Tuesday")).toEqual({
      type: 'setSchedule',
      excludedDates: [MONDAY, TUESDAY],
    });
  });

  it('starts at the day named in "not before"', () => {
    expect(getSchedule('not before Wednesday').dates[0]).toBe(WEDNESDAY);
  });

  it.each([
    ['2027-01-25T09:00', '2027-01-30'],
    ['2027-01-11T09:00', SATURDAY],
  ])('after an offer for %s, reads "Saturday" as %s', (offeredSlot, date) => {
    const offer = { expectedAnswer: 'slot', offeredSlots: [Temporal.PlainDateTime.from(offeredSlot)] };

    expect(getSchedule('Saturday', offer).dates).toEqual([date]);
  });

  it('ignores a date that does not exist', () => {
    expect(getSchedule('February 30')).toBeUndefined();
  });
});

describe('times', () => {
  it.each([
    ['ten', '10:00'],
    ['at four', '16:00'],
    ['nine forty five', '09:45'],
    ['quarter to three', '14:45'],
    ['half past 12', '12:30'],
    ['6 a.m.', '06:00'],
    ['tomorrow morning at six', '06:00'],
    ['noon', '12:00'],
    ['930', '09:30'],
    ['a las diez y media', '10:30'],
    ['a la una', '13:00'],
    ['a las tres menos cuarto', '14:45'],
    ['neuf heures et demie', '09:30'],
    ['vers 14h30', '14:30'],
    ['midi et quart', '12:15'],
  ])('reads "%s" as %s', (text, time) => {
    expect(getSchedule(text).time).toEqual({ from: `${time}:00`, to: `${time}:00` });
  });

  it.each([
    ['anything after four?', '16:00:00', null],
    ['before ten', null, '09:59:00'],
    ['between two and four', '14:00:00', '16:00:00'],
    ['ten or eleven', '10:00:00', '11:00:00'],
    ['I work until five', '17:00:00', null],
    ['not in the morning', '12:00:00', null],
    ['después de las cuatro', '16:00:00', null],
    ['por la tarde', '12:00:00', null],
    ['entre deux et quatre heures', '14:00:00', '16:00:00'],
    ['le matin', null, '11:59:00'],
  ])('reads "%s" as a range', (text, from, to) => {
    expect(getSchedule(text).time).toEqual({ from, to });
  });

  it.each(['as soon as possible', 'whenever', 'lo antes posible', 'dès que possible'])(
    'lifts every limit for "%s"',
    (text) => {
      expect(getSchedule(text)).toMatchObject({ dates: [], time: { from: null, to: null } });
    },
  );

  it.each([
    'good morning',
    'buenas tardes',
    "my car wouldn't start this morning",
    'mes freins grincent depuis lundi',
    "it's been squealing for about 2 weeks",
    'my twenty ten Camry',
    'my Mazda CX-5',
    'my number is 312 555 01 15',
  ])('finds no requested time in "%s"', (text) => {
    expect(getSchedule(text)).toBeUndefined();
  });

  it('keeps the day of an appointment to cancel', () => {
    expect(getCommand('setSchedule', 'cancel my Tuesday appointment').dates).toEqual([TUESDAY]);
  });

  it('takes the new day and not the current one when moving an appointment', () => {
    expect(getCommand('setSchedule', 'move my Monday morning appointment to Wednesday')).toEqual({
      type: 'setSchedule',
      dates: [WEDNESDAY],
    });
  });
});

describe('offered slots', () => {
  it.each([
    ['the second one', 1],
    ['the last one', 2],
    ['number one', 0],
    ['three', 2],
    ['the ten thirty one', 1],
    ['Wednesday', 2],
    ['not the first one the second', 1],
    ['la segunda', 1],
    ['la de las nueve', 0],
    ['le dernier', 2],
  ])('selects by "%s"', (text, index) => {
    expect(getCommands(text, SLOT_OFFER)).toEqual([{ type: 'selectSlot', index }]);
  });

  it('prefers the slot at 2:00 to the second slot for "two"', () => {
    expect(getCommands('two', SLOT_OFFER)).toEqual([{ type: 'selectSlot', index: 2 }]);
  });

  it('reads an ordinal with a month as a date', () => {
    expect(getSchedule('the second of February', SLOT_OFFER).dates).toEqual(['2027-02-02']);
  });

  it('selects nothing when the day fits several slots', () => {
    expect(getCommands('Tuesday', SLOT_OFFER)).toEqual([{ type: 'setSchedule', dates: [TUESDAY] }]);
  });

  it.each([
    ['anything later?', 'later'],
    ['nine is too early', 'later'],
    ['algo más temprano', 'earlier'],
    ['un autre jour', 'otherDay'],
  ])('shifts the offer for "%s"', (text, shift) => {
    expect(getCommands(text, SLOT_OFFER)).toEqual([{ type: 'setSchedule', shift }]);
  });

  it('resolves "same time the week after" against the offer', () => {
    expect(getSchedule('same time the week after', READ_BACK)).toMatchObject({
      dates: ['2027-01-19'],
      time: { from: '09:00:00' },
    });
  });
});

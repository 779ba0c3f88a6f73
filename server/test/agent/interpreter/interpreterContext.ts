import { Temporal } from 'temporal-polyfill';
import { interpretUtterance } from '../../../src/agent/interpreter/builtInInterpreter.ts';

const parseDateTime = (text: string) => Temporal.PlainDateTime.from(text);

/** Tuesday at 9:00 and 10:30, and Wednesday at 14:00. */
export const SLOT_OFFER = {
  expectedAnswer: 'slot',
  offeredSlots: ['2027-01-12T09:00', '2027-01-12T10:30', '2027-01-13T14:00'].map(parseDateTime),
};

export const READ_BACK = {
  expectedAnswer: 'confirmation',
  offeredSlots: [parseDateTime('2027-01-12T09:00')],
};

/** An English call on Friday, January 8, 2027, after the question "How can I help?". */
export function createInterpreterContext(overrides = {}) {
  return {
    language: 'en',
    enabledLanguages: ['en', 'es', 'fr'],
    now: parseDateTime('2027-01-08T20:00'),
    expectedAnswer: 'request',
    offeredSlots: [],
    serviceTypes: [
      { id: 'oil', name: 'Oil change' },
      { id: 'rotation', name: 'Tire rotation' },
      { id: 'brakes', name: 'Brake inspection' },
      { id: 'diagnostic', name: 'Diagnostic' },
    ],
    vehicles: [],
    hasAppointments: true,
    customers: [],
    questions: [],
    ...overrides,
  };
}

/** Dates and times in the result are ISO strings, because `toEqual` finds all Temporal objects equal. */
export function interpretText(text: string, overrides = {}) {
  return JSON.parse(JSON.stringify(interpretUtterance(text, createInterpreterContext(overrides))));
}

export function getCommands(text: string, overrides = {}) {
  return interpretText(text, overrides).commands;
}

export function getCommand(type: string, text: string, overrides = {}) {
  return getCommands(text, overrides).find((command) => command.type === type);
}

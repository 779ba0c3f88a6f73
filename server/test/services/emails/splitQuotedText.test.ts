import { describe, expect, it } from 'vitest';
import { splitQuotedText } from '../../../src/services/emails/splitQuotedText.ts';

const COPIED_MESSAGE = 'From: Sam\nSent: Friday\nTo: Priya\nSubject: Battery\n\nIt is covered.';

describe('splitQuotedText', () => {
  it.each([
    ['Gmail', 'On Fri, Jan 8, 2027 at 9:00 AM Sam <\nsam@example.com> wrote:\n\n> It is covered.\n>'],
    ['Gmail, above a signature', 'On Fri, Jan 8, 2027 at 9:00 AM Sam wrote:\n> It is covered.\n\n-- \nPriya'],
    ['Gmail in Spanish', 'El vie, 8 ene 2027 a las 9:00, Sam <sam@example.com> escribió:\n> It is covered.'],
    ['Apple Mail', '> On Jan 8, 2027, at 9:00 AM, Sam <sam@example.com> wrote:\n>\n> It is covered.'],
    ['Yahoo Mail', 'On Friday, January 8, 2027 at 09:00:00 AM CST, Sam wrote:  \n \n It is covered.'],
    ['Outlook', COPIED_MESSAGE],
    ['Outlook on the web', `________________________________\n${COPIED_MESSAGE}`],
    ['Outlook in French', 'De : Sam\nEnvoyé : vendredi\nÀ : Priya\n\nIt is covered.'],
    ['Samsung Email', `-------- Original message --------\n${COPIED_MESSAGE}`],
  ])('splits off the history of %s', (_client, quotedText) => {
    expect(splitQuotedText(`Tuesday works.\n${quotedText}`)).toEqual({ body: 'Tuesday works.', quotedText });
  });

  it.each([
    ['a signature, which often holds a phone number', 'Tuesday works.\n\nRegards,\nPriya\n312-555-0142'],
    ['a line that starts like an attribution', 'Thanks.\nOn Tuesday at 9:00 works.'],
  ])('keeps %s in the body', (_description, body) => {
    expect(splitQuotedText(`${body}\nOn 1/8/27, Sam wrote:\n> It is covered.`).body).toBe(body);
  });

  it.each([
    [
      'answers between quoted lines',
      'Hi.\nOn 1/8/27, Sam wrote:\n> Which day?\nTuesday.\n> Which car?\nThe Civic.',
    ],
    ['nothing but history', '> It is covered.'],
    [
      'the fields of a website form',
      'New inquiry\n\nFrom: Dana\nDate: 1/8/27\nMessage: Do you have loaners?',
    ],
    ['thousands of unfinished headers', 'On 1/8/27 From: Sam < on at \n'.repeat(3000).trim()],
  ])('splits nothing off a text with %s', (_description, text) => {
    expect(splitQuotedText(text)).toEqual({ body: text, quotedText: null });
  });
});

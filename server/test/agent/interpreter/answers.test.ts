import { describe, expect, it } from 'vitest';
import { getCommand, getCommands, interpretText, READ_BACK } from './interpreterContext.ts';

describe('the reply to a read-back', () => {
  it.each([
    'yes',
    'OK',
    'uh huh',
    'ten four',
    "that's the truth",
    'sounds good',
    "okay I'm good with that",
    'no problem',
    'yes, book it right away',
    'yeah that works for me thanks',
    'Tuesday at nine is perfect',
    "let's go with that",
    'sí',
    'si por favor',
    'claro, cómo no',
    'oui',
    "d'accord",
    'ça marche',
  ])('confirms on "%s"', (text) => {
    expect(getCommand('confirm', text, READ_BACK)).toBeDefined();
  });

  it.each([
    'no',
    'yeah no',
    "that doesn't work",
    'that is not right',
    "don't book it",
    "I don't think so",
    'no gracias',
    'ça ne me convient pas',
    'ça marche pas',
  ])('denies on "%s"', (text) => {
    expect(getCommands(text, READ_BACK)).toEqual([{ type: 'deny' }]);
  });

  it.each(["I'm not sure", 'maybe, OK', "OK, I'll think about it", 'no sé', 'je ne suis pas sûr'])(
    'is unsure of "%s"',
    (text) => {
      expect(interpretText(text, READ_BACK)).toMatchObject({ commands: [], isUnsure: true });
    },
  );

  it.each([
    'is that the right time',
    'Tuesday, correct?',
    'great did you say nine',
    'Bien, ¿es el martes?',
    'Ah bon ?',
    'okay how much is it',
    'okay hold on',
    'okay, bye',
    'good question',
    "Fine, I'll go somewhere else",
    'yes, assuming my ride comes through',
    "I'm good",
    "yeah I'll get back to you",
    "yeah I'll call back later",
    "okay so that's nine in the morning",
    'okay my shift ends at some point',
    'ahorita le confirmo',
    "yes if it's free",
    'si tienen otra cosa',
    'yes and also rotate the tires',
  ])('does not confirm on "%s"', (text) => {
    expect(getCommand('confirm', text, READ_BACK)).toBeUndefined();
  });

  it.each([
    'Nice, what about the price',
    'okay great how long does it take',
    'Oh, very good. Do you have a shuttle?',
    'Perfecto, ¿cuánto cuesta?',
    'Parfait, combien ça coûte ?',
  ])('does not confirm on the interjection before the question in "%s"', (text) => {
    expect(getCommand('confirm', text, READ_BACK)).toBeUndefined();
  });

  it.each([
    'Yes, what about the price',
    'Great, book it. How long does it take?',
    'That works, where are you?',
    'Sí, perfecto, ¿cuánto cuesta?',
    'Ça me va, combien ça coûte ?',
  ])('confirms on the agreement before the question in "%s"', (text) => {
    expect(getCommand('confirm', text, READ_BACK)).toBeDefined();
  });

  it.each(['yes, but make it ten', 'yes at ten', 'sí pero a las diez', 'oui mais à dix heures'])(
    'gives only the new time for "%s"',
    (text) => {
      expect(getCommands(text, READ_BACK)).toEqual([
        { type: 'setSchedule', time: { from: '10:00:00', to: '10:00:00' } },
      ]);
    },
  );

  it.each([
    ['the time', 'schedule'],
    ['wrong car', 'vehicle'],
    ['otro servicio', 'service'],
  ])('names the field to change in "%s"', (text, field) => {
    expect(getCommands(text, READ_BACK)).toEqual([{ type: 'changeField', field }]);
  });
});

describe('the reply to an open question', () => {
  it.each(['no thanks', 'not at the moment, thank you', "that's it", "I'm good", 'non merci'])(
    'denies on "%s"',
    (text) => {
      expect(getCommands(text)).toEqual([{ type: 'deny' }]);
    },
  );

  it('does not deny on a request that contains a negation', () => {
    expect(getCommand('deny', 'the doohickey is not doing its thing')).toBeUndefined();
  });
});

describe('a message for staff', () => {
  const messagePrompt = { expectedAnswer: 'message' };

  it('gives no command for a request inside the message', () => {
    expect(interpretText('tell Sam to cancel the oil change on Tuesday', messagePrompt)).toMatchObject({
      commands: [],
      isUnsure: false,
    });
  });

  it.each([
    ['no thanks', 'deny'],
    ['never mind', 'abort'],
    ['tell Sam that the car is on fire', 'reportDanger'],
  ])('still reads "%s"', (text, type) => {
    expect(getCommands(text, messagePrompt)).toEqual([{ type }]);
  });
});

describe('completeness', () => {
  it.each([
    ['I need an oil change', 'request'],
    ['Tuesday at ten a.m.', 'schedule'],
    ['Marcus Bell', 'name'],
    ['312 555 0117', 'phone'],
    ['a 2019 Civic', 'vehicle'],
  ])('finds "%s" complete as a %s', (text, expectedAnswer) => {
    expect(interpretText(text, { expectedAnswer }).isComplete).toBe(true);
  });

  it.each([
    ['I need an oil change and', 'request'],
    ['hello', 'request'],
    ['Tuesday', 'schedule'],
    ['el martes a las', 'schedule'],
    ['Marcus', 'name'],
    ['312 555', 'phone'],
    ['a 2019 Honda', 'vehicle'],
    ['no', 'confirmation'],
    ['please call me', 'message'],
  ])('finds "%s" incomplete as a %s', (text, expectedAnswer) => {
    expect(interpretText(text, { expectedAnswer }).isComplete).toBe(false);
  });
});

import { describe, expect, it } from 'vitest';
import { classifyText } from '../../../src/services/texts/classifyText.ts';

describe('classifyText', () => {
  it.each([
    'STOP',
    'stop.',
    ' Stop all ',
    'QUIT',
    'End!',
    'revoke',
    'Opt-out',
    'CANCEL',
    'Unsubscribe',
    'Arrêt',
    '🛑 STOP',
  ])('reads the keyword %j as an opt-out', (body) => {
    expect(classifyText(body)).toBe('optOut');
  });

  it.each([
    'stop texting me',
    'Please stop',
    'Wrong number, don’t text me again.',
    'Can you please take me off your list?',
    'I want to opt out',
    'No more texts please',
    'Por favor, no me manden más mensajes',
    'Arrêtez de m’envoyer des textos',
    'STOP. Wrong number',
    'wrong number please stop',
    'Leave me alone',
    'Please remove my number',
    'Stop sending me these',
    'pls stop txting me thx',
    'Do not text or call me',
    'Stop texting me I sold the car',
    'I sold the car stop texting me',
    'I no longer wish to receive these messages',
    'Ya no me escriban',
    'Désabonnez-moi',
  ])('reads the request %j as an opt-out', (body) => {
    expect(classifyText(body)).toBe('optOut');
  });

  it.each([
    ['START', 'optIn'],
    ['unstop', 'optIn'],
    ['Help?', 'help'],
    ['INFO', 'help'],
    ['aide', 'help'],
    ['Yes!', 'affirmative'],
    ['SÍ', 'affirmative'],
    ['oui', 'affirmative'],
  ])('reads %j as %s', (body, expectedIntent) => {
    expect(classifyText(body)).toBe(expectedIntent);
  });

  it.each([
    "I'll stop by at 5",
    'cancel my appointment',
    'Please cancel',
    "Don't stop texting me",
    "Don't text me before 9",
    'Stop, do not replace the rotors',
    'Why did you stop texting me?',
    'Stop texting me at work, use my cell',
    'Take me off the schedule',
    'Take me off the waiting list',
    'No me mande mensajes después de las 9',
    'Liked “Lakeside Motors: Reply STOP to opt out.”',
    'The car will not start',
    'I need help with my tire',
    'Yes, but make it ten',
    '',
  ])('reads %j as an ordinary message', (body) => {
    expect(classifyText(body)).toBeNull();
  });
});

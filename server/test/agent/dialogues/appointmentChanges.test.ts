import { beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../../support/testServer.ts';
import {
  AFTER_HOURS,
  startCallWithAppointments,
  THURSDAY_2_PM,
  TUESDAY_9_AM,
} from '../../support/dialogues.ts';

const server = await startTestServer();

beforeEach(() => server.clock.setTime(AFTER_HOURS));

describe('rescheduling', () => {
  it.each([
    [['I need to move my appointment', 'Thursday at two']],
    [['I want to reschedule my oil change to Thursday at two']],
    [['I need to change my Tuesday appointment to Thursday', 'two pm']],
    [['I need an oil change on Thursday at two', 'yes', 'yes']],
  ])('moves the appointment after %j', async (utterances) => {
    const { call } = await startCallWithAppointments(server);

    await call.sendTurns(...utterances, 'yes');

    expect(await call.listAppointments()).toMatchObject([{ slot: THURSDAY_2_PM, status: 'booked' }]);
  });

  it.each([
    ['Can you push my appointment back an hour?', '2027-01-12T10:00'],
    ['Can we move my appointment out a week?', '2027-01-19T09:00'],
    ['Quiero adelantar mi cita media hora', '2027-01-12T08:30'],
  ])('counts "%s" from the current time', async (utterance, slot) => {
    const { call } = await startCallWithAppointments(server);

    await call.sendTurns(utterance, 'OK');

    expect(await call.listAppointments()).toMatchObject([{ slot }]);
  });

  it('finds the appointment by its current day', async () => {
    const { call } = await startCallWithAppointments(server, [TUESDAY_9_AM, THURSDAY_2_PM]);

    await call.sendTurns('Move my Thursday appointment to Friday at two', 'yes');

    expect(await call.listAppointments()).toMatchObject([
      { slot: TUESDAY_9_AM },
      { slot: '2027-01-15T14:00' },
    ]);
  });

  it('offers the same time first on another day', async () => {
    const { call } = await startCallWithAppointments(server);

    const { text } = await call.sendTurns('I need to move my appointment', 'Wednesday');

    expect(text).toContain('I can fit you in on Wednesday at 9 AM. Does that work?');
  });

  it('asks for a day when the caller only rules one out', async () => {
    const { call } = await startCallWithAppointments(server);

    const { text } = await call.sendTurns("I can't make it Tuesday");

    expect(text).toContain('What day and time would suit you?');
  });

  it('keeps the day when the caller names only a part of the day', async () => {
    const { call } = await startCallWithAppointments(server);

    const { text } = await call.sendTurns('Can I move my appointment to the afternoon?');

    expect(text).toContain('I can fit you in on Tuesday at noon');
  });

  it('does not count the appointment against its own new time', async () => {
    const { call } = await startCallWithAppointments(server);

    await call.sendTurns('I need to move my appointment to 9:30', 'yes');

    expect(await call.listAppointments()).toMatchObject([{ slot: '2027-01-12T09:30' }]);
  });

  it('keeps the old time when the new slot was taken after the offer', async () => {
    const { call, fillSlot } = await startCallWithAppointments(server);
    await call.sendTurns('I need to move my appointment', 'Thursday at two');
    await fillSlot(THURSDAY_2_PM);

    const { text } = await call.sendTurns('yes');

    expect(text).toContain('that time was just taken');
    expect(await call.listAppointments()).toMatchObject([{ slot: TUESDAY_9_AM }]);
  });

  it('moves an appointment that was booked moments ago', async () => {
    const { call } = await startCallWithAppointments(server, []);

    await call.sendTurns(
      'Oil change for the Accord on Tuesday at nine',
      'yes',
      'actually, make it eleven',
      'yes',
    );

    expect(await call.listAppointments()).toMatchObject([{ slot: '2027-01-12T11:00' }]);
  });

  it('works by keypad', async () => {
    const { call } = await startCallWithAppointments(server, [TUESDAY_9_AM], { canTranscribe: false });

    await call.pressKeys('411');

    expect(await call.listAppointments()).toMatchObject([{ slot: '2027-01-09T08:00' }]);
  });
});

it('adds further work to the notes of an existing appointment', async () => {
  const { call } = await startCallWithAppointments(server);

  await call.sendTurns('Can you also check the wipers?', 'yes');

  expect(await call.listAppointments()).toMatchObject([{ notes: 'Can you also check the wipers?' }]);
});

it('tells a caller when their appointment is', async () => {
  const { call } = await startCallWithAppointments(server);

  const { text } = await call.sendTurns('When is my appointment?');

  expect(text).toContain('Your oil change appointment is on Tuesday, January 12 at 9 AM.');
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Call } from '../../../api/generated';
import { CallEntry } from '../../../components/calls/CallEntry';
import { AI_CALL, createCallFixture, USER_ID } from '../../support/callFactories';
import { buildAppointment } from '../../support/customerRecords';
import { renderInSession } from '../../support/render';
import { setWindowSize } from '../../support/windowSize';

const ANSWERED: Partial<Call> = {
  endReason: 'completed',
  answeredAt: '2027-01-08T12:47:00.000Z',
  durationSec: 72,
};
const NINE_TURNS: Call['turns'] = Array.from({ length: 9 }, (_value, index) => ({
  speaker: index % 2 === 0 ? 'ai' : 'customer',
  text: `Turn ${index + 1}`,
  language: 'es',
  offsetSec: index,
}));

async function renderEntry(overrides: Partial<Call>) {
  const fixture = createCallFixture(overrides);
  return { ...(await renderInSession(<CallEntry call={fixture.call} />, fixture)), call: fixture.call };
}

it.each<[Partial<Call>, RegExp]>([
  [{ ...ANSWERED, handledBy: 'ai', aiReason: 'afterHours' }, /Incoming call.*1:12 · After hours.*AI handled/],
  [{ ...ANSWERED, handledBy: 'staff', staffName: 'Sam Ortiz' }, /Incoming call.*1:12.*Sam/],
  [{ ...ANSWERED, handledBy: 'staff', staffLeg: 'desk' }, /Incoming call.*Front desk/],
  [
    { ...ANSWERED, handledBy: 'staff', staffName: 'Sam Ortiz', aiReason: 'overflow' },
    /Taken over from the AI/,
  ],
  [{ handledBy: 'missed', endReason: 'abandoned' }, /Missed call.*Caller hung up/],
  [
    { direction: 'out', handledBy: 'staff', staffId: USER_ID, staffName: 'Alex', endReason: 'busy' },
    /Outgoing call.*Line busy.*You/,
  ],
])('describes call %# by its direction, result and handler', async (call, expectedText) => {
  await renderEntry(call);

  expect(screen.root).toHaveTextContent(expectedText);
});

it('previews the transcript from the first words of the caller', async () => {
  await renderEntry({ ...ANSWERED, turns: NINE_TURNS });

  expect(screen.getAllByText(/^Turn/).map((text) => text.props.children)).toEqual([
    'Turn 2',
    'Turn 3',
    'Turn 4',
    'Turn 5',
  ]);
});

it.each([{ height: 640 }, { fontScale: 2 }])(
  'collapses the transcript below a summary with %j',
  async (size) => {
    setWindowSize(size);

    await renderEntry({ ...ANSWERED, turns: NINE_TURNS, summary: 'Booked an oil change.' });

    expect(screen.getByRole('button', { name: /Transcript/ })).toBeCollapsed();
  },
);

it('shows every turn on request', async () => {
  await renderEntry({ ...ANSWERED, turns: NINE_TURNS });

  fireEvent.press(screen.getByRole('button', { name: 'Show all 9 turns' }));

  expect(screen.getAllByText(/^Turn/)).toHaveLength(9);
});

it('opens the booked appointment, shown in the time zone of the dealership', async () => {
  const appointment = buildAppointment({
    serviceName: 'Oil change',
    status: 'booked',
    start: '2027-01-12T15:00:00.000Z',
    end: '2027-01-12T15:45:00.000Z',
  });
  const { onNavigate } = await renderEntry({ ...ANSWERED, appointments: [appointment] });

  fireEvent.press(screen.getByRole('button', { name: /Oil change booked, Tue, Jan 12 · 9:00 – 9:45\sAM/ }));

  expect(onNavigate).toHaveBeenCalledWith('AppointmentForm', { appointmentId: appointment.id });
});

it('follows a later cancellation of the appointment', async () => {
  const appointment = buildAppointment({ serviceName: 'Oil change' });
  const { api } = await renderEntry({ ...ANSWERED, appointments: [appointment] });

  act(() =>
    api.emitEvent({
      type: 'appointment.updated',
      appointment: { ...appointment, version: 2, status: 'cancelled' },
    }),
  );

  expect(screen.getByText('Oil change cancelled')).toBeOnTheScreen();
});

it('opens an AI call that is still live', async () => {
  const { call, onNavigate } = await renderEntry(AI_CALL);

  fireEvent.press(screen.getByRole('button', { name: 'View live call' }));

  expect(onNavigate).toHaveBeenCalledWith('LiveCall', { callId: call.id });
});

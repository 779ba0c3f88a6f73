import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Appointment } from '../../api/generated';
import { AiBookingsScreen } from '../../screens/AiBookingsScreen';
import { AppointmentsScreen } from '../../screens/AppointmentsScreen';
import { buildAppointment, createCustomerApi, toStart } from '../support/customerRecords';
import { FakeApiError } from '../support/fakeApi';
import { pressControl } from '../support/pressControl';
import { renderScreen } from '../support/render';
import { renderSignedInApp } from '../support/renderApp';

const aiBooking = buildAppointment({ bookedBy: 'ai', customer: { name: 'Lucía Herrera', phone: null } });

function renderAppointments(appointments: Appointment[]) {
  return renderScreen(AppointmentsScreen, { api: createCustomerApi(appointments) });
}

it("lists an evening appointment under the dealership's date", async () => {
  await renderAppointments([buildAppointment({ start: toStart('21:00') })]);

  expect(screen.getByText('Tuesday, Jan 12 · 1 appointment')).toBeOnTheScreen();
});

it.each([
  ['2027-03-14T14:00:00.000Z', 'Sunday, Mar 14'],
  ['2027-03-15T14:00:00.000Z', 'Monday, Mar 15'],
  ['2027-11-07T15:00:00.000Z', 'Sunday, Nov 7'],
  ['2027-11-08T15:00:00.000Z', 'Monday, Nov 8'],
])('shows %s as 9:00 AM on %s, after the clocks changed', async (start, expectedDay) => {
  jest.setSystemTime(Date.parse(start));

  await renderAppointments([buildAppointment({ start })]);

  expect(screen.getByText(`${expectedDay} · 1 appointment`)).toBeOnTheScreen();
  expect(screen.getByText('9:00 AM')).toBeOnTheScreen();
});

it('does not call a day empty when its appointments failed to load', async () => {
  const api = createCustomerApi();
  api.setHandler('GET /appointments', () => {
    throw new FakeApiError(500, 'internal');
  });
  const { session } = await renderScreen(AppointmentsScreen, { api });
  act(() => session.stores.appointments.getState().upsertAppointments([aiBooking]));

  await pressControl('Wednesday, Jan 13', 'radio');

  expect(screen.getByText('We couldn’t load the appointments.')).toBeOnTheScreen();
});

it('starts the list at the selected day', async () => {
  await renderAppointments([buildAppointment()]);

  await pressControl('Wednesday, Jan 13', 'radio');

  expect(screen.getByText('Nothing is booked for this day.')).toBeOnTheScreen();
  expect(screen.queryByText('Marcus Bell')).not.toBeOnTheScreen();
});

it('starts a new appointment on a day picked from the month', async () => {
  const { onNavigate } = await renderAppointments([]);
  await pressControl('January 2027');
  await pressControl('Friday, Jan 29', 'radio');

  await pressControl('New appointment');

  expect(onNavigate).toHaveBeenCalledWith('AppointmentForm', { date: '2027-01-29' });
});

it('goes to the day of an appointment that was moved', async () => {
  await renderSignedInApp({ api: createCustomerApi([buildAppointment()]) });
  await pressControl('Appointments', 'tab');
  await pressControl(/Marcus Bell/);
  await pressControl(/, Date$/);
  fireEvent.changeText(screen.getByTestId('date-time-picker'), '2027-03-02');
  await pressControl('10:00 AM, 2 left', 'radio');

  await pressControl('Save changes');

  expect(screen.getByRole('radio', { name: 'Tuesday, Mar 2' })).toBeChecked();
});

it('flags an upcoming appointment on a closed day', async () => {
  await renderAppointments([buildAppointment(), buildAppointment({ start: toStart('11:00', '2027-01-17') })]);

  expect(screen.getByRole('button', { name: /Closed that day/ })).toHaveAccessibleName(/^11:00 AM/);
});

it('shows a booking as it happens', async () => {
  const { api } = await renderAppointments([]);

  act(() => api.emitEvent({ type: 'appointment.created', appointment: aiBooking }));

  expect(await screen.findByText('Lucía Herrera')).toBeOnTheScreen();
});

it('filters to the unconfirmed bookings of the AI', async () => {
  await renderAppointments([
    aiBooking,
    buildAppointment(),
    buildAppointment({ bookedBy: 'ai', status: 'confirmed' }),
  ]);

  await pressControl('To confirm · 1', 'checkbox');

  expect(screen.getByText('Lucía Herrera')).toBeOnTheScreen();
  expect(screen.queryByText('Marcus Bell')).not.toBeOnTheScreen();
});

it('removes a booking from "To confirm" once it is confirmed', async () => {
  await renderAppointments([aiBooking]);
  await pressControl(/To confirm/, 'checkbox');

  await pressControl('Confirm');

  expect(screen.getByText('Nothing to confirm.')).toBeOnTheScreen();
});

it('lists what the AI booked within a period, whenever the appointment is', async () => {
  const earlierBooking = buildAppointment({ bookedBy: 'ai', createdAt: toStart('23:00', '2027-01-11') });
  const api = createCustomerApi([earlierBooking, { ...aiBooking, start: toStart('09:00', '2027-03-01') }]);

  await renderScreen(AiBookingsScreen, { api, params: { from: '2027-01-12', to: '2027-01-12' } });

  expect(screen.getByText('Lucía Herrera')).toBeOnTheScreen();
  expect(screen.queryByText('Marcus Bell')).not.toBeOnTheScreen();
});

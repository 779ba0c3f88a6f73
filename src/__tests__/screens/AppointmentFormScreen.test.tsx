import { StackActions } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Appointment } from '../../api/generated';
import { AppointmentFormScreen } from '../../screens/AppointmentFormScreen';
import { buildAppointment, createCustomerApi, CUSTOMER, toStart, VEHICLE } from '../support/customerRecords';
import { buildConversation, createUuid } from '../support/factories';
import { FakeApiError } from '../support/fakeApi';
import { pressControl } from '../support/pressControl';
import { renderScreen } from '../support/render';

function renderNewAppointment(params: object = { customerId: CUSTOMER.id }) {
  return renderScreen(AppointmentFormScreen, { api: createCustomerApi(), params });
}

async function renderStoredAppointment(overrides: Partial<Appointment> = {}) {
  const appointment = buildAppointment(overrides);
  const api = createCustomerApi([appointment]);
  const testSession = await renderScreen(AppointmentFormScreen, {
    api,
    params: { appointmentId: appointment.id },
  });
  return {
    ...testSession,
    appointment,
    getSentChanges: () => api.getRequests('PATCH /appointments/:id')[0]?.body,
  };
}

describe('a new appointment', () => {
  it("is booked with the customer's only vehicle", async () => {
    const { api } = await renderNewAppointment();

    await pressControl('10:00 AM, 2 left', 'radio');
    await pressControl('Book appointment');

    expect(api.getRequests('POST /appointments')).toMatchObject([
      { body: { customerId: CUSTOMER.id, vehicleId: VEHICLE.id, start: toStart('10:00') } },
    ]);
  });

  it('starts with the only vehicle of a customer who is already loaded', async () => {
    const { navigationRef } = await renderNewAppointment();

    await act(async () =>
      navigationRef.dispatch(StackActions.replace('Current', { customerId: CUSTOMER.id })),
    );

    expect(screen.getByRole('button', { name: /Accord, Vehicle$/ })).toBeOnTheScreen();
  });

  it.each([
    [{}, /Choose who this appointment is for/],
    [{ customerId: CUSTOMER.id }, /Choose a time/],
  ])('says what is missing (%#)', async (params, expectedMessage) => {
    await renderNewAppointment(params);

    await pressControl('Book appointment');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('starts on the next open day when the requested one is closed', async () => {
    await renderNewAppointment({ date: '2027-01-16' });

    expect(screen.getByText('Monday, Jan 18')).toBeOnTheScreen();
  });

  it('skips closed days with "Next day"', async () => {
    await renderNewAppointment({ date: '2027-01-15' });

    await pressControl('Next day');

    expect(screen.getByText('Monday, Jan 18')).toBeOnTheScreen();
  });

  it('names the next open time as soon as a full slot is chosen', async () => {
    await renderNewAppointment();

    await pressControl('9:30 AM, Full', 'radio');

    expect(screen.getByRole('alert')).toHaveTextContent(/Slot full\. 10:00 AM is the next open time\./);
  });

  it("shows the server's next open time when the slot was taken meanwhile", async () => {
    const { api } = await renderNewAppointment();
    const details = { nextOpenStart: toStart('07:30', '2027-01-13') };
    api.failRequests('POST /appointments', new FakeApiError(422, 'slot_full', 'Slot full', details));

    await pressControl('10:00 AM, 2 left', 'radio');
    await pressControl('Book appointment');

    expect(screen.getByRole('alert')).toHaveTextContent(/Slot full\. Wed, Jan 13 at 7:30 AM/);
  });

  it('clears a refusal when another time is chosen', async () => {
    const { api } = await renderNewAppointment();
    api.failRequests('POST /appointments', new FakeApiError(422, 'slot_full'));
    await pressControl('10:00 AM, 2 left', 'radio');
    await pressControl('Book appointment');

    await pressControl('9:00 AM, 1 left', 'radio');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('asks before discarding typed notes', async () => {
    await renderNewAppointment();
    fireEvent.changeText(screen.getByLabelText('Notes'), 'Needs the shuttle.');

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a stored appointment', () => {
  it('can be completed after its time has passed', async () => {
    const { getSentChanges } = await renderStoredAppointment({ start: toStart('05:00') });

    await pressControl('Completed', 'radio');
    await pressControl('Save changes');

    expect(getSentChanges()).toEqual({ status: 'completed' });
  });

  it("keeps typed notes through the customer's YES, and does not undo it", async () => {
    const { api, appointment, getSentChanges } = await renderStoredAppointment();
    fireEvent.changeText(screen.getByLabelText('Notes'), 'Needs the shuttle.');

    act(() =>
      api.emitEvent({
        type: 'appointment.updated',
        appointment: { ...appointment, version: 2, status: 'confirmed' },
      }),
    );
    await pressControl('Save changes');

    expect(getSentChanges()).toEqual({ notes: 'Needs the shuttle.' });
  });

  it('moves to a time chosen from the slots', async () => {
    const { getSentChanges } = await renderStoredAppointment();
    await pressControl(/^9:00 AM, Time/);

    await pressControl('10:00 AM, 2 left', 'radio');
    await pressControl('Save changes');

    expect(getSentChanges()).toEqual({ start: toStart('10:00') });
  });

  it('says that it was deleted with its customer', async () => {
    await renderScreen(AppointmentFormScreen, {
      api: createCustomerApi(),
      params: { appointmentId: createUuid() },
    });

    expect(screen.getByText('This appointment was deleted along with its customer.')).toBeOnTheScreen();
  });

  it('is cancelled after a confirmation', async () => {
    const { getSentChanges } = await renderStoredAppointment();

    await pressControl('Cancel appointment');
    await pressControl('Yes, cancel it');

    expect(getSentChanges()).toMatchObject({ status: 'cancelled' });
  });

  it("opens the customer's conversation", async () => {
    const conversation = buildConversation({ customerId: CUSTOMER.id });
    const { api, onNavigate } = await renderStoredAppointment();
    api.setHandler('POST /conversations', () => conversation);

    await pressControl('Text or call the customer');

    expect(onNavigate).toHaveBeenCalledWith('Conversation', { conversationId: conversation.id });
  });

  it('opens the call in which the AI booked it', async () => {
    const callLocation = { conversationId: createUuid(), messageId: createUuid() };
    const { onNavigate } = await renderStoredAppointment({
      bookedBy: 'ai',
      call: { id: createUuid(), ...callLocation },
    });

    await pressControl('Open call');

    expect(onNavigate).toHaveBeenCalledWith('Conversation', callLocation);
  });
});

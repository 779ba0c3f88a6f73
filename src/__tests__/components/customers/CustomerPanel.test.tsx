import { act, fireEvent, screen } from '@testing-library/react-native';
import { VehicleBar } from '../../../components/customers/VehicleBar';
import { buildAppointment, createCustomerApi, CUSTOMER } from '../../support/customerRecords';
import { buildConversation } from '../../support/factories';
import { FakeApiError } from '../../support/fakeApi';
import { pressControl } from '../../support/pressControl';
import { renderInSession } from '../../support/render';

const conversation = buildConversation({ customerId: CUSTOMER.id });

async function openPanel(api = createCustomerApi()) {
  const testSession = await renderInSession(<VehicleBar conversation={conversation} />, { api });
  await pressControl(/^Customer panel/);
  return testSession;
}

it('opens a repair order to its lines', async () => {
  await openPanel();

  await pressControl(/^R10442/);

  expect(screen.getByText('$486.00')).toBeOnTheScreen();
});

it('opens an upcoming appointment', async () => {
  const appointment = buildAppointment();
  const { onNavigate } = await openPanel(createCustomerApi([appointment]));

  await pressControl('Oil change, Today · 9:00 AM, Booked');

  expect(onNavigate).toHaveBeenCalledWith('AppointmentForm', { appointmentId: appointment.id });
});

it("opens the customer's other conversation", async () => {
  const api = createCustomerApi();
  const emailThread = buildConversation({ channel: 'email', subject: 'Battery warranty' });
  api.records.conversations.push(conversation, emailThread);
  const { onNavigate } = await openPanel(api);

  await pressControl(/, Open · /);

  expect(onNavigate).toHaveBeenCalledWith('Conversation', { conversationId: emailThread.id });
});

it('saves only the contact fields that were edited', async () => {
  const { api } = await openPanel();
  await pressControl('Edit contact');

  fireEvent.changeText(screen.getByLabelText('Phone'), '(773) 555 0111');
  await pressControl('Save');

  expect(api.getRequests('PATCH /customers/:id')[0]?.body).toEqual({
    phones: ['+17735550111', '+13125550188'],
  });
});

it('removes a phone number', async () => {
  const { api } = await openPanel();
  await pressControl('Edit contact');

  await pressControl('Remove phone 2');
  await pressControl('Save');

  expect(api.getRequests('PATCH /customers/:id')[0]?.body).toMatchObject({ phones: ['+13125550117'] });
});

it('keeps what was typed when saving a vehicle fails', async () => {
  const { api } = await openPanel();
  api.failRequests('POST /customers/:id/vehicles', 'noResponse');
  await pressControl('Add vehicle');

  fireEvent.changeText(screen.getByLabelText('Model'), 'Civic');
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/Can’t reach Lanebell/);
  expect(screen.getByLabelText('Model')).toHaveDisplayValue('Civic');
});

it('deletes nothing when the confirmation is declined', async () => {
  const { api } = await openPanel();

  await pressControl('Delete customer');
  await pressControl('Cancel');

  expect(api.getRequests('DELETE /customers/:id')).toEqual([]);
});

it("follows a colleague's edit", async () => {
  const { api } = await openPanel();
  api.setHandler('GET /customers/:id', () => ({ ...CUSTOMER, name: 'Marc Bell' }));

  act(() => api.emitEvent({ type: 'customer.updated', customerId: CUSTOMER.id }));

  expect(await screen.findByText('Marc Bell')).toBeOnTheScreen();
});

it('recovers from a failed load with Retry', async () => {
  const api = createCustomerApi();
  api.failRequests('GET /customers/:id', new FakeApiError(500, 'internal_error'));
  await openPanel(api);

  await pressControl('Retry');

  expect(screen.getByText('English · Customer since 2024')).toBeOnTheScreen();
});

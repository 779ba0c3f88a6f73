import type { AppointmentInput, Customer, Dealership, VehicleInput } from '../../src/api/generated';
import type { RequestAsManager } from './fixtures';

export const CUSTOMER_PHONE = '+13125550117';
/** The title of that number's conversation while the customer has no name. */
export const FORMATTED_CUSTOMER_PHONE = '(312) 555-0117';
export const CUSTOMER = { name: 'Marcus Bell', phones: [CUSTOMER_PHONE] };

export async function createCustomerWithVehicle(requestAsManager: RequestAsManager, vehicle: VehicleInput) {
  const customer = await requestAsManager<Customer>('POST', '/customers', CUSTOMER);
  await requestAsManager('POST', `/customers/${customer.id}/vehicles`, vehicle);
}

/** Books the dealership's first service type. */
export async function createCustomerWithAppointment(
  requestAsManager: RequestAsManager,
  fields: Pick<AppointmentInput, 'start' | 'notes'>,
) {
  const { serviceTypes } = await requestAsManager<Dealership>('GET', '/dealership');
  const customer = await requestAsManager<Customer>('POST', '/customers', CUSTOMER);
  await requestAsManager('POST', '/appointments', {
    ...fields,
    customerId: customer.id,
    serviceTypeId: serviceTypes[0]?.id,
  });
}

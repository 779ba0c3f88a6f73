import type { Appointment, Customer, RepairOrder, Vehicle } from '../../api/generated';
import { buildDealership, buildProfile, createUuid } from './factories';
import { createFakeApi } from './fakeApi';
import { findRecord } from './handlers/types';

const dealership = buildDealership();
const customerId = createUuid();

export const VEHICLE: Vehicle = {
  id: createUuid(),
  customerId,
  vin: '1HGCM82633A004352',
  year: 2022,
  make: 'Honda',
  model: 'Accord',
  mileage: 38410,
};

export const CUSTOMER: Customer = {
  id: customerId,
  dealershipId: dealership.id,
  name: 'Marcus Bell',
  phones: ['+13125550117', '+13125550188'],
  emails: ['marcus.bell@example.com'],
  preferredLanguage: 'en',
  vehicles: [VEHICLE],
  firstRepairOrderDate: '2024-05-02',
  createdAt: new Date().toISOString(),
  updatedAt: new Date().toISOString(),
};

const REPAIR_ORDER: RepairOrder = {
  id: createUuid(),
  customerId,
  vehicleId: VEHICLE.id,
  roNumber: 'R10442',
  openedAt: '2024-05-02',
  closedAt: '2024-05-03',
  promisedAt: null,
  status: 'closed',
  sourceStatus: null,
  isReady: false,
  lines: [
    { description: 'Front pads and rotors', amountCents: 48600 },
    { description: 'Oil change', amountCents: 6995 },
  ],
  totalCents: 55595,
  source: 'orders.csv',
};

/** Converts a winter time in Chicago to an ISO instant. The default date is today on Jest's clock. */
export function toStart(time: string, date = '2027-01-12') {
  return new Date(`${date}T${time}:00-06:00`).toISOString();
}

export function buildAppointment({
  start = toStart('09:00'),
  ...overrides
}: Partial<Appointment> = {}): Appointment {
  return {
    id: createUuid(),
    version: 1,
    dealershipId: dealership.id,
    customerId,
    customer: { name: 'Marcus Bell', phone: '+13125550117' },
    vehicleId: VEHICLE.id,
    vehicle: VEHICLE,
    serviceTypeId: createUuid(),
    serviceName: 'Oil change',
    start,
    end: new Date(Date.parse(start) + 45 * 60_000).toISOString(),
    status: 'booked',
    bookedBy: 'staff',
    notes: '',
    call: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

/** An API that holds `CUSTOMER` and `appointments`, and offers slots at 9:00, 9:30 (full) and 10:00. */
export function createCustomerApi(appointments: Appointment[] = [], profile = buildProfile()) {
  const api = createFakeApi({ dealership, profile });
  const createPage = (items: unknown[]) => ({ items, nextCursor: null });
  const slots = Object.entries({ '09:00': 1, '09:30': 0, '10:00': 2 }).map(([time, remainingCapacity]) => ({
    start: toStart(time),
    end: toStart('11:00'),
    remainingCapacity,
  }));

  api.setHandler('GET /customers/:id', () => CUSTOMER);
  api.setHandler('PATCH /customers/:id', () => CUSTOMER);
  api.setHandler('DELETE /customers/:id', () => null);
  api.setHandler('POST /customers/:id/vehicles', () => VEHICLE);
  api.setHandler('GET /customers/:id/repair-orders', () => createPage([REPAIR_ORDER]));
  api.setHandler('GET /customers/:id/conversations', () => createPage(api.records.conversations));
  api.setHandler('GET /appointments', () => createPage(appointments));
  api.setHandler('GET /appointments/slots', () => createPage(slots));
  api.setHandler('POST /appointments', ({ body }) => buildAppointment(body));
  api.setHandler('GET /appointments/:id', ({ params }) => findRecord(appointments, params.id));
  api.setHandler('PATCH /appointments/:id', ({ params, body }) => ({
    ...findRecord(appointments, params.id),
    ...body,
    version: 9,
  }));
  return api;
}

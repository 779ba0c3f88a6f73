import { randomUUID } from 'node:crypto';
import { asc, eq } from 'drizzle-orm';
import type { AgentTurn } from '../../src/agent/agentSession.ts';
import { getSlotInstant, toSlot } from '../../src/agent/slots.ts';
import { appointments } from '../../src/db/schema/appointments.ts';
import { createIncomingCall } from '../../src/services/calls/incomingCalls.ts';
import { createCustomer, getCustomer } from '../../src/services/customers/customers.ts';
import type { DealershipInput } from '../../src/services/dealerships/createDealership.ts';
import { createVehicle } from '../../src/services/vehicles/vehicles.ts';
import { createTestDealership } from './dealerships.ts';
import type { TestServer } from './testServer.ts';

export const CALLER_NUMBER = '+13125550117';
/** Friday, 21:00 in Chicago. */
export const AFTER_HOURS = '2027-01-09T03:00:00Z';
export const TUESDAY_9_AM = '2027-01-12T09:00';
export const THURSDAY_2_PM = '2027-01-14T14:00';
export const ACCORD = { year: 2022, make: 'Honda', model: 'Accord' };
export const PILOT = { year: 2018, make: 'Honda', model: 'Pilot' };

/** A dealership, with helpers that arrange its records and call its agent. Slots are its local time. */
export async function createDialogueFixture(server: TestServer, settings: Partial<DealershipInput> = {}) {
  const { context, db } = server;
  const dealership = await createTestDealership(server, { name: 'Lakeside Motors', ...settings });
  const dealershipId = dealership.id;

  async function addCustomer({
    vehicles = [ACCORD],
    name = 'Marcus Bell',
    phones = [CALLER_NUMBER],
    ...fields
  } = {}) {
    const customer = await createCustomer(context, dealershipId, { name, phones, ...fields });
    for (const vehicle of vehicles) await createVehicle(context, dealershipId, customer.id, vehicle);
    return getCustomer(db, dealershipId, customer.id);
  }

  async function addAppointment(customer, slot: string, serviceName = 'Oil change') {
    const serviceType = dealership.serviceTypes.find(({ name }) => name === serviceName);
    const start = getSlotInstant(slot, dealership.timezone);
    await db.insert(appointments).values({
      dealershipId,
      customerId: customer.id,
      vehicleId: customer.vehicles[0]?.id,
      serviceTypeId: serviceType.id,
      start,
      end: new Date(start.getTime() + serviceType.durationMin * 60_000),
      bookedBy: 'staff',
    });
  }

  /** Books 30-minute appointments for another customer until `slot` is at capacity. */
  async function fillSlot(slot: string) {
    const customer = await addCustomer({ name: 'Grace Kim', phones: [], vehicles: [] });
    for (let count = 0; count < dealership.slotCapacity; count += 1)
      await addAppointment(customer, slot, 'Tire rotation');
  }

  async function startCall({ callerNumber = CALLER_NUMBER, canTranscribe = true } = {}) {
    const callId = randomUUID();
    const { customerId } = await createIncomingCall(context, callId, { dealership, callerNumber });
    const session = await context.agent.createSession({
      dealershipId,
      callId,
      customerId,
      callerNumber,
      canTranscribe,
    });
    const addText = (response) => ({ ...response, text: response.replies.map(({ text }) => text).join(' ') });

    /** Plays the turns in order and returns the last response. A string is the caller's words. */
    async function sendTurns(...turns: (string | AgentTurn)[]) {
      let response;
      for (const turn of turns) {
        response = await session.handleTurn(typeof turn === 'string' ? { type: 'text', text: turn } : turn);
      }
      return addText(response);
    }

    async function listAppointments() {
      const rows = await db
        .select()
        .from(appointments)
        .where(eq(appointments.customerId, session.getOutcome().customerId))
        .orderBy(asc(appointments.start));
      return rows.map((row) => ({
        ...row,
        slot: toSlot(row.start, dealership.timezone),
        serviceName: dealership.serviceTypes.find(({ id }) => id === row.serviceTypeId).name,
      }));
    }

    return {
      session,
      opening: addText(await session.start()),
      sendTurns,
      pressKeys: (digits: string) => sendTurns(...[...digits].map((digit) => ({ type: 'digit', digit }))),
      listAppointments,
      getCaller: () => getCustomer(db, dealershipId, session.getOutcome().customerId),
    };
  }

  async function listSentTexts() {
    await server.runJobs();
    return server.gateways.sms.sentMessages.filter(({ from }) => from === dealership.dealershipNumber);
  }

  return { dealership, addCustomer, addAppointment, fillSlot, startCall, listSentTexts };
}

/** Starts a call from Marcus Bell, who has a 2022 Honda Accord on file unless `customerFields` says otherwise. */
export async function startKnownCustomerCall(server: TestServer, settings = {}, customerFields = {}) {
  const fixture = await createDialogueFixture(server, settings);
  const customer = await fixture.addCustomer(customerFields);
  return { ...fixture, customer, call: await fixture.startCall() };
}

/** Starts a call from Marcus Bell, who has an oil change at each of `slots`. One appointment fills a slot. */
export async function startCallWithAppointments(
  server: TestServer,
  slots = [TUESDAY_9_AM],
  callOptions = {},
) {
  const fixture = await createDialogueFixture(server, { slotCapacity: 1 });
  const customer = await fixture.addCustomer();
  for (const slot of slots) await fixture.addAppointment(customer, slot);
  return { ...fixture, call: await fixture.startCall(callOptions) };
}

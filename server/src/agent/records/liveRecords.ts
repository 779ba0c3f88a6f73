import { bookAppointment } from '../../services/appointments/bookAppointment.ts';
import { changeAppointment } from '../../services/appointments/changeAppointment.ts';
import { listUpcomingAppointments } from '../../services/appointments/listAppointments.ts';
import { getAppointment } from '../../services/appointments/loadAppointments.ts';
import { findOpenSlots } from '../../services/appointments/slots.ts';
import { SlotUnavailableError } from '../../services/appointments/validateSlot.ts';
import type { ServiceContext } from '../../services/context.ts';
import { findOrCreatePhoneConversation } from '../../services/conversations/phoneConversations.ts';
import { getCustomerRow, setPreferredLanguage } from '../../services/customers/customerRecords.ts';
import { getCustomer, updateCustomer } from '../../services/customers/customers.ts';
import { findCustomersByContact } from '../../services/customers/matchCustomer.ts';
import { findRepairStatuses } from '../../services/repairOrders/repairStatus.ts';
import { changeConsent } from '../../services/texts/changeConsent.ts';
import { findTextingError } from '../../services/texts/findTextingError.ts';
import { sendAutomaticText } from '../../services/texts/sendAutomaticText.ts';
import { createVehicle } from '../../services/vehicles/vehicles.ts';
import { getSlotInstant, toSlot } from '../slots.ts';
import type { AgentRecords } from './agentRecords.ts';

const MAX_NOTES_LENGTH = 1000;

async function catchUnavailableSlot<Result>(write: Promise<Result>): Promise<Result | null> {
  try {
    return await write;
  } catch (error) {
    if (error instanceof SlotUnavailableError) return null;
    throw error;
  }
}

/** Reads and writes through the same services as the REST routes. `callId` links a booking to its call. */
export function createLiveRecords(
  context: ServiceContext,
  { id: dealershipId, timezone }: { id: string; timezone: string },
  callId?: string,
): AgentRecords {
  const { db, clock } = context;

  async function isCustomerPhone(customerId: string, phone: string): Promise<boolean> {
    const { phones } = await getCustomerRow(db, dealershipId, customerId);
    return phones.includes(phone);
  }

  return {
    async loadCaller(customerId) {
      const [customer, appointments] = await Promise.all([
        getCustomer(db, dealershipId, customerId),
        listUpcomingAppointments(context, dealershipId, customerId),
      ]);
      return {
        customerId,
        name: customer.name,
        preferredLanguage: customer.preferredLanguage,
        // A vehicle that is known only by its VIN cannot be named to a caller.
        vehicles: customer.vehicles
          .filter(({ make, model }) => make || model)
          .map(({ id, year, make, model }) => ({ id, year, make: make || null, model: model || null })),
        appointments: appointments.map(({ id, serviceTypeId, serviceName, vehicleId, start }) => ({
          id,
          serviceTypeId,
          serviceName,
          vehicleId,
          slot: toSlot(start, timezone),
        })),
      };
    },

    async storeCallerName(customerId, name) {
      await updateCustomer(context, dealershipId, customerId, { name });
    },

    async storeCallerLanguage(customerId, language) {
      await db.transaction((tx) => setPreferredLanguage(tx, customerId, language));
    },

    async storeCallerPhone(customerId, phone) {
      const owners = await findCustomersByContact(db, dealershipId, { phone });
      if (owners.some(({ id }) => id !== customerId)) return false;
      await updateCustomer(context, dealershipId, customerId, { phones: [phone] });
      return true;
    },

    async createVehicle(customerId, { year, make, model }) {
      const vehicle = await createVehicle(context, dealershipId, customerId, {
        year,
        make: make ?? '',
        model: model ?? '',
      });
      return vehicle.id;
    },

    async findOpenSlots(query) {
      const slots = await findOpenSlots(context, { ...query, dealershipId });
      return slots.map(({ start }) => toSlot(start, timezone));
    },

    async bookAppointment({ slot, ...booking }) {
      const start = getSlotInstant(slot, timezone);
      const notes = booking.notes.slice(0, MAX_NOTES_LENGTH);
      const appointment = await catchUnavailableSlot(
        bookAppointment(context, { ...booking, notes, dealershipId, callId, start, bookedBy: 'ai' }),
      );
      return appointment?.id ?? null;
    },

    async rescheduleAppointment(appointmentId, slot) {
      const start = getSlotInstant(slot, timezone);
      const appointment = await catchUnavailableSlot(
        changeAppointment(context, dealershipId, appointmentId, { start, status: 'booked' }),
      );
      return appointment !== null;
    },

    async cancelAppointment(appointmentId) {
      await changeAppointment(context, dealershipId, appointmentId, { status: 'cancelled' });
    },

    async addAppointmentNote(appointmentId, note) {
      const appointment = await getAppointment(db, dealershipId, appointmentId);
      const notes = `${appointment.notes}\n${note}`.trim().slice(0, MAX_NOTES_LENGTH);
      await changeAppointment(context, dealershipId, appointmentId, { notes });
    },

    async findRepairStatuses(customerId) {
      const statuses = await findRepairStatuses(db, dealershipId, customerId, clock.now());
      return statuses.map(({ vehicleId, state, promisedAt }) => ({
        vehicleId,
        isReady: state === 'ready',
        promisedSlot: promisedAt && toSlot(promisedAt, timezone),
      }));
    },

    async canText(customerId, phone) {
      if (!(await isCustomerPhone(customerId, phone))) return false;
      return (await findTextingError(context, db, dealershipId, phone)) === null;
    },

    async sendText(customerId, body) {
      await db.transaction((tx) =>
        sendAutomaticText(context, tx, { dealershipId, customerId, body, authorType: 'ai' }),
      );
    },

    async optOutOfTexts(customerId, phone) {
      if (!(await isCustomerPhone(customerId, phone))) return false;
      const now = clock.now();
      await db.transaction(async (tx) => {
        const conversation = await findOrCreatePhoneConversation(tx, {
          dealershipId,
          customerId,
          phone,
          channel: 'call',
          now,
        });
        await changeConsent(tx, conversation, { phone, isOptedOut: true, now });
      });
      return true;
    },
  };
}

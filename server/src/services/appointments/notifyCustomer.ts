import type { Transaction } from '../../db/database.ts';
import type { AppointmentRow } from '../../db/schema/appointments.ts';
import type { DealershipRow } from '../../db/schema/dealerships.ts';
import type { ServiceContext } from '../context.ts';
import { getCustomerRow } from '../customers/customerRecords.ts';
import { getServiceTypeRow } from '../dealerships/getDealership.ts';
import { sendAutomaticText } from '../texts/sendAutomaticText.ts';
import { formatAppointmentText, type AppointmentTextKind } from './appointmentTexts.ts';

interface Notification {
  kind: AppointmentTextKind;
  dealership: DealershipRow;
  appointment: Pick<AppointmentRow, 'customerId' | 'serviceTypeId' | 'start' | 'status' | 'bookedBy'>;
}

/**
 * Texts the customer, and returns the columns to store with the appointment. Call it before writing the
 * appointment row: an inbound YES locks the conversation and then that row, and the reverse order deadlocks.
 */
export async function notifyCustomer(
  context: ServiceContext,
  tx: Transaction,
  { kind, dealership, appointment }: Notification,
): Promise<Pick<AppointmentRow, 'notifiedAt' | 'notificationMessageId'>> {
  const customer = await getCustomerRow(tx, dealership.id, appointment.customerId);
  const serviceType = await getServiceTypeRow(tx, dealership.id, appointment.serviceTypeId);
  const body = formatAppointmentText({
    kind,
    dealership,
    preferredLanguage: customer.preferredLanguage,
    serviceName: serviceType.name,
    start: appointment.start,
    needsConfirmation: appointment.status === 'booked',
  });

  const notificationMessageId = await sendAutomaticText(context, tx, {
    dealershipId: dealership.id,
    customerId: customer.id,
    body,
    authorType: kind === 'booked' && appointment.bookedBy === 'ai' ? 'ai' : 'system',
  });
  return { notifiedAt: context.clock.now(), notificationMessageId };
}

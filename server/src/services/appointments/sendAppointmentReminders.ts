import { and, asc, eq, gte, lt, type SQL } from 'drizzle-orm';
import { appointments } from '../../db/schema/appointments.ts';
import { dealerships, type DealershipRow } from '../../db/schema/dealerships.ts';
import type { ServiceContext } from '../context.ts';
import { getDayInterval, toLocalDateTime } from '../dealerships/businessHours.ts';
import { lockDealership } from '../dealerships/getDealership.ts';
import { appendEvent } from '../events/eventLog.ts';
import { hasActiveStatus } from './appointmentStatus.ts';
import { notifyCustomer } from './notifyCustomer.ts';

const REMINDER_START_HOUR = 8;
const REMINDER_END_HOUR = 20;

/** Texts a reminder of each of tomorrow's appointments. Safe to run repeatedly and concurrently. */
export async function sendAppointmentReminders(context: ServiceContext): Promise<void> {
  const now = context.clock.now();
  for (const dealership of await context.db.select().from(dealerships)) {
    const { hour } = toLocalDateTime(now, dealership.timezone);
    if (hour < REMINDER_START_HOUR || hour >= REMINDER_END_HOUR) continue;

    const dueAppointments = await context.db
      .select({ id: appointments.id })
      .from(appointments)
      .where(needsReminder(dealership, now))
      .orderBy(asc(appointments.start));
    for (const { id } of dueAppointments) await sendReminder(context, dealership.id, id);
  }
}

async function sendReminder(
  context: ServiceContext,
  dealershipId: string,
  appointmentId: string,
): Promise<void> {
  await context.db.transaction(async (tx) => {
    const dealership = await lockDealership(tx, dealershipId);
    // Read again under the lock: the appointment may have been moved, cancelled or reminded meanwhile.
    const [appointment] = await tx
      .select()
      .from(appointments)
      .where(and(eq(appointments.id, appointmentId), needsReminder(dealership, context.clock.now())));
    if (!appointment) return;

    const notification = await notifyCustomer(context, tx, { kind: 'reminder', dealership, appointment });
    await tx.update(appointments).set(notification).where(eq(appointments.id, appointmentId));
    await appendEvent(tx, dealershipId, 'appointment.updated', appointmentId);
  });
}

/** A booking or change text sent on the day before serves as the reminder. */
function needsReminder(dealership: DealershipRow, now: Date): SQL | undefined {
  const currentDate = toLocalDateTime(now, dealership.timezone).toPlainDate();
  const today = getDayInterval(currentDate.toString(), dealership.timezone);
  const tomorrow = getDayInterval(currentDate.add({ days: 1 }).toString(), dealership.timezone);
  return and(
    eq(appointments.dealershipId, dealership.id),
    hasActiveStatus,
    gte(appointments.start, tomorrow.start),
    lt(appointments.start, tomorrow.end),
    lt(appointments.notifiedAt, today.start),
  );
}

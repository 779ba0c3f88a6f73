import { and, eq, gt } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { appointments } from '../../db/schema/appointments.ts';
import type { ServiceContext } from '../context.ts';
import { appendEvent } from '../events/eventLog.ts';

/** Confirms the booked appointment whose latest text is `promptMessageId`. Returns false if there is none. */
export async function confirmAppointmentByText(
  context: ServiceContext,
  tx: Transaction,
  { dealershipId, promptMessageId }: { dealershipId: string; promptMessageId: string },
): Promise<boolean> {
  const [appointment] = await tx
    .update(appointments)
    .set({ status: 'confirmed' })
    .where(
      and(
        eq(appointments.dealershipId, dealershipId),
        eq(appointments.notificationMessageId, promptMessageId),
        eq(appointments.status, 'booked'),
        gt(appointments.end, context.clock.now()),
      ),
    )
    .returning({ id: appointments.id });
  if (appointment) await appendEvent(tx, dealershipId, 'appointment.updated', appointment.id);
  return appointment !== undefined;
}

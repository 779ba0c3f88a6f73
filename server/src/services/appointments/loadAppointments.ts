import { and, eq, inArray } from 'drizzle-orm';
import type { Queryable } from '../../db/database.ts';
import { appointments } from '../../db/schema/appointments.ts';
import { AppointmentSchema, type Appointment } from '../../schemas/appointments.ts';

export async function loadAppointments(
  db: Queryable,
  dealershipId: string,
  appointmentIds: string[],
): Promise<Appointment[]> {
  const rows = await db
    .select()
    .from(appointments)
    .where(and(eq(appointments.dealershipId, dealershipId), inArray(appointments.id, appointmentIds)));
  return rows.map((row) =>
    AppointmentSchema.parse({ ...row, start: row.start.toISOString(), end: row.end.toISOString() }),
  );
}

import { and, count, eq, gte, lt, ne, sql, type Column, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { appointments } from '../../db/schema/appointments.ts';
import type { Appointment, AppointmentDay, AppointmentQuery, DateRange } from '../../schemas/appointments.ts';
import { IdSchema, InstantSchema, type Page } from '../../schemas/common.ts';
import type { ServiceContext } from '../context.ts';
import { decodeCursor, encodeCursor } from '../cursors.ts';
import { getDayInterval } from '../dealerships/businessHours.ts';
import { getDealershipRow } from '../dealerships/getDealership.ts';
import { isUpcoming } from './appointmentStatus.ts';
import { selectAppointments } from './loadAppointments.ts';

const CursorSchema = z.object({ start: InstantSchema, id: IdSchema });

export async function listAppointments(
  { db, clock }: ServiceContext,
  dealershipId: string,
  query: AppointmentQuery,
): Promise<Page<Appointment>> {
  const { timezone } = await getDealershipRow(db, dealershipId);
  const cursor = query.cursor ? decodeCursor(query.cursor, CursorSchema) : undefined;
  const condition = and(
    isWithinDates(appointments.start, query, timezone),
    isWithinDates(appointments.createdAt, { from: query.createdFrom, to: query.createdTo }, timezone),
    query.upcoming ? isUpcoming(clock.now()) : undefined,
    query.customerId ? eq(appointments.customerId, query.customerId) : undefined,
    query.status && eq(appointments.status, query.status),
    query.bookedBy && eq(appointments.bookedBy, query.bookedBy),
    cursor && sql`(${appointments.start}, ${appointments.id}) > (${cursor.start}, ${cursor.id})`,
  );

  const rows = await selectAppointments(db, dealershipId, condition, query.limit + 1);
  const items = rows.slice(0, query.limit);
  const lastItem = rows.length > query.limit ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem ? encodeCursor({ start: lastItem.start, id: lastItem.id }) : null };
}

/** Returns the customer's booked and confirmed appointments that have not ended, earliest first. */
export async function listUpcomingAppointments(
  { db, clock }: ServiceContext,
  dealershipId: string,
  customerId: string,
): Promise<Appointment[]> {
  return selectAppointments(
    db,
    dealershipId,
    and(eq(appointments.customerId, customerId), isUpcoming(clock.now())),
  );
}

/** Leaves out cancelled appointments, and dates that have none. */
export async function countAppointmentsByDay(
  { db }: ServiceContext,
  dealershipId: string,
  dateRange: DateRange,
): Promise<AppointmentDay[]> {
  const { timezone } = await getDealershipRow(db, dealershipId);
  return db
    .select({
      date: sql<string>`to_char(${appointments.start} at time zone ${timezone}, 'YYYY-MM-DD')`.as(
        'local_date',
      ),
      count: count(),
    })
    .from(appointments)
    .where(
      and(
        eq(appointments.dealershipId, dealershipId),
        ne(appointments.status, 'cancelled'),
        isWithinDates(appointments.start, dateRange, timezone),
      ),
    )
    .groupBy(({ date }) => date)
    .orderBy(({ date }) => date);
}

function isWithinDates(column: Column, { from, to }: Partial<DateRange>, timezone: string): SQL | undefined {
  return and(
    from ? gte(column, getDayInterval(from, timezone).start) : undefined,
    to ? lt(column, getDayInterval(to, timezone).end) : undefined,
  );
}

import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database.ts';
import { appointments } from '../../db/schema/appointments.ts';
import { customers } from '../../db/schema/customers.ts';
import { repairOrders } from '../../db/schema/repairOrders.ts';
import { vehicles } from '../../db/schema/vehicles.ts';
import type { CustomerSummary } from '../../schemas/conversations.ts';
import { hasActiveStatus } from '../appointments/appointmentStatus.ts';

/** Loads what an inbox row, a conversation header or a call screen shows of each customer, by customer id. */
export async function loadCustomerSummaries(
  db: Queryable,
  customerIds: string[],
): Promise<Map<string, CustomerSummary>> {
  const openOrder = db
    .select({
      vehicleId: repairOrders.vehicleId,
      roNumber: repairOrders.roNumber,
      totalCents: repairOrders.totalCents,
      lines: repairOrders.lines,
    })
    .from(repairOrders)
    .where(and(eq(repairOrders.customerId, customers.id), eq(repairOrders.status, 'open')))
    .orderBy(desc(repairOrders.openedAt), desc(repairOrders.roNumber))
    .limit(1)
    .as('open_order');
  const vehicle = db
    .select({ make: vehicles.make, model: vehicles.model, year: vehicles.year, mileage: vehicles.mileage })
    .from(vehicles)
    .where(eq(vehicles.customerId, customers.id))
    .orderBy(
      sql`${vehicles.id} = ${openOrder.vehicleId} desc nulls last`,
      desc(vehicles.createdAt),
      desc(vehicles.id),
    )
    .limit(1)
    .as('vehicle');
  const lastBooking = db
    .select({ end: appointments.end })
    .from(appointments)
    .where(and(eq(appointments.customerId, customers.id), hasActiveStatus))
    .orderBy(desc(appointments.start))
    .limit(1)
    .as('last_booking');

  const rows = await db
    .select({
      customer: {
        id: customers.id,
        name: customers.name,
        phones: customers.phones,
        anonymizedAt: customers.anonymizedAt,
      },
      order: { roNumber: openOrder.roNumber, totalCents: openOrder.totalCents, lines: openOrder.lines },
      vehicle: { make: vehicle.make, model: vehicle.model, year: vehicle.year, mileage: vehicle.mileage },
      bookedUntil: lastBooking.end,
    })
    .from(customers)
    .leftJoinLateral(openOrder, sql`true`)
    .leftJoinLateral(vehicle, sql`true`)
    .leftJoinLateral(lastBooking, sql`true`)
    .where(inArray(customers.id, customerIds));

  return new Map(
    rows.map(({ customer, order, vehicle, bookedUntil }) => [
      customer.id,
      {
        name: customer.name,
        phone: customer.phones[0] ?? null,
        isDeleted: customer.anonymizedAt !== null,
        vehicle,
        openRepairOrder: order && {
          roNumber: order.roNumber,
          totalCents: order.totalCents,
          description: order.lines[0]?.description ?? null,
        },
        bookedUntil: bookedUntil?.toISOString() ?? null,
      },
    ]),
  );
}

import { sumBy } from 'es-toolkit';
import type { Temporal } from 'temporal-polyfill';
import type { Transaction } from '../../src/db/database.ts';
import { getOnlyRow } from '../../src/db/queries.ts';
import { appointments, type AppointmentRow } from '../../src/db/schema/appointments.ts';
import { repairOrders } from '../../src/db/schema/repairOrders.ts';
import { vehicles, type VehicleRow } from '../../src/db/schema/vehicles.ts';
import { insertCustomer } from '../../src/services/customers/matchCustomer.ts';
import { getOpeningInterval, toInstant } from '../../src/services/dealerships/businessHours.ts';
import { reindexCustomers } from '../../src/services/search/searchIndex.ts';
import { addMilliseconds, MINUTE_MS } from '../../src/utils/durations.ts';
import { seedConversation } from './seedConversation.ts';
import type { SampleAppointment, SampleCustomer, SeedContext } from './types.ts';

export async function seedCustomer(
  context: SeedContext,
  tx: Transaction,
  sample: SampleCustomer,
): Promise<void> {
  const dealershipId = context.dealership.id;
  const customer = await insertCustomer(tx, {
    dealershipId,
    name: sample.name,
    phones: sample.phone ? [sample.phone] : [],
    emails: sample.email ? [sample.email] : [],
    preferredLanguage: sample.language ?? 'en',
    createdAt: sample.vehicle && new Date(Date.UTC(sample.vehicle.year, 5)),
  });

  let appointment: AppointmentRow | undefined;
  if (sample.vehicle) {
    const vehicle = await tx
      .insert(vehicles)
      .values({ ...sample.vehicle, dealershipId, customerId: customer.id, make: 'Honda' })
      .returning()
      .then(getOnlyRow);
    await seedRepairOrders(context, tx, vehicle, sample.repairOrders);
    appointment = sample.appointment && (await seedAppointment(context, tx, vehicle, sample.appointment));
  }

  if (sample.conversation) await seedConversation(context, tx, customer, sample.conversation, appointment);
  await reindexCustomers(tx, [customer.id]);
}

async function seedRepairOrders(
  context: SeedContext,
  tx: Transaction,
  vehicle: VehicleRow,
  samples: SampleCustomer['repairOrders'] = [],
): Promise<void> {
  for (const sample of samples) {
    const openedAt = context.today.subtract({ days: sample.daysAgo }).toString();
    const lines = sample.lines.map(([description, amountCents]) => ({ description, amountCents }));
    await tx.insert(repairOrders).values({
      dealershipId: vehicle.dealershipId,
      customerId: vehicle.customerId,
      vehicleId: vehicle.id,
      vin: vehicle.vin,
      roNumber: sample.roNumber,
      openedAt,
      closedAt: sample.isOpen ? null : openedAt,
      status: sample.isOpen ? 'open' : 'closed',
      lines,
      totalCents: sumBy(lines, (line) => line.amountCents),
      source: 'sample',
    });
  }
}

/** Inserts the row directly, because `bookAppointment` refuses the times of today that have passed. */
async function seedAppointment(
  context: SeedContext,
  tx: Transaction,
  vehicle: VehicleRow,
  sample: SampleAppointment,
): Promise<AppointmentRow> {
  const serviceType = getOnlyRow(context.serviceTypes.filter(({ name }) => name === sample.service));
  const start = toInstant(
    findOpenDay(context, sample.openDayIndex),
    sample.time,
    context.dealership.timezone,
  );
  const end = addMilliseconds(start, serviceType.durationMin * MINUTE_MS);

  return tx
    .insert(appointments)
    .values({
      dealershipId: vehicle.dealershipId,
      customerId: vehicle.customerId,
      vehicleId: vehicle.id,
      serviceTypeId: serviceType.id,
      start,
      end,
      status: end < context.clock.now() ? 'completed' : sample.status,
      bookedBy: sample.bookedBy,
      notes: sample.notes,
    })
    .returning()
    .then(getOnlyRow);
}

function findOpenDay(context: SeedContext, openDayIndex: number): Temporal.PlainDate {
  let remainingCount = openDayIndex;
  for (let date = context.today; ; date = date.add({ days: 1 })) {
    if (!getOpeningInterval(context.dealership, date)) continue;
    if (remainingCount === 0) return date;
    remainingCount -= 1;
  }
}

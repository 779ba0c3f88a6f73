import { randomBytes } from 'node:crypto';
import type { Transaction } from '../../db/database.ts';
import { dealerships, serviceTypes, type DealershipRow } from '../../db/schema/dealerships.ts';
import { ValidationError } from '../../errors.ts';
import type { BusinessHours } from '../../schemas/dealership.ts';

export const DEFAULT_BUSINESS_HOURS: BusinessHours[] = [
  ...[1, 2, 3, 4, 5].map((weekday) => ({ weekday, open: '07:30', close: '18:00' })),
  { weekday: 6, open: '08:00', close: '14:00' },
];

export const DEFAULT_SERVICE_TYPES = [
  { name: 'Oil change', durationMin: 45 },
  { name: 'Tire rotation', durationMin: 30 },
  { name: 'Brake inspection', durationMin: 60 },
  { name: 'Battery test', durationMin: 30 },
  { name: 'Alignment', durationMin: 60 },
  { name: 'Scheduled maintenance', durationMin: 120 },
  { name: 'Recall', durationMin: 90 },
  { name: 'Diagnostic', durationMin: 90 },
];

export type DealershipInput = Pick<DealershipRow, 'name' | 'timezone' | 'dealershipNumber'> &
  Partial<DealershipRow> & { serviceTypes?: { name: string; durationMin: number }[] };

export async function createDealership(tx: Transaction, input: DealershipInput): Promise<DealershipRow> {
  const { serviceTypes: initialServiceTypes = DEFAULT_SERVICE_TYPES, ...settings } = input;
  const [dealership] = await tx
    .insert(dealerships)
    .values({
      businessHours: DEFAULT_BUSINESS_HOURS,
      inboundMailbox: `inbox-${randomBytes(6).toString('hex')}`,
      ...settings,
    })
    .onConflictDoNothing({ target: dealerships.dealershipNumber })
    .returning();
  if (!dealership) {
    throw new ValidationError('number_in_use', `Another dealership already uses ${input.dealershipNumber}.`);
  }

  await tx.insert(serviceTypes).values(
    initialServiceTypes.map(({ name, durationMin }, sortIndex) => ({
      dealershipId: dealership.id,
      name,
      durationMin,
      sortIndex,
    })),
  );
  return dealership;
}

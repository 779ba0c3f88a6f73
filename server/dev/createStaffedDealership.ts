import { randomInt } from 'node:crypto';
import type { Database } from '../src/db/database.ts';
import type { DealershipRow } from '../src/db/schema/dealerships.ts';
import type { StaffUserRow } from '../src/db/schema/staff.ts';
import type { StaffRole } from '../src/schemas/staff.ts';
import { createDealership, type DealershipInput } from '../src/services/dealerships/createDealership.ts';
import { createStaffUser } from '../src/services/staff/staffMembers.ts';
import { DEV_PASSWORD_HASH } from './logins.ts';

export interface StaffedDealership {
  dealership: DealershipRow;
  manager: StaffUserRow;
  advisor: StaffUserRow;
}

/** Counts up, so that a process never repeats a number, from a random start, so that a restart rarely does. */
let nextLocalNumber = randomInt(2_000_000, 9_000_000);

/** Creates an empty dealership with one manager and one advisor, whose password is `DEV_PASSWORD`. */
export async function createStaffedDealership(
  db: Database,
  overrides: Partial<DealershipInput> = {},
): Promise<StaffedDealership> {
  return db.transaction(async (tx) => {
    const dealership = await createDealership(tx, {
      name: 'Lakeside Motors',
      timezone: 'America/Chicago',
      dealershipNumber: `+1773${nextLocalNumber++}`,
      ...overrides,
    });

    function createUser(role: StaffRole, name: string): Promise<StaffUserRow> {
      const email = `${role}-${dealership.id.slice(0, 8)}@lakeside.example`;
      return createStaffUser(tx, {
        dealershipId: dealership.id,
        role,
        name,
        email,
        passwordHash: DEV_PASSWORD_HASH,
      });
    }

    return {
      dealership,
      manager: await createUser('manager', 'Alex Rivera'),
      advisor: await createUser('advisor', 'Sam Ortiz'),
    };
  });
}

import supertest from 'supertest';
import { createStaffedDealership } from '../../dev/createStaffedDealership.ts';
import type { StaffUserRow } from '../../src/db/schema/staff.ts';
import { authenticateRequest, createSession } from '../../src/services/auth/sessions.ts';
import type { ServiceContext } from '../../src/services/context.ts';
import type { DealershipInput } from '../../src/services/dealerships/createDealership.ts';
import { listServiceTypes } from '../../src/services/dealerships/getDealership.ts';
import { createFakeClock } from '../fakes/fakeClock.ts';

/** Sessions start in the far future, so that no test expires them by advancing its clock. */
const sessionClock = createFakeClock('2100-01-01T00:00:00Z');

interface ServerAccess {
  context: ServiceContext;
  url: string;
}

export type TestDealership = Awaited<ReturnType<typeof createTestDealership>>;
export type TestStaffMember = TestDealership['manager'];

/** Each test creates its own dealership, which isolates it from the other tests on the same server. */
export async function createTestDealership(server: ServerAccess, overrides: Partial<DealershipInput> = {}) {
  const { dealership, manager, advisor } = await createStaffedDealership(server.context.db, overrides);
  return {
    ...dealership,
    serviceTypes: await listServiceTypes(server.context.db, dealership.id),
    manager: await signInStaffMember(server, manager),
    advisor: await signInStaffMember(server, advisor),
  };
}

/** `api` sends requests as this staff member, and `actor` calls services as them. */
export async function signInStaffMember({ context, url }: ServerAccess, user: StaffUserRow) {
  const tokens = await createSession({ ...context, clock: sessionClock }, user.id);
  const authorization = `Bearer ${tokens.accessToken}`;
  return {
    ...user,
    ...tokens,
    actor: await authenticateRequest(context, authorization),
    api: supertest.agent(url).set('Authorization', authorization),
  };
}

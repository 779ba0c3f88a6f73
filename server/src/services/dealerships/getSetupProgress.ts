import { isEqual } from 'es-toolkit';
import type { SetupProgress } from '../../schemas/setup.ts';
import type { Actor, ServiceContext } from '../context.ts';
import { listInvites } from '../staff/invites.ts';
import { listActiveStaffUsers } from '../staff/staffMembers.ts';
import { DEFAULT_BUSINESS_HOURS, DEFAULT_SERVICE_TYPES } from './createDealership.ts';
import { getDealership } from './getDealership.ts';

export async function getSetupProgress(context: ServiceContext, actor: Actor): Promise<SetupProgress> {
  const [{ businessHours, holidays, serviceTypes }, staffUsers, invites] = await Promise.all([
    getDealership(context.db, actor.dealershipId),
    listActiveStaffUsers(context.db, actor.dealershipId),
    listInvites(context, actor),
  ]);
  const serviceTypeValues = serviceTypes.map(({ name, durationMin }) => ({ name, durationMin }));

  return {
    hasEditedHours: holidays.length > 0 || !isEqual(businessHours, DEFAULT_BUSINESS_HOURS),
    hasEditedServices: !isEqual(serviceTypeValues, DEFAULT_SERVICE_TYPES),
    hasInvitedStaff: invites.length > 0 || staffUsers.length > 1,
  };
}

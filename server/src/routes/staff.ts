import { createPageSchema } from '../schemas/common.ts';
import { StaffMemberSchema } from '../schemas/staff.ts';
import { listStaffMembers } from '../services/staff/staffMembers.ts';
import { defineRoute } from './defineRoute.ts';

export const staffRoutes = [
  defineRoute({
    operationId: 'listStaff',
    summary: "Lists the dealership's staff, removed members included",
    method: 'get',
    path: '/staff',
    access: 'staff',
    response: createPageSchema(StaffMemberSchema),
    handler: async ({ context, actor }) => ({
      items: await listStaffMembers(context.db, actor.dealershipId),
      nextCursor: null,
    }),
  }),
];

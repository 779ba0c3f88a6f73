import { createPageSchema, IdParamsSchema } from '../schemas/common.ts';
import { StaffChangesSchema, StaffMemberSchema } from '../schemas/staff.ts';
import { changeStaffRole, removeStaffMember } from '../services/staff/manageStaff.ts';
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
  defineRoute({
    operationId: 'changeStaffRole',
    summary: "Changes a staff member's role, from their next request on",
    method: 'patch',
    path: '/staff/:id',
    access: 'manager',
    params: IdParamsSchema,
    body: StaffChangesSchema,
    response: StaffMemberSchema,
    handler: ({ context, actor, params, body }) => changeStaffRole(context, actor, params.id, body.role),
  }),
  defineRoute({
    operationId: 'removeStaffMember',
    summary: 'Signs a staff member out everywhere and unassigns their conversations',
    method: 'delete',
    path: '/staff/:id',
    access: 'manager',
    params: IdParamsSchema,
    handler: ({ context, actor, params }) => removeStaffMember(context, actor, params.id),
  }),
];

import { ProfileChangesSchema, ProfileSchema } from '../schemas/staff.ts';
import { getProfile, updateProfile } from '../services/staff/profile.ts';
import { defineRoute } from './defineRoute.ts';

export const profileRoutes = [
  defineRoute({
    operationId: 'getProfile',
    summary: 'Returns the signed-in staff member',
    method: 'get',
    path: '/me',
    access: 'staff',
    response: ProfileSchema,
    handler: ({ context, actor }) => getProfile(context, actor),
  }),
  defineRoute({
    operationId: 'updateProfile',
    summary: "Changes the signed-in staff member's profile",
    method: 'patch',
    path: '/me',
    access: 'staff',
    body: ProfileChangesSchema,
    response: ProfileSchema,
    handler: ({ context, actor, body }) => updateProfile(context, actor, body),
  }),
];

import { PasswordChangeSchema, PasswordInputSchema, PasswordPolicySchema } from '../schemas/auth.ts';
import { ProfileChangesSchema, ProfileSchema } from '../schemas/staff.ts';
import { changePassword, confirmPassword, getPasswordPolicy } from '../services/auth/passwords.ts';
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
  defineRoute({
    operationId: 'getPasswordPolicy',
    summary:
      'Says whether a password change needs the current password; it does not just after an email link',
    method: 'get',
    path: '/me/password',
    access: 'staff',
    response: PasswordPolicySchema,
    handler: ({ context, actor }) => getPasswordPolicy(context, actor),
  }),
  defineRoute({
    operationId: 'changePassword',
    summary: 'Sets a new password and signs the other devices out',
    method: 'put',
    path: '/me/password',
    access: 'staff',
    body: PasswordChangeSchema,
    handler: ({ context, actor, body }) => changePassword(context, actor, body),
  }),
  defineRoute({
    operationId: 'confirmPassword',
    summary: 'Checks the password to unlock the app; answers 422 `wrong_password` otherwise',
    method: 'post',
    path: '/me/password/confirm',
    access: 'staff',
    body: PasswordInputSchema,
    handler: ({ context, actor, body }) => confirmPassword(context, actor, body.password),
  }),
];

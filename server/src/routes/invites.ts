import { LinkTokenSchema, SignInResultSchema } from '../schemas/auth.ts';
import { createPageSchema, IdParamsSchema } from '../schemas/common.ts';
import {
  InviteAcceptanceSchema,
  InviteInputSchema,
  InvitePreviewSchema,
  InviteSchema,
} from '../schemas/invites.ts';
import {
  acceptInvite,
  inviteStaffMember,
  listInvites,
  previewInvite,
  resendInvite,
  revokeInvite,
} from '../services/staff/invites.ts';
import { defineRoute } from './defineRoute.ts';

export const inviteRoutes = [
  defineRoute({
    operationId: 'listInvites',
    summary: 'Lists the invites that have not been accepted, expired ones included',
    method: 'get',
    path: '/invites',
    access: 'manager',
    response: createPageSchema(InviteSchema),
    handler: async ({ context, actor }) => ({ items: await listInvites(context, actor), nextCursor: null }),
  }),
  defineRoute({
    operationId: 'inviteStaffMember',
    summary: 'Emails an invite that lasts 7 days',
    method: 'post',
    path: '/invites',
    access: 'manager',
    body: InviteInputSchema,
    response: InviteSchema,
    status: 201,
    handler: ({ context, actor, body }) => inviteStaffMember(context, actor, body),
  }),
  defineRoute({
    operationId: 'resendInvite',
    summary: 'Emails a new link, which replaces the earlier one',
    method: 'post',
    path: '/invites/:id/resend',
    access: 'manager',
    params: IdParamsSchema,
    response: InviteSchema,
    handler: ({ context, actor, params }) => resendInvite(context, actor, params.id),
  }),
  defineRoute({
    operationId: 'revokeInvite',
    summary: 'Revokes an invite',
    method: 'delete',
    path: '/invites/:id',
    access: 'manager',
    params: IdParamsSchema,
    handler: ({ context, actor, params }) => revokeInvite(context, actor, params.id),
  }),
  defineRoute({
    operationId: 'previewInvite',
    summary: 'Describes an invite without consuming it; answers 422 `invite_expired` otherwise',
    method: 'post',
    path: '/auth/invite/preview',
    access: 'public',
    body: LinkTokenSchema,
    response: InvitePreviewSchema,
    handler: ({ context, body }) => previewInvite(context, body.token),
  }),
  defineRoute({
    operationId: 'acceptInvite',
    summary: 'Creates the invited account and signs in',
    method: 'post',
    path: '/auth/invite/accept',
    access: 'public',
    body: InviteAcceptanceSchema,
    response: SignInResultSchema,
    handler: ({ context, body }) => acceptInvite(context, body),
  }),
];

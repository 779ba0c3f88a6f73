import { z } from 'zod';
import type { Invite, InviteAcceptance, InviteInput, InvitePreview, SignInResult } from './generated';
import { zInvite, zInvitePreview, zSignInResult } from './generated/zod.gen';
import type { HttpClient } from './httpClient';

export const InvitesSchema = z.array(zInvite);

export async function listInvites(http: HttpClient): Promise<Invite[]> {
  const { items } = await http.get('/invites', z.object({ items: InvitesSchema }));
  return items;
}

export function createInvite(http: HttpClient, input: InviteInput): Promise<Invite> {
  return http.post('/invites', zInvite, input);
}

export function resendInvite(http: HttpClient, inviteId: string): Promise<Invite> {
  return http.post(`/invites/${inviteId}/resend`, zInvite);
}

export function revokeInvite(http: HttpClient, inviteId: string): Promise<void> {
  return http.delete(`/invites/${inviteId}`);
}

export function previewInvite(http: HttpClient, token: string): Promise<InvitePreview> {
  return http.post('/auth/invite/preview', zInvitePreview, { token });
}

export function acceptInvite(http: HttpClient, acceptance: InviteAcceptance): Promise<SignInResult> {
  return http.post('/auth/invite/accept', zSignInResult, acceptance);
}

import { createUuid } from '../factories';
import type { Handlers } from './types';

export const accountHandlers: Handlers = {
  'GET /me': (_request, { profile }) => profile,
  'PATCH /me': ({ body }, { profile }) =>
    Object.assign(profile, body, { notifPrefs: Object.assign(profile.notifPrefs, body.notifPrefs) }),
  'POST /devices': ({ body }, { profile }) => ({ ...body, id: createUuid(), userId: profile.id }),
  'POST /alerts/:id/receipt': () => null,
  'GET /dealership': (_request, { dealership }) => dealership,
  'GET /staff': (_request, { profile, staffMembers }) => ({
    items: [profile, ...staffMembers],
    nextCursor: null,
  }),
};

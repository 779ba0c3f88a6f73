import type { Handlers } from './types';

export const accountHandlers: Handlers = {
  'GET /me': (_request, { profile }) => profile,
  'PATCH /me': ({ body }, { profile }) => Object.assign(profile, body),
  'GET /dealership': (_request, { dealership }) => dealership,
  'GET /staff': (_request, { profile, staffMembers }) => ({
    items: [profile, ...staffMembers],
    nextCursor: null,
  }),
};

import type { Handlers } from './types';

export const callHandlers: Handlers = {
  'GET /calls/active': () => ({ items: [], nextCursor: null }),
};

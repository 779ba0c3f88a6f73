import type { Handlers } from './types';

export const appointmentHandlers: Handlers = {
  'GET /appointments': () => ({ items: [], nextCursor: null }),
  'GET /appointments/days': () => ({ items: [], nextCursor: null }),
};

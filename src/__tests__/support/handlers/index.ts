import { accountHandlers } from './account';
import type { Handlers } from './types';

export const defaultHandlers: Handlers = {
  ...accountHandlers,
};

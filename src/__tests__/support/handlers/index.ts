import { accountHandlers } from './account';
import { appointmentHandlers } from './appointments';
import { callHandlers } from './calls';
import { conversationHandlers } from './conversations';
import { messageHandlers } from './messages';
import type { Handlers } from './types';

export const defaultHandlers: Handlers = {
  ...accountHandlers,
  ...appointmentHandlers,
  ...callHandlers,
  ...conversationHandlers,
  ...messageHandlers,
};

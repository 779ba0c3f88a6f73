import { accountHandlers } from './account';
import { conversationHandlers } from './conversations';
import { messageHandlers } from './messages';
import type { Handlers } from './types';

export const defaultHandlers: Handlers = {
  ...accountHandlers,
  ...conversationHandlers,
  ...messageHandlers,
};

import type { Conversation, Message } from '../../api/generated';
import { ConversationScreen } from '../../screens/ConversationScreen';
import type { FakeRecords } from './handlers/types';
import { renderScreen } from './render';
import { appendMessage, createConversationApi } from './timelineRecords';

interface Options {
  conversation?: Partial<Conversation>;
  messages?: Partial<Message>[];
  records?: Partial<FakeRecords>;
}

export async function renderConversation({ conversation, messages = [], records }: Options = {}) {
  const { api, conversationId } = createConversationApi(conversation, records);
  messages.forEach((message) => appendMessage(api, conversationId, message));
  return { ...(await renderScreen(ConversationScreen, { api, params: { conversationId } })), conversationId };
}

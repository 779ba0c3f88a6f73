import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Conversation, Message } from '../../api/generated';
import { ConversationScreen } from '../../screens/ConversationScreen';
import type { FakeRecords } from './handlers/types';
import { renderScreen } from './render';
import { flushPromises } from './testSession';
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

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await act(flushPromises);
}

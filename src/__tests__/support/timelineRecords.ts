import type { Conversation, Message } from '../../api/generated';
import { buildConversation, buildMessage } from './factories';
import { createFakeApi, type FakeApi } from './fakeApi';
import { findRecord, type FakeRecords } from './handlers/types';

/** Creates an API that holds one conversation without messages. */
export function createConversationApi(
  fields: Partial<Conversation> = {},
  records: Partial<FakeRecords> = {},
) {
  const conversation = buildConversation(fields);
  return {
    api: createFakeApi({ conversations: [conversation], ...records }),
    conversationId: conversation.id,
  };
}

/** Stores a message, by default an unread text from the customer, and emits its events. */
export function appendMessage(api: FakeApi, conversationId: string, fields: Partial<Message> = {}) {
  const conversation = findRecord(api.records.conversations, conversationId);
  const sequence = conversation.messageCount + 1;
  const message = buildMessage({ conversationId, sequence, body: `Message ${sequence}`, ...fields });
  api.records.messages.push({ ...message });
  Object.assign(conversation, { version: conversation.version + 1, messageCount: sequence, unreadCount: 1 });
  api.emitEvent({ type: 'message.created', message });
  api.emitEvent({ type: 'conversation.updated', conversation: { ...conversation } });
  return message;
}

export function appendMessages(api: FakeApi, conversationId: string, messageCount: number) {
  return Array.from({ length: messageCount }, () => appendMessage(api, conversationId));
}

export function updateMessage(api: FakeApi, messageId: string, changes: Partial<Message>) {
  const message = findRecord(api.records.messages, messageId);
  Object.assign(message, changes, { version: message.version + 1 });
  api.emitEvent({ type: 'message.updated', message: { ...message } });
}

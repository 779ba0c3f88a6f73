import type { ListMessagesData } from '../../../api/generated';
import { zMessageInput } from '../../../api/generated/zod.gen';
import { buildMessage, createUuid } from '../factories';
import { findRecord, type Handlers } from './types';

export const messageHandlers: Handlers = {
  'GET /conversations/:id/messages'({ params, query }, records) {
    const { cursor, after, around, limit = 40 } = query as NonNullable<ListMessagesData['query']>;
    const messages = records.messages.filter(({ conversationId }) => conversationId === params.id);
    if (after) return { items: messages.slice(after, after + limit).reverse(), nextCursor: null };

    let endIndex = cursor ? cursor - 1 : messages.length;
    if (around) endIndex = findRecord(messages, around).sequence + limit / 2;
    return { items: messages.slice(0, endIndex).slice(-limit).reverse(), nextCursor: null };
  },

  'POST /conversations/:id/messages'({ params, body }, { conversations, messages, profile }) {
    const input = zMessageInput.parse(body);
    const existingMessage = messages.find(({ clientMessageId }) => clientMessageId === input.clientMessageId);
    if (existingMessage) return existingMessage;

    const conversation = findRecord(conversations, params.id);
    conversation.messageCount += 1;
    conversation.version += 1;
    const message = buildMessage({
      conversationId: conversation.id,
      sequence: conversation.messageCount,
      clientMessageId: input.clientMessageId,
      direction: 'out',
      kind: input.isNote ? 'note' : 'text',
      body: input.body,
      photoUrls: input.mediaIds.map((mediaId) => `/media/${mediaId}`),
      authorType: 'staff',
      authorId: profile.id,
      authorName: profile.name,
      sendState: 'sent',
    });
    messages.push(message);
    return message;
  },

  'POST /media'() {
    const id = createUuid();
    return { id, url: `/media/${id}`, contentType: 'image/jpeg', fileName: 'photo.jpg', sizeBytes: 200_000 };
  },

  'GET /saved-replies': (_request, { savedReplies }) => ({ items: savedReplies, nextCursor: null }),
};

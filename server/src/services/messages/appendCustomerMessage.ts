import type { Transaction } from '../../db/database.ts';
import type { ConversationRow } from '../../db/schema/conversations.ts';
import type { MessageRow } from '../../db/schema/messages.ts';
import type { ConversationUpdate } from '../conversations/conversationRecords.ts';
import { incrementUnreadCounts } from '../conversations/readState.ts';
import { appendMessage, type NewMessage } from './appendMessage.ts';

const CHANNEL_BY_KIND = { call: 'call', text: 'sms', email: 'email', chat: 'webchat' } as const;

type CustomerMessage = Omit<NewMessage, 'direction' | 'authorType'> & { kind: keyof typeof CHANNEL_BY_KIND };

/** Stores a customer's message in a locked conversation, which becomes open and unread on that channel. */
export async function appendCustomerMessage(
  tx: Transaction,
  conversation: ConversationRow,
  message: CustomerMessage,
  conversationUpdate: ConversationUpdate = {},
): Promise<MessageRow> {
  await incrementUnreadCounts(tx, conversation);
  return appendMessage(
    tx,
    conversation,
    { ...message, direction: 'in', authorType: 'customer' },
    {
      isActivity: true,
      conversationUpdate: {
        status: 'open',
        channel: CHANNEL_BY_KIND[message.kind],
        ...(message.kind !== 'call' &&
          buildReplyRequest(conversation, message.createdAt, Boolean(conversationUpdate.attentionSince))),
        ...conversationUpdate,
      },
    },
  );
}

/** A call needs none of this: it rings, and alerts by its outcome. */
function buildReplyRequest(
  conversation: ConversationRow,
  createdAt: Date,
  needsAttention: boolean,
): ConversationUpdate {
  const type = conversation.messageCount === 0 ? 'newConversation' : 'customerReply';
  return {
    awaitingReplySince: conversation.awaitingReplySince ?? createdAt,
    alert: { types: needsAttention ? ['needsAttention', type] : [type], createdAt },
  };
}

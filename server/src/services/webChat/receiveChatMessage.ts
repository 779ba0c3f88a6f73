import type { Transaction } from '../../db/database.ts';
import type { ConversationRow } from '../../db/schema/conversations.ts';
import { ValidationError } from '../../errors.ts';
import { MAX_VISITOR_NAME_LENGTH, type ChatInput, type ChatMessageInput } from '../../schemas/webChat.ts';
import { isDestinationAllowed } from '../calls/destinationPolicy.ts';
import type { ServiceContext } from '../context.ts';
import { lockConversation } from '../conversations/conversationRecords.ts';
import { getConversationCustomer } from '../customers/customerRecords.ts';
import { appendCustomerMessage } from '../messages/appendCustomerMessage.ts';
import { findRepeatedMessage } from '../messages/findRepeatedMessage.ts';
import { sanitizeLine } from '../messages/sanitizeText.ts';
import { consumeRateLimit, type RateLimit } from '../rateLimits.ts';
import { appendSignature } from './chatSignature.ts';
import { findOrCreateVisitorConversation, getLiveConversationId, type ChatClient } from './chatVisitors.ts';

const CHATS_PER_ADDRESS: RateLimit = { name: 'chatsPerAddress', maxCount: 10, windowSec: 600 };
const CHATS_PER_DEALERSHIP: RateLimit = { name: 'chatsPerDealership', maxCount: 100, windowSec: 600 };
const MESSAGES_PER_VISITOR: RateLimit = { name: 'chatMessages', maxCount: 20, windowSec: 60 };

/** Stores a visitor's first message. The result is the same whether or not their number matches a customer. */
export async function startChat(
  context: ServiceContext,
  client: ChatClient,
  input: ChatInput,
): Promise<void> {
  await consumeRateLimit(context.db, CHATS_PER_ADDRESS, `${client.dealershipId}:${client.ipAddress}`);
  await consumeRateLimit(context.db, CHATS_PER_DEALERSHIP, client.dealershipId);
  if (input.phone && !(context.gateways.sms && isDestinationAllowed(context, input.phone))) {
    const message = 'This number can’t be texted.';
    throw new ValidationError('destination_not_allowed', message, { fields: { phone: message } });
  }

  const name = sanitizeLine(input.name, MAX_VISITOR_NAME_LENGTH);
  const now = context.clock.now();
  await context.db.transaction(async (tx) => {
    const conversation = await findOrCreateVisitorConversation(tx, client, { ...input, name }, now);
    const customer = await getConversationCustomer(tx, conversation);
    // A matched record is never edited, so a name that differs from it signs the message instead.
    const body = customer.name === name ? input.message.body : appendSignature(input.message.body, name);
    await appendChatMessage(tx, conversation, { ...input.message, body }, now);
  });
}

export async function receiveChatMessage(
  context: ServiceContext,
  client: ChatClient,
  input: ChatMessageInput,
): Promise<void> {
  const conversationId = await getLiveConversationId(context.db, client);
  await consumeRateLimit(context.db, MESSAGES_PER_VISITOR, conversationId);
  await context.db.transaction(async (tx) => {
    const conversation = await lockConversation(tx, client.dealershipId, conversationId);
    await appendChatMessage(tx, conversation, input, context.clock.now());
  });
}

async function appendChatMessage(
  tx: Transaction,
  conversation: ConversationRow,
  input: ChatMessageInput,
  now: Date,
): Promise<void> {
  if (await findRepeatedMessage(tx, conversation.id, input.clientMessageId)) return;
  await appendCustomerMessage(tx, conversation, { ...input, kind: 'chat', createdAt: now });
}

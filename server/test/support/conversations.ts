import { randomUUID } from 'node:crypto';
import { findOrCreatePhoneConversation } from '../../src/services/conversations/phoneConversations.ts';
import { appendCustomerMessage } from '../../src/services/messages/appendCustomerMessage.ts';
import type { TestDealership, TestStaffMember } from './dealerships.ts';
import type { TestServer } from './testServer.ts';

export const CUSTOMER_PHONE = '+13125550117';

/** Stores a customer's text without a gateway, and returns the ids that it has or creates. */
export async function storeCustomerText(
  { db, clock }: TestServer,
  dealership: TestDealership,
  { phone = CUSTOMER_PHONE, body = 'Is my car ready?', needsAttention = false } = {},
) {
  return db.transaction(async (tx) => {
    const now = clock.now();
    const conversation = await findOrCreatePhoneConversation(tx, {
      dealershipId: dealership.id,
      phone,
      channel: 'sms',
      now,
    });
    const message = await appendCustomerMessage(
      tx,
      conversation,
      { kind: 'text', body, createdAt: now },
      needsAttention ? { attentionSince: now } : {},
    );
    return { conversationId: conversation.id, customerId: conversation.customerId, messageId: message.id };
  });
}

export function postMessage(author: TestStaffMember, conversationId: string, input = {}) {
  return author.api
    .post(`/conversations/${conversationId}/messages`)
    .send({ clientMessageId: randomUUID(), body: 'It will be ready by 3 PM.', ...input });
}

import { and, eq } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/database.ts';
import { acquireAdvisoryLock } from '../../db/queries.ts';
import type { ConversationRow } from '../../db/schema/conversations.ts';
import { chatVisitors } from '../../db/schema/webChat.ts';
import { NotFoundError } from '../../errors.ts';
import type { ChatInput } from '../../schemas/webChat.ts';
import { insertConversation, lockConversation } from '../conversations/conversationRecords.ts';
import { findOrCreateNamedCustomer } from '../customers/findOrCreateNamedCustomer.ts';

/** A widget instance. It generates its own token, so that starting a chat can be retried safely. */
export interface ChatClient {
  dealershipId: string;
  tokenHash: string;
  ipAddress: string;
}

/** Returns the visitor's conversation, locked. Giving a different phone number, or none, starts a new one. */
export async function findOrCreateVisitorConversation(
  tx: Transaction,
  client: ChatClient,
  input: ChatInput,
  now: Date,
): Promise<ConversationRow> {
  const { dealershipId, tokenHash } = client;
  const phone = input.phone ?? null;
  await acquireAdvisoryLock(tx, `chatVisitor:${tokenHash}`);
  const visitor = await findVisitor(tx, client);
  const existingConversation = visitor && (await lockConversation(tx, dealershipId, visitor.conversationId));
  if (existingConversation?.channel === 'webchat' && existingConversation.phone === phone)
    return existingConversation;

  const customer = await findOrCreateNamedCustomer(tx, dealershipId, {
    name: input.name,
    phone,
    preferredLanguage: input.language,
  });
  const conversation = await insertConversation(tx, {
    dealershipId,
    customerId: customer.id,
    channel: 'webchat',
    phone,
    lastActivityAt: now,
  });
  const values = { conversationId: conversation.id, textConsentAt: phone ? now : null };
  await tx
    .insert(chatVisitors)
    .values({ dealershipId, tokenHash, ...values })
    .onConflictDoUpdate({ target: [chatVisitors.dealershipId, chatVisitors.tokenHash], set: values });
  return conversation;
}

/** A visitor who gave a number has no live chat, so typing someone else's number reveals nothing. */
export async function getLiveConversationId(db: Queryable, client: ChatClient): Promise<string> {
  const visitor = await findVisitor(db, client);
  if (!visitor || visitor.textConsentAt) throw new NotFoundError('Chat');
  return visitor.conversationId;
}

async function findVisitor(
  db: Queryable,
  { dealershipId, tokenHash }: ChatClient,
): Promise<typeof chatVisitors.$inferSelect | undefined> {
  const [visitor] = await db
    .select()
    .from(chatVisitors)
    .where(and(eq(chatVisitors.dealershipId, dealershipId), eq(chatVisitors.tokenHash, tokenHash)));
  return visitor;
}

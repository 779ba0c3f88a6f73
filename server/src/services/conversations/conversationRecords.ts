import { and, asc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { equalsAny } from '../../db/bulkQueries.ts';
import { NEXT_VERSION } from '../../db/columns.ts';
import type { Queryable, Transaction } from '../../db/database.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { conversations, type ConversationRow } from '../../db/schema/conversations.ts';
import { NotFoundError } from '../../errors.ts';
import type { ReplyKind } from '../../schemas/conversations.ts';
import { raiseAlert, type NewAlert } from '../alerts/raiseAlert.ts';
import { appendEvent, appendEvents } from '../events/eventLog.ts';
import { reindexCustomers } from '../search/searchIndex.ts';

/** `attentionSince` is the one way to change `needsAttention`: an instant raises it and null clears it. */
export type ConversationUpdate = Partial<
  Omit<ConversationRow, 'id' | 'dealershipId' | 'version' | 'needsAttention'>
> & {
  /** Defaults to a needs-attention alert when `attentionSince` is an instant. Null raises none. */
  alert?: NewAlert | null;
};

export async function getConversationRow(
  db: Queryable,
  dealershipId: string,
  conversationId: string,
): Promise<ConversationRow> {
  const [conversation] = await db
    .select()
    .from(conversations)
    .where(matchesConversation(dealershipId, conversationId));
  if (!conversation) throw new NotFoundError('Conversation');
  return conversation;
}

/** Every change to a conversation or its messages starts with this lock. */
export async function lockConversation(
  tx: Transaction,
  dealershipId: string,
  conversationId: string,
): Promise<ConversationRow> {
  const [conversation] = await tx
    .select()
    .from(conversations)
    .where(matchesConversation(dealershipId, conversationId))
    .for('no key update');
  if (!conversation) throw new NotFoundError('Conversation');
  return conversation;
}

export async function insertConversation(
  tx: Transaction,
  values: typeof conversations.$inferInsert,
): Promise<ConversationRow> {
  const conversation = await tx.insert(conversations).values(values).returning().then(getOnlyRow);
  await appendEvent(tx, conversation.dealershipId, 'conversation.created', conversation.id);
  return conversation;
}

/** Updates a locked conversation. An empty `update` still publishes it with a new version. */
export async function updateConversation(
  tx: Transaction,
  conversation: ConversationRow,
  { alert, ...update }: ConversationUpdate,
): Promise<ConversationRow> {
  const updatedConversation = await tx
    .update(conversations)
    .set({
      // Clearing attention means that staff have dealt with the customer, which ends every wait.
      ...(update.attentionSince === null && { escalatedAt: null, awaitingReplySince: null }),
      ...update,
      // Raising attention again keeps the first instant, from which the wait is measured.
      attentionSince:
        update.attentionSince && sql`coalesce(${conversations.attentionSince}, ${update.attentionSince})`,
      version: NEXT_VERSION,
    })
    .where(eq(conversations.id, conversation.id))
    .returning()
    .then(getOnlyRow);
  await appendEvent(tx, conversation.dealershipId, 'conversation.updated', conversation.id);
  if (update.customerId || update.phone || update.email)
    await reindexCustomers(tx, [updatedConversation.customerId]);

  if (alert) {
    await raiseAlert(tx, updatedConversation, alert);
  } else if (alert === undefined && update.attentionSince) {
    await raiseAlert(tx, updatedConversation, {
      types: ['needsAttention'],
      createdAt: update.attentionSince,
    });
  }
  return updatedConversation;
}

/** Republishes conversations after a change to what they show of a customer: name, vehicle, order or booking. */
export async function publishCustomerConversations(
  tx: Transaction,
  dealershipId: string,
  customerIds: string[],
): Promise<void> {
  await updateConversations(tx, dealershipId, equalsAny(conversations.customerId, customerIds), {});
}

/** Updates and publishes every conversation that matches `condition`, locking them in id order. */
export async function updateConversations(
  tx: Transaction,
  dealershipId: string,
  condition: SQL,
  update: Pick<ConversationUpdate, 'assigneeId'>,
): Promise<void> {
  const lockedConversationIds = tx
    .select({ id: conversations.id })
    .from(conversations)
    .where(condition)
    .orderBy(asc(conversations.id))
    .for('no key update');
  const rows = await tx
    .update(conversations)
    .set({ ...update, version: NEXT_VERSION })
    .where(inArray(conversations.id, lockedConversationIds))
    .returning({ id: conversations.id });
  await appendEvents(
    tx,
    dealershipId,
    'conversation.updated',
    rows.map((row) => row.id),
  );
}

/** A web chat visitor who gave a mobile number is answered by text, and one who gave none in the widget. */
export function getReplyKind({ channel, phone, email }: ConversationRow): ReplyKind | null {
  if (channel === 'email' && email) return 'email';
  if (phone) return 'text';
  return channel === 'webchat' ? 'chat' : null;
}

function matchesConversation(dealershipId: string, conversationId: string): SQL | undefined {
  return and(eq(conversations.id, conversationId), eq(conversations.dealershipId, dealershipId));
}

import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database.ts';
import { conversations } from '../../db/schema/conversations.ts';
import { textConsents } from '../../db/schema/textConsents.ts';
import { NotFoundError } from '../../errors.ts';
import type { Conversation, MessagePreview } from '../../schemas/conversations.ts';
import { getRequiredValue, indexById } from '../../utils/collections.ts';
import type { Actor, ServiceContext } from '../context.ts';
import { getReplyKind } from './conversationRecords.ts';
import { loadCustomerSummaries } from './loadCustomerSummaries.ts';

const SNIPPET_LENGTH = 160;

/** A conversation with every staff member's unread count, so that one load serves all of them. */
export type SharedConversation = Omit<Conversation, 'unreadBy' | 'unreadCount'> & {
  unreadCountByUserId: Record<string, number>;
};

const lastMessage = sql<MessagePreview | null>`(
  select json_build_object(
    'kind', kind,
    'direction', direction,
    'snippet', left(body, ${SNIPPET_LENGTH}),
    'authorType', author_type,
    'authorId', author_id,
    'mediaCount', (select count(*) from media where message_id = messages.id),
    'hasFailed', send_state = 'failed',
    'isMissedCall', coalesce((select handled_by = 'missed' from calls where message_id = messages.id), false)
  )
  from messages where conversation_id = conversations.id and sequence = conversations.preview_sequence
)`;

const unreadCountByUserId = sql<Record<string, number>>`(
  select coalesce(jsonb_object_agg(user_id, count), '{}') from unread_counts where conversation_id = conversations.id
)`;

/** Returns the dealership's conversations among `conversationIds`, in that order. */
export async function loadConversations(
  db: Queryable,
  dealershipId: string,
  conversationIds: string[],
): Promise<SharedConversation[]> {
  const rows = await db
    .select({
      conversation: conversations,
      isOptedOut: textConsents.isOptedOut,
      lastMessage,
      unreadCountByUserId,
    })
    .from(conversations)
    .leftJoin(
      textConsents,
      and(
        eq(textConsents.dealershipId, conversations.dealershipId),
        eq(textConsents.phone, conversations.phone),
      ),
    )
    .where(and(eq(conversations.dealershipId, dealershipId), inArray(conversations.id, conversationIds)));
  const customerSummaries = await loadCustomerSummaries(
    db,
    rows.map((row) => row.conversation.customerId),
  );

  const conversationsById = indexById(
    rows.map(({ conversation, ...details }): SharedConversation => ({
      id: conversation.id,
      version: conversation.version,
      customerId: conversation.customerId,
      customer: getRequiredValue(customerSummaries, conversation.customerId),
      channel: conversation.channel,
      status: conversation.status,
      assigneeId: conversation.assigneeId,
      needsAttention: conversation.needsAttention,
      aiHandled: conversation.aiHandled,
      phone: conversation.phone,
      email: conversation.email,
      subject: conversation.subject,
      replyKind: getReplyKind(conversation),
      isOptedOut: details.isOptedOut ?? false,
      messageCount: conversation.messageCount,
      lastMessage: details.lastMessage,
      lastActivityAt: conversation.lastActivityAt.toISOString(),
      unreadCountByUserId: details.unreadCountByUserId,
    })),
  );
  return conversationIds.flatMap((id) => conversationsById.get(id) ?? []);
}

export function personalizeConversation(
  sharedConversation: SharedConversation,
  userId: string,
): Conversation {
  const { unreadCountByUserId, ...conversation } = sharedConversation;
  return {
    ...conversation,
    unreadBy: Object.keys(unreadCountByUserId),
    unreadCount: unreadCountByUserId[userId] ?? 0,
  };
}

export async function getConversation(
  context: ServiceContext,
  actor: Actor,
  conversationId: string,
): Promise<Conversation> {
  const [conversation] = await loadConversations(context.db, actor.dealershipId, [conversationId]);
  if (!conversation) throw new NotFoundError('Conversation');
  return personalizeConversation(conversation, actor.userId);
}

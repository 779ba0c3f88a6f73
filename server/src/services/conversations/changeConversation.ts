import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import type { ConversationRow } from '../../db/schema/conversations.ts';
import { staffUsers, type StaffUserRow } from '../../db/schema/staff.ts';
import { ForbiddenError, ValidationError } from '../../errors.ts';
import type { Conversation, ConversationChanges } from '../../schemas/conversations.ts';
import type { Actor, ServiceContext } from '../context.ts';
import { appendSystemEntry } from '../messages/appendMessage.ts';
import { lockConversation, updateConversation } from './conversationRecords.ts';
import { getConversation } from './loadConversations.ts';

/** Applies a staff member's changes and records them in the timeline. Closing also clears `needsAttention`. */
export async function changeConversation(
  context: ServiceContext,
  actor: Actor,
  conversationId: string,
  changes: ConversationChanges,
): Promise<Conversation> {
  const now = context.clock.now();
  const author = { authorId: actor.userId, createdAt: now };

  await context.db.transaction(async (tx) => {
    // Locked before the conversation, in the same order as staff removal, which unassigns conversations.
    const assignee = changes.assigneeId ? await lockAssignee(tx, actor, changes.assigneeId) : undefined;
    const conversation = await lockConversation(tx, actor.dealershipId, conversationId);
    const { status = conversation.status, assigneeId = conversation.assigneeId } = changes;

    if (assigneeId !== conversation.assigneeId) {
      assertCanAssign(actor, conversation, assigneeId);
      const entry = assignee
        ? { type: 'assigned' as const, assigneeId: assignee.id, assigneeName: assignee.name }
        : { type: 'unassigned' as const };
      await appendSystemEntry(tx, conversation, entry, author);
    }

    const isClosing = status === 'closed' && conversation.status !== 'closed';
    const isReopening = status !== 'closed' && conversation.status === 'closed';
    if (isClosing || isReopening) {
      await appendSystemEntry(tx, conversation, { type: isClosing ? 'closed' : 'reopened' }, author);
    }

    const needsAttention = changes.needsAttention ?? (isClosing ? false : undefined);
    await updateConversation(tx, conversation, {
      status,
      assigneeId,
      ...(needsAttention !== undefined && { attentionSince: needsAttention ? now : null, alert: null }),
    });
  });
  return getConversation(context, actor, conversationId);
}

function assertCanAssign(actor: Actor, conversation: ConversationRow, assigneeId: string | null): void {
  const isTaking = conversation.assigneeId === null && assigneeId === actor.userId;
  const isReleasing = conversation.assigneeId === actor.userId && assigneeId === null;
  if (actor.role !== 'manager' && !isTaking && !isReleasing) {
    throw new ForbiddenError('Only a manager can reassign a conversation.');
  }
}

async function lockAssignee(tx: Transaction, actor: Actor, assigneeId: string): Promise<StaffUserRow> {
  const [assignee] = await tx
    .select()
    .from(staffUsers)
    .where(
      and(
        eq(staffUsers.id, assigneeId),
        eq(staffUsers.dealershipId, actor.dealershipId),
        eq(staffUsers.active, true),
      ),
    )
    .for('share');
  if (!assignee) throw new ValidationError('unknown_assignee', 'That person is not on your staff list.');
  return assignee;
}

import type { Actor, ServiceContext } from '../context.ts';
import { sendSignal } from '../events/signals.ts';
import { getConversationRow } from './conversationRecords.ts';

export async function announceTyping(
  { db }: ServiceContext,
  actor: Actor,
  conversationId: string,
): Promise<void> {
  const conversation = await getConversationRow(db, actor.dealershipId, conversationId);
  await sendSignal(db, {
    type: 'transientFrame',
    dealershipId: actor.dealershipId,
    frame: { type: 'conversation.typing', conversationId: conversation.id, userId: actor.userId },
  });
}

import { sql } from 'drizzle-orm';
import { transcriptTurns } from '../../db/schema/calls.ts';
import type { TranscriptTurn } from '../../schemas/calls.ts';
import type { ServiceContext } from '../context.ts';
import { setPreferredLanguage } from '../customers/customerRecords.ts';
import { updateMessage } from '../messages/appendMessage.ts';
import { sanitizeText } from '../messages/sanitizeText.ts';
import { indexConversationText } from '../search/searchIndex.ts';
import { getSecondsSinceAnswer, lockCallConversation, updateCall, type CallUpdate } from './callRecords.ts';

export type NewTranscriptTurn = Omit<TranscriptTurn, 'offsetSec'>;

interface AiOutcome {
  /** The caller, who on a shared number may differ from the conversation's customer. */
  customerId: string;
  summary: string;
  needsAttention: boolean;
  /** The caller's language, or null while it is uncertain. */
  language: string | null;
}

/** Stores turns as they happen, so that a crash loses none of the transcript, and applies `update`. */
export async function appendCallTurns(
  context: ServiceContext,
  callId: string,
  turns: NewTranscriptTurn[],
  update: CallUpdate = {},
): Promise<void> {
  const now = context.clock.now();
  await context.db.transaction(async (tx) => {
    const conversation = await lockCallConversation(tx, callId);
    const call = await updateCall(tx, callId, update);
    const rows = turns.map((turn, index) => ({
      ...turn,
      callId,
      text: sanitizeText(turn.text),
      sequence: sql`(select count(*) + ${index + 1} from transcript_turns where call_id = ${callId})`,
      offsetSec: getSecondsSinceAnswer(call, now),
    }));
    await tx.insert(transcriptTurns).values(rows);
    await indexConversationText(tx, conversation.id, rows.map((row) => row.text).join('\n'));
  });
}

/** Stores the result so far; a later result of the same call replaces it. It never clears `needsAttention`. */
export async function saveAiOutcome(
  context: ServiceContext,
  callId: string,
  outcome: AiOutcome,
): Promise<void> {
  const { language } = outcome;
  const summary = sanitizeText(outcome.summary);
  await context.db.transaction(async (tx) => {
    if (language) await setPreferredLanguage(tx, outcome.customerId, language);
    const conversation = await lockCallConversation(tx, callId);
    const call = await updateCall(tx, callId, { summary, language: language ?? undefined });

    const attentionSince = outcome.needsAttention ? context.clock.now() : undefined;
    await updateMessage(
      tx,
      conversation,
      call.messageId,
      { body: summary },
      { aiHandled: true, attentionSince },
    );
  });
}

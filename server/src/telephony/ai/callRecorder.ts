import { isEqual } from 'es-toolkit';
import type { AgentOutcome, AgentResponse, AgentSession, AgentTurn } from '../../agent/agentSession.ts';
import {
  appendCallTurns,
  saveAiOutcome,
  type NewTranscriptTurn,
} from '../../services/calls/aiCallRecords.ts';
import type { CallUpdate } from '../../services/calls/callRecords.ts';
import type { CallWriteQueue } from '../callWriteQueue.ts';
import type { DialogueRecorder, DialogueResult } from './dialogue.ts';

/** Stores an AI call as it happens. */
export class CallRecorder implements DialogueRecorder {
  private readonly writes: CallWriteQueue;
  private readonly callId: string;
  private readonly session: AgentSession;
  /** What the caller said or keyed since the last reply. It is stored together with the next reply. */
  private pendingTurn: NewTranscriptTurn | null = null;
  private lastEnqueuedSummary: string | null = null;
  private lastWrittenOutcome: AgentOutcome | null = null;

  constructor(writes: CallWriteQueue, callId: string, session: AgentSession) {
    this.writes = writes;
    this.callId = callId;
    this.session = session;
  }

  recordTurn(turn: AgentTurn, language: string): void {
    // The keys of a phone number get no replies, so they join into one turn.
    const previousText = this.pendingTurn?.text ?? '';
    if (turn.type === 'digit')
      this.pendingTurn = { speaker: 'customer', text: previousText + turn.digit, language };
    if (turn.type === 'text')
      this.pendingTurn = { speaker: 'customer', text: `${previousText} ${turn.text}`.trim(), language };
  }

  recordResponse({ replies, language, progress }: AgentResponse): void {
    if (replies.length === 0) return;
    const text = replies.map((reply) => reply.text).join(' ');
    this.storeTurns([{ speaker: 'ai', text, language }], { language, progress });

    // A booking's summary must survive a crash, and an emergency must not wait for the end of the call.
    const outcome = this.session.getOutcome();
    const isEmergency = outcome.attentionReason === 'emergency';
    const isChanged = outcome.summary !== this.lastEnqueuedSummary;
    if ((outcome.appointmentId || isEmergency) && isChanged) this.storeOutcome(outcome, isEmergency);
  }

  recordResult(result: DialogueResult): void {
    const outcome = this.session.getOutcome();
    this.storeTurns([]);
    this.storeOutcome(outcome, result === 'ended' && outcome.attentionReason !== null);
  }

  flush(): Promise<void> {
    return this.writes.flush();
  }

  private storeTurns(replyTurns: NewTranscriptTurn[], update?: CallUpdate): void {
    const turns = this.pendingTurn ? [this.pendingTurn, ...replyTurns] : replyTurns;
    this.pendingTurn = null;
    if (turns.length > 0)
      this.writes.enqueue((context) => appendCallTurns(context, this.callId, turns, update));
  }

  private storeOutcome(outcome: AgentOutcome, needsAttention: boolean): void {
    this.lastEnqueuedSummary = outcome.summary;
    const flaggedOutcome = { ...outcome, needsAttention };
    this.writes.enqueue(async (context) => {
      if (isEqual(flaggedOutcome, this.lastWrittenOutcome)) return;
      await saveAiOutcome(context, this.callId, flaggedOutcome);
      this.lastWrittenOutcome = flaggedOutcome;
    });
  }
}

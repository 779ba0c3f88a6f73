import type { AgentOutcome, AgentResponse, AgentSession, AgentTurn } from '../../agent/agentSession.ts';
import {
  appendCallTurns,
  saveAiOutcome,
  type NewTranscriptTurn,
} from '../../services/calls/aiCallRecords.ts';
import type { CallUpdate } from '../../services/calls/callRecords.ts';
import type { ServiceContext } from '../../services/context.ts';
import type { DialogueRecorder, DialogueResult } from './dialogue.ts';

/** Stores an AI call as it happens. Writes run in order and in the background, so they never delay audio. */
export class CallRecorder implements DialogueRecorder {
  readonly #context: ServiceContext;
  readonly #callId: string;
  readonly #session: AgentSession;
  #lastWrite = Promise.resolve();
  /** What the caller said or keyed since the last reply. It is stored together with the next reply. */
  #pendingTurn: NewTranscriptTurn | null = null;
  #savedSummary: string | null = null;

  constructor(context: ServiceContext, callId: string, session: AgentSession) {
    this.#context = context;
    this.#callId = callId;
    this.#session = session;
  }

  recordTurn(turn: AgentTurn, language: string): void {
    // The keys of a phone number get no replies, so they join into one turn.
    const previousText = this.#pendingTurn?.text ?? '';
    if (turn.type === 'digit')
      this.#pendingTurn = { speaker: 'customer', text: previousText + turn.digit, language };
    if (turn.type === 'text')
      this.#pendingTurn = { speaker: 'customer', text: `${previousText} ${turn.text}`.trim(), language };
  }

  recordResponse({ replies, language, progress }: AgentResponse): void {
    if (replies.length === 0) return;
    const text = replies.map((reply) => reply.text).join(' ');
    this.#storeTurns([{ speaker: 'ai', text, language }], { language, progress });

    // A booking's summary must survive a crash, and an emergency must not wait for the end of the call.
    const outcome = this.#session.getOutcome();
    const isEmergency = outcome.attentionReason === 'emergency';
    const isChanged = outcome.summary !== this.#savedSummary;
    if ((outcome.appointmentId || isEmergency) && isChanged) this.#storeOutcome(outcome, isEmergency);
  }

  recordResult(result: DialogueResult): void {
    const outcome = this.#session.getOutcome();
    this.#storeTurns([]);
    this.#storeOutcome(outcome, result === 'ended' && outcome.attentionReason !== null);
  }

  flush(): Promise<void> {
    return this.#lastWrite;
  }

  #storeTurns(replyTurns: NewTranscriptTurn[], update?: CallUpdate): void {
    const turns = this.#pendingTurn ? [this.#pendingTurn, ...replyTurns] : replyTurns;
    this.#pendingTurn = null;
    if (turns.length > 0)
      this.#enqueueWrite(() => appendCallTurns(this.#context, this.#callId, turns, update));
  }

  #storeOutcome(outcome: AgentOutcome, needsAttention: boolean): void {
    this.#savedSummary = outcome.summary;
    this.#enqueueWrite(() => saveAiOutcome(this.#context, this.#callId, { ...outcome, needsAttention }));
  }

  #enqueueWrite(write: () => Promise<void>): void {
    this.#lastWrite = this.#lastWrite.then(write).catch((error: unknown) => {
      this.#context.logger.error({ err: error, callId: this.#callId }, 'Storing an AI call failed');
    });
  }
}

import type { AgentOutcome, AgentResponse, AgentSession, AgentTurn } from '../../agent/agentSession.ts';
import type { TranscriptTurn } from '../../schemas/calls.ts';
import { appendCallTurn, saveAiOutcome } from '../../services/calls/aiCallRecords.ts';
import { updateCallState } from '../../services/calls/callLifecycle.ts';
import type { ServiceContext } from '../../services/context.ts';
import type { DialogueRecorder, DialogueResult } from './dialogue.ts';

/** Stores an AI call as it happens. Writes run in order and in the background, so they never delay audio. */
export class CallRecorder implements DialogueRecorder {
  readonly #context: ServiceContext;
  readonly #callId: string;
  readonly #session: AgentSession;
  #lastWrite = Promise.resolve();
  #language = 'und';
  /** Keys that the agent has not answered yet. A keyed-in number is stored as one turn. */
  #pendingDigits = '';
  #savedOutcome: AgentOutcome | null = null;

  constructor(context: ServiceContext, callId: string, session: AgentSession) {
    this.#context = context;
    this.#callId = callId;
    this.#session = session;
  }

  recordTurn(turn: AgentTurn, language: string): void {
    this.#language = language;
    if (turn.type === 'digit') this.#pendingDigits += turn.digit;
    if (turn.type === 'text') {
      this.#storePendingDigits();
      this.#storeTurn('customer', turn.text);
    }
  }

  recordResponse({ replies, language, progress }: AgentResponse): void {
    if (replies.length === 0) return;
    this.#language = language;
    this.#storePendingDigits();
    this.#storeTurn('ai', replies.map((reply) => reply.text).join(' '));
    this.#enqueueWrite(() => updateCallState(this.#context, this.#callId, { language, progress }));

    // A booking's summary must survive a crash, and an emergency must not wait for the end of the call.
    const outcome = this.#session.getOutcome();
    const isEmergency = outcome.attentionReason === 'emergency';
    const isChanged = outcome.summary !== this.#savedOutcome?.summary;
    if ((outcome.appointmentId || isEmergency) && isChanged) this.#storeOutcome(outcome, isEmergency);
  }

  recordResult(result: DialogueResult): void {
    const outcome = this.#session.getOutcome();
    this.#storePendingDigits();
    this.#storeOutcome(outcome, result === 'ended' && outcome.attentionReason !== null);
  }

  flush(): Promise<void> {
    return this.#lastWrite;
  }

  #storePendingDigits(): void {
    if (this.#pendingDigits) this.#storeTurn('customer', this.#pendingDigits);
    this.#pendingDigits = '';
  }

  #storeTurn(speaker: TranscriptTurn['speaker'], text: string): void {
    const turn = { speaker, text, language: this.#language };
    this.#enqueueWrite(() => appendCallTurn(this.#context, this.#callId, turn));
  }

  #storeOutcome(outcome: AgentOutcome, needsAttention: boolean): void {
    this.#savedOutcome = outcome;
    this.#enqueueWrite(() => saveAiOutcome(this.#context, this.#callId, { ...outcome, needsAttention }));
  }

  #enqueueWrite(write: () => Promise<void>): void {
    this.#lastWrite = this.#lastWrite.then(write).catch((error: unknown) => {
      this.#context.logger.error({ err: error, callId: this.#callId }, 'Storing an AI call failed');
    });
  }
}

import { withTimeout } from 'es-toolkit';
import type { AgentReply, AgentResponse, AgentSession, AgentTurn } from '../../agent/agentSession.ts';
import type { SpeechEngines } from '../../speech/speechEngines.ts';
import type { AiCallRequest } from '../aiCallRunner.ts';
import { AudioChannel } from './audioChannel.ts';
import type { TurnQueue } from './turnQueue.ts';

export const MAX_CALL_DURATION_MS = 10 * 60_000;
/** A query that never returns would otherwise leave the caller in silence. */
export const TURN_TIMEOUT_MS = 20_000;

/** Receives what is said, as it happens. */
export interface DialogueRecorder {
  recordTurn(turn: AgentTurn, language: string): void;
  recordResponse(response: AgentResponse): void;
  /** Resolves once everything recorded so far is stored. Never rejects. */
  flush(): Promise<void>;
}

interface DialogueOptions extends Pick<AiCallRequest, 'leg' | 'ringStaff'> {
  turns: TurnQueue;
  session: AgentSession;
  speech: SpeechEngines;
  recorder: DialogueRecorder;
}

export type DialogueResult = 'ended' | 'handedOver';

/** Passes a caller's turns to an agent session, one at a time, and the replies back to the leg. */
export class Dialogue {
  private readonly options: DialogueOptions;
  private readonly turns: TurnQueue;
  /** Null on a leg that carries typed text. */
  private readonly audio: AudioChannel | null;
  private synthesisError: Error | null = null;

  constructor(options: DialogueOptions) {
    this.options = options;
    this.turns = options.turns;
    this.audio = options.leg.medium === 'audio' ? this.createAudioChannel() : null;
  }

  /** Resolves once the leg has ended or a staff member has it. Rejects when the AI cannot reply. */
  async run(): Promise<DialogueResult> {
    const { leg } = this.options;
    const timeLimit = setTimeout(() => this.turns.enqueue({ type: 'timeLimit' }), MAX_CALL_DURATION_MS);
    leg.on('ended', this.handleEnd);
    if (leg.state === 'ended') this.turns.close();
    try {
      return await this.exchangeTurns();
    } finally {
      clearTimeout(timeLimit);
      leg.off('ended', this.handleEnd);
      this.audio?.close();
    }
  }

  private readonly handleEnd = (): void => void this.closeTurnQueue();

  private async closeTurnQueue(): Promise<void> {
    await this.audio?.flushSpeech();
    this.turns.close();
  }

  private createAudioChannel(): AudioChannel {
    const { leg, speech, session } = this.options;
    return new AudioChannel({
      leg,
      speech,
      isCompleteAnswer: (text) => session.isCompleteAnswer(text),
      onTurn: (turn) => this.turns.enqueue(turn),
      onSynthesisError: (cause) => {
        this.synthesisError = new Error('A prompt could not be synthesized', { cause });
        this.turns.close();
      },
    });
  }

  private async exchangeTurns(): Promise<DialogueResult> {
    const { leg, session, recorder } = this.options;
    let result = await this.deliverResponse(await withTimeout(() => session.start(), TURN_TIMEOUT_MS));
    while (!result) {
      const turn = await this.turns.dequeue();
      if (this.synthesisError) throw this.synthesisError;
      if (!turn) return 'ended';

      this.audio?.cancelPrompt();
      const response = await withTimeout(() => session.handleTurn(turn), TURN_TIMEOUT_MS);
      recorder.recordTurn(turn, response.language);
      // After a hang-up the caller's last words still count, but the reply to them is never spoken.
      if (leg.state !== 'ended') result = await this.deliverResponse(response, turn);
    }
    return result;
  }

  /** Returns null while the dialogue continues. */
  private async deliverResponse(response: AgentResponse, turn?: AgentTurn): Promise<DialogueResult | null> {
    const { leg, recorder } = this.options;
    const { replies, next } = response;
    recorder.recordResponse(response);
    // A typed reply acknowledges the turn, so it waits for storage. Speech must not wait.
    if (!this.audio) await recorder.flush();
    leg.sendText(replies.map(({ text, language }) => ({ text, language })));

    if (turn?.type === 'takeover') return this.handOver(replies);
    if (next === 'end') return this.endCall(replies);
    if (next === 'ringStaff') return this.ringStaff(replies);
    await this.audio?.startPrompt(replies, { acceptsSpeech: next === 'listen' });
    return null;
  }

  private async handOver(replies: AgentReply[]): Promise<DialogueResult> {
    await this.audio?.playAnnouncement(replies);
    return this.options.leg.state === 'ended' ? 'ended' : 'handedOver';
  }

  private async endCall(replies: AgentReply[]): Promise<DialogueResult | null> {
    // A text leg ends in the same tick as its last reply, so that the remote party sees both together.
    if (this.audio) await this.audio.playAnnouncement(replies);
    if (this.turns.hasTurn('takeover')) return null;
    this.options.leg.hangUp();
    return 'ended';
  }

  private async ringStaff(replies: AgentReply[]): Promise<DialogueResult | null> {
    const { leg, ringStaff } = this.options;
    await this.audio?.playAnnouncement(replies);
    if (leg.state === 'ended' || this.turns.hasTurn('takeover')) return null;
    if (await ringStaff?.()) return 'handedOver';
    // Keys pressed during the ringing answer no question.
    this.turns.discardTurns('digit');
    this.turns.enqueue({ type: 'staffUnavailable' });
    return null;
  }
}

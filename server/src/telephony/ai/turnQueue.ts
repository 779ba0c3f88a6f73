import type { AgentTurn } from '../../agent/agentSession.ts';
import type { CallLeg } from '../callLeg.ts';

/** Buffers the turns of a call, the leg's keys and typed text among them, for a single consumer. */
export class TurnQueue {
  private readonly leg: CallLeg;
  private turns: AgentTurn[] = [];
  private isClosed = false;
  private notifyConsumer: (() => void) | null = null;

  constructor(leg: CallLeg) {
    this.leg = leg;
    leg.on('digit', this.handleDigit).on('text', this.handleText);
  }

  enqueue(turn: AgentTurn): void {
    this.turns.push(turn);
    this.notifyConsumer?.();
  }

  hasTurn(type: AgentTurn['type']): boolean {
    return this.turns.some((turn) => turn.type === type);
  }

  discardTurns(type: AgentTurn['type']): void {
    this.turns = this.turns.filter((turn) => turn.type !== type);
  }

  close(): void {
    this.leg.off('digit', this.handleDigit).off('text', this.handleText);
    this.isClosed = true;
    this.notifyConsumer?.();
  }

  /** Waits for the next turn. Resolves undefined once the queue is closed and empty. */
  async dequeue(): Promise<AgentTurn | undefined> {
    if (this.turns.length === 0 && !this.isClosed) {
      await new Promise<void>((resolve) => (this.notifyConsumer = resolve));
    }
    return this.turns.shift();
  }

  private readonly handleDigit = (digit: string): void => this.enqueue({ type: 'digit', digit });

  private readonly handleText = (text: string): void => this.enqueue({ type: 'text', text });
}

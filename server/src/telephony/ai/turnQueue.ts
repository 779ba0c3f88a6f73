import type { AgentTurn } from '../../agent/agentSession.ts';

/** Buffers the turns of a call for a single consumer, which takes them one at a time. */
export class TurnQueue {
  readonly #turns: AgentTurn[] = [];
  #isClosed = false;
  #notifyConsumer: (() => void) | null = null;

  enqueue(turn: AgentTurn): void {
    this.#turns.push(turn);
    this.#notifyConsumer?.();
  }

  hasTurn(type: AgentTurn['type']): boolean {
    return this.#turns.some((turn) => turn.type === type);
  }

  close(): void {
    this.#isClosed = true;
    this.#notifyConsumer?.();
  }

  /** Waits for the next turn. Resolves undefined once the queue is closed and empty. */
  async dequeue(): Promise<AgentTurn | undefined> {
    if (this.#turns.length === 0 && !this.#isClosed) {
      await new Promise<void>((resolve) => (this.#notifyConsumer = resolve));
    }
    return this.#turns.shift();
  }
}

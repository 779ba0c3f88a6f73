import type { ServerFrame } from '../schemas/events.ts';
import { listSessionActors } from '../services/auth/sessions.ts';
import type { Actor, ServiceContext } from '../services/context.ts';
import { listEventsAfter } from '../services/events/eventLog.ts';
import { loadEventPayloads } from './loadEventPayloads.ts';

const EVENT_BATCH_SIZE = 200;

export interface Subscriber {
  actor: Actor;
  lastEventId: number;
  sendFrame(frame: ServerFrame): void;
  closeAsUnauthenticated(): void;
}

/** Delivers one dealership's event log, in order, to its subscribers in this process. */
export class DealershipFeed {
  readonly subscribers = new Set<Subscriber>();
  private isDelivering = false;
  private mayHaveNewEvents = false;

  constructor(
    private readonly context: ServiceContext,
    private readonly dealershipId: string,
  ) {}

  /** Calls during a delivery coalesce into one more pass, so that events never overtake each other. */
  async deliverNewEvents(): Promise<void> {
    this.mayHaveNewEvents = true;
    if (this.isDelivering) return;

    this.isDelivering = true;
    try {
      while (this.mayHaveNewEvents && this.subscribers.size > 0) {
        this.mayHaveNewEvents = false;
        await this.deliverBatch([...this.subscribers]);
      }
    } finally {
      this.isDelivering = false;
    }
  }

  broadcastFrame(frame: ServerFrame): void {
    for (const subscriber of this.subscribers) subscriber.sendFrame(frame);
  }

  async closeRevokedSessions(): Promise<void> {
    const subscribers = [...this.subscribers];
    const validActors = await listSessionActors(
      this.context,
      subscribers.map(({ actor }) => actor.sessionId),
    );
    const validSessionIds = new Set(validActors.map((actor) => actor.sessionId));
    for (const subscriber of subscribers) {
      if (!validSessionIds.has(subscriber.actor.sessionId)) subscriber.closeAsUnauthenticated();
    }
  }

  private async deliverBatch(subscribers: Subscriber[]): Promise<void> {
    const oldestEventId = Math.min(...subscribers.map((subscriber) => subscriber.lastEventId));
    const events = await listEventsAfter(this.context.db, this.dealershipId, oldestEventId, EVENT_BATCH_SIZE);
    if (events.length === EVENT_BATCH_SIZE) this.mayHaveNewEvents = true;

    const serializeEvent = await loadEventPayloads(this.context, this.dealershipId, events);
    for (const subscriber of subscribers) {
      for (const event of events.filter(({ sequence }) => sequence > subscriber.lastEventId)) {
        const frame = serializeEvent(event, subscriber.actor);
        if (frame) subscriber.sendFrame(frame);
        subscriber.lastEventId = event.sequence;
      }
    }
  }
}

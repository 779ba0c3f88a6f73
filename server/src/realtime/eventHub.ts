import type { ServiceContext } from '../services/context.ts';
import type { Signal } from '../services/events/signals.ts';
import { DealershipFeed, type Subscriber } from './dealershipFeed.ts';
import { listenForSignals } from './listenForSignals.ts';

/** Bounds the delay of an event whose signal was lost or whose delivery failed. */
const RECONCILE_INTERVAL_MS = 5000;

/** Routes the signals of all processes to the dealership feeds that have subscribers in this one. */
export class EventHub {
  private readonly feeds = new Map<string, DealershipFeed>();
  private readonly abortController = new AbortController();
  private readonly listenerTask: Promise<void>;
  private readonly reconcileTimer = setInterval(() => this.reconcileFeeds(), RECONCILE_INTERVAL_MS);

  constructor(private readonly context: ServiceContext) {
    this.listenerTask = listenForSignals(
      context,
      { onSignal: (signal) => this.handleSignal(signal), onListening: () => this.reconcileFeeds() },
      this.abortController.signal,
    );
  }

  addSubscriber(subscriber: Subscriber): void {
    const { dealershipId } = subscriber.actor;
    const feed = this.feeds.get(dealershipId) ?? new DealershipFeed(this.context, dealershipId);
    this.feeds.set(dealershipId, feed);
    feed.subscribers.add(subscriber);
    this.logFailure(feed.deliverNewEvents());
  }

  removeSubscriber(subscriber: Subscriber): void {
    const feed = this.feeds.get(subscriber.actor.dealershipId);
    feed?.subscribers.delete(subscriber);
    if (feed?.subscribers.size === 0) this.feeds.delete(subscriber.actor.dealershipId);
  }

  async stop(): Promise<void> {
    clearInterval(this.reconcileTimer);
    this.abortController.abort();
    await this.listenerTask;
  }

  private handleSignal(signal: Signal): void {
    const feed = this.feeds.get(signal.dealershipId);
    if (!feed) return;

    switch (signal.type) {
      case 'eventsAppended':
        return this.logFailure(feed.deliverNewEvents());
      case 'sessionsRevoked':
        return this.logFailure(feed.closeRevokedSessions());
      case 'transientFrame':
        return feed.broadcastFrame(signal.frame);
    }
  }

  private reconcileFeeds(): void {
    for (const feed of this.feeds.values()) {
      this.logFailure(feed.closeRevokedSessions().then(() => feed.deliverNewEvents()));
    }
  }

  private logFailure(task: Promise<void>): void {
    task.catch((error: unknown) => this.context.logger.error({ err: error }, 'Event delivery failed'));
  }
}

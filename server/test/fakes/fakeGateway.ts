import type { DeliveryError, Gateway } from '../../src/channels/gateway.ts';

export interface FakeGateway<Handlers, SentMessage> extends Gateway<Handlers> {
  /** Every message that the gateway accepted, oldest first. */
  readonly sentMessages: (SentMessage & { sentAt: Date })[];
  /** Makes one send reject with `error`. Each call queues one more failure. */
  failNextSend(error: DeliveryError): void;
}

interface FakeGatewayParts<Handlers, SentMessage> {
  gateway: FakeGateway<Handlers, SentMessage>;
  getHandlers: () => Handlers;
  recordSend: (message: SentMessage) => Promise<void>;
}

/** The lifecycle and send log that the SMS, MMS and email fakes share. */
export function createFakeGateway<Handlers, SentMessage>(): FakeGatewayParts<Handlers, SentMessage> {
  const sentMessages: (SentMessage & { sentAt: Date })[] = [];
  const queuedErrors: DeliveryError[] = [];
  let activeHandlers: Handlers | null = null;

  return {
    gateway: {
      sentMessages,
      start(handlers) {
        activeHandlers = handlers;
        return Promise.resolve();
      },
      stop() {
        activeHandlers = null;
        return Promise.resolve();
      },
      getStatus: () => (activeHandlers ? 'connected' : 'disconnected'),
      failNextSend(error) {
        queuedErrors.push(error);
      },
    },
    getHandlers() {
      if (!activeHandlers) throw new Error('The fake gateway has not been started');
      return activeHandlers;
    },
    recordSend(message) {
      const error = queuedErrors.shift();
      if (error) return Promise.reject(error);
      sentMessages.push({ ...message, sentAt: new Date() });
      return Promise.resolve();
    },
  };
}

import type { Logger } from 'pino';
import type { SipSettings } from './sipSettings.ts';
import type { TrunkAddresses } from './trunkAddresses.ts';

/** Sends a serialized SIP message to one remote address or over one connection. */
export type SendMessage = (message: string) => void;

export interface SipTransportOptions {
  settings: SipSettings;
  /** Messages and connections from any other address are dropped without a reply. */
  trunkAddresses: TrunkAddresses;
  logger: Logger;
  /** `reply` sends to where `message` came from. */
  onMessage: (message: string, reply: SendMessage) => void;
  /** An established connection to the trunk closed. */
  onDisconnect: () => void;
}

/** Carries serialized SIP messages reliably. */
export interface SipTransport {
  /** Returns the local port. */
  open(): Promise<number>;
  close(): Promise<void>;
  /** Rejects when the trunk cannot be reached. */
  sendToTrunk(message: string): Promise<void>;
  /** Closes the connection to the trunk, so that the next message opens a new one. */
  resetConnection?(): void;
}

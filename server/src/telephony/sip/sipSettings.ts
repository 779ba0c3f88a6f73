import type { MediaSettings } from '../media/mediaSettings.ts';

export const DEFAULT_SIP_PORTS = { udp: 5060, tls: 5061 };

export interface SipSettings {
  trunkHost: string;
  trunkPort: number;
  transport: 'udp' | 'tls';
  /** The local signaling port; 0 lets the system choose. */
  port: number;
  /** Answers digest challenges. Null for a trunk that authenticates by address. */
  credentials: { username: string; password: string } | null;
  shouldRegister: boolean;
  /** IPv4 addresses and CIDR ranges that may send SIP, besides the addresses of `trunkHost`. */
  allowedAddresses: string[];
  /** PEM texts. `ca` replaces the system's roots; with `cert` and `key` the trunk can also connect to us. */
  tls: { ca?: string; cert?: string; key?: string };
  media: MediaSettings;
}

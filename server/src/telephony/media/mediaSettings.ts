/** Where the server sends and receives call audio. */
export interface MediaSettings {
  /** The local IPv4 address that sockets bind to. */
  bindAddress: string;
  /** The IPv4 address that peers are told to send to; behind NAT it differs from `bindAddress`. */
  publicAddress: string;
  /** The first and last UDP port, inclusive. */
  portRange: [number, number];
  /** A leg that receives no RTP for this long ends with `media_timeout`. */
  inactivityTimeoutMs: number;
}

import { createSocket, type Socket, type SocketOptions } from 'node:dgram';
import { once } from 'node:events';
import type { MediaSettings } from '../media/mediaSettings.ts';

/** Every address is already numeric. The default lookup would defer each packet to the next tick. */
const SOCKET_OPTIONS: SocketOptions = {
  type: 'udp4',
  lookup: (address, _options, callback) => callback(null, address, 4),
};

/** Binds even ports in rotation, so that late packets of an ended call do not reach the next one. */
export class RtpPortPool {
  private readonly settings: MediaSettings;
  private bindAttemptCount = 0;

  constructor(settings: MediaSettings) {
    this.settings = settings;
  }

  /** Closing the socket returns its port to the pool. */
  async openSocket(): Promise<Socket> {
    const [minPort, maxPort] = this.settings.portRange;
    const firstEvenPort = minPort + (minPort % 2);
    const portCount = Math.floor((maxPort - firstEvenPort) / 2) + 1;

    let bindError: unknown;
    for (let attempt = 0; attempt < portCount; attempt++) {
      const port = firstEvenPort + 2 * (this.bindAttemptCount++ % portCount);
      const socket = createSocket(SOCKET_OPTIONS);
      try {
        // With a synchronous lookup, bind emits its result before it returns.
        const binding = once(socket, 'listening');
        socket.bind(port, this.settings.bindAddress);
        await binding;
        return socket;
      } catch (error) {
        bindError = error;
        socket.close();
      }
    }
    throw new Error(`No RTP port between ${minPort} and ${maxPort} could be bound`, { cause: bindError });
  }
}

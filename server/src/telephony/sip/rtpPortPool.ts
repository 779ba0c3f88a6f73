import { createSocket, type Socket } from 'node:dgram';
import { once } from 'node:events';
import type { MediaSettings } from '../media/mediaSettings.ts';

/** Binds even ports in rotation, so that late packets of an ended call do not reach the next one. */
export class RtpPortPool {
  readonly #settings: MediaSettings;
  #bindAttemptCount = 0;

  constructor(settings: MediaSettings) {
    this.#settings = settings;
  }

  /** Closing the socket returns its port to the pool. */
  async openSocket(): Promise<Socket> {
    const [minPort, maxPort] = this.#settings.portRange;
    const firstEvenPort = minPort + (minPort % 2);
    const portCount = Math.floor((maxPort - firstEvenPort) / 2) + 1;

    let bindError: unknown;
    for (let attempt = 0; attempt < portCount; attempt++) {
      const port = firstEvenPort + 2 * (this.#bindAttemptCount++ % portCount);
      const socket = createSocket('udp4');
      try {
        await once(socket.bind(port, this.#settings.bindAddress), 'listening');
        return socket;
      } catch (error) {
        bindError = error;
        socket.close();
      }
    }
    throw new Error(`No RTP port between ${minPort} and ${maxPort} could be bound`, { cause: bindError });
  }
}

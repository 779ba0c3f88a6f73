import { once } from 'node:events';
import type { AddressInfo, Socket } from 'node:net';
import { connect, createServer, type Server, type TLSSocket } from 'node:tls';
import { noop } from 'es-toolkit';
import { SipStreamFramer } from './sipFraming.ts';
import type { SipTransport, SipTransportOptions } from './sipTransport.ts';

const CONNECT_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 30_000;

/** Connects to the trunk on demand and, given a certificate, also accepts the trunk's connections. */
export class TlsTransport implements SipTransport {
  private readonly options: SipTransportOptions;
  private readonly sockets = new Set<Socket>();
  private server: Server | undefined;
  private trunkConnection: Promise<TLSSocket> | undefined;
  private isClosed = false;

  constructor(options: SipTransportOptions) {
    this.options = options;
  }

  async open(): Promise<number> {
    const { settings, trunkAddresses } = this.options;
    if (!settings.tls.cert) return settings.port;

    this.server = createServer(settings.tls, (socket) => this.readMessages(socket));
    this.server.on('connection', (socket: Socket) => {
      this.trackSocket(socket);
      if (!trunkAddresses.includes(socket.remoteAddress ?? '')) socket.destroy();
    });
    await once(this.server.listen(settings.port, settings.media.bindAddress), 'listening');
    return (this.server.address() as AddressInfo).port;
  }

  async close(): Promise<void> {
    this.isClosed = true;
    for (const socket of this.sockets) socket.destroy();
    if (this.server) await once(this.server.close(), 'close');
  }

  async sendToTrunk(message: string): Promise<void> {
    const address = await this.options.trunkAddresses.getSelectedAddress();
    if (this.isClosed) return;
    this.trunkConnection ??= this.connectToTrunk(address);
    (await this.trunkConnection).write(message);
  }

  /** TCP takes about 15 minutes to give up on a connection that a firewall dropped without a reset. */
  resetConnection(): void {
    this.trunkConnection?.then((socket) => socket.destroy(), noop);
  }

  private async connectToTrunk(address: string): Promise<TLSSocket> {
    const { trunkHost, trunkPort, tls } = this.options.settings;
    const servername = trunkHost === address ? undefined : trunkHost;
    const socket = connect({
      ...tls,
      host: address,
      port: trunkPort,
      servername,
      timeout: CONNECT_TIMEOUT_MS,
    });
    this.trackSocket(socket);
    socket.once('timeout', () => {
      socket.destroy(new Error(`SIP TLS connection timed out after ${CONNECT_TIMEOUT_MS} ms`));
    });
    socket.once('close', () => (this.trunkConnection = undefined));
    this.readMessages(socket);

    await once(socket, 'secureConnect');
    return socket.setTimeout(0).once('close', this.options.onDisconnect);
  }

  private trackSocket(socket: Socket): void {
    this.sockets.add(socket);
    socket.setKeepAlive(true, KEEP_ALIVE_DELAY_MS).once('close', () => this.sockets.delete(socket));
  }

  private readMessages(socket: TLSSocket): void {
    const { logger, onMessage } = this.options;
    const framer = new SipStreamFramer();
    const logError = (error: unknown): void => logger.warn({ err: error }, 'SIP TLS connection failed');
    // A call outlives the connection that it arrived on.
    const sendReply = (message: string): void => {
      if (socket.writable) socket.write(message);
      else this.sendToTrunk(message).catch(logError);
    };

    socket.on('error', logError);
    socket.on('data', (chunk: Buffer) => {
      try {
        for (const message of framer.pushChunk(chunk)) onMessage(message, sendReply);
      } catch (error) {
        logError(error);
        socket.destroy();
      }
    });
  }
}

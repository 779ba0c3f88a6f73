import { createSocket, type RemoteInfo } from 'node:dgram';
import { once } from 'node:events';
import type { SipTransport, SipTransportOptions } from './sipTransport.ts';
import { UdpRetransmitter } from './udpRetransmitter.ts';

export class UdpTransport implements SipTransport {
  private readonly options: SipTransportOptions;
  private readonly socket = createSocket('udp4');
  private readonly retransmitter = new UdpRetransmitter();
  private isClosed = false;

  constructor(options: SipTransportOptions) {
    this.options = options;
  }

  async open(): Promise<number> {
    const { settings, logger } = this.options;
    this.socket.on('message', (datagram, remote) => this.receiveDatagram(datagram, remote));
    this.socket.bind(settings.port, settings.media.bindAddress);
    await once(this.socket, 'listening');
    this.socket.on('error', (error) => logger.warn({ err: error }, 'SIP UDP socket failed'));
    return this.socket.address().port;
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.retransmitter.clear();
    await once(this.socket.close(), 'close');
  }

  async sendToTrunk(message: string): Promise<void> {
    const { settings, trunkAddresses } = this.options;
    this.sendMessage(message, settings.trunkPort, await trunkAddresses.getSelectedAddress());
  }

  private receiveDatagram(datagram: Buffer, { address, port }: RemoteInfo): void {
    if (port === 0 || !this.options.trunkAddresses.includes(address)) return;
    const message = datagram.toString();
    if (!this.retransmitter.acceptMessage(message)) return;
    this.options.onMessage(message, (reply) => this.sendMessage(reply, port, address));
  }

  private sendMessage(message: string, port: number, address: string): void {
    if (this.isClosed) return;
    this.retransmitter.sendMessage(message, (datagram) => this.socket.send(datagram, port, address));
  }
}

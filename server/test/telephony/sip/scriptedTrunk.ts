import { EventEmitter, once } from 'node:events';
import { onTestFinished } from 'vitest';
import { RtpHeader, RtpPacket } from 'werift';
import { createLogger } from '../../../src/logger.ts';
import { SipGateway } from '../../../src/telephony/sip/sipGateway.ts';
import { LOOPBACK_MEDIA_SETTINGS, openUdpSocket } from '../udpSockets.ts';
import { createDialogRequest, createRequest, createResponse, createSdp } from './sipMessages.ts';

/** The trunk's side of the signaling. It answers OPTIONS, BYE and unregistration; the test does the rest. */
export class ScriptedTrunk extends EventEmitter {
  /** Received messages that `waitForMessage` has not returned yet, without retransmissions. */
  unreadMessages = [];
  receivedMessages = [];
  /** Sends to where the latest message came from. */
  sendMessage = (_message) => {};

  receiveMessage(message, reply) {
    this.sendMessage = reply;
    if (/^(OPTIONS|BYE) |^Expires: 0/m.test(message)) reply(createResponse(message, 200));
    // A slow machine makes the gateway retransmit, which a test must not take for the next request.
    if (!this.receivedMessages.includes(message)) this.unreadMessages.push(message);
    this.receivedMessages.push(message);
    this.emit('message');
  }

  async waitForMessage(prefix) {
    const index = this.unreadMessages.findIndex((message) => message.startsWith(prefix));
    if (index !== -1) return this.unreadMessages.splice(index, 1)[0];
    await once(this, 'message');
    return this.waitForMessage(prefix);
  }

  countTransmissions(message) {
    return this.receivedMessages.filter((receivedMessage) => receivedMessage === message).length;
  }

  /** Resolves once the gateway has processed every message sent so far. */
  async waitForGateway() {
    this.sendMessage(createRequest('OPTIONS'));
    await this.waitForMessage('SIP/2.0 200');
  }

  async respondTo(method, statusCode, options) {
    const request = await this.waitForMessage(method);
    this.sendMessage(createResponse(request, statusCode, options));
    return request;
  }
}

export async function startGateway({ media = {}, ...settings }) {
  const gateway = new SipGateway(
    {
      trunkHost: '127.0.0.1',
      transport: 'udp',
      port: 0,
      credentials: null,
      shouldRegister: false,
      allowedAddresses: [],
      tls: {},
      media: { ...LOOPBACK_MEDIA_SETTINGS, ...media },
      ...settings,
    },
    createLogger('silent'),
  );
  const incomingCalls = [];
  await gateway.start((call) => incomingCalls.push(call));
  onTestFinished(() => gateway.stop());
  return { gateway, incomingCalls };
}

/** Starts a gateway and its UDP trunk, and resolves when the gateway has sent its first request. */
export async function startUdpTrunk(settings = {}) {
  const trunk = new ScriptedTrunk();
  const sipSocket = await openUdpSocket();
  const rtpSocket = await openUdpSocket();
  const rtpPort = rtpSocket.address().port;
  const receivedPackets = [];
  sipSocket.on('message', (datagram, { port }) => {
    trunk.receiveMessage(datagram.toString(), (reply) => sipSocket.send(reply, port, '127.0.0.1'));
  });
  rtpSocket.on('message', (datagram) => receivedPackets.push(RtpPacket.deSerialize(datagram)));
  const { gateway, incomingCalls } = await startGateway({ trunkPort: sipSocket.address().port, ...settings });
  await once(trunk, 'message');

  async function sendInvite({ sdp = {}, ...options } = {}) {
    const invite = createRequest('INVITE', { body: createSdp({ port: rtpPort, ...sdp }), ...options });
    trunk.sendMessage(invite);
    const ringingResponse = await trunk.waitForMessage('SIP/2.0 180');
    return { ...incomingCalls.pop(), invite, ringingResponse };
  }

  async function connectCall(options = {}) {
    const { leg } = await sendInvite(options);
    // The first frame shows that the RTP thread has the stream's format, and so accepts packets.
    await Promise.all([once(leg, 'audio'), leg.answer()]);
    const answer = await trunk.waitForMessage('SIP/2.0 200');
    trunk.sendMessage(createDialogRequest('ACK', answer, { cseq: 1, body: options.ackBody }));

    const serverRtpPort = Number(/m=audio (\d+)/.exec(answer)[1]);
    const sendDatagram = (datagram) => rtpSocket.send(datagram, serverRtpPort, '127.0.0.1');
    const sendPacket = (header, payload) =>
      sendDatagram(new RtpPacket(new RtpHeader(header), Buffer.from(payload)).serialize());
    return { leg, answer, serverRtpPort, sendDatagram, sendPacket };
  }

  return { gateway, trunk, incomingCalls, rtpPort, receivedPackets, sendInvite, connectCall };
}

import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:tls';
import { generate } from 'selfsigned';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createLogger } from '../../../src/logger.ts';
import { SipStreamFramer } from '../../../src/telephony/sip/sipFraming.ts';
import { TrunkAddresses } from '../../../src/telephony/sip/trunkAddresses.ts';
import { UdpTransport } from '../../../src/telephony/sip/udpTransport.ts';
import { WAIT_OPTIONS } from '../timeouts.ts';
import { LOOPBACK_MEDIA_SETTINGS, openUdpSocket } from '../udpSockets.ts';
import { ScriptedTrunk, startGateway, startUdpTrunk } from './scriptedTrunk.ts';
import { CALLER_NUMBER, createRequest, getHeader } from './sipMessages.ts';

const REGISTRATION = { shouldRegister: true, credentials: { username: 'lakeside', password: 'secret' } };
const CHALLENGE = { headers: { 'WWW-Authenticate': 'Digest realm="trunk", nonce="n1"' } };

const hashMd5 = (text) => createHash('md5').update(text).digest('hex');

describe('registration', () => {
  it('answers the digest challenge with the password', async () => {
    const { trunk } = await startUdpTrunk(REGISTRATION);

    await trunk.respondTo('REGISTER', 401, CHALLENGE);
    const request = await trunk.waitForMessage('REGISTER');

    const uri = request.split(' ')[1];
    const expectedDigest = hashMd5(`${hashMd5('lakeside:trunk:secret')}:n1:${hashMd5(`REGISTER:${uri}`)}`);
    expect(getHeader(request, 'Authorization')).toContain(`response="${expectedDigest}"`);
  });

  it.each([
    [200, 'connected'],
    [403, 'disconnected'],
  ])('reports status %i as %s', async (statusCode, expectedStatus) => {
    const { gateway, trunk } = await startUdpTrunk(REGISTRATION);

    await trunk.respondTo('REGISTER', statusCode);

    await expect.poll(() => gateway.getStatus(), WAIT_OPTIONS).toBe(expectedStatus);
  });

  it('refreshes within the interval that the registrar granted', async () => {
    const { trunk } = await startUdpTrunk(REGISTRATION);

    await trunk.respondTo('REGISTER', 200, { headers: { Contact: '<sip:lakeside@127.0.0.1>;expires=1' } });

    expect(getHeader(await trunk.waitForMessage('REGISTER'), 'CSeq')).toBe('2 REGISTER');
  });

  it("retries with the registrar's minimum interval", async () => {
    const { trunk } = await startUdpTrunk(REGISTRATION);

    await trunk.respondTo('REGISTER', 423, { headers: { 'Min-Expires': 600 } });

    expect(getHeader(await trunk.waitForMessage('REGISTER'), 'Expires')).toBe('600');
  });

  it('is connected without registration once the trunk answers OPTIONS', async () => {
    const { gateway } = await startUdpTrunk();

    await expect.poll(() => gateway.getStatus(), WAIT_OPTIONS).toBe('connected');
  });
});

describe('source addresses', () => {
  it.each([
    ['drops a message from outside', [], 0],
    ['accepts a message from within', ['127.0.0.0/24'], 1],
  ])('%s the allowed ranges', async (_, allowedAddresses, expectedCount) => {
    const settings = { trunkHost: '127.0.1.1', allowedAddresses, port: 0, media: LOOPBACK_MEDIA_SETTINGS };
    const trunkAddresses = new TrunkAddresses(settings);
    const checkAddress = vi.spyOn(trunkAddresses, 'includes');
    const onMessage = vi.fn();
    const transport = new UdpTransport({
      settings,
      trunkAddresses,
      onMessage,
      logger: createLogger('silent'),
    });
    const port = await transport.open();
    onTestFinished(() => transport.close());

    (await openUdpSocket()).send(createRequest('INVITE'), port, '127.0.0.1');
    await expect.poll(() => checkAddress, WAIT_OPTIONS).toHaveBeenCalled();

    expect(onMessage).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('TLS', async () => {
  const { cert, private: key } = await generate([{ name: 'commonName', value: '127.0.0.1' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });

  async function startTlsTrunk(tls) {
    const trunk = new ScriptedTrunk();
    const sockets = [];
    const server = createServer({ cert, key }, (socket) => {
      const framer = new SipStreamFramer();
      sockets.push(socket);
      socket.on('error', () => socket.destroy());
      socket.on('data', (chunk) => {
        for (const message of framer.pushChunk(chunk))
          trunk.receiveMessage(message, (reply) => socket.write(reply));
      });
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void server.close());
    const settings = { ...REGISTRATION, transport: 'tls', trunkPort: server.address().port, tls };
    return { trunk, sockets, ...(await startGateway(settings)) };
  }

  it('receives a call over the connection that it registered on', async () => {
    const { trunk, incomingCalls } = await startTlsTrunk({ ca: cert });
    await trunk.respondTo('REGISTER', 200);

    trunk.sendMessage(createRequest('INVITE'));
    await trunk.waitForMessage('SIP/2.0 180');

    expect(incomingCalls).toMatchObject([{ callerNumber: CALLER_NUMBER }]);
  });

  it('registers again after the connection drops', async () => {
    const { gateway, trunk, sockets } = await startTlsTrunk({ ca: cert });
    await trunk.respondTo('REGISTER', 200);
    await expect.poll(() => gateway.getStatus(), WAIT_OPTIONS).toBe('connected');

    sockets[0].destroy();
    await trunk.waitForMessage('REGISTER');

    expect(sockets).toHaveLength(2);
  });

  it('opens a new connection after a request times out', async () => {
    const { trunk, sockets } = await startTlsTrunk({ ca: cert });

    await trunk.respondTo('REGISTER', 408);
    await trunk.waitForMessage('REGISTER');

    expect(sockets).toHaveLength(2);
  });

  it('sends nothing to a trunk whose certificate is not trusted', async () => {
    const { gateway, trunk } = await startTlsTrunk({});

    await expect.poll(() => gateway.getStatus(), WAIT_OPTIONS).toBe('disconnected');

    expect(trunk.unreadMessages).toEqual([]);
  });

  it("accepts the trunk's own connection when it has a certificate", async () => {
    const { trunk } = await startTlsTrunk({ ca: cert, cert, key });
    const contact = getHeader(await trunk.waitForMessage('REGISTER'), 'Contact');
    const socket = connect({ host: '127.0.0.1', port: Number(/:(\d+);/.exec(contact)[1]), ca: cert });
    onTestFinished(() => void socket.destroy());

    socket.write(createRequest('INVITE'));

    expect(String(await once(socket, 'data'))).toContain('SIP/2.0 180');
  });
});

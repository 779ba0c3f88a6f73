import { once } from 'node:events';
import { describe, expect, it } from 'vitest';
import { startUdpTrunk } from './scriptedTrunk.ts';
import {
  CALLER_NUMBER,
  copyHeaders,
  createDialogRequest,
  createRequest,
  createSdp,
  DEALERSHIP_NUMBER,
  getHeader,
} from './sipMessages.ts';

describe('call parties', () => {
  it.each([
    ['E.164', { From: `<sip:${CALLER_NUMBER}@127.0.0.1>;tag=a` }],
    ['ten digits', { From: '"Marcus" <sip:3125550117@127.0.0.1;user=phone>;tag=a' }],
    ['a tel URI', { From: '<tel:+1-312-555-0117>;tag=a' }],
    [
      'a user with parameters',
      { From: `<sip:${CALLER_NUMBER};verstat=TN-Validation-Passed@127.0.0.1>;tag=a` },
    ],
    [
      'P-Asserted-Identity',
      { From: '<sip:pbx@127.0.0.1>;tag=a', 'P-Asserted-Identity': `<tel:${CALLER_NUMBER}>` },
    ],
    [
      'the URI, not the display name',
      { From: `"sip:+13125550199@x" <sip:${CALLER_NUMBER}@127.0.0.1>;tag=a` },
    ],
  ])('reads the caller number from %s', async (_, headers) => {
    const { sendInvite } = await startUdpTrunk();

    const call = await sendInvite({ headers });

    expect(call.callerNumber).toBe(CALLER_NUMBER);
  });

  it.each([
    [
      'an anonymous From',
      { From: '<sip:anonymous@anonymous.invalid>;tag=a', 'P-Asserted-Identity': `<tel:${CALLER_NUMBER}>` },
    ],
    ['a privacy request', { Privacy: 'id' }],
    ['an invalid number', { From: '<sip:000@127.0.0.1>;tag=a' }],
  ])('has no caller number for %s', async (_, headers) => {
    const { sendInvite } = await startUdpTrunk();

    const call = await sendInvite({ headers });

    expect(call.callerNumber).toBeNull();
  });

  it.each([
    ['Diversion', `<sip:${DEALERSHIP_NUMBER}@127.0.0.1>;reason=no-answer`],
    ['History-Info', `<sip:${DEALERSHIP_NUMBER}@127.0.0.1>;index=1, <sip:+13125550150@127.0.0.1>;index=1.1`],
    ['To', `<sip:${DEALERSHIP_NUMBER}@127.0.0.1>`],
  ])('lists the forwarding number of the %s header after the destination', async (name, value) => {
    const { sendInvite } = await startUdpTrunk();

    const call = await sendInvite({ uri: 'sip:+13125550150@127.0.0.1', headers: { [name]: value } });

    expect(call.dialedNumbers).toEqual(['+13125550150', DEALERSHIP_NUMBER]);
  });

  it('takes a call to a tel URI and echoes that URI unchanged', async () => {
    const { sendInvite } = await startUdpTrunk();

    const call = await sendInvite({ uri: `tel:${DEALERSHIP_NUMBER}` });

    expect(call.dialedNumbers).toEqual([DEALERSHIP_NUMBER]);
    expect(getHeader(call.ringingResponse, 'To')).toContain(`<tel:${DEALERSHIP_NUMBER}>`);
  });
});

describe('call set-up', () => {
  it('advertises the public address in Contact and SDP', async () => {
    const { connectCall } = await startUdpTrunk({ media: { publicAddress: '127.0.0.9' } });

    const { answer } = await connectCall();

    expect(getHeader(answer, 'Contact')).toContain('@127.0.0.9:');
    expect(answer).toContain('c=IN IP4 127.0.0.9');
  });

  it.each([
    ['no G.711 codec', { body: createSdp({ port: 4000, payloads: '18' }) }, 488],
    ['an unsupported extension', { headers: { Require: '100rel' } }, 420],
  ])('refuses an INVITE with %s', async (_, options, statusCode) => {
    const { trunk, incomingCalls } = await startUdpTrunk();

    trunk.sendMessage(createRequest('INVITE', options));

    expect(await trunk.waitForMessage('SIP/2.0')).toContain(`SIP/2.0 ${statusCode}`);
    expect(incomingCalls).toEqual([]);
  });

  it('treats a retransmitted INVITE as the same call', async () => {
    const { trunk, sendInvite, incomingCalls } = await startUdpTrunk();
    const { invite, ringingResponse } = await sendInvite();

    trunk.sendMessage(invite);
    await trunk.waitForGateway();

    expect(trunk.countTransmissions(ringingResponse)).toBe(2);
    expect(incomingCalls).toEqual([]);
  });

  it('cannot answer a call that was cancelled', async () => {
    const { trunk, sendInvite } = await startUdpTrunk();
    const { leg, invite } = await sendInvite();

    trunk.sendMessage(createRequest('CANCEL', { headers: copyHeaders(invite, ['Via', 'Call-ID']) }));
    await trunk.waitForMessage('SIP/2.0 487');

    expect(await leg.answer()).toBe(false);
    expect(leg.endReason).toBe('remote_hangup');
  });

  it('ends a ringing call that the caller ends with BYE', async () => {
    const { trunk, sendInvite } = await startUdpTrunk();
    const { leg, ringingResponse } = await sendInvite();

    trunk.sendMessage(createDialogRequest('BYE', ringingResponse));
    await trunk.waitForMessage('SIP/2.0 487');

    expect(leg.endReason).toBe('remote_hangup');
  });

  it('accepts SDP whose media type has capitals and a parameter', async () => {
    const { connectCall } = await startUdpTrunk();

    const { leg } = await connectCall({ headers: { 'Content-Type': 'Application/SDP;charset=utf-8' } });

    expect(leg.state).toBe('answered');
  });

  it('rejects a ringing call that the server hangs up', async () => {
    const { trunk, sendInvite } = await startUdpTrunk();
    const { leg } = await sendInvite();

    leg.hangUp();

    expect(await trunk.waitForMessage('SIP/2.0 4')).toContain('SIP/2.0 480');
  });
});

describe('an established call', () => {
  it('ends when the caller sends BYE', async () => {
    const { trunk, connectCall } = await startUdpTrunk();
    const { leg, answer } = await connectCall();

    trunk.sendMessage(createDialogRequest('BYE', answer));

    expect(await leg.waitForEnd()).toBe('remote_hangup');
  });

  it('sends BYE when the server hangs up', async () => {
    const { trunk, connectCall } = await startUdpTrunk();
    const { leg, answer } = await connectCall();

    leg.hangUp();

    expect(getHeader(await trunk.waitForMessage('BYE'), 'Call-ID')).toBe(getHeader(answer, 'Call-ID'));
  });

  it('reports hold and answers it with recvonly', async () => {
    const { trunk, connectCall, rtpPort } = await startUdpTrunk();
    const { leg, answer } = await connectCall();

    trunk.sendMessage(
      createDialogRequest('INVITE', answer, { body: createSdp({ port: rtpPort, direction: 'sendonly' }) }),
    );

    expect(await once(leg, 'hold')).toEqual([true]);
    expect(await trunk.waitForMessage('SIP/2.0 200')).toContain('a=recvonly');
  });

  it('reports the end of a hold', async () => {
    const { trunk, connectCall, rtpPort } = await startUdpTrunk();
    const { leg, answer } = await connectCall({ sdp: { direction: 'inactive' } });

    trunk.sendMessage(createDialogRequest('INVITE', answer, { body: createSdp({ port: rtpPort }) }));

    expect(await once(leg, 'hold')).toEqual([false]);
  });

  it('refuses a REFER and dials nothing', async () => {
    const { trunk, connectCall } = await startUdpTrunk();
    const { answer } = await connectCall();

    trunk.sendMessage(
      createDialogRequest('REFER', answer, { headers: { 'Refer-To': '<sip:+19005550100@127.0.0.1>' } }),
    );
    await trunk.waitForMessage('SIP/2.0 4');

    expect(trunk.unreadMessages.filter((message) => message.startsWith('INVITE'))).toEqual([]);
  });
});

describe('session timers', () => {
  it('leaves refreshing to a caller that supports it', async () => {
    const { connectCall } = await startUdpTrunk();

    const { answer } = await connectCall({ headers: { Supported: 'timer', 'Session-Expires': '1800' } });

    expect(getHeader(answer, 'Session-Expires')).toBe('1800;refresher=uac');
  });

  it('refreshes the session with unchanged SDP when asked to', async () => {
    const { trunk, connectCall, rtpPort } = await startUdpTrunk();
    const { answer } = await connectCall({
      headers: { Require: 'timer', 'Session-Expires': '2;refresher=uas' },
    });

    const refresh = await trunk.respondTo('INVITE', 200, { body: createSdp({ port: rtpPort }) });

    expect(refresh.split('\r\n\r\n')[1]).toBe(answer.split('\r\n\r\n')[1]);
    expect(getHeader(refresh, 'Session-Expires')).toBe('2;refresher=uac');
  });

  it('ends a call that the caller does not refresh', async () => {
    const { connectCall } = await startUdpTrunk();

    const { leg } = await connectCall({ headers: { Supported: 'timer', 'Session-Expires': '1' } });

    expect(await leg.waitForEnd()).toBe('failed');
  });
});

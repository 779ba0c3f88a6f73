import { pino } from 'pino';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createMm4Gateway, Mm4EnvironmentSchema } from '../../../src/channels/mms/mm4Gateway.ts';
import { sendSmtpMessage, startSmtpPeer } from '../../peers/smtpPeer.ts';
import { findFreePort } from '../../support/findFreePort.ts';

const PHOTO = { fileName: 'tire.jpg', contentType: 'image/jpeg', content: Buffer.from('jpeg bytes') };
const OUTBOUND_MMS = {
  messageId: 'message-1',
  from: '+13125550100',
  to: '+13125550117',
  body: 'Voilà 🚗',
  attachments: [PHOTO],
};

let mmsc, gateway, handlers, listenPort;

beforeEach(async () => {
  mmsc = await startSmtpPeer();
  handlers = { onMms: vi.fn(), onReceipt: vi.fn() };
  listenPort = await findFreePort();
});

afterEach(async () => {
  await gateway.stop();
  await mmsc.stop();
});

async function startGateway(environment = {}) {
  const config = Mm4EnvironmentSchema.parse({
    MM4_URL: mmsc.url,
    MM4_DOMAIN: 'mms.lanebell.test',
    MM4_CARRIER_DOMAIN: 'mms.carrier.test',
    MM4_ALLOWED_ADDRESSES: '192.0.2.1, 127.0.0.0/24',
    MM4_LISTEN_HOST: '127.0.0.1',
    MM4_LISTEN_PORT: listenPort,
    ...environment,
  });
  gateway = createMm4Gateway(config, pino({ level: 'silent' }));
  await gateway.start(handlers);
}

function sendCarrierMessage(headers, attachments = []) {
  const entries = Object.entries({
    'X-Mms-Message-Type': 'MM4_forward.REQ',
    'X-Mms-Message-ID': '"id-1"',
    ...headers,
  });
  return sendSmtpMessage(listenPort, {
    from: '+13125550117/TYPE=PLMN@mms.carrier.test',
    to: '+13125550100/TYPE=PLMN@mms.lanebell.test',
    headers: Object.fromEntries(entries.map(([name, value]) => [name, { prepared: true, value }])),
    attachments,
  });
}

describe('sending', () => {
  it('sends the text and the photos in one message to the PLMN address', async () => {
    await startGateway();

    await gateway.sendMms(OUTBOUND_MMS);

    expect(mmsc.messages).toMatchObject([
      {
        sender: '+13125550100/TYPE=PLMN@mms.lanebell.test',
        recipients: ['+13125550117/TYPE=PLMN@mms.carrier.test'],
        mail: { text: 'Voilà 🚗', attachments: [{ filename: 'tire.jpg', content: PHOTO.content }] },
      },
    ]);
  });

  it('writes the MM4 headers in their exact case', async () => {
    await startGateway();

    await gateway.sendMms(OUTBOUND_MMS);

    expect(mmsc.messages[0].source.split('\r\n')).toEqual(
      expect.arrayContaining([
        'X-Mms-3GPP-MMS-Version: 6.10.0',
        'X-Mms-Message-Type: MM4_forward.REQ',
        'X-Mms-Message-ID: "message-1"',
        expect.stringMatching(/^X-Mms-Transaction-ID: ".+"$/),
      ]),
    );
  });
});

describe('receiving', () => {
  it('passes on the text part and the photo, and drops the SMIL part', async () => {
    await startGateway();

    await sendCarrierMessage({}, [
      { filename: 'layout.smil', contentType: 'application/smil', content: '<smil/>' },
      { filename: 'text_0.txt', contentType: 'text/plain', content: '¿Es grave?' },
      { filename: 'tire.jpg', content: PHOTO.content },
    ]);

    expect(handlers.onMms).toHaveBeenCalledExactlyOnceWith({
      messageId: 'id-1',
      from: '+13125550117',
      to: '+13125550100',
      body: '¿Es grave?',
      attachments: [PHOTO],
    });
  });

  it('reads a From header that has no domain', async () => {
    await startGateway();

    await sendSmtpMessage(listenPort, {
      envelope: { from: 'system-user@mms.carrier.test', to: '+13125550100/TYPE=PLMN@mms.lanebell.test' },
      raw: 'From: +13125550117/TYPE=PLMN\r\nX-Mms-Message-Type: MM4_forward.REQ\r\n\r\nHello',
    });

    expect(handlers.onMms).toHaveBeenCalledWith(expect.objectContaining({ from: '+13125550117' }));
  });

  it('sends MM4_forward.RES when the carrier requests it', async () => {
    await startGateway();

    await sendCarrierMessage({
      'X-Mms-Ack-Request': 'Yes',
      'X-Mms-Transaction-ID': '"transaction-9"',
      'X-Mms-Originator-System': 'relay@mms.carrier.test',
    });

    const response = await vi.waitUntil(() => mmsc.messages[0], { timeout: 20_000 });
    expect(response.recipients).toEqual(['relay@mms.carrier.test']);
    expect(Object.fromEntries(response.mail.headers)).toMatchObject({
      'x-mms-message-type': 'MM4_forward.RES',
      'x-mms-transaction-id': '"transaction-9"',
      'x-mms-request-status-code': 'Ok',
    });
  });

  it.each([
    ['MM4_delivery_report.REQ', { 'X-Mms-MM-Status-Code': 'Retrieved' }, null],
    ['MM4_delivery_report.REQ', { 'X-Mms-MM-Status-Code': 'Expired' }, 'destination_unreachable'],
    ['MM4_forward.RES', { 'X-Mms-Request-Status-Code': 'Error-content-not-accepted' }, 'rejected'],
  ])('turns %s with %j into a receipt', async (messageType, statusHeader, failureReason) => {
    await startGateway();

    await sendCarrierMessage({ 'X-Mms-Message-Type': messageType, ...statusHeader });

    expect(handlers.onReceipt).toHaveBeenCalledExactlyOnceWith({ carrierMessageId: 'id-1', failureReason });
  });

  it('refuses a client outside MM4_ALLOWED_ADDRESSES', async () => {
    await startGateway({ MM4_ALLOWED_ADDRESSES: '192.0.2.0/24' });

    await expect(sendCarrierMessage({})).rejects.toMatchObject({ responseCode: 554 });
  });
});

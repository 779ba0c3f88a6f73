import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import sharp from 'sharp';
import smpp from 'smpp';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { createTextParameters, SMSC_CREDENTIALS, startSmscPeer } from '../peers/smscPeer.ts';
import { sendSmtpMessage, startSmtpPeer } from '../peers/smtpPeer.ts';
import { CUSTOMER_PHONE } from '../support/conversations.ts';
import { createTestDealership } from '../support/dealerships.ts';
import { findFreePort } from '../support/findFreePort.ts';
import { createInboxClient, createNoisePhoto, CUSTOMER_EMAIL } from '../support/messaging.ts';
import { startProductionServer } from '../support/serverProcess.ts';

const WAIT_OPTIONS = { timeout: 30_000 };

const [smsc, mmsc, relay] = await Promise.all([startSmscPeer(), startSmtpPeer(), startSmtpPeer()]);
const [mm4Port, smtpPort] = await Promise.all([findFreePort(), findFreePort()]);
const server = await startProductionServer({
  SMPP_URL: smsc.url,
  ...SMSC_CREDENTIALS,
  MM4_URL: mmsc.url,
  MM4_DOMAIN: 'mms.lanebell.test',
  MM4_CARRIER_DOMAIN: 'mms.carrier.test',
  MM4_ALLOWED_ADDRESSES: '127.0.0.1',
  MM4_LISTEN_HOST: '127.0.0.1',
  MM4_LISTEN_PORT: String(mm4Port),
  SMTP_URL: relay.url,
  SMTP_DOMAIN: 'mail.lanebell.test',
  SMTP_LISTEN_HOST: '127.0.0.1',
  SMTP_LISTEN_PORT: String(smtpPort),
});
await vi.waitUntil(() => smsc.bindRequests.length > 0, WAIT_OPTIONS);

let dealership, inbox;

beforeEach(async () => {
  dealership = await createTestDealership(server);
  inbox = createInboxClient(dealership);
});

afterAll(async () => {
  await server.stop();
  await Promise.all([smsc.stop(), mmsc.stop(), relay.stop()]);
});

function deliverText(body) {
  return smsc.deliverPdu(
    createTextParameters({ from: CUSTOMER_PHONE, to: dealership.dealershipNumber, body }),
  );
}

function waitForSubmission() {
  return vi.waitUntil(
    () => smsc.submissions.find((pdu) => `+${pdu.source_addr}` === dealership.dealershipNumber),
    WAIT_OPTIONS,
  );
}

function runSwaks(recipient, headers = []) {
  const addressArguments = [
    '--server',
    `127.0.0.1:${smtpPort}`,
    '--helo',
    'example.com',
    '--from',
    CUSTOMER_EMAIL,
    '--to',
    recipient,
  ];
  return promisify(execFile)('swaks', [
    ...addressArguments,
    ...headers.flatMap((header) => ['--header', header]),
  ]);
}

describe('SMPP', () => {
  it('shows a delivered text in the inbox and sends the reply back', async () => {
    await deliverText('¿Está listo? 🚗');
    expect((await inbox.getLastMessage()).body).toBe('¿Está listo? 🚗');

    await inbox.sendReply({ body: 'Sí 👍' });

    expect(await waitForSubmission()).toMatchObject({
      destination_addr: CUSTOMER_PHONE.slice(1),
      short_message: { message: expect.stringMatching(/^Sí 👍/) },
    });
  });

  it("marks the reply delivered on the carrier's receipt", async () => {
    await deliverText('Is it ready?');
    await inbox.sendReply();
    const { message_id: messageId } = await waitForSubmission();

    await smsc.deliverPdu({
      esm_class: smpp.ESM_CLASS.MC_DELIVERY_RECEIPT,
      short_message: `id:${messageId} stat:DELIVRD`,
    });

    await expect.poll(inbox.getLastMessage, WAIT_OPTIONS).toMatchObject({ sendState: 'delivered' });
  });
});

describe('MM4', () => {
  it('delivers two camera photos as one MMS, each at most 1600 px', async () => {
    await deliverText('How do the brakes look?');
    const cameraPhoto = await createNoisePhoto(4032, 3024);
    const mediaIds = [await inbox.uploadPhoto(cameraPhoto), await inbox.uploadPhoto(cameraPhoto)];

    await inbox.sendReply({ body: 'The pads are worn.', mediaIds });

    await expect.poll(inbox.getLastMessage, WAIT_OPTIONS).toMatchObject({ sendState: 'sent' });
    expect(mmsc.messages).toMatchObject([{ recipients: [`${CUSTOMER_PHONE}/TYPE=PLMN@mms.carrier.test`] }]);
    const photos = await Promise.all(
      mmsc.messages[0].mail.attachments.map((file) => sharp(file.content).metadata()),
    );
    expect(photos.map(({ format, width }) => [format, width <= 1600])).toEqual([
      ['jpeg', true],
      ['jpeg', true],
    ]);
  });

  it("shows the carrier's MMS in the timeline", async () => {
    await sendSmtpMessage(mm4Port, {
      from: `${CUSTOMER_PHONE}/TYPE=PLMN@mms.carrier.test`,
      to: `${dealership.dealershipNumber}/TYPE=PLMN@mms.lanebell.test`,
      headers: { 'X-Mms-Message-Type': 'MM4_forward.REQ' },
      attachments: [{ filename: 'tire.jpg', content: await createNoisePhoto(40, 30) }],
    });

    expect((await inbox.getLastMessage()).photoUrls).toHaveLength(1);
  });
});

describe('SMTP', () => {
  it('threads an email from swaks, the reply to it, and the answer to that', async () => {
    const inboundAddress = `${dealership.inboundMailbox}@mail.lanebell.test`;
    await runSwaks(inboundAddress, ['Subject: Battery warranty', 'Message-Id: <first@example.com>']);

    await inbox.sendReply({ body: 'It is covered.' });
    const { mail } = await vi.waitUntil(
      () => relay.messages.find(({ sender }) => sender === inboundAddress),
      WAIT_OPTIONS,
    );
    await runSwaks(mail.from.value[0].address, [`In-Reply-To: ${mail.messageId}`]);

    expect(mail).toMatchObject({
      subject: 'Re: Battery warranty',
      inReplyTo: '<first@example.com>',
      references: '<first@example.com>',
    });
    expect(await inbox.listConversations()).toMatchObject([{ channel: 'email', messageCount: 3 }]);
  });

  it('relays nothing', async () => {
    await expect(runSwaks('someone@example.org')).rejects.toMatchObject({
      stdout: expect.stringContaining('550 Unknown recipient'),
    });
  });
});

import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pino } from 'pino';
import { generate } from 'selfsigned';
import { afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  createSmtpEmailGateway,
  EmailEnvironmentSchema,
} from '../../../src/channels/email/smtpEmailGateway.ts';
import { sendSmtpMessage, startSmtpPeer } from '../../peers/smtpPeer.ts';
import { findFreePort } from '../../support/findFreePort.ts';

const INBOUND_ADDRESS = 'lakeside@mail.lanebell.test';
const INBOUND_MESSAGE = {
  from: 'priya@example.com',
  to: 'Lakeside@mail.lanebell.test',
  text: 'Is it covered?',
};
const OUTBOUND_EMAIL = {
  messageId: '<reply-1@mail.lanebell.test>',
  from: { name: 'Lakeside Motors', address: INBOUND_ADDRESS },
  to: 'priya@example.com',
  subject: 'Re: Battery',
  text: 'It is covered.',
};

let relay, gateway, handlers, listenPort;

beforeEach(async () => {
  relay = await startSmtpPeer();
  listenPort = await findFreePort();
  handlers = { isKnownRecipient: async (address) => address === INBOUND_ADDRESS, onEmail: vi.fn() };
  await startGateway();
});

afterEach(async () => {
  await gateway.stop();
  await relay.stop();
});

async function startGateway(environment = {}) {
  const config = EmailEnvironmentSchema.parse({
    SMTP_URL: relay.url,
    SMTP_DOMAIN: 'mail.lanebell.test',
    SMTP_LISTEN_HOST: '127.0.0.1',
    SMTP_LISTEN_PORT: listenPort,
    ...environment,
  });
  gateway = createSmtpEmailGateway(config, pino({ level: 'silent' }));
  await gateway.start(handlers);
}

async function restartGateway(environment) {
  await gateway.stop();
  await startGateway(environment);
}

describe('status', () => {
  it('is connected once the relay has answered the health check', async () => {
    await expect.poll(() => gateway.getStatus(), { timeout: 20_000 }).toBe('connected');
  });
});

describe('sending', () => {
  it('sets the threading headers', async () => {
    const references = ['<first@example.com>', '<second@example.com>'];

    await gateway.sendEmail({ ...OUTBOUND_EMAIL, references });

    expect(relay.messages[0].mail).toMatchObject({
      messageId: OUTBOUND_EMAIL.messageId,
      inReplyTo: '<second@example.com>',
      references,
    });
  });

  it('marks automatic mail with Auto-Submitted', async () => {
    await gateway.sendEmail({ ...OUTBOUND_EMAIL, isAutomatic: true });

    expect(relay.messages[0].mail.headers.get('auto-submitted')).toBe('auto-generated');
  });

  it('keeps a line break in the subject from becoming a header', async () => {
    await gateway.sendEmail({ ...OUTBOUND_EMAIL, subject: 'Hi\r\nCc: other@example.com' });

    expect(relay.messages[0].mail.cc).toBeUndefined();
  });

  it.each([
    [550, { reason: 'invalid_destination', isPermanent: true }],
    [451, { reason: 'channel_unavailable', isPermanent: false }],
  ])('classifies reply code %i to RCPT TO', async (replyCode, expectedError) => {
    relay.recipientReplyCode = replyCode;

    await expect(gateway.sendEmail(OUTBOUND_EMAIL)).rejects.toMatchObject(expectedError);
  });

  it("keeps the recipient's address out of the error message", async () => {
    relay.recipientReplyCode = 550;

    const error = await gateway.sendEmail(OUTBOUND_EMAIL).catch((sendError) => sendError);

    expect(error.message).toBe('SMTP RCPT TO failed with EENVELOPE (reply code 550)');
  });
});

describe('TLS', () => {
  it('receives over STARTTLS with the configured certificate', async () => {
    const servername = 'mail.lanebell.test';
    const { cert, private: key } = await generate([{ name: 'commonName', value: servername }], {
      keyType: 'ec',
      algorithm: 'sha256',
    });
    const directory = await mkdtemp(path.join(tmpdir(), 'lanebell-tls-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    const pemPath = path.join(directory, 'server.pem');
    await writeFile(pemPath, `${key}\n${cert}`);
    await restartGateway({ SMTP_TLS_KEY_FILE: pemPath, SMTP_TLS_CERT_FILE: pemPath });

    await sendSmtpMessage(listenPort, INBOUND_MESSAGE, { requireTLS: true, tls: { ca: cert, servername } });

    expect(handlers.onEmail).toHaveBeenCalledOnce();
  });

  it('refuses a relay without TLS when it has a password to send', async () => {
    await restartGateway({ SMTP_URL: relay.url.replace('://', '://lanebell:secret@') });

    await expect(gateway.sendEmail(OUTBOUND_EMAIL)).rejects.toMatchObject({ reason: 'channel_unavailable' });
  });
});

describe('receiving', () => {
  it('passes the source to the handler under the lowercase recipient', async () => {
    await sendSmtpMessage(listenPort, INBOUND_MESSAGE);

    const [{ recipient, source }] = handlers.onEmail.mock.calls[0];
    expect(recipient).toBe(INBOUND_ADDRESS);
    expect(source.toString()).toContain('Is it covered?');
  });

  it('refuses an unknown recipient', async () => {
    const send = sendSmtpMessage(listenPort, { ...INBOUND_MESSAGE, to: 'someone@example.org' });

    await expect(send).rejects.toMatchObject({ responseCode: 550 });
  });

  it('replies 451 when the handler cannot store the message', async () => {
    handlers.onEmail.mockRejectedValue(new Error('Database connection lost'));

    await expect(sendSmtpMessage(listenPort, INBOUND_MESSAGE)).rejects.toMatchObject({ responseCode: 451 });
  });

  it('refuses a message over 25 MB', async () => {
    const raw = `Subject: Large\r\n\r\n${`${'a'.repeat(998)}\r\n`.repeat(27_000)}`;

    const send = sendSmtpMessage(listenPort, { envelope: INBOUND_MESSAGE, raw });

    await expect(send).rejects.toMatchObject({ responseCode: 552 });
    expect(handlers.onEmail).not.toHaveBeenCalled();
  });
});

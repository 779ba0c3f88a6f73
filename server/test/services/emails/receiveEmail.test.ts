import { beforeEach, describe, expect, it } from 'vitest';
import { createMessagingFixture, createNoisePhoto, CUSTOMER_EMAIL } from '../../support/messaging.ts';
import { startTestServer } from '../../support/testServer.ts';

const FIRST_ID = '<first@example.com>';
const AUTOMATIC_REPLY = { text: 'I am away.', headers: { 'Auto-Submitted': 'auto-replied' } };

const server = await startTestServer();
let fixture;

beforeEach(async () => {
  fixture = await createMessagingFixture(server);
});

/** Receives an email, answers it, and returns the answer as the gateway got it. */
async function exchangeEmails(replyInput = {}) {
  await fixture.receiveEmail({ messageId: FIRST_ID });
  await fixture.sendReply(replyInput);
  await server.runJobs();
  return fixture.listSentEmails()[0];
}

function createDeliveryReport(messageId, action, status) {
  return [
    'From: MAILER-DAEMON@relay.example',
    'Content-Type: multipart/report; report-type=delivery-status; boundary=part',
    '',
    '--part\n\nYour message was not delivered.',
    `--part\nContent-Type: message/delivery-status\n\nAction: ${action}\nStatus: ${status}`,
    `--part\nContent-Type: text/rfc822-headers\n\nMessage-ID:\n ${messageId}`,
    '--part--',
  ].join('\n');
}

describe('receiving', () => {
  it('opens an email conversation under the lowercase address', async () => {
    await fixture.receiveEmail({ from: 'Priya.Nair@Example.com' });

    expect(await fixture.listConversations()).toMatchObject([
      {
        channel: 'email',
        status: 'open',
        email: CUSTOMER_EMAIL,
        subject: 'Battery warranty',
        unreadCount: 1,
      },
    ]);
  });

  it("takes the customer from a website form's Reply-To", async () => {
    await fixture.receiveEmail({ from: 'forms@lakeside.example', replyTo: CUSTOMER_EMAIL });

    expect((await fixture.getConversation()).email).toBe(CUSTOMER_EMAIL);
  });

  it.each(['unknown@mail.lanebell.test', 'someone@example.org'])(
    'refuses the recipient %s',
    async (recipient) => {
      await expect(server.gateways.email.receiveEmail(recipient, 'Subject: Hi\n\nHi')).resolves.toBe(false);
    },
  );

  it.each([
    ['with', `Message-ID: ${FIRST_ID}\n`],
    ['without', ''],
  ])('stores a redelivered email %s a Message-ID once', async (_description, header) => {
    const source = `From: ${CUSTOMER_EMAIL}\n${header}\nHello`;

    await Promise.all([fixture.receiveRawEmail(source), fixture.receiveRawEmail(source)]);

    expect(await fixture.listConversations()).toMatchObject([{ messageCount: 1 }]);
  });

  it('shows the subject of an email that has no text', async () => {
    await fixture.receiveEmail({ subject: 'Please call me', text: '' });

    expect((await fixture.getLastMessage()).body).toBe('Please call me');
  });

  it('keeps a forwarded message in the body', async () => {
    await fixture.receiveEmail({ subject: 'Fwd: Recall', text: 'Is this mine?\n\n> Recall 27V-014' });

    expect((await fixture.getLastMessage()).body).toContain('Recall 27V-014');
  });

  it('lets staff open an attachment', async () => {
    const content = Buffer.from('%PDF-1.7\n');
    await fixture.receiveEmail({ attachments: [{ filename: 'report.pdf', content }] });
    const [attachment] = (await fixture.getLastMessage()).attachments;

    const response = await fixture.dealership.advisor.api.get(attachment.url);

    expect(response.body).toEqual(content);
  });

  it('masks sensitive numbers in the subject and the quoted history', async () => {
    await fixture.receiveEmail({
      subject: 'SSN 219-09-9999',
      text: 'See below.\n\n> Card 4111 1111 1111 1111',
    });

    expect((await fixture.getConversation()).subject).toBe('SSN •••-••-••••');
    expect((await fixture.getLastMessage()).emailDetails).toMatchObject({
      subject: 'SSN •••-••-••••',
      quotedText: '> Card •••• •••• •••• 1111',
    });
  });

  it.each([
    ['no headers', 'please call me\0 back'],
    ['no sender', 'Subject: Hi\n\nplease call me back'],
    [
      'HTML that is nested too deeply',
      `From: ${CUSTOMER_EMAIL}\nContent-Type: text/html\n\nplease call me back${'<b>'.repeat(30_000)}`,
    ],
    [
      'a broken boundary',
      `From: ${CUSTOMER_EMAIL}\nContent-Type: multipart/mixed; boundary=a\n\n--b\n\nplease call me back`,
    ],
  ])('keeps and flags a message with %s', async (_description, source) => {
    await fixture.receiveRawEmail(source);

    expect((await fixture.getConversation()).needsAttention).toBe(true);
    expect(await fixture.getLastMessage()).toMatchObject({
      body: expect.stringContaining('please call me back'),
      emailDetails: { category: 'malformed' },
    });
  });
});

describe('threading', () => {
  it('gives a reply the subject and references of its thread', async () => {
    const reply = await exchangeEmails({ body: 'It is covered.' });

    expect(reply).toMatchObject({
      from: { name: 'Lakeside Motors', address: fixture.inboundAddress },
      to: CUSTOMER_EMAIL,
      subject: 'Re: Battery warranty',
      references: [FIRST_ID],
      text: 'It is covered.',
    });
  });

  it("attaches a reply's photos", async () => {
    const mediaId = await fixture.uploadPhoto(await createNoisePhoto(40, 30));

    const reply = await exchangeEmails({ mediaIds: [mediaId] });

    expect(reply.attachments).toMatchObject([{ contentType: 'image/jpeg' }]);
  });

  it('reopens the thread when the customer answers the reply', async () => {
    const reply = await exchangeEmails();

    await fixture.receiveEmail({ subject: 'Another subject', inReplyTo: reply.messageId });

    expect(await fixture.listConversations()).toMatchObject([{ status: 'open', messageCount: 3 }]);
  });

  it('names someone else who writes into the thread', async () => {
    const reply = await exchangeEmails();

    await fixture.receiveEmail({ from: 'Priya Nair <other@example.org>', inReplyTo: reply.messageId });

    expect((await fixture.getLastMessage()).emailDetails.sender).toBe('other@example.org');
  });

  it('starts a new conversation for the same subject without references', async () => {
    await fixture.receiveEmail();

    await fixture.receiveEmail();

    expect(await fixture.listConversations()).toHaveLength(2);
  });

  it("does not thread into another dealership's conversation", async () => {
    const reply = await exchangeEmails();
    const otherFixture = await createMessagingFixture(server);

    await otherFixture.receiveEmail({ inReplyTo: reply.messageId });

    expect(await otherFixture.listConversations()).toMatchObject([{ messageCount: 1 }]);
  });
});

describe('automatic mail', () => {
  it('keeps an automatic reply without reopening the thread or making it unread', async () => {
    await exchangeEmails();
    const { unreadCount } = await fixture.getConversation();

    await fixture.receiveEmail(AUTOMATIC_REPLY);

    expect(await fixture.listConversations()).toMatchObject([
      { status: 'waiting', unreadCount, messageCount: 3 },
    ]);
  });

  it('sends no answer to an automatic reply', async () => {
    await fixture.receiveEmail(AUTOMATIC_REPLY);

    await server.runJobs();

    expect(fixture.listSentEmails()).toEqual([]);
  });

  it.each([
    ['failed', '5.1.1', { sendState: 'failed', failureReason: 'invalid_destination' }],
    ['failed', '5.2.2', { sendState: 'failed', failureReason: 'destination_unreachable' }],
    ['delayed', '4.4.1', { sendState: 'sent' }],
  ])('applies a report with Action %s and Status %s to the reply', async (action, status, expectedState) => {
    const reply = await exchangeEmails();

    await fixture.receiveRawEmail(createDeliveryReport(reply.messageId, action, status));

    expect(await fixture.getLastMessage()).toMatchObject({ direction: 'out', ...expectedState });
  });

  it("drops the dealership's own reply when it is forwarded back", async () => {
    await fixture.receiveEmail({ from: fixture.inboundAddress });

    expect(await fixture.listConversations()).toEqual([]);
  });
});

import { beforeEach, describe, expect, it } from 'vitest';
import { receiveSms } from '../../../src/services/texts/receiveText.ts';
import { HOUR_MS } from '../../../src/utils/durations.ts';
import { CUSTOMER_PHONE } from '../../support/conversations.ts';
import { createMessagingFixture, createNoisePhoto } from '../../support/messaging.ts';
import { startTestServer } from '../../support/testServer.ts';

const server = await startTestServer();
let fixture;

beforeEach(async () => {
  fixture = await createMessagingFixture(server);
});

describe('receiving an SMS', () => {
  it('opens an unread conversation with a nameless customer for a new number', async () => {
    await fixture.receiveText('Is my car ready?');

    expect(await fixture.listConversations()).toMatchObject([
      { channel: 'sms', status: 'open', unreadCount: 1, phone: CUSTOMER_PHONE, customer: { name: null } },
    ]);
  });

  it('gives five simultaneous texts from a new number one conversation and one customer', async () => {
    await Promise.all(['1', '2', '3', '4', '5'].map((body) => fixture.receiveText(body)));

    expect(await fixture.listConversations()).toMatchObject([{ messageCount: 5 }]);
    expect((await fixture.dealership.advisor.api.get('/customers')).body.items).toHaveLength(1);
  });

  it('matches a number that the carrier gives in national form', async () => {
    await fixture.receiveText('First');

    await fixture.receiveText('Second', { from: '3125550117' });

    expect(await fixture.listConversations()).toHaveLength(1);
  });

  it.each([
    ['a short code', '72345'],
    ['a placeholder number', '+10000000000'],
  ])('keeps a text from %s, with no way to reply', async (_description, from) => {
    await fixture.receiveText('Your parts order has shipped', { from });

    expect(await fixture.getConversation()).toMatchObject({ phone: null, replyKind: null, messageCount: 1 });
  });

  it('acknowledges a text to a number that no dealership has', async () => {
    await expect(fixture.receiveText('Hello', { to: '+19995550100' })).resolves.toBeUndefined();
  });

  it('masks a card number before it is stored', async () => {
    await fixture.receiveText('Use 4111 1111 1111 1111');

    expect((await fixture.getLastMessage()).body).toBe('Use •••• •••• •••• 1111');
  });
});

describe("receiving a text from a staff member's mobile", () => {
  const STAFF_MOBILE = '+13125550163';

  beforeEach(async () => {
    await fixture.dealership.advisor.api.patch('/me').send({ mobile: STAFF_MOBILE }).expect(200);
  });

  it('shows their name in place of the number', async () => {
    await fixture.receiveText('Running late', { from: STAFF_MOBILE });

    expect(await fixture.getConversation()).toMatchObject({
      phone: null,
      customer: { name: fixture.dealership.advisor.name, phone: null },
      lastMessage: { snippet: 'Running late' },
    });
  });

  it('honors STOP when a customer record has the same number', async () => {
    await fixture.dealership.advisor.api.post('/customers').send({ phones: [STAFF_MOBILE] });

    await fixture.receiveText('STOP', { from: STAFF_MOBILE });

    expect(await fixture.getConversation()).toMatchObject({ phone: STAFF_MOBILE, isOptedOut: true });
  });

  it('treats them as a customer of another dealership', async () => {
    const otherFixture = await createMessagingFixture(server);

    await otherFixture.receiveText('Is my car ready?', { from: STAFF_MOBILE });

    expect((await otherFixture.getConversation()).phone).toBe(STAFF_MOBILE);
  });
});

describe('receiving the same SMS again', () => {
  function receiveUnconfirmedText(body, closeSignal) {
    const sms = { from: CUSTOMER_PHONE, to: fixture.dealership.dealershipNumber, body };
    return receiveSms(server.context, sms, closeSignal);
  }

  async function listInboundBodies() {
    const messages = await fixture.listMessages();
    return messages.filter(({ direction }) => direction === 'in').map(({ body }) => body);
  }

  it('stores it once when the first acknowledgement may have been lost', async () => {
    await receiveUnconfirmedText('Go ahead');

    await fixture.receiveText('Go ahead');

    expect(await listInboundBodies()).toEqual(['Go ahead']);
  });

  it('stores it once when the redelivery overtakes a first copy whose connection closed', async () => {
    await fixture.receiveText('Go ahead');

    await expect(receiveUnconfirmedText('Go ahead', AbortSignal.abort())).rejects.toThrow();

    expect(await listInboundBodies()).toEqual(['Go ahead']);
  });

  it('stores it again when the carrier has the first acknowledgement', async () => {
    await fixture.receiveText('Go ahead');

    await fixture.receiveText('Go ahead');

    expect(await listInboundBodies()).toEqual(['Go ahead', 'Go ahead']);
  });

  it('stores it again when staff have replied in between', async () => {
    await receiveUnconfirmedText('Go ahead');
    await fixture.sendReply({ body: 'And the rear brakes?' });

    await fixture.receiveText('Go ahead');

    expect(await listInboundBodies()).toEqual(['Go ahead', 'Go ahead']);
  });

  it('stores it again after an hour', async () => {
    await receiveUnconfirmedText('Any news?');
    server.clock.advanceTime(HOUR_MS);

    await fixture.receiveText('Any news?');

    expect(await listInboundBodies()).toEqual(['Any news?', 'Any news?']);
  });

  it('honors a second STOP that follows a START', async () => {
    await receiveUnconfirmedText('STOP');
    await fixture.receiveText('START');

    await fixture.receiveText('STOP');

    expect(await fixture.getConversation()).toMatchObject({ isOptedOut: true });
  });
});

describe('receiving an MMS', () => {
  it('shows a photo as a photo and a PDF as an attachment', async () => {
    const attachments = [
      { fileName: 'tire.jpg', contentType: 'image/jpeg', content: await createNoisePhoto(40, 30) },
      { fileName: 'quote.pdf', contentType: 'application/pdf', content: Buffer.from('%PDF-1.7\n') },
    ];

    await fixture.receiveMms({ body: 'Is this bad?', attachments });

    expect(await fixture.getLastMessage()).toMatchObject({
      body: 'Is this bad?',
      photoUrls: [expect.any(String)],
      attachments: [{ fileName: 'quote.pdf', contentType: 'application/pdf' }],
    });
  });

  it.each([CUSTOMER_PHONE, '72345'])('stores a redelivered message from %s once', async (from) => {
    await fixture.receiveMms({ from, messageId: 'carrier-1', body: 'Hello' });
    await fixture.receiveMms({ from, messageId: 'carrier-1', body: 'Hello' });

    expect(await fixture.listConversations()).toMatchObject([{ messageCount: 1 }]);
  });
});

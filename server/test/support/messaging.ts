import { randomUUID } from 'node:crypto';
import { createTransport } from 'nodemailer';
import sharp from 'sharp';
import { CUSTOMER_PHONE, postMessage } from './conversations.ts';
import { createTestDealership } from './dealerships.ts';
import type { TestServer } from './testServer.ts';

export const CUSTOMER_EMAIL = 'priya.nair@example.com';

/** Reads and answers a dealership's inbox through the API, as its manager. */
export function createInboxClient({ manager }) {
  const listConversations = async () => (await manager.api.get('/conversations')).body.items;
  const getConversation = async () => (await listConversations())[0];

  /** The timeline of the latest conversation, oldest first. */
  async function listMessages() {
    const response = await manager.api.get(`/conversations/${(await getConversation()).id}/messages`);
    return response.body.items.toReversed();
  }

  return {
    listConversations,
    getConversation,
    listMessages,
    getLastMessage: async () => (await listMessages()).at(-1),
    sendReply: async (input = {}) => postMessage(manager, (await getConversation()).id, input),
    uploadPhoto: async (content) =>
      (await manager.api.post('/media').attach('file', content, 'photo.jpg')).body.id,
  };
}

/** A new dealership, with the customer's side of each fake gateway. */
export async function createMessagingFixture(server: TestServer, overrides = {}) {
  const dealership = await createTestDealership(server, { name: 'Lakeside Motors', ...overrides });
  const { sms, mms, email } = server.gateways;
  const to = dealership.dealershipNumber;
  const inboundAddress = `${dealership.inboundMailbox}@${email.domain}`;
  const receiveRawEmail = (source) => email.receiveEmail(inboundAddress, source);

  return {
    ...createInboxClient(dealership),
    dealership,
    inboundAddress,
    receiveText: (body, fields = {}) => sms.receiveSms({ from: CUSTOMER_PHONE, to, body, ...fields }),
    receiveMms: (fields) =>
      mms.receiveMms({
        messageId: randomUUID(),
        from: CUSTOMER_PHONE,
        to,
        body: '',
        attachments: [],
        ...fields,
      }),
    receiveRawEmail,
    receiveEmail: async (fields = {}) => receiveRawEmail(await buildEmailSource(fields)),
    listSentTexts: () => sms.sentMessages.filter((message) => message.from === to),
    listSentMms: () => mms.sentMessages.filter((message) => message.from === to),
    listSentEmails: () => email.sentMessages.filter((message) => message.from.address === inboundAddress),
  };
}

/** `fields` are nodemailer's message options. */
async function buildEmailSource(fields) {
  const { message } = await createTransport({ streamTransport: true, buffer: true }).sendMail({
    from: `Priya Nair <${CUSTOMER_EMAIL}>`,
    to: 'service@lakeside.example',
    subject: 'Battery warranty',
    text: 'Is the battery covered?',
    ...fields,
  });
  return message;
}

/** Random noise compresses worse than any real photo. */
export function createNoisePhoto(width: number, height: number) {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 };
  return sharp({ create: { width, height, channels: 3, noise } })
    .jpeg()
    .toBuffer();
}

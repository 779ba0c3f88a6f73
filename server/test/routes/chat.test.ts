import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import supertest from 'supertest';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import '../../scripts/buildWidget.ts';
import { startServer } from '../../src/server.ts';
import { addChatOrigin } from '../../src/services/webChat/chatOrigins.ts';
import { createFakeAdapters } from '../fakes/fakeAdapters.ts';
import { CUSTOMER_PHONE } from '../support/conversations.ts';
import { createMessagingFixture, createNoisePhoto } from '../support/messaging.ts';
import { startTestServer } from '../support/testServer.ts';

const SITE_ORIGIN = 'https://www.lakeside.example';

const server = await startTestServer();
let fixture, chatPath, visitor;

beforeEach(async () => {
  fixture = await createMessagingFixture(server);
  chatPath = `/chat/${fixture.dealership.id}`;
  visitor = createVisitor();
  await addChatOrigin(server.db, fixture.dealership.id, SITE_ORIGIN);
});

function createVisitor(serverUrl = server.url) {
  const api = supertest.agent(serverUrl).set({ Origin: SITE_ORIGIN, 'X-Visitor-Token': randomUUID() });
  const message = { clientMessageId: 'first', body: 'Do you have loaners?' };
  return {
    getProfile: () => api.get(chatPath),
    startChat: (input = {}) =>
      api.post(`${chatPath}/visitors`).send({ name: 'Jordan Avery', message, ...input }),
    sendMessage: (body, clientMessageId = randomUUID()) =>
      api.post(`${chatPath}/messages`).send({ clientMessageId, body }),
    pollMessages: (after = 0) => api.get(`${chatPath}/messages`).query({ after }),
  };
}

function listBodies(response) {
  return response.body.items.map((message) => message.body);
}

describe('GET /widget.js', () => {
  it('is under 20 KB gzipped', async () => {
    const response = await server.api.get('/widget.js').expect(200);

    expect(gzipSync(response.text).length).toBeLessThan(20_000);
  });
});

describe('allowed origins', () => {
  it.each([SITE_ORIGIN, 'https://lakeside.example'])('answers the CORS preflight of %s', async (origin) => {
    const response = await server.api.options(`${chatPath}/messages`).set('Origin', origin);

    expect(response.headers['access-control-allow-origin']).toBe(origin);
  });

  it.each([
    'https://other.example',
    'http://www.lakeside.example',
    'https://www.lakeside.example.other.example',
    'null',
    '',
  ])('refuses the origin %j', async (origin) => {
    expect((await visitor.startChat().set('Origin', origin)).status).toBe(403);
  });
});

describe('GET /chat/:id', () => {
  it('says when a closed dealership opens next', async () => {
    server.clock.setTime('2027-01-10T18:00:00Z');

    const response = await visitor.getProfile();

    expect(response.body).toMatchObject({ isOpen: false, nextOpenAt: '2027-01-11T13:30:00.000Z' });
  });
});

describe('"Chat here"', () => {
  it('opens a conversation with a new customer of that name', async () => {
    await visitor.startChat();

    expect(await fixture.listConversations()).toMatchObject([
      { channel: 'webchat', replyKind: 'chat', customer: { name: 'Jordan Avery' } },
    ]);
  });

  it('stores repeated requests once', async () => {
    await Promise.all([visitor.startChat(), visitor.startChat()]);
    await Promise.all([visitor.sendMessage('Hello', 'second'), visitor.sendMessage('Hello', 'second')]);

    expect(await fixture.listConversations()).toMatchObject([{ messageCount: 2 }]);
  });

  it("ends a waiting poll with the reply and the staff member's first name", async () => {
    await visitor.startChat();

    const [response] = await Promise.all([visitor.pollMessages(1), fixture.sendReply({ body: 'We do.' })]);

    const [firstName] = fixture.dealership.manager.name.split(' ');
    expect(response.body.items).toMatchObject([
      { body: 'We do.', isFromVisitor: false, authorName: firstName },
    ]);
  });

  // The test's timeout is shorter than the poll's.
  it('ends a waiting poll when the server shuts down', { timeout: 24_000 }, async () => {
    const { config, clock, logger } = server.context;
    const otherServer = await startServer({ config, clock, logger, ...createFakeAdapters() });
    const waitForMessages = vi.spyOn(otherServer.context.chatPoller, 'waitForMessages');
    const otherVisitor = createVisitor(`http://127.0.0.1:${otherServer.port}`);
    await otherVisitor.startChat();
    const poll = otherVisitor.pollMessages(1).set('Connection', 'keep-alive').then();
    await vi.waitUntil(() => waitForMessages.mock.calls.length > 0, { timeout: 20_000 });

    await otherServer.stop();

    expect((await poll).body).toEqual({ items: [] });
  });

  it('marks a reply delivered when the widget polls past it', async () => {
    await visitor.startChat();
    await fixture.sendReply();
    await visitor.sendMessage('Thanks');

    await visitor.pollMessages(2);

    expect((await fixture.listMessages())[1].sendState).toBe('delivered');
  });

  it('never shows a team note', async () => {
    await visitor.startChat();

    await fixture.sendReply({ body: 'Offer the old van.', isNote: true });

    expect(listBodies(await visitor.pollMessages())).toEqual(['Do you have loaners?']);
  });

  it("shows nothing to another visitor's token", async () => {
    await visitor.startChat();

    expect((await createVisitor().pollMessages()).status).toBe(404);
  });

  it('refuses photos in a reply', async () => {
    await visitor.startChat();
    const mediaId = await fixture.uploadPhoto(await createNoisePhoto(40, 30));

    const response = await fixture.sendReply({ mediaIds: [mediaId] });

    expect(response.body.error.message).toBe("Photos can't be sent on this channel");
  });
});

describe('"Text me"', () => {
  it('is answered by text', async () => {
    await visitor.startChat({ phone: '(312) 555-0117' });

    await fixture.sendReply();
    await server.runJobs();

    expect(fixture.listSentTexts()).toMatchObject([{ to: CUSTOMER_PHONE }]);
  });

  it('shows nothing in the widget', async () => {
    await visitor.startChat({ phone: CUSTOMER_PHONE });

    expect((await visitor.pollMessages()).status).toBe(404);
  });

  it('signs the message instead of renaming the customer who has that number', async () => {
    await fixture.receiveText('Hello');
    server.clock.advanceTime(1000);

    await visitor.startChat({ phone: CUSTOMER_PHONE });

    expect((await fixture.getConversation()).customer.name).toBeNull();
    expect((await fixture.getLastMessage()).body).toBe('Do you have loaners?\n— Jordan Avery');
  });

  it('continues in the same conversation when the customer texts back', async () => {
    await visitor.startChat({ phone: CUSTOMER_PHONE });
    await fixture.sendReply();

    await fixture.receiveText('Thanks');

    expect(await fixture.listConversations()).toMatchObject([{ channel: 'sms', messageCount: 3 }]);
  });

  it('does not undo an opt-out', async () => {
    await fixture.receiveText('STOP');
    server.clock.advanceTime(1000);

    await visitor.startChat({ phone: CUSTOMER_PHONE });

    expect(await fixture.getConversation()).toMatchObject({ channel: 'webchat', isOptedOut: true });
  });

  it.each(['555', '+19005550117'])('names the phone field when %s cannot be texted', async (phone) => {
    const response = await visitor.startChat({ phone });

    expect(response.body.error.details.fields).toHaveProperty('phone');
  });
});

describe('rate limits', () => {
  it('refuses the 11th chat from one address', async () => {
    await Promise.all(Array.from({ length: 10 }, () => createVisitor().startChat().expect(204)));

    expect((await visitor.startChat()).status).toBe(429);
  });

  it("refuses a visitor's 21st message within a minute", async () => {
    await visitor.startChat();
    await Promise.all(Array.from({ length: 20 }, () => visitor.sendMessage('Hello').expect(204)));

    expect((await visitor.sendMessage('Hello')).status).toBe(429);
  });
});

import { beforeEach, describe, expect, it, vi } from 'vitest';
import { recordImport } from '../../src/services/repairOrders/importHistory.ts';
import { createFakeSmsGateway } from '../fakes/fakeSmsGateway.ts';
import { postMessage, storeCustomerText } from '../support/conversations.ts';
import { createTestDealership } from '../support/dealerships.ts';
import { createInboxClient, createNoisePhoto } from '../support/messaging.ts';
import { startTestServer, TEST_NOW } from '../support/testServer.ts';

const smsGateway = createFakeSmsGateway();
const server = await startTestServer({ gateways: { sms: smsGateway, mms: null, email: null } });
let dealership, api;

beforeEach(async () => {
  dealership = await createTestDealership(server);
  api = dealership.manager.api;
});

describe('GET /channels', () => {
  it('reports a channel without a gateway as not configured', async () => {
    const response = await api.get('/channels');

    expect(response.body).toMatchObject({
      texts: { status: 'connected' },
      photos: { status: 'notConfigured' },
      email: { status: 'notConfigured' },
      inboundEmailAddress: null,
    });
  });

  it('reports a lost carrier connection', async () => {
    vi.spyOn(smsGateway, 'getStatus').mockReturnValueOnce('disconnected');

    expect((await api.get('/channels')).body.texts.status).toBe('disconnected');
  });

  it('gives the time at which each channel last received something', async () => {
    await storeCustomerText(server, dealership);

    expect((await api.get('/channels')).body).toMatchObject({
      texts: { lastReceivedAt: TEST_NOW },
      calls: { lastReceivedAt: null },
    });
  });

  it('gives the last import', async () => {
    const summary = { fileName: 'orders.csv', orderCount: 120, rejectedCount: 2 };
    await recordImport(server.db, { dealershipId: dealership.id, ...summary });

    expect((await api.get('/channels')).body.lastImport).toMatchObject(summary);
  });

  it('gives a widget snippet for the public URL', async () => {
    expect((await api.get('/channels')).body.widgetSnippet).toBe(
      `<script src="https://lanebell.example/widget.js" data-dealership="${dealership.id}" async></script>`,
    );
  });
});

describe('a channel that is not configured', () => {
  it('refuses photos instead of pretending to send them', async () => {
    const { conversationId } = await storeCustomerText(server, dealership);
    const mediaId = await createInboxClient(dealership).uploadPhoto(await createNoisePhoto(40, 30));

    const response = await postMessage(dealership.manager, conversationId, { mediaIds: [mediaId] });

    expect(response.body.error.code).toBe('photos_not_supported');
  });
});

describe('chat origins', () => {
  it.each([
    [' WWW.Lakeside.example ', 'https://www.lakeside.example'],
    ['https://lakeside.example/service?a=1', 'https://lakeside.example'],
    ['http://localhost:5173', 'http://localhost:5173'],
  ])('stores %j as %s', async (origin, expectedOrigin) => {
    const response = await api.post('/channels/chat-origins').send({ origin });

    expect(response.body).toMatchObject({ chatOrigins: [expectedOrigin], chat: { status: 'connected' } });
  });

  it.each(['', '*', '*.lakeside.example', 'lakeside motors', 'ftp://lakeside.example'])(
    'refuses %j',
    async (origin) => {
      expect((await api.post('/channels/chat-origins').send({ origin })).status).toBe(422);
    },
  );

  it('turns chat off when the last origin is removed', async () => {
    await api.post('/channels/chat-origins').send({ origin: 'lakeside.example' });

    await api.delete('/channels/chat-origins').query({ origin: 'https://lakeside.example' });

    expect((await api.get('/channels')).body).toMatchObject({
      chatOrigins: [],
      chat: { status: 'notConfigured' },
    });
  });
});

import { sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { DeliveryError } from '../../../src/channels/gateway.ts';
import { consumeOutboundQuota } from '../../../src/services/calls/destinationPolicy.ts';
import { deliverQueuedMessages } from '../../../src/services/delivery/deliverQueuedMessages.ts';
import { CUSTOMER_PHONE } from '../../support/conversations.ts';
import { createMessagingFixture, createNoisePhoto } from '../../support/messaging.ts';
import { startTestServer } from '../../support/testServer.ts';

const TEMPORARY_ERROR = new DeliveryError('channel_unavailable', 'SMPP status is disconnected');
const PERMANENT_ERROR = new DeliveryError(
  'invalid_destination',
  'SMPP submit_sm_resp has command_status 0xb',
);
const TWO_SEGMENT_BODY = 'a'.repeat(200);

const server = await startTestServer();
const { sms, mms } = server.gateways;
let fixture;

beforeEach(async () => {
  fixture = await createMessagingFixture(server);
  await fixture.receiveText('Is my car ready?');
});

// A job that outlives its test would take the next test's `failNextSend`.
afterEach(() => server.runDelayedJobs());

async function deliverReply(input) {
  const response = await fixture.sendReply(input);
  await server.runJobs();
  return response.body;
}

describe('delivering a text', () => {
  it("sends it from the dealership's number and marks it sent", async () => {
    await deliverReply();

    expect(fixture.listSentTexts()).toMatchObject([{ to: CUSTOMER_PHONE }]);
    expect(await fixture.getLastMessage()).toMatchObject({ sendState: 'sent', attempts: 1 });
  });

  it('sends it once when the database connection drops before the attempt is recorded', async () => {
    await fixture.sendReply();
    vi.spyOn(server.db, 'transaction').mockRejectedValueOnce(new Error('Connection terminated unexpectedly'));

    await server.runJobs();
    await server.runDelayedJobs();

    expect(fixture.listSentTexts()).toHaveLength(1);
  });

  it('sends a repeated request once', async () => {
    await deliverReply({ clientMessageId: 'request-1' });

    await deliverReply({ clientMessageId: 'request-1' });

    expect(fixture.listSentTexts()).toHaveLength(1);
  });

  it('retries after a temporary failure', async () => {
    sms.failNextSend(TEMPORARY_ERROR);
    await deliverReply();

    await server.runDelayedJobs();

    expect(await fixture.getLastMessage()).toMatchObject({ sendState: 'sent', attempts: 2 });
  });

  it('keeps the order of a conversation across a retry', async () => {
    sms.failNextSend(TEMPORARY_ERROR);
    await deliverReply({ body: '1' });
    await deliverReply({ body: '2' });
    await deliverReply({ body: '3' });

    await server.runDelayedJobs();

    expect(fixture.listSentTexts().map((text) => text.body[0])).toEqual(['1', '2', '3']);
  });

  it('keeps the delay of a retry when a later text is sent', async () => {
    sms.failNextSend(TEMPORARY_ERROR);
    await deliverReply({ body: '1' });
    await server.db.execute(
      sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now() + interval '1 hour')`,
    );

    await deliverReply({ body: '2' });

    expect(fixture.listSentTexts()).toEqual([]);
  });

  it('keeps one job for a text that fails during the job of an earlier text', async () => {
    vi.spyOn(sms, 'sendSms').mockResolvedValueOnce([]).mockRejectedValueOnce(TEMPORARY_ERROR);
    const { id: messageId, conversationId } = (await fixture.sendReply()).body;
    await fixture.sendReply();
    const jobCount = await server.countJobs();

    await deliverQueuedMessages(server.context, { messageId, conversationId });

    expect(await server.countJobs()).toBe(jobCount);
  });

  it('sends a text whose retry fell due while staff were retrying an earlier one', async () => {
    sms.failNextSend(PERMANENT_ERROR);
    const { id, conversationId } = await deliverReply({ body: '1' });
    sms.failNextSend(TEMPORARY_ERROR);
    await deliverReply({ body: '2' });
    sms.failNextSend(TEMPORARY_ERROR);
    await fixture.dealership.manager.api.post(`/conversations/${conversationId}/messages/${id}/retry`);
    await server.runJobs();

    await server.runDelayedJobs();

    expect(fixture.listSentTexts().map((text) => text.body[0])).toEqual(['1', '2']);
  });

  it('fails after seven temporary failures', async () => {
    await fixture.sendReply();

    for (let attemptCount = 0; attemptCount < 7; attemptCount++) {
      sms.failNextSend(TEMPORARY_ERROR);
      await server.runDelayedJobs();
    }

    expect(await fixture.getLastMessage()).toMatchObject({
      sendState: 'failed',
      failureReason: 'channel_unavailable',
      attempts: 7,
    });
  });

  it('fails at once on a permanent failure, which needs attention', async () => {
    sms.failNextSend(PERMANENT_ERROR);

    await deliverReply();

    expect(await fixture.getLastMessage()).toMatchObject({
      sendState: 'failed',
      failureReason: 'invalid_destination',
    });
    expect((await fixture.getConversation()).needsAttention).toBe(true);
  });

  it('sends the next text after a permanent failure', async () => {
    sms.failNextSend(PERMANENT_ERROR);
    await fixture.sendReply({ body: '1' });

    await deliverReply({ body: '2' });

    expect(fixture.listSentTexts().map((text) => text.body[0])).toEqual(['2']);
  });
});

describe('destination limits', () => {
  it.each([
    ['a premium-rate number', '+19005550117'],
    ['a Caribbean number within +1', '+18765550117'],
  ])('refuses a reply to %s', async (_description, from) => {
    server.clock.advanceTime(1000);
    await fixture.receiveText('Text me back', { from });

    const response = await fixture.sendReply();

    expect([response.status, response.body.error.code]).toEqual([422, 'destination_not_allowed']);
  });

  it("fails a text past the number's hourly quota", async () => {
    const contact = { dealershipId: fixture.dealership.id, to: CUSTOMER_PHONE, kind: 'text' };
    await Promise.all(Array.from({ length: 200 }, () => consumeOutboundQuota(server.context, contact)));

    await deliverReply();

    expect(await fixture.getLastMessage()).toMatchObject({
      sendState: 'failed',
      failureReason: 'rate_limited',
    });
  });
});

describe('receipts', () => {
  async function receiveReceipts(text, failureReasons) {
    for (const [index, failureReason] of failureReasons.entries()) {
      await sms.receiveReceipt({ carrierMessageId: text.carrierMessageIds[index], failureReason });
    }
  }

  it.each([
    ['one of two segments is delivered', [null], { sendState: 'sent' }],
    ['both segments are delivered', [null, null], { sendState: 'delivered' }],
    ['one segment is rejected', ['rejected', null], { sendState: 'failed', failureReason: 'rejected' }],
  ])('sets the state when %s', async (_description, failureReasons, expectedState) => {
    await deliverReply({ body: TWO_SEGMENT_BODY });

    await receiveReceipts(fixture.listSentTexts()[0], failureReasons);

    expect(await fixture.getLastMessage()).toMatchObject(expectedState);
  });

  it('applies a receipt that arrives before the submission is recorded', async () => {
    vi.spyOn(sms, 'sendSms').mockImplementationOnce(async () => {
      await sms.receiveReceipt({ carrierMessageId: 'early-1', failureReason: null });
      return ['early-1'];
    });

    await deliverReply();

    expect((await fixture.getLastMessage()).sendState).toBe('delivered');
  });

  it('forgets the failure of an earlier attempt when staff retry', async () => {
    const reply = await deliverReply();
    await receiveReceipts(fixture.listSentTexts()[0], ['destination_unreachable']);
    await fixture.dealership.manager.api.post(
      `/conversations/${reply.conversationId}/messages/${reply.id}/retry`,
    );
    await server.runJobs();

    await receiveReceipts(fixture.listSentTexts()[1], [null]);

    expect((await fixture.getLastMessage()).sendState).toBe('delivered');
  });
});

describe('delivering photos', () => {
  it('sends five large photos and the text as one MMS within the size limit', async () => {
    const photo = await createNoisePhoto(1600, 1200);
    const mediaIds = await Promise.all(Array.from({ length: 5 }, () => fixture.uploadPhoto(photo)));

    await deliverReply({ body: 'The pads are worn.', mediaIds });

    const [message, ...otherMessages] = [...fixture.listSentMms(), ...fixture.listSentTexts()];
    expect(otherMessages).toEqual([]);
    expect(message.body).toContain('The pads are worn.');
    expect(message.attachments).toHaveLength(5);
    expect(sumBy(message.attachments, (file) => file.content.length)).toBeLessThan(mms.maxMessageBytes);
  });

  it('marks an MMS delivered on its receipt', async () => {
    await deliverReply({ mediaIds: [await fixture.uploadPhoto(await createNoisePhoto(40, 30))] });

    await mms.receiveReceipt({ carrierMessageId: fixture.listSentMms()[0].messageId, failureReason: null });

    expect((await fixture.getLastMessage()).sendState).toBe('delivered');
  });
});

import { beforeEach, describe, expect, it } from 'vitest';
import { appointments } from '../../../src/db/schema/appointments.ts';
import { sendAutomaticText } from '../../../src/services/texts/sendAutomaticText.ts';
import { formatPhoneNumber } from '../../../src/utils/phoneNumbers.ts';
import { createMessagingFixture } from '../../support/messaging.ts';
import { startTestServer } from '../../support/testServer.ts';

const DISCLOSURE = '\n\nLakeside Motors: Reply STOP to opt out.';
const OPT_OUT_CONFIRMATION = expect.stringContaining('You are unsubscribed');

const server = await startTestServer();
let fixture, customerId;

beforeEach(async () => {
  fixture = await createMessagingFixture(server);
  await fixture.receiveText('Is my car ready?');
  ({ customerId } = await fixture.getConversation());
});

async function deliverTexts() {
  await server.runJobs();
  return fixture.listSentTexts().map((text) => text.body);
}

function queueAutomaticText() {
  const text = { dealershipId: fixture.dealership.id, customerId, body: 'See you tomorrow.' };
  return server.db.transaction((tx) => sendAutomaticText(server.context, tx, text));
}

describe('the first text to a number', () => {
  it('is the only one that names the dealership and how to stop', async () => {
    await fixture.sendReply({ body: 'First' });
    await fixture.sendReply({ body: 'Second' });

    expect(await deliverTexts()).toEqual([`First${DISCLOSURE}`, 'Second']);
  });

  it('does not count when the carrier could not deliver it', async () => {
    await fixture.sendReply({ body: 'First' });
    await server.runJobs();
    const [carrierMessageId] = fixture.listSentTexts()[0].carrierMessageIds;
    await server.gateways.sms.receiveReceipt({ carrierMessageId, failureReason: 'destination_unreachable' });

    await fixture.sendReply({ body: 'Second' });

    expect((await deliverTexts()).at(-1)).toBe(`Second${DISCLOSURE}`);
  });
});

describe('opting out', () => {
  it('confirms a repeated STOP once', async () => {
    await fixture.receiveText('STOP');
    await fixture.receiveText('Stop texting me');

    expect(await deliverTexts()).toEqual([OPT_OUT_CONFIRMATION]);
  });

  it("confirms in the customer's language", async () => {
    await fixture.dealership.manager.api.patch(`/customers/${customerId}`).send({ preferredLanguage: 'fr' });

    await fixture.receiveText('Arrêt');

    expect(await deliverTexts()).toEqual([expect.stringContaining('vous ne recevrez plus de textos')]);
  });

  it('records the opt-out in the timeline', async () => {
    await fixture.receiveText('STOP');

    expect(await fixture.listMessages()).toContainEqual(
      expect.objectContaining({ systemEntry: { type: 'optedOut' } }),
    );
  });

  it('refuses a staff reply with 422', async () => {
    await fixture.receiveText('STOP');

    const response = await fixture.sendReply();

    expect([response.status, response.body.error.code]).toEqual([422, 'opted_out']);
  });

  it('stops a reply that was queued before the opt-out', async () => {
    const { body: reply } = await fixture.sendReply();

    await fixture.receiveText('STOP');

    expect(await deliverTexts()).toEqual([OPT_OUT_CONFIRMATION]);
    expect(await fixture.listMessages()).toContainEqual(
      expect.objectContaining({ id: reply.id, failureReason: 'opted_out' }),
    );
  });

  it('stops automatic texts', async () => {
    await fixture.receiveText('STOP');

    await expect(queueAutomaticText()).resolves.toBeNull();
  });

  it('does not apply to another dealership', async () => {
    const otherFixture = await createMessagingFixture(server);
    await otherFixture.receiveText('STOP');

    expect((await fixture.sendReply()).status).toBe(201);
  });

  it.each([
    ['booked', true],
    ['cancelled', false],
  ])('with a %s appointment sets needsAttention to %s', async (status, needsAttention) => {
    await server.db.insert(appointments).values({
      dealershipId: fixture.dealership.id,
      customerId,
      serviceTypeId: fixture.dealership.serviceTypes[0].id,
      start: new Date('2027-01-12T15:00:00Z'),
      end: new Date('2027-01-12T15:45:00Z'),
      bookedBy: 'staff',
      status,
    });

    await fixture.receiveText('CANCEL');

    expect(await fixture.getConversation()).toMatchObject({ isOptedOut: true, needsAttention });
  });
});

describe('opting back in', () => {
  it('allows replies again', async () => {
    await fixture.receiveText('STOP');

    await fixture.receiveText('START');

    expect((await fixture.sendReply()).status).toBe(201);
  });

  it('sends nothing to a number that never opted out', async () => {
    await fixture.receiveText('START');

    expect(await deliverTexts()).toEqual([]);
  });
});

describe('HELP', () => {
  it("gets the dealership's name, its number and how to stop, also after an opt-out", async () => {
    await fixture.receiveText('STOP');

    await fixture.receiveText('HELP');

    const phone = formatPhoneNumber(fixture.dealership.dealershipNumber);
    expect((await deliverTexts()).at(-1)).toBe(
      `Lakeside Motors: For help, call ${phone}. Reply STOP to opt out.`,
    );
  });
});

describe('an automatic text', () => {
  it("goes to the customer's number", async () => {
    await queueAutomaticText();

    expect(await deliverTexts()).toEqual([`See you tomorrow.${DISCLOSURE}`]);
  });

  it('leaves the conversation open and in need of attention', async () => {
    const { id } = await fixture.getConversation();
    await fixture.dealership.manager.api.patch(`/conversations/${id}`).send({ needsAttention: true });

    await queueAutomaticText();

    expect(await fixture.getConversation()).toMatchObject({ status: 'open', needsAttention: true });
  });
});

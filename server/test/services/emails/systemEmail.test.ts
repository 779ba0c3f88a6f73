import { beforeEach, describe, expect, it } from 'vitest';
import { DeliveryError } from '../../../src/channels/gateway.ts';
import { sendSystemEmail } from '../../../src/services/emails/systemEmail.ts';
import { createMessagingFixture } from '../../support/messaging.ts';
import { startTestServer } from '../../support/testServer.ts';

const SIGN_IN_EMAIL = {
  to: 'service@lakeside.example',
  subject: 'Sign in',
  text: 'https://lanebell.example/secret',
};

const server = await startTestServer();
const gateway = server.gateways.email;

beforeEach(() => {
  gateway.sentMessages.length = 0;
});

async function deliverSignInEmail() {
  await sendSystemEmail(server.context, server.db, SIGN_IN_EMAIL);
  await server.runJobs();
  return gateway.sentMessages[0];
}

describe("the server's own mail", () => {
  it('is sent as automatic mail from the no-reply address', async () => {
    expect(await deliverSignInEmail()).toMatchObject({
      ...SIGN_IN_EMAIL,
      from: { address: 'no-reply@mail.lanebell.test' },
      isAutomatic: true,
    });
  });

  it.each([
    ['channel_unavailable', 1],
    ['invalid_destination', 0],
  ])('after a failure with reason %s is sent %i times', async (reason, expectedCount) => {
    gateway.failNextSend(new DeliveryError(reason, 'SMTP request failed'));
    await deliverSignInEmail();

    await server.runDelayedJobs();

    expect(gateway.sentMessages).toHaveLength(expectedCount);
  });

  it.each([
    ['redirected unchanged', (email) => email],
    [
      'forwarded inline',
      (email) => ({
        text: `From: Lanebell <${email.from.address}>\n\n${email.text}`,
        textEncoding: 'base64',
      }),
    ],
    ['quoted in a reply', (email) => ({ inReplyTo: email.messageId, text: `> ${email.text}` })],
  ])('stays out of the inbox when it is %s', async (_description, createCopy) => {
    const fixture = await createMessagingFixture(server);

    await fixture.receiveEmail(createCopy(await deliverSignInEmail()));

    expect(await fixture.listConversations()).toEqual([]);
  });
});

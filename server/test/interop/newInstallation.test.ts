import supertest from 'supertest';
import { expect, it, onTestFinished, vi } from 'vitest';
import { SAMPLE_RATE_HZ } from '../../src/telephony/callLeg.ts';
import { createTextParameters, SMSC_CREDENTIALS, startSmscPeer } from '../peers/smscPeer.ts';
import { CUSTOMER_PHONE } from '../support/conversations.ts';
import { createInboxClient } from '../support/messaging.ts';
import { runCli, startProductionServer } from '../support/serverProcess.ts';
import { callAfterHours, countAudibleSamples } from './calls/afterHoursCall.ts';
import { WAIT_OPTIONS } from './calls/softphone.ts';

const DEALERSHIP_NUMBER = '+13125550190';

/** Uses only the CLI and the API, as an operator and the first manager do. */
async function createDealership(server, settings = {}) {
  const { stdout } = await runCli(
    [
      'create-dealership',
      '--name=Harbor Honda',
      `--number=${DEALERSHIP_NUMBER}`,
      '--timezone=America/Chicago',
      '--manager-email=pat@harbor.example',
    ],
    server.variables,
  );
  const api = supertest.agent(server.url);
  const { body: session } = await api
    .post('/auth/invite/accept')
    .send({ token: stdout.match(/token=(\S+)/)[1], name: 'Pat Quinn', password: 'harbor-honda-service' });
  api.set('Authorization', `Bearer ${session.accessToken}`);
  await api.put('/dealership').send(settings).expect(200);
  return { dealershipNumber: DEALERSHIP_NUMBER, manager: { api } };
}

it("the first manager receives a customer's text and answers it", async () => {
  const smsc = await startSmscPeer();
  const server = await startProductionServer({ SMPP_URL: smsc.url, ...SMSC_CREDENTIALS });
  onTestFinished(() => server.stop().then(smsc.stop));
  const inbox = createInboxClient(await createDealership(server));
  await vi.waitUntil(() => smsc.bindRequests.length > 0, WAIT_OPTIONS);

  await smsc.deliverPdu(
    createTextParameters({ from: CUSTOMER_PHONE, to: DEALERSHIP_NUMBER, body: 'Is it ready?' }),
  );
  await inbox.sendReply({ body: 'Yes, it is.' });

  expect(await vi.waitUntil(() => smsc.submissions[0], WAIT_OPTIONS)).toMatchObject({
    destination_addr: CUSTOMER_PHONE.slice(1),
    short_message: { message: expect.stringContaining('Yes, it is.') },
  });
});

it('an after-hours caller hears synthesized speech and books by keypad', async () => {
  const { phone, callId, pressOfferedKey, waitForStatus } = await callAfterHours({ createDealership });
  await expect
    .poll(() => phone.readReceivedAudio().then(countAudibleSamples), WAIT_OPTIONS)
    .toBeGreaterThan(SAMPLE_RATE_HZ);

  await pressOfferedKey(/book a service visit, press (\d)/);
  await pressOfferedKey(/oil change, press (\d)/i);
  await pressOfferedKey(/To come in .*?, press (\d)/);
  await pressOfferedKey(/press (\d)/i);
  phone.sendCommand('hangup');

  expect(await waitForStatus(callId, 'ended')).toMatchObject({
    aiReason: 'afterHours',
    appointments: [{ serviceName: 'Oil change', bookedBy: 'ai' }],
    transcript: expect.stringContaining('virtual assistant'),
  });
});

import { expect, it, onTestFinished, vi } from 'vitest';
import { createTextParameters, SMSC_CREDENTIALS, startSmscPeer } from '../peers/smscPeer.ts';
import { CUSTOMER_PHONE } from '../support/conversations.ts';
import { createTestDealership } from '../support/dealerships.ts';
import { createInboxClient } from '../support/messaging.ts';
import { spawnServer, startProductionServer } from '../support/serverProcess.ts';

it('joins the segments of a text when the process is killed between them', async () => {
  const smsc = await startSmscPeer();
  const apiServer = await startProductionServer();
  onTestFinished(() => Promise.all([apiServer.stop(), smsc.stop()]));
  const dealership = await createTestDealership(apiServer);

  for (const [index, message] of ['Is my car ', 'ready?'].entries()) {
    const boundServer = await spawnServer({
      ...apiServer.variables,
      SMPP_URL: smsc.url,
      ...SMSC_CREDENTIALS,
    });
    onTestFinished(() => boundServer.stop());
    await vi.waitUntil(() => smsc.bindRequests.length > index, { timeout: 30_000 });
    const body = { udh: Buffer.from([5, 0, 3, 7, 2, index + 1]), message };
    await smsc.deliverPdu(
      createTextParameters({ from: CUSTOMER_PHONE, to: dealership.dealershipNumber, body }),
    );
    await boundServer.stop('SIGKILL');
  }

  expect(await createInboxClient(dealership).listMessages()).toMatchObject([{ body: 'Is my car ready?' }]);
});

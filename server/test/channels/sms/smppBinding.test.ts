import { expect, it } from 'vitest';
import { bindGateway, OUTBOUND_SMS, startGateway, waitUntil } from './smppFixture.ts';

it('binds as an SMPP 3.4 transceiver', async () => {
  const { smsc } = await bindGateway();

  expect(smsc.bindRequests).toMatchObject([{ system_id: 'lanebell', interface_version: 0x34 }]);
});

it('reports disconnected and keeps retrying when the password is refused', async () => {
  const { smsc, gateway } = await startGateway({ environment: { SMPP_PASSWORD: 'wrong' } });

  await waitUntil(() => smsc.bindRequests.length >= 3);

  expect(gateway.getStatus()).toBe('disconnected');
});

it('sends again after the connection drops', async () => {
  const { smsc, gateway } = await bindGateway();

  smsc.dropConnections();
  await waitUntil(() => smsc.bindRequests.length === 2 && gateway.getStatus() === 'connected');

  await expect(gateway.sendSms(OUTBOUND_SMS)).resolves.toHaveLength(1);
});

it('rebinds when enquire_link gets no response', async () => {
  const { smsc } = await startGateway({ timing: { enquireLinkIntervalMs: 20, responseTimeoutMs: 200 } });

  smsc.ignoredCommands.add('enquire_link');

  await expect(waitUntil(() => smsc.bindRequests.length >= 2)).resolves.toBe(true);
});

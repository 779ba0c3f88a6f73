import { pino } from 'pino';
import { onTestFinished, vi } from 'vitest';
import { SmppEnvironmentSchema, SmppGateway } from '../../../src/channels/sms/smppGateway.ts';
import { createTextParameters, SMSC_CREDENTIALS, startSmscPeer } from '../../peers/smscPeer.ts';

export const OUTBOUND_SMS = {
  messageId: 'message-1',
  from: '+13125550100',
  to: '+13125550117',
  body: 'Ready at 4',
};
export const INBOUND_SMS = { from: '+13125550117', to: '+13125550100', body: 'Is it ready?' };
export const TEXT_PARAMETERS = createTextParameters(INBOUND_SMS);

/** Starts a carrier and a gateway that connects to it. Both stop when the test ends. */
export async function startGateway({ environment = {}, timing = {} } = {}) {
  const smsc = await startSmscPeer();
  const handlers = { onSms: vi.fn(), onSmsConfirmed: vi.fn(), onReceipt: vi.fn() };
  const config = SmppEnvironmentSchema.parse({
    SMPP_URL: smsc.url,
    ...SMSC_CREDENTIALS,
    SMPP_SEGMENTS_PER_SECOND: 1000,
    ...environment,
  });
  const gateway = new SmppGateway(config, pino({ level: 'silent' }), {
    minReconnectDelayMs: 1,
    throttleDelayMs: 1,
    ...timing,
  });
  onTestFinished(async () => {
    await smsc.stop();
    await gateway.stop();
  });

  await gateway.start(handlers);
  return { smsc, gateway, handlers };
}

export async function bindGateway(options = {}) {
  const fixture = await startGateway(options);
  await waitUntil(() => fixture.gateway.getStatus() === 'connected');
  return fixture;
}

export function waitUntil(condition) {
  return vi.waitUntil(condition, { timeout: 20_000, interval: 5 });
}

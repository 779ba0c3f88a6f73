import { expect, it } from 'vitest';
import { createLogger } from '../../src/logger.ts';
import { createCallGateways, TelephonyEnvironmentSchema } from '../../src/telephony/telephonyEnvironment.ts';

it('creates no gateway without a trunk', () => {
  expect(createCallGateways(TelephonyEnvironmentSchema.parse({}), createLogger('silent'))).toBeNull();
});

it.each([
  ['TELEPHONY_PUBLIC_ADDRESS', { SIP_TRUNK_HOST: '127.0.0.1' }],
  ['SIP_PASSWORD', { SIP_USERNAME: 'lakeside' }],
  ['SIP_ALLOWED_ADDRESSES', { SIP_ALLOWED_ADDRESSES: '127.0.0.0/8, trunk' }],
  ['RTP_PORT_RANGE', { RTP_PORT_RANGE: '21000-20000' }],
])('names %s when it is missing or invalid', (name, environment) => {
  const { error } = TelephonyEnvironmentSchema.safeParse(environment);

  expect(error.issues.map(({ path }) => path[0])).toEqual([name]);
});

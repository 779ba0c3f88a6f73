import { expect, it } from 'vitest';
import { isDestinationAllowed } from '../../../src/services/calls/destinationPolicy.ts';

const context = { config: { allowedRegions: ['US', 'CA', 'GB'] } };

it.each([
  ['Chicago', '+13125550117'],
  ['Toronto', '+14165550117'],
  ['a toll-free number', '+18005550117'],
  ['a mobile in an added region', '+447400123456'],
])('allows %s', (_, number) => {
  expect(isDestinationAllowed(context, number)).toBe(true);
});

it.each([
  ['Jamaica, although it is in +1', '+18765550117'],
  ['the Dominican Republic, although it is in +1', '+18095550117'],
  ['the 900 service code', '+19005550117'],
  ['the 976 exchange', '+13129760117'],
  ['a premium-rate number in an added region', '+449012345678'],
  ['Mexico', '+525512345678'],
  ['a satellite phone', '+881612345678'],
  ['an emergency number', '911'],
  ['an emergency number in the position of the area code', '+19115550117'],
  ['the international prefix in the position of the area code', '+10116834002'],
])('refuses %s', (_, number) => {
  expect(isDestinationAllowed(context, number)).toBe(false);
});

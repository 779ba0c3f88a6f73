import { createFakeEmailGateway, type FakeEmailGateway } from './fakeEmailGateway.ts';
import { createFakeMmsGateway, type FakeMmsGateway } from './fakeMmsGateway.ts';
import { createFakeSmsGateway, type FakeSmsGateway } from './fakeSmsGateway.ts';

/** What the dev entry and the tests pass to `startServer` in place of the real adapters. */
export interface FakeAdapters {
  gateways: { sms: FakeSmsGateway; mms: FakeMmsGateway; email: FakeEmailGateway };
}

export function createFakeAdapters(): FakeAdapters {
  return {
    gateways: { sms: createFakeSmsGateway(), mms: createFakeMmsGateway(), email: createFakeEmailGateway() },
  };
}

import type { Adapters } from '../../src/adapters.ts';
import { FakeAppAudioGateway } from './fakeAppAudioGateway.ts';
import { createFakeEmailGateway, type FakeEmailGateway } from './fakeEmailGateway.ts';
import { createFakeMmsGateway, type FakeMmsGateway } from './fakeMmsGateway.ts';
import { createFakeSmsGateway, type FakeSmsGateway } from './fakeSmsGateway.ts';
import { createFakeSpeechEngines } from './fakeSpeech.ts';
import { FakeTelephonyGateway } from './fakeTelephonyGateway.ts';

/** What the dev entry and the tests pass to `startServer` in place of the real adapters. */
export interface FakeAdapters extends Adapters {
  gateways: { sms: FakeSmsGateway; mms: FakeMmsGateway; email: FakeEmailGateway };
  callGateways: { trunk: FakeTelephonyGateway; appAudio: FakeAppAudioGateway };
}

export function createFakeAdapters(): FakeAdapters {
  return {
    gateways: { sms: createFakeSmsGateway(), mms: createFakeMmsGateway(), email: createFakeEmailGateway() },
    callGateways: { trunk: new FakeTelephonyGateway(), appAudio: new FakeAppAudioGateway() },
    speech: createFakeSpeechEngines(),
    chatClient: null,
  };
}

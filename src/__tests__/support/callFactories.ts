import type { Call, Conversation, Profile } from '../../api/generated';
import type { PlatformServices } from '../../platform';
import { buildConversation, buildProfile, createUuid } from './factories';
import { createFakeApi } from './fakeApi';
import { createTestPlatform } from './testPlatform';

export function buildCall(overrides: Partial<Call> = {}): Call {
  return {
    id: createUuid(),
    version: 1,
    messageId: createUuid(),
    conversationId: createUuid(),
    direction: 'in',
    status: 'ended',
    endReason: null,
    handledBy: null,
    startedAt: new Date().toISOString(),
    answeredAt: null,
    durationSec: 0,
    ringingUserIds: [],
    aiAnswersAt: null,
    staffId: null,
    staffName: null,
    staffLeg: null,
    isMuted: false,
    aiReason: null,
    language: null,
    summary: null,
    transcript: null,
    turns: [],
    progress: null,
    appointments: [],
    ...overrides,
  };
}

/** The id of the signed-in user in `createCallFixture`. */
export const USER_ID = createUuid();

export const RINGING_CALL: Partial<Call> = { status: 'ringing', ringingUserIds: [USER_ID] };
export const AI_CALL: Partial<Call> = {
  status: 'withAi',
  handledBy: 'ai',
  aiReason: 'overflow',
  ringingUserIds: [],
};
export const CALLBACK: Partial<Call> = {
  direction: 'out',
  status: 'ringingStaff',
  endReason: null,
  handledBy: 'staff',
  staffId: USER_ID,
  staffLeg: 'mobile',
};

interface Options {
  profile?: Partial<Profile>;
  conversation?: Conversation;
  services?: Partial<PlatformServices>;
}

/** An in-memory API that holds one call, and a platform whose call audio is mocked. */
export function createCallFixture(
  overrides: Partial<Call> = {},
  { profile, conversation = buildConversation(), services }: Options = {},
) {
  const call = buildCall({ conversationId: conversation.id, ...overrides });
  const api = createFakeApi({
    profile: buildProfile({ ...profile, id: USER_ID }),
    conversations: [conversation],
  });

  function updateCall(changes: Partial<Call>) {
    return Object.assign(call, changes, { version: call.version + 1 });
  }

  function joinCall() {
    const changes: Partial<Call> = {
      status: 'connected',
      staffId: USER_ID,
      staffLeg: 'app',
      ringingUserIds: [],
    };
    return { call: updateCall(changes), sdpAnswer: 'sdp-answer' };
  }

  api.setHandler('GET /calls/active', () => ({
    items: call.status === 'ended' ? [] : [call],
    nextCursor: null,
  }));
  api.setHandler('GET /calls/:id', () => call);
  api.setHandler('POST /calls/callback', () => updateCall(CALLBACK));
  api.setHandler('POST /calls/:id/answer', joinCall);
  api.setHandler('POST /calls/:id/take-over', joinCall);
  api.setHandler('POST /calls/:id/app-audio', joinCall);
  api.setHandler('POST /calls/:id/decline', () => updateCall({ ringingUserIds: [] }));
  api.setHandler('POST /calls/:id/send-to-ai', () => updateCall(AI_CALL));
  api.setHandler('POST /calls/:id/end', () => updateCall({ status: 'ended', endReason: 'completed' }));
  api.setHandler('PUT /calls/:id/mute', ({ body }) => updateCall(body));

  const connection = {
    sdpOffer: 'sdp-offer',
    acceptAnswer: jest.fn(),
    setMuted: jest.fn(),
    setSpeakerOn: jest.fn(),
    close: jest.fn(),
  };
  const stopRingtone = jest.fn();
  const callAudio = {
    openConnection: jest.fn(async (_onFailure: () => void) => connection),
    startRingtone: jest.fn(() => stopRingtone),
  };

  return {
    api,
    platform: createTestPlatform(api, { ...services, callAudio }),
    params: { callId: call.id },
    call,
    conversation,
    callAudio,
    connection,
    stopRingtone,
    updateCall,
    emitCallUpdate: (changes: Partial<Call>) =>
      api.emitEvent({ type: 'call.updated', call: updateCall(changes) }),
  };
}

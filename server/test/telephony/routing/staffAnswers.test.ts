import { describe, expect, it } from 'vitest';
import { createTestDealership } from '../../support/dealerships.ts';
import {
  APP_OFFER,
  DESK_NUMBER,
  isAudioForwarded,
  OVERFLOW_RING_MS,
  startCallTestServer,
} from './testCalls.ts';

const { server, trunk, appAudio, fireTimeout, receiveCall, startRingingCall, startAiCall, answerInApp } =
  await startCallTestServer();

describe('answering in the app', () => {
  it('passes audio both ways', async () => {
    trunk.medium = 'audio';

    const { leg, appLeg } = await answerInApp();

    expect([isAudioForwarded(leg, appLeg), isAudioForwarded(appLeg, leg)]).toEqual([true, true]);
  });

  it('records who handled the call and for how long', async () => {
    const { leg, waitForStatus } = await answerInApp();

    server.clock.setTime('2027-01-08T16:02:18.000Z');
    leg.endRemotely();

    expect(await waitForStatus('ended')).toMatchObject({
      direction: 'in',
      handledBy: 'staff',
      staffName: 'Sam Ortiz',
      durationSec: 138,
      endReason: 'completed',
    });
  });

  it('stops the other apps and the desk phone ringing', async () => {
    const { call } = await answerInApp({ deskNumber: DESK_NUMBER });

    expect(call.ringingUserIds).toEqual([]);
    expect(trunk.dialedCalls[0].leg.state).toBe('ended');
  });

  it('lets one of two simultaneous answers win', async () => {
    const { manager, advisor, path } = await startRingingCall();

    const responses = await Promise.all(
      [manager, advisor].map(({ api }) => api.post(`${path}/answer`).send(APP_OFFER)),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
    expect(appAudio.legs.map((leg) => leg.state).sort()).toEqual(['answered', 'ended']);
  });

  it('wins over an overflow timer that fires while the audio connects', async () => {
    appAudio.connectsImmediately = false;
    const { advisor, path, waitForStatus } = await startRingingCall();
    await advisor.api.post(`${path}/answer`).send(APP_OFFER).expect(200);

    fireTimeout(OVERFLOW_RING_MS);
    await appAudio.legs[0].answer();

    expect(await waitForStatus('connected')).toMatchObject({ aiReason: null });
  });

  it('loses to an overflow timer that fired first', async () => {
    const { advisor, path } = await startAiCall();

    const response = await advisor.api.post(`${path}/answer`).send(APP_OFFER);

    expect(response.body.error.code).toBe('call_taken');
  });

  it('gives the call to the AI when the audio fails to connect', async () => {
    appAudio.connectsImmediately = false;
    const { advisor, path, waitForStatus } = await startRingingCall();
    await advisor.api.post(`${path}/answer`).send(APP_OFFER).expect(200);

    appAudio.legs[0].endRemotely('failed');

    expect(await waitForStatus('withAi')).toMatchObject({ staffId: null });
  });

  it('rings again when the audio fails to connect and the AI is off', async () => {
    appAudio.connectsImmediately = false;
    const { advisor, manager, path, waitForStatus } = await startRingingCall({ aiEnabled: false });
    await advisor.api.post(`${path}/answer`).send(APP_OFFER).expect(200);

    appAudio.legs[0].endRemotely('failed');

    expect((await waitForStatus('ringing')).ringingUserIds).toContain(manager.id);
  });

  it('does not ring a staff member who is on a call', async () => {
    const { dealership, manager } = await answerInApp();

    const { waitForStatus } = receiveCall(dealership, '+13125550118');

    expect(await waitForStatus('ringing')).toMatchObject({ ringingUserIds: [manager.id] });
  });

  it("refuses every control of a colleague's call", async () => {
    const { manager, path } = await answerInApp();

    const responses = await Promise.all([
      manager.api.post(`${path}/end`),
      manager.api.put(`${path}/mute`).send({ isMuted: true }),
      manager.api.post(`${path}/app-audio`).send(APP_OFFER),
      manager.api.post(`${path}/take-over`).send(APP_OFFER),
      manager.api.post(`${path}/send-to-ai`),
    ]);

    expect(responses.map((response) => response.status)).toEqual([403, 403, 403, 409, 409]);
  });

  it("does not find another dealership's call", async () => {
    const { path, leg } = await startRingingCall();
    const { manager } = await createTestDealership(server);

    await manager.api.post(`${path}/answer`).send(APP_OFFER).expect(404);

    expect(leg.state).toBe('ringing');
  });
});

describe('the desk phone', () => {
  it('takes the call when it answers first', async () => {
    const { waitForStatus } = await startRingingCall({ deskNumber: DESK_NUMBER });

    await trunk.dialedCalls.find(({ to }) => to === DESK_NUMBER).leg.answer();

    expect(await waitForStatus('connected')).toMatchObject({
      handledBy: 'staff',
      staffLeg: 'desk',
      ringingUserIds: [],
    });
  });

  it('is not dialed when it is a premium-rate number', async () => {
    await startRingingCall({ deskNumber: '+19005550140' });

    expect(trunk.dialedCalls).toEqual([]);
  });
});

describe('declining', () => {
  it('keeps the other apps ringing', async () => {
    const { manager, advisor, path } = await startRingingCall();

    const response = await advisor.api.post(`${path}/decline`);

    expect(response.body).toMatchObject({ status: 'ringing', ringingUserIds: [manager.id] });
  });

  it('lets the AI answer once everybody has declined', async () => {
    const { manager, advisor, path } = await startRingingCall();

    await advisor.api.post(`${path}/decline`);
    const response = await manager.api.post(`${path}/decline`);

    expect(response.body).toMatchObject({ status: 'withAi', aiReason: 'overflow' });
  });
});

describe('sending to the AI', () => {
  it('lets the AI answer at once', async () => {
    const { advisor, path } = await startRingingCall();

    const response = await advisor.api.post(`${path}/send-to-ai`);

    expect(response.body).toMatchObject({ status: 'withAi', aiReason: 'sentToAi' });
  });

  it('is refused when the AI is off', async () => {
    const { advisor, path } = await startRingingCall({ aiEnabled: false });

    const response = await advisor.api.post(`${path}/send-to-ai`);

    expect(response.body.error.code).toBe('ai_disabled');
  });
});

describe('taking over', () => {
  it('keeps the transcript, which ends with the announcement of a colleague', async () => {
    const { advisor, path, waitForStatus } = await startAiCall();

    await advisor.api.post(`${path}/take-over`).send(APP_OFFER).expect(200);

    const call = await waitForStatus('connected');
    expect(call).toMatchObject({ handledBy: 'staff', staffId: advisor.id });
    expect(call.transcript).toMatch(/virtual assistant.*colleague/s);
  });

  it('leaves the AI talking when the audio fails to connect', async () => {
    appAudio.connectsImmediately = false;
    const { advisor, path, leg, waitForStatus } = await startAiCall();
    await advisor.api.post(`${path}/take-over`).send(APP_OFFER).expect(200);

    appAudio.legs[0].endRemotely('failed');

    expect(await waitForStatus('withAi')).toMatchObject({ staffId: null });
    expect(leg.sentTurns).toHaveLength(1);
  });

  it('is refused while a colleague is taking over', async () => {
    appAudio.connectsImmediately = false;
    const { advisor, manager, path } = await startAiCall();
    await advisor.api.post(`${path}/take-over`).send(APP_OFFER).expect(200);

    const response = await manager.api.post(`${path}/take-over`).send(APP_OFFER);

    expect(response.body.error.code).toBe('call_taken');
  });
});

describe('a caller who asks for a person in business hours', () => {
  async function askForPerson() {
    const handle = await startAiCall();
    handle.leg.receiveText('I want to talk to a person');
    await handle.waitForStatus('ringing');
    return handle;
  }

  it('reaches the staff member who answers, and is not flagged', async () => {
    const { advisor, path, waitForStatus, getConversation } = await askForPerson();

    await advisor.api.post(`${path}/answer`).send(APP_OFFER).expect(200);

    expect(await waitForStatus('connected')).toMatchObject({ staffId: advisor.id });
    expect(await getConversation()).toMatchObject({ needsAttention: false });
  });

  it('gets the AI back when nobody answers', async () => {
    const { leg, waitForCall } = await askForPerson();

    fireTimeout(OVERFLOW_RING_MS);

    await waitForCall((call) => call.status === 'withAi' && /message/.test(call.turns.at(-1).text));
    expect(leg.state).toBe('answered');
  });
});

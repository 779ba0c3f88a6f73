import { describe, expect, it } from 'vitest';
import { WAIT_OPTIONS } from '../timeouts.ts';
import { isAudioForwarded, startCallTestServer } from './testCalls.ts';

const { trunk, answerInApp } = await startCallTestServer();

describe("when the app's audio stalls", () => {
  async function stallAudioCall() {
    trunk.medium = 'audio';
    const handle = await answerInApp();
    handle.appLeg.emit('stall', true);
    await expect.poll(() => handle.leg.queuedPlaybackMs, WAIT_OPTIONS).toBeGreaterThan(0);
    return handle;
  }

  it('the customer is asked to stay on the line', async () => {
    const { leg, appLeg } = await answerInApp();

    appLeg.emit('stall', true);

    expect(leg.sentTurns.flat()).toMatchObject([{ text: expect.stringContaining('stay on the line') }]);
  });

  it('its frames do not displace the announcement', async () => {
    const { leg, appLeg } = await stallAudioCall();

    expect(isAudioForwarded(appLeg, leg)).toBe(false);
  });

  it('the call goes on once the audio resumes', async () => {
    const { leg, appLeg } = await stallAudioCall();

    appLeg.emit('stall', false);

    expect(isAudioForwarded(appLeg, leg)).toBe(true);
  });
});

describe("when the app's audio times out", () => {
  it("the customer is told so in the dealership's language", async () => {
    const { leg, appLeg } = await answerInApp({ language: 'es' });

    appLeg.endRemotely('media_timeout');

    expect(leg.sentTurns.flat()).toMatchObject([{ text: expect.stringContaining('se perdió la conexión') }]);
  });

  it("the customer's leg ends only after the announcement has played", async () => {
    trunk.medium = 'audio';
    const { leg, appLeg } = await answerInApp();

    appLeg.endRemotely('media_timeout');

    await expect.poll(() => leg.drainPlayback(), WAIT_OPTIONS).not.toEqual([]);
    expect(await leg.waitForEnd()).toBe('local_hangup');
  });

  it('the call is recorded as dropped and flagged', async () => {
    const { appLeg, waitForStatus, getConversation } = await answerInApp();

    appLeg.endRemotely('media_timeout');

    expect(await waitForStatus('ended')).toMatchObject({ endReason: 'dropped' });
    expect(await getConversation()).toMatchObject({ needsAttention: true });
  });
});

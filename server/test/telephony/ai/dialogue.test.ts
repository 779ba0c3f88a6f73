import { TimeoutError } from 'es-toolkit';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { MAX_CALL_DURATION_MS, TURN_TIMEOUT_MS } from '../../../src/telephony/ai/dialogue.ts';
import { createResponse, GREETING, PROMPT_MS, startDialogue } from './dialogueFixture.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('ending a call', () => {
  it('plays the goodbye in full before hanging up', async () => {
    const { leg, caller } = await startDialogue({
      responses: { start: createResponse(['Goodbye.'], 'end') },
    });

    await caller.sendSilence(PROMPT_MS);

    expect(caller.getReceivedText()).toBe('Goodbye.');
    expect(leg.endReason).toBe('local_hangup');
  });

  it('reports the maximum call length to the agent', async () => {
    const { turns } = await startDialogue({ medium: 'text' });

    await vi.advanceTimersByTimeAsync(MAX_CALL_DURATION_MS);

    expect(turns).toEqual([{ type: 'timeLimit' }]);
  });

  it('keeps the last words of a caller who hangs up at once', async () => {
    const { leg, caller, turns, result } = await startDialogue();
    await caller.sendSilence(PROMPT_MS);
    await caller.sendSpeech('Please call me back');

    leg.endRemotely();
    await result;

    expect(turns).toMatchObject([{ text: 'Please call me back' }]);
  });

  it('records no reply that follows the hang-up', async () => {
    const { leg, caller, recordedReplies, result } = await startDialogue();
    await caller.sendSpeech('Please call me back');

    leg.endRemotely();
    await result;

    expect(recordedReplies).toEqual([GREETING]);
  });

  it('leaves no timer running', async () => {
    const { leg, caller, result } = await startDialogue();
    await caller.sendSilence(PROMPT_MS);

    leg.endRemotely();
    await result;

    expect(vi.getTimerCount()).toBe(0);
  });

  it('rejects when the agent does not finish a turn', async () => {
    const { leg, result } = await startDialogue({
      medium: 'text',
      responses: { text: new Promise(() => {}) },
    });

    leg.receiveText('Oil change');
    await vi.advanceTimersByTimeAsync(TURN_TIMEOUT_MS);

    expect(await result).toBeInstanceOf(TimeoutError);
  });

  it('rejects when a prompt cannot be synthesized', async () => {
    const synthesize = () => Promise.reject(new Error('spawn espeak-ng ENOENT'));

    const { result } = await startDialogue({ speech: { synthesizer: { synthesize } } });

    expect(await result).toMatchObject({ message: 'A prompt could not be synthesized' });
  });
});

describe('handing over', () => {
  const responses = {
    takeover: createResponse(['Connecting a colleague.']),
    staffUnavailable: createResponse(['Can I take a message?']),
  };
  const personRequest = { ...responses, start: createResponse(['One moment.'], 'ringStaff') };

  it('announces a takeover and leaves the leg connected', async () => {
    const { leg, turnQueue, caller, result } = await startDialogue({ responses });
    await caller.sendSilence(PROMPT_MS);

    turnQueue.enqueue({ type: 'takeover' });
    await caller.sendSilence(PROMPT_MS);

    expect(await result).toBe('handedOver');
    expect(caller.getReceivedText()).toBe(`${GREETING} Connecting a colleague.`);
    expect(leg.state).toBe('answered');
  });

  it('stops listening to the leg after a takeover', async () => {
    const { leg, turnQueue, caller } = await startDialogue({ responses });

    turnQueue.enqueue({ type: 'takeover' });
    await caller.sendSilence(PROMPT_MS);

    expect(['audio', 'hold', 'ended'].flatMap((event) => leg.listeners(event))).toEqual([]);
  });

  it('does not hang up when a takeover arrives during the goodbye', async () => {
    const { leg, turnQueue, caller } = await startDialogue({
      responses: { ...responses, start: createResponse(['Goodbye.'], 'end') },
    });
    await caller.sendSilence(200);

    turnQueue.enqueue({ type: 'takeover' });
    await caller.sendSilence(PROMPT_MS);

    expect(leg.state).toBe('answered');
  });

  it('finishes when a staff member answers', async () => {
    const { caller, result } = await startDialogue({ responses: personRequest, ringStaff: async () => true });

    await caller.sendSilence(PROMPT_MS);

    expect(await result).toBe('handedOver');
  });

  it('ignores keys pressed while staff ring', async () => {
    const ringStaff = () => new Promise((resolve) => setTimeout(resolve, 2 * PROMPT_MS, false));
    const { leg, caller, turns } = await startDialogue({ responses: personRequest, ringStaff });
    await caller.sendSilence(PROMPT_MS);

    leg.receiveDigit('0');
    await caller.sendSilence(2 * PROMPT_MS);

    expect(turns).toEqual([{ type: 'staffUnavailable' }]);
  });

  it('comes back when no staff member answers', async () => {
    const { caller } = await startDialogue({ responses: personRequest, ringStaff: async () => false });

    await caller.sendSilence(PROMPT_MS);

    expect(caller.getReceivedText()).toBe('One moment. Can I take a message?');
  });
});

describe('a text leg', () => {
  it('sends one reply for the greeting and for each typed turn or key', async () => {
    const { leg } = await startDialogue({ medium: 'text', responses: { digit: createResponse([]) } });

    leg.receiveText('Oil change');
    leg.receiveDigit('3');
    await vi.advanceTimersByTimeAsync(0);

    expect(leg.sentTurns).toEqual([
      [{ text: GREETING, language: 'en' }],
      [{ text: 'Got it.', language: 'en' }],
      [],
    ]);
  });
});

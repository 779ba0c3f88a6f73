import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { SILENCE_TIMEOUT_MS } from '../../../src/telephony/ai/audioChannel.ts';
import { ScriptedRecognizer } from '../../fakes/fakeSpeech.ts';
import { encodeSpeech } from '../../fakes/syntheticSpeech.ts';
import { createResponse, GREETING, PROMPT_MS, startDialogue } from './dialogueFixture.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('playback', () => {
  it('plays the first sentence while a later one is still being synthesized', async () => {
    const synthesize = ({ text }) =>
      text === 'Sure.' ? Promise.resolve(encodeSpeech(text)) : new Promise(() => {});
    const { caller } = await startDialogue({
      responses: { start: createResponse(['Sure.', 'I have Tuesday at nine.']) },
      speech: { synthesizer: { synthesize } },
    });

    await caller.sendSilence(PROMPT_MS);

    expect(caller.getReceivedText()).toBe('Sure.');
  });

  it('holds a reply back while the caller is speaking again', async () => {
    const slowResponse = new Promise((resolve) =>
      setTimeout(resolve, PROMPT_MS + 2000, createResponse(['Got it.'])),
    );
    const { caller } = await startDialogue({ responses: { text: slowResponse } });
    await caller.sendSilence(PROMPT_MS);
    await caller.sendSpeech('Tuesday');
    await caller.sendSilence(800);

    await caller.sendSpeech('or any other day of that week');

    expect(caller.getReceivedText()).toBe(GREETING);
  });
});

describe('barge-in', () => {
  it('stops playback when the caller starts to speak', async () => {
    const { caller } = await startDialogue();
    await caller.sendSilence(360);

    await caller.sendSpeech('I need an oil change for my car');

    expect(caller.getReceivedText()).toBe('How can');
  });

  it('stops playback when the caller presses a key', async () => {
    const { leg, caller } = await startDialogue();
    await caller.sendSilence(460);

    leg.receiveDigit('1');
    await caller.sendSilence(PROMPT_MS);

    expect(caller.getReceivedText()).toBe('How can Got it.');
  });

  it('repeats the interrupted sentence after a cough', async () => {
    const { caller } = await startDialogue({
      responses: { start: createResponse(['Hello.', 'Which day works?']) },
    });
    await caller.sendSilence(720);

    await caller.sendNoise(300);
    await caller.sendSilence(PROMPT_MS);

    expect(caller.getReceivedText()).toBe('Hello. Which Which day works?');
  });

  it('does not pass a cough to the agent', async () => {
    const { caller, turns } = await startDialogue();

    await caller.sendNoise(300);
    await caller.sendSilence(PROMPT_MS);

    expect(turns).toEqual([]);
  });

  it('plays through a click', async () => {
    const { caller } = await startDialogue();
    await caller.sendSilence(300);

    await caller.sendNoise(40);
    await caller.sendSilence(PROMPT_MS);

    expect(caller.getReceivedText()).toBe(GREETING);
  });

  it('finishes a prompt that noise keeps interrupting', async () => {
    const { caller } = await startDialogue();

    for (let count = 0; count < 5; count++) {
      await caller.sendSilence(800);
      await caller.sendNoise(200);
    }

    expect(caller.getReceivedText()).toContain(GREETING);
  });

  it('plays the disclosure in full when the caller talks over it', async () => {
    const disclosure = { text: 'This call is transcribed.', isUninterruptible: true };
    const { caller } = await startDialogue({
      responses: { start: createResponse(['Hello.', disclosure, GREETING]) },
    });

    await caller.sendSpeech('Oil change');
    await caller.sendSilence(PROMPT_MS);

    expect(caller.getReceivedText()).toBe('Hello. This call is transcribed. Got it.');
  });

  it('keeps the words of a caller who resumes after an early reply', async () => {
    const { caller, turns } = await startDialogue({ isCompleteAnswer: () => true });
    await caller.sendSilence(PROMPT_MS);

    await caller.sendSpeech('Tuesday');
    await caller.sendSilence(400);
    await caller.sendSpeech('after four');
    await caller.sendSilence(400);

    expect(turns).toMatchObject([
      { text: 'Tuesday', isContinuation: false },
      { text: 'after four', isContinuation: true },
    ]);
  });
});

describe('silence', () => {
  it('reports silence after the timeout', async () => {
    const { caller, turns } = await startDialogue();

    await caller.sendSilence(PROMPT_MS + SILENCE_TIMEOUT_MS);

    expect(turns).toEqual([{ type: 'silence' }]);
  });

  it('counts the timeout from the end of the prompt', async () => {
    const { caller, turns } = await startDialogue();

    await caller.sendSilence(SILENCE_TIMEOUT_MS + 500);

    expect(turns).toEqual([]);
  });

  it('reports silence after a cough that followed the prompt', async () => {
    const { caller, turns } = await startDialogue();
    await caller.sendSilence(PROMPT_MS);

    await caller.sendNoise(300);
    await caller.sendSilence(1000 + SILENCE_TIMEOUT_MS);

    expect(turns).toEqual([{ type: 'silence' }]);
  });

  it('does not report silence while a caller who coughed twice is speaking', async () => {
    const { caller, turns } = await startDialogue();
    await caller.sendSilence(PROMPT_MS);
    for (let count = 0; count < 2; count++) {
      await caller.sendNoise(300);
      await caller.sendSilence(1000);
    }
    await caller.sendSilence(SILENCE_TIMEOUT_MS - 1000);

    await caller.sendSpeech('I need an oil change and a tire rotation');
    await caller.sendSilence(1000);

    expect(turns).toMatchObject([{ type: 'text' }]);
  });

  it('does not report silence while the call is on hold', async () => {
    const { leg, caller, turns } = await startDialogue();

    leg.emit('hold', true);
    await caller.sendSilence(PROMPT_MS + SILENCE_TIMEOUT_MS);

    expect(turns).toEqual([]);
  });
});

describe('keypad fallback', () => {
  it('reports speech in which no words were recognized', async () => {
    const { caller, turns } = await startDialogue();

    await caller.sendNoise(1500);
    await caller.sendSilence(1000);

    expect(turns).toEqual([{ type: 'unintelligible' }]);
  });

  it('reports a recognizer that fails', async () => {
    const recognizer = { transcribe: () => Promise.reject(new Error('connect ECONNREFUSED')) };
    const { caller, turns } = await startDialogue({ speech: { recognizer } });

    await caller.sendSpeech('Oil change');
    await caller.sendSilence(1000);

    expect(turns).toEqual([{ type: 'recognizerUnavailable' }]);
  });

  it('does not transcribe speech during a keypad prompt', async () => {
    const recognizer = new ScriptedRecognizer([]);
    const { caller } = await startDialogue({
      responses: { start: createResponse(['Press 1.'], 'listenForKeys') },
      speech: { recognizer },
    });

    await caller.sendSpeech('Oil change');
    await caller.sendSilence(1000);

    expect(recognizer.receivedUtterances).toEqual([]);
  });
});

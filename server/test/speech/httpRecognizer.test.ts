import { pino } from 'pino';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createHttpRecognizer, TRANSCRIPTION_ENGINES } from '../../src/speech/httpRecognizer.ts';
import { startFakeSpeechServer } from '../fakes/fakeSpeechServer.ts';
import { encodeSpeech } from '../fakes/syntheticSpeech.ts';

async function startRecognizer({ engine = 'whisper.cpp', timeoutMs = 20_000, ...options } = {}) {
  const server = await startFakeSpeechServer({ engine, ...options });
  onTestFinished(() => server.close());
  const recognizer = createHttpRecognizer({
    url: server.transcriptionUrl,
    apiKey: options.apiKey,
    model: 'whisper-1',
    logger: pino({ enabled: false }),
    engine,
    timeoutMs,
  });
  return { server, recognizer };
}

describe('createHttpRecognizer', () => {
  it.each(TRANSCRIPTION_ENGINES)('lets %s detect the language', async (engine) => {
    const { recognizer } = await startRecognizer({ engine, spokenLanguage: 'es' });

    const transcription = await recognizer.transcribe(encodeSpeech('El miércoles'));

    expect(transcription).toEqual({ text: 'El miércoles' });
  });

  it.each([
    ['[BLANK_AUDIO]', ''],
    ['(coughs) ...', ''],
    ['*sighs* Tuesday [noise] at ten', 'Tuesday at ten'],
  ])('removes sound annotations from %j', async (engineText, expected) => {
    const { recognizer } = await startRecognizer();

    const { text } = await recognizer.transcribe(encodeSpeech(engineText));

    expect(text).toBe(expected);
  });

  it('authenticates with the API key', async () => {
    const { recognizer } = await startRecognizer({ apiKey: 'test-key' });

    await expect(recognizer.transcribe(encodeSpeech('yes'))).resolves.toMatchObject({ text: 'yes' });
  });

  it.each([
    ['status500', 'returned status 500'],
    ['errorBody', 'has no text field'],
  ])('rejects on %s', async (failure, expectedMessage) => {
    const { server, recognizer } = await startRecognizer();
    server.failure = failure;

    await expect(recognizer.transcribe(encodeSpeech('yes'))).rejects.toThrow(expectedMessage);
  });

  it('does not quote a response that is not JSON in its error', async () => {
    const { server, recognizer } = await startRecognizer();
    server.failure = 'plainTextBody';

    await expect(recognizer.transcribe(encodeSpeech('yes'))).rejects.toMatchObject({
      message: 'Transcription response has no text field',
    });
  });

  it('rejects when the endpoint does not respond', async () => {
    const { server, recognizer } = await startRecognizer({ timeoutMs: 50 });
    server.failure = 'noResponse';

    await expect(recognizer.transcribe(encodeSpeech('yes'))).rejects.toThrow('timed out after 50 ms');
  });

  it('cancels the request when the signal aborts', async () => {
    const { server, recognizer } = await startRecognizer();
    server.failure = 'noResponse';
    const abortController = new AbortController();

    const transcription = recognizer.transcribe(encodeSpeech('yes'), abortController.signal);
    abortController.abort();

    await expect(transcription).rejects.toMatchObject({ name: 'AbortError' });
  });
});

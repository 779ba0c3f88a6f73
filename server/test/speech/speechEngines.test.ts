import { pino } from 'pino';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createSpeechEngines, warmPromptCache } from '../../src/speech/speechEngines.ts';
import { SpeechEnvironmentSchema } from '../../src/speech/speechEnvironment.ts';
import { SAMPLE_RATE_HZ } from '../../src/telephony/callLeg.ts';
import { startFakeSpeechServer, SYNTHESIZED_MS_PER_CHARACTER } from '../fakes/fakeSpeechServer.ts';

const logger = pino({ enabled: false });
const FIXED_PHRASE = { text: 'Sure.', language: 'en', isFixed: true };

function createEngines(environment) {
  return createSpeechEngines(SpeechEnvironmentSchema.parse(environment), logger);
}

async function startEngines(serverOptions = {}) {
  const server = await startFakeSpeechServer(serverOptions);
  onTestFinished(() => server.close());
  const speech = createEngines({
    TRANSCRIPTION_URL: server.transcriptionUrl,
    SYNTHESIS_URL: server.synthesisUrl,
    SYNTHESIS_MODELS: 'en=model-en,es=model-es',
    SYNTHESIS_VOICES: 'es=voice-es',
  });
  return { server, speech };
}

describe('configuration', () => {
  it('has no recognizer without TRANSCRIPTION_URL', () => {
    expect(createEngines({}).recognizer).toBeNull();
  });

  it('requires SYNTHESIS_MODELS with SYNTHESIS_URL', () => {
    expect(() => createEngines({ SYNTHESIS_URL: 'http://speech.invalid/' })).toThrow(
      'SYNTHESIS_MODELS is required',
    );
  });

  it('rejects SYNTHESIS_MODELS without language codes', () => {
    expect(() => createEngines({ SYNTHESIS_MODELS: 'model-en' })).toThrow('Expected language=value pairs');
  });
});

describe('synthesis endpoint', () => {
  it('requests the model and voice of the language', async () => {
    const { server, speech } = await startEngines();

    await speech.synthesizer.synthesize({ text: 'Hola.', language: 'es-MX' });

    expect(server.synthesisRequests).toEqual([
      { model: 'model-es', voice: 'voice-es', input: 'Hola.', response_format: 'wav' },
    ]);
  });

  it.each([8000, 22_050, 24_000])(
    'keeps the duration of audio that arrives at %i Hz',
    async (outputRateHz) => {
      const { speech } = await startEngines({ outputRateHz });

      const samples = await speech.synthesizer.synthesize({ text: 'Hello', language: 'en' });

      expect((samples.length * 1000) / SAMPLE_RATE_HZ).toBeCloseTo(5 * SYNTHESIZED_MS_PER_CHARACTER, 0);
    },
  );
});

describe('prompt cache', () => {
  it('serves a warmed phrase without a request', async () => {
    const { server, speech } = await startEngines();
    await warmPromptCache(speech, [FIXED_PHRASE], logger);
    server.synthesisRequests.length = 0;

    await speech.synthesizer.synthesize(FIXED_PHRASE);

    expect(server.synthesisRequests).toEqual([]);
  });

  it('synthesizes a fixed phrase once for concurrent calls', async () => {
    const { server, speech } = await startEngines();

    await Promise.all([
      speech.synthesizer.synthesize(FIXED_PHRASE),
      speech.synthesizer.synthesize(FIXED_PHRASE),
    ]);

    expect(server.synthesisRequests).toHaveLength(1);
  });

  it('does not keep a phrase that holds caller data', async () => {
    const { server, speech } = await startEngines();
    const phrase = { text: 'Thanks, Dana.', language: 'en' };

    await speech.synthesizer.synthesize(phrase);
    await speech.synthesizer.synthesize(phrase);

    expect(server.synthesisRequests).toHaveLength(2);
  });
});

describe('checkStatus', () => {
  it('reports endpoints that respond', async () => {
    const { speech } = await startEngines();

    expect(await speech.checkStatus()).toEqual({ recognition: 'connected', synthesis: 'connected' });
  });

  it('reports endpoints that fail', async () => {
    const { server, speech } = await startEngines();
    server.failure = 'status500';

    const status = await speech.checkStatus();

    expect(status.recognition).toBe('failing');
    expect(status.synthesis).not.toBe('connected');
  });
});

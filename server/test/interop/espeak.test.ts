import { setImmediate } from 'node:timers/promises';
import { pino } from 'pino';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createEspeakSynthesizer } from '../../src/speech/espeakSynthesizer.ts';
import { createSpeechEngines } from '../../src/speech/speechEngines.ts';
import { SpeechEnvironmentSchema } from '../../src/speech/speechEnvironment.ts';
import { TurnDetector } from '../../src/speech/turnDetector.ts';
import { startFakeSpeechServer } from '../fakes/fakeSpeechServer.ts';
import { createSilence, splitIntoFrames } from '../fakes/syntheticSpeech.ts';

const espeak = createEspeakSynthesizer();

async function countDetectedTurns(samples) {
  const recognizer = { transcribe: async () => ({ text: 'words' }) };
  const detector = new TurnDetector({ recognizer, isCompleteAnswer: () => false });
  let turnCount = 0;
  detector.on('utterance', () => turnCount++);
  for (const frame of [createSilence(500), samples, createSilence(1000)].flatMap(splitIntoFrames)) {
    detector.processFrame(frame);
    await setImmediate();
  }
  detector.close();
  return turnCount;
}

describe('espeak-ng', () => {
  it.each([
    ['en', 'no'],
    ['en', 'two'],
    ['es', 'sí'],
    ['fr', 'oui'],
    ['en', 'Yes, but make it ten. Is that open?'],
    ['es-MX', 'Necesito un cambio de aceite el miércoles.'],
    ['fr-CA', 'Je voudrais un rendez-vous mardi.'],
    ['en', '--version'],
  ])('speaks %s %j as audio that is detected as one turn', async (language, text) => {
    const samples = await espeak.synthesize({ text, language });

    expect(await countDetectedTurns(samples)).toBe(1);
  });

  it('is detected at a tenth of its amplitude', async () => {
    const samples = await espeak.synthesize({ text: 'yes', language: 'en' });

    expect(await countDetectedTurns(samples.map((sample) => sample / 10))).toBe(1);
  });

  it('rejects a language that it has no voice for', async () => {
    await expect(espeak.synthesize({ text: 'Hello.', language: 'zz' })).rejects.toThrow();
  });

  it('speaks when the synthesis endpoint fails', async () => {
    const server = await startFakeSpeechServer();
    onTestFinished(() => server.close());
    server.failure = 'status500';
    const environment = { SYNTHESIS_URL: server.synthesisUrl, SYNTHESIS_MODELS: 'en=model-en' };
    const speech = createSpeechEngines(SpeechEnvironmentSchema.parse(environment), pino({ enabled: false }));

    const samples = await speech.synthesizer.synthesize({ text: 'Thanks for calling.', language: 'en' });

    expect(await countDetectedTurns(samples)).toBe(1);
  });
});

import type { Logger } from 'pino';
import { SAMPLE_RATE_HZ } from '../telephony/callLeg.ts';
import { createEspeakSynthesizer } from './espeakSynthesizer.ts';
import { createFallbackSynthesizer } from './fallbackSynthesizer.ts';
import { createHttpRecognizer } from './httpRecognizer.ts';
import { createHttpSynthesizer } from './httpSynthesizer.ts';
import { addPromptCache } from './promptCache.ts';
import type { SpeechEnvironment } from './speechEnvironment.ts';
import type { SpeechRecognizer } from './speechRecognizer.ts';
import { getVoiceLanguage, type Phrase, type SpeechSynthesizer } from './speechSynthesizer.ts';
import type { TurnTiming } from './turnDetector.ts';

const TRANSCRIPTION_TIMEOUT_MS = 6000;
const SYNTHESIS_TIMEOUT_MS = 4000;

export interface SpeechStatus {
  recognition: 'connected' | 'failing' | 'notConfigured';
  /** `fallback` means that espeak-ng speaks, because the endpoint is not configured or is failing. */
  synthesis: 'connected' | 'fallback' | 'failing';
}

export interface SpeechEngines {
  /** Null when no endpoint is configured. */
  recognizer: SpeechRecognizer | null;
  synthesizer: SpeechSynthesizer;
  /** Overrides the turn detector's default timing. */
  turnTiming?: TurnTiming;
  /** Sends each engine one short request, bypassing the prompt cache. Never rejects. */
  checkStatus(): Promise<SpeechStatus>;
}

export function createSpeechEngines(environment: SpeechEnvironment, logger: Logger): SpeechEngines {
  const recognizer = createRecognizer(environment, logger);
  const endpointVoices = createEndpointVoices(environment);
  const espeak = createEspeakSynthesizer();

  // Each voice has its own cache, so fallback audio is not replayed after the endpoint recovers.
  const fallbackVoice = addPromptCache(espeak);
  const voicesByLanguage = new Map(
    endpointVoices.map(({ language, synthesizer }) => [
      language,
      createFallbackSynthesizer(addPromptCache(synthesizer), fallbackVoice, logger),
    ]),
  );

  return {
    recognizer,
    synthesizer: {
      synthesize: (phrase) =>
        (voicesByLanguage.get(getVoiceLanguage(phrase)) ?? fallbackVoice).synthesize(phrase),
    },
    async checkStatus() {
      const [recognition, synthesis] = await Promise.all([
        checkRecognition(recognizer),
        checkSynthesis(endpointVoices, espeak),
      ]);
      return { recognition, synthesis };
    },
  };
}

/** Synthesizes `phrases` one at a time, so that live calls do not queue behind them. Never rejects. */
export async function warmPromptCache(
  speech: SpeechEngines,
  phrases: Phrase[],
  logger: Logger,
  signal?: AbortSignal,
): Promise<void> {
  try {
    for (const phrase of phrases) {
      if (signal?.aborted) return;
      await speech.synthesizer.synthesize(phrase);
    }
  } catch (error) {
    logger.error({ err: error }, 'No speech synthesizer works; install espeak-ng or set SYNTHESIS_URL');
  }
}

interface EndpointVoice {
  language: string;
  synthesizer: SpeechSynthesizer;
}

function createRecognizer(environment: SpeechEnvironment, logger: Logger): SpeechRecognizer | null {
  if (!environment.TRANSCRIPTION_URL) return null;
  return createHttpRecognizer({
    url: environment.TRANSCRIPTION_URL,
    apiKey: environment.TRANSCRIPTION_API_KEY,
    timeoutMs: TRANSCRIPTION_TIMEOUT_MS,
    engine: environment.TRANSCRIPTION_ENGINE,
    model: environment.TRANSCRIPTION_MODEL,
    logger,
  });
}

function createEndpointVoices(environment: SpeechEnvironment): EndpointVoice[] {
  const url = environment.SYNTHESIS_URL;
  if (!url) return [];
  const models = Object.entries(environment.SYNTHESIS_MODELS);
  if (models.length === 0) throw new Error('SYNTHESIS_MODELS is required when SYNTHESIS_URL is set');

  return models.map(([language, model]) => ({
    language,
    synthesizer: createHttpSynthesizer({
      url,
      apiKey: environment.SYNTHESIS_API_KEY,
      timeoutMs: SYNTHESIS_TIMEOUT_MS,
      model,
      voice: environment.SYNTHESIS_VOICES[language],
    }),
  }));
}

async function checkRecognition(recognizer: SpeechRecognizer | null): Promise<SpeechStatus['recognition']> {
  if (!recognizer) return 'notConfigured';
  const silence = new Int16Array(SAMPLE_RATE_HZ);
  return (await isFulfilled(recognizer.transcribe(silence))) ? 'connected' : 'failing';
}

async function checkSynthesis(
  endpointVoices: EndpointVoice[],
  espeak: SpeechSynthesizer,
): Promise<SpeechStatus['synthesis']> {
  const probes = endpointVoices.map(({ language, synthesizer }) =>
    synthesizer.synthesize({ text: '1', language }),
  );
  if (probes.length > 0 && (await isFulfilled(Promise.all(probes)))) return 'connected';
  return (await isFulfilled(espeak.synthesize({ text: '1', language: 'en' }))) ? 'fallback' : 'failing';
}

async function isFulfilled(promise: Promise<unknown>): Promise<boolean> {
  const [result] = await Promise.allSettled([promise]);
  return result.status === 'fulfilled';
}

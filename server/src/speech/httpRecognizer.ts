import type { Logger } from 'pino';
import { z } from 'zod';
import { postToEndpoint, type SpeechEndpoint } from './speechEndpoint.ts';
import type { SpeechRecognizer, Transcription } from './speechRecognizer.ts';
import { encodeWav } from './wav.ts';

export const TRANSCRIPTION_ENGINES = ['whisper.cpp', 'speaches', 'vllm'] as const;

interface HttpRecognizerOptions extends SpeechEndpoint {
  engine: (typeof TRANSCRIPTION_ENGINES)[number];
  model: string;
  logger: Logger;
}

/** Whisper models describe sounds as `[BLANK_AUDIO]`, `(coughs)` or `*sighs*`. */
const SOUND_ANNOTATION = /\[[^\]]*\]|\([^)]*\)|\*[^*]*\*/g;

const ResponseSchema = z.object({ text: z.string() });

/** Creates the adapter for a `/v1/audio/transcriptions` endpoint. */
export function createHttpRecognizer(options: HttpRecognizerOptions): SpeechRecognizer {
  return {
    async transcribe(samples, signal) {
      const form = new FormData();
      form.set('file', new Blob([encodeWav(samples)], { type: 'audio/wav' }), 'utterance.wav');
      form.set('model', options.model);
      form.set('response_format', 'verbose_json');
      // whisper.cpp assumes English without `auto`. The others detect only when the field is absent.
      if (options.engine === 'whisper.cpp') form.set('language', 'auto');

      try {
        return parseTranscription(await postToEndpoint(options, form, signal));
      } catch (error) {
        if (!signal?.aborted) options.logger.warn({ err: error }, 'Transcription request failed');
        throw error;
      }
    },
  };
}

function parseTranscription(responseBody: Buffer): Transcription {
  const { data } = ResponseSchema.safeParse(JSON.parse(responseBody.toString()));
  // whisper.cpp reports some failures as status 200 with an `error` field.
  if (!data) throw new Error('Transcription response has no text field');

  const text = data.text.replace(SOUND_ANNOTATION, ' ').replace(/\s+/g, ' ').trim();
  return { text: /[\p{L}\p{N}]/u.test(text) ? text : '' };
}

import { attempt } from 'es-toolkit';
import FormData from 'form-data';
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
      form.append('file', Buffer.from(encodeWav(samples)), {
        filename: 'utterance.wav',
        contentType: 'audio/wav',
      });
      form.append('model', options.model);
      form.append('response_format', 'verbose_json');
      // whisper.cpp assumes English without `auto`. The others detect only when the field is absent.
      if (options.engine === 'whisper.cpp') form.append('language', 'auto');
      const contentType = `multipart/form-data; boundary=${form.getBoundary()}`;

      try {
        return parseTranscription(
          await postToEndpoint(options, { contentType, body: form.getBuffer(), signal }),
        );
      } catch (error) {
        if (!signal?.aborted) options.logger.warn({ err: error }, 'Transcription request failed');
        throw error;
      }
    },
  };
}

function parseTranscription(responseBody: Buffer): Transcription {
  // The syntax error is discarded because it quotes the body, which can hold a caller's words.
  const [, json] = attempt((): unknown => JSON.parse(responseBody.toString()));
  const { data } = ResponseSchema.safeParse(json);
  // whisper.cpp reports some failures as status 200 with an `error` field.
  if (!data) throw new Error('Transcription response has no text field');

  const text = data.text.replace(SOUND_ANNOTATION, ' ').replace(/\s+/g, ' ').trim();
  return { text: /[\p{L}\p{N}]/u.test(text) ? text : '' };
}

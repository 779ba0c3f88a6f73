import { z } from 'zod';
import { TRANSCRIPTION_ENGINES } from './httpRecognizer.ts';

/** Parses `en=first,es=second` into a record keyed by language code. */
const ValuesByLanguageSchema = z
  .string()
  .regex(
    /^[a-z]{2,3}=[^,=]+(,[a-z]{2,3}=[^,=]+)*$/,
    'Expected language=value pairs, such as en=first,es=second',
  )
  .transform((pairs): unknown => Object.fromEntries(pairs.split(',').map((pair) => pair.split('='))))
  .pipe(z.record(z.string(), z.string()))
  .default({});

export const SpeechEnvironmentSchema = z.object({
  /** Full URL of a `/v1/audio/transcriptions` endpoint. Without it, callers use the keypad. */
  TRANSCRIPTION_URL: z.url({ protocol: /^https?$/ }).optional(),
  TRANSCRIPTION_ENGINE: z.enum(TRANSCRIPTION_ENGINES).default('whisper.cpp'),
  TRANSCRIPTION_MODEL: z.string().default('whisper-1'),
  TRANSCRIPTION_API_KEY: z.string().optional(),
  /** Full URL of a `/v1/audio/speech` endpoint. Without it, espeak-ng speaks. */
  SYNTHESIS_URL: z.url({ protocol: /^https?$/ }).optional(),
  /** The endpoint speaks the languages listed here, and espeak-ng all others. */
  SYNTHESIS_MODELS: ValuesByLanguageSchema,
  SYNTHESIS_VOICES: ValuesByLanguageSchema,
  SYNTHESIS_API_KEY: z.string().optional(),
});

export type SpeechEnvironment = z.infer<typeof SpeechEnvironmentSchema>;

import { postToEndpoint, type SpeechEndpoint } from './speechEndpoint.ts';
import type { SpeechSynthesizer } from './speechSynthesizer.ts';
import { decodeWav } from './wav.ts';

interface HttpSynthesizerOptions extends SpeechEndpoint {
  model: string;
  voice?: string;
}

/** Creates the adapter for one voice of a `/v1/audio/speech` endpoint. */
export function createHttpSynthesizer(options: HttpSynthesizerOptions): SpeechSynthesizer {
  return {
    async synthesize({ text }) {
      // WAV states its sample rate; the rate of `pcm` differs between servers.
      const request = { model: options.model, voice: options.voice, input: text, response_format: 'wav' };
      const body = JSON.stringify(request);
      return decodeWav(await postToEndpoint(options, { contentType: 'application/json', body }));
    },
  };
}

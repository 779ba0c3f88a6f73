import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { getVoiceLanguage, type SpeechSynthesizer } from './speechSynthesizer.ts';
import { decodeWav } from './wav.ts';

const execFileAsync = promisify(execFile);

const WORDS_PER_MINUTE = 160;
const TIMEOUT_MS = 10_000;
const MAX_OUTPUT_BYTES = 16 * 1024 * 1024;
/** American accents. Every other espeak-ng voice is named by its language code. */
const REGIONAL_VOICES: Record<string, string> = { en: 'en-us', es: 'es-419' };

export function createEspeakSynthesizer(): SpeechSynthesizer {
  return {
    async synthesize(phrase) {
      const language = getVoiceLanguage(phrase);
      const voice = REGIONAL_VOICES[language] ?? language;
      const execution = execFileAsync(
        'espeak-ng',
        ['-v', voice, '-s', String(WORDS_PER_MINUTE), '--stdin', '--stdout'],
        { encoding: 'buffer', timeout: TIMEOUT_MS, maxBuffer: MAX_OUTPUT_BYTES },
      );
      // Standard input keeps caller data out of the process list and of error messages. A write
      // fails with EPIPE only when the process has exited, which already rejects `execution`.
      execution.child.stdin?.on('error', () => undefined).end(phrase.text);
      const { stdout } = await execution;
      return decodeWav(stdout);
    },
  };
}

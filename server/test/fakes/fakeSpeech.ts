import type { SpeechEngines } from '../../src/speech/speechEngines.ts';
import type { SpeechRecognizer, Transcription } from '../../src/speech/speechRecognizer.ts';
import type { Phrase, SpeechSynthesizer } from '../../src/speech/speechSynthesizer.ts';
import { createVoiceSamples } from './syntheticSpeech.ts';

/**
 * Returns the next transcription of its script for each utterance, whatever the audio. Speak each utterance
 * without a pause of 180 ms or more, because every pause is transcribed. Rejects once the script is used up.
 */
export class ScriptedRecognizer implements SpeechRecognizer {
  readonly receivedUtterances: Int16Array[] = [];
  private readonly script: (string | Transcription)[];

  constructor(script: (string | Transcription)[]) {
    this.script = script;
  }

  transcribe(samples: Int16Array): Promise<Transcription> {
    const index = this.receivedUtterances.push(samples) - 1;
    const entry = this.script[index];
    if (entry === undefined)
      return Promise.reject(new Error(`ScriptedRecognizer has no entry at index ${index}`));
    return Promise.resolve(typeof entry === 'string' ? { text: entry } : entry);
  }
}

/** Speaks every phrase as a buzz of `durationMs`. */
export class FakeSynthesizer implements SpeechSynthesizer {
  readonly synthesizedPhrases: Phrase[] = [];
  private readonly samples: Int16Array;

  constructor(durationMs = 200) {
    this.samples = createVoiceSamples(durationMs);
  }

  synthesize(phrase: Phrase): Promise<Int16Array> {
    this.synthesizedPhrases.push(phrase);
    return Promise.resolve(this.samples);
  }
}

/** Speech engines that need no program or server. By default there is no recognizer. */
export function createFakeSpeechEngines(overrides: Partial<SpeechEngines> = {}): SpeechEngines {
  const recognition = overrides.recognizer ? 'connected' : 'notConfigured';
  return {
    recognizer: null,
    synthesizer: new FakeSynthesizer(),
    checkStatus: () => Promise.resolve({ recognition, synthesis: 'connected' }),
    ...overrides,
  };
}

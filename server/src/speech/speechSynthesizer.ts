export interface Phrase {
  text: string;
  /** BCP 47 tag. */
  language: string;
  /** The text holds no caller data and recurs across calls, so its audio may be cached. */
  isFixed?: boolean;
}

export interface SpeechSynthesizer {
  /** Returns call audio. The samples may be shared between calls, so callers must not modify them. */
  synthesize(phrase: Phrase): Promise<Int16Array>;
}

/** Returns the ISO 639 code that selects the voice of `phrase`: `es` for `es-MX`. */
export function getVoiceLanguage(phrase: Phrase): string {
  return new Intl.Locale(phrase.language).language;
}

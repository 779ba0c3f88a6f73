export interface Transcription {
  /** Empty when the audio holds no words. */
  text: string;
  /** The engine's guess as an ISO 639 code. Unreliable on short utterances. */
  language?: string;
}

export interface SpeechRecognizer {
  /** Transcribes one utterance of call audio. Rejects when the engine fails or `signal` aborts. */
  transcribe(samples: Int16Array, signal?: AbortSignal): Promise<Transcription>;
}

export interface Transcription {
  /** Empty when the audio holds no words. */
  text: string;
}

export interface SpeechRecognizer {
  /** Transcribes one utterance of call audio. Rejects when the engine fails or `signal` aborts. */
  transcribe(samples: Int16Array, signal?: AbortSignal): Promise<Transcription>;
}

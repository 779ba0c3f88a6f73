import { EventEmitter } from 'node:events';
import { FRAME_DURATION_MS } from '../telephony/callLeg.ts';
import type { SpeechRecognizer, Transcription } from './speechRecognizer.ts';
import { UtteranceBuffer } from './utteranceBuffer.ts';
import { VoiceActivityDetector } from './voiceActivityDetector.ts';

/** Audio past this length counts as silence, so that a turn also ends on a constantly noisy line. */
const MAX_UTTERANCE_MS = 30_000;
/** Speech that starts this soon after a turn cannot be an answer to the reply to that turn. */
const CONTINUATION_WINDOW_MS = 1200;

export interface TurnTiming {
  /** Silence after which recognition starts. A complete answer ends the turn once it is recognized. */
  pauseMs: number;
  /** Silence that ends any turn. */
  endOfTurnMs: number;
}

const DEFAULT_TURN_TIMING: TurnTiming = { pauseMs: 180, endOfTurnMs: 700 };

export interface Utterance extends Transcription {
  /** Duration of the frames that held voice. */
  voiceMs: number;
  /** The caller went on speaking right after the previous turn had ended. */
  isContinuation: boolean;
}

interface TurnDetectorOptions {
  recognizer: SpeechRecognizer;
  isCompleteAnswer: (text: string) => boolean;
  timing?: TurnTiming;
}

interface TurnDetectorEvents {
  /** Followed by `utterance` or `recognitionFailed`. */
  speechStart: [];
  utterance: [utterance: Utterance];
  recognitionFailed: [];
}

/** A request for the transcription of all the speech in the buffer. */
interface Recognition {
  abortController: AbortController;
  settled: Promise<void>;
}

/**
 * Splits a caller's audio into transcribed turns. Recognition starts speculatively at each pause; when the
 * caller resumes, its result is discarded and the next pause transcribes the utterance from its start.
 */
export class TurnDetector extends EventEmitter<TurnDetectorEvents> {
  private readonly options: TurnDetectorOptions;
  private readonly timing: TurnTiming;
  private readonly voiceActivity = new VoiceActivityDetector();
  private buffer = new UtteranceBuffer();
  private recognition: Recognition | null = null;
  private transcription: Transcription | null = null;
  private msSinceLastTurn = Infinity;
  private isContinuation = false;

  constructor(options: TurnDetectorOptions) {
    super();
    this.options = options;
    this.timing = options.timing ?? DEFAULT_TURN_TIMING;
  }

  /** True from `speechStart` until the turn has ended. */
  get isTurnInProgress(): boolean {
    return this.buffer.hasSpeech;
  }

  processFrame(frame: Int16Array): void {
    const isVoice = this.voiceActivity.detectVoice(frame) && this.buffer.durationMs < MAX_UTTERANCE_MS;
    const hadSpeech = this.buffer.hasSpeech;
    this.buffer.appendFrame(frame, isVoice);
    this.msSinceLastTurn += FRAME_DURATION_MS;
    if (!this.buffer.hasSpeech) return;

    if (!hadSpeech) this.startTurn();
    if (isVoice) this.discardRecognition();
    if (this.buffer.trailingSilenceMs >= this.timing.pauseMs) this.recognition ??= this.startRecognition();
    this.endTurnAfterSilence();
  }

  /** Ends the turn in progress, if any, without waiting for silence. Resolves once it has been emitted. */
  async flush(): Promise<void> {
    if (!this.buffer.hasSpeech) return;
    this.recognition ??= this.startRecognition();
    await this.recognition.settled;
    if (this.transcription) this.endTurn(this.transcription);
  }

  /** Drops the turn in progress, if any, without emitting it. */
  reset(): void {
    this.discardRecognition();
    this.buffer = new UtteranceBuffer();
  }

  close(): void {
    this.reset();
    this.voiceActivity.close();
  }

  private startTurn(): void {
    this.isContinuation = this.msSinceLastTurn <= CONTINUATION_WINDOW_MS;
    this.emit('speechStart');
  }

  private startRecognition(): Recognition {
    const abortController = new AbortController();
    return { abortController, settled: this.transcribeBuffer(abortController.signal) };
  }

  private async transcribeBuffer(signal: AbortSignal): Promise<void> {
    try {
      const transcription = await this.options.recognizer.transcribe(this.buffer.getSamples(), signal);
      if (signal.aborted) return;
      this.transcription = transcription;
      if (transcription.text && this.options.isCompleteAnswer(transcription.text))
        this.endTurn(transcription);
      else this.endTurnAfterSilence();
    } catch {
      if (signal.aborted) return;
      this.reset();
      this.emit('recognitionFailed');
    }
  }

  private discardRecognition(): void {
    this.recognition?.abortController.abort();
    this.recognition = null;
    this.transcription = null;
  }

  private endTurnAfterSilence(): void {
    const hasSilenceElapsed = this.buffer.trailingSilenceMs >= this.timing.endOfTurnMs;
    if (this.transcription && hasSilenceElapsed) this.endTurn(this.transcription);
  }

  private endTurn(transcription: Transcription): void {
    const utterance = {
      ...transcription,
      voiceMs: this.buffer.voiceMs,
      isContinuation: this.isContinuation,
    };
    this.reset();
    if (transcription.text) this.msSinceLastTurn = 0;
    this.emit('utterance', utterance);
  }
}

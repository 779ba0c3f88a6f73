import type { AgentReply, AgentTurn } from '../../agent/agentSession.ts';
import type { SpeechEngines } from '../../speech/speechEngines.ts';
import { TurnDetector, type Utterance } from '../../speech/turnDetector.ts';
import type { CallLeg } from '../callLeg.ts';
import { PromptPlayback } from './promptPlayback.ts';

export const SILENCE_TIMEOUT_MS = 7000;
/** A sound with no words is noise, such as a cough, up to this length, and unintelligible speech beyond it. */
const MAX_NOISE_MS = 700;
/** After this many interruptions by noise, a prompt plays to its end. Line echo would otherwise loop it. */
const MAX_NOISE_INTERRUPTIONS = 2;

interface AudioChannelOptions {
  leg: CallLeg;
  speech: SpeechEngines;
  isCompleteAnswer: (text: string) => boolean;
  onTurn: (turn: AgentTurn) => void;
  onSynthesisError: (error: unknown) => void;
}

/** The question that awaits the caller's answer. */
interface OpenPrompt {
  playback: PromptPlayback;
  isPaused: boolean;
  noiseCount: number;
}

/** The spoken side of an AI call: playback, barge-in, turn detection and the silence timeout. */
export class AudioChannel {
  private readonly options: AudioChannelOptions;
  /** Null while speech is not accepted. */
  private turnDetector: TurnDetector | null = null;
  private prompt: OpenPrompt | null = null;
  private hasSpokenBeforePrompt = false;
  private isOnHold = false;
  private silenceTimeout: NodeJS.Timeout | undefined;

  constructor(options: AudioChannelOptions) {
    this.options = options;
    options.leg.on('audio', this.handleAudio);
    options.leg.on('hold', this.handleHold);
  }

  /** Plays `replies` in full and ignores the caller's speech. */
  async playAnnouncement(replies: AgentReply[]): Promise<void> {
    this.stopListening();
    await this.createPlayback(replies).play();
  }

  /** Starts a question. Resolves once its uninterruptible part has played; the answer goes to `onTurn`. */
  async startPrompt(replies: AgentReply[], { acceptsSpeech }: { acceptsSpeech: boolean }): Promise<void> {
    if (acceptsSpeech) this.startListening();
    else this.stopListening();

    const interruptibleIndex = replies.findLastIndex((reply) => reply.isUninterruptible) + 1;
    const uninterruptiblePlayback = this.createPlayback(replies.slice(0, interruptibleIndex));
    const playback = this.createPlayback(replies.slice(interruptibleIndex));
    await uninterruptiblePlayback.play();

    this.prompt = { playback, isPaused: true, noiseCount: 0 };
    if (!this.turnDetector?.isTurnInProgress) this.resumePrompt(this.prompt);
  }

  cancelPrompt(): void {
    if (this.prompt) this.pausePrompt(this.prompt);
    this.prompt = null;
  }

  /** Transcribes the words of a caller who hung up before the end of their turn was detected. */
  async flushSpeech(): Promise<void> {
    await this.turnDetector?.flush();
  }

  close(): void {
    this.cancelPrompt();
    this.stopListening();
    this.options.leg.off('audio', this.handleAudio);
    this.options.leg.off('hold', this.handleHold);
  }

  private readonly handleAudio = (frame: Int16Array): void => this.turnDetector?.processFrame(frame);

  private readonly handleHold = (isOnHold: boolean): void => {
    this.isOnHold = isOnHold;
  };

  private createPlayback(replies: AgentReply[]): PromptPlayback {
    return new PromptPlayback(this.options.leg, this.options.speech.synthesizer, replies);
  }

  private startListening(): void {
    const { speech, isCompleteAnswer, onTurn } = this.options;
    if (this.turnDetector || !speech.recognizer) return;
    this.turnDetector = new TurnDetector({
      recognizer: speech.recognizer,
      timing: speech.turnTiming,
      isCompleteAnswer,
    })
      .on('speechStart', () => this.handleSpeechStart())
      .on('utterance', (utterance) => this.handleUtterance(utterance))
      .on('recognitionFailed', () => onTurn({ type: 'recognizerUnavailable' }));
  }

  private stopListening(): void {
    this.turnDetector?.close();
    this.turnDetector = null;
  }

  private handleSpeechStart(): void {
    this.hasSpokenBeforePrompt = this.prompt === null;
    if (this.prompt && this.prompt.noiseCount < MAX_NOISE_INTERRUPTIONS) this.pausePrompt(this.prompt);
  }

  private handleUtterance(utterance: Utterance): void {
    if (utterance.text) {
      this.options.onTurn({
        type: 'text',
        text: utterance.text,
        isContinuation: utterance.isContinuation || this.hasSpokenBeforePrompt,
      });
    } else if (this.prompt && utterance.voiceMs > MAX_NOISE_MS) {
      this.options.onTurn({ type: 'unintelligible' });
    } else if (this.prompt?.isPaused) {
      this.prompt.noiseCount += 1;
      this.resumePrompt(this.prompt);
    }
  }

  private pausePrompt(prompt: OpenPrompt): void {
    prompt.isPaused = true;
    prompt.playback.pause();
    clearTimeout(this.silenceTimeout);
  }

  private resumePrompt(prompt: OpenPrompt): void {
    prompt.isPaused = false;
    prompt.playback.play().then((hasPlayed) => {
      if (hasPlayed) this.startSilenceTimeout();
    }, this.options.onSynthesisError);
  }

  private startSilenceTimeout(): void {
    this.silenceTimeout = setTimeout(() => {
      if (this.isOnHold || this.turnDetector?.isTurnInProgress) this.startSilenceTimeout();
      else this.options.onTurn({ type: 'silence' });
    }, SILENCE_TIMEOUT_MS);
  }
}

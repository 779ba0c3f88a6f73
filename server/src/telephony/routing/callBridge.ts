import type { CallLeg } from '../callLeg.ts';
import { startRingback } from '../media/tones.ts';

const MAX_BACKLOG_MS = 100;

/**
 * Copies audio between one staff leg and the customer's leg. Only decoded samples cross it, so no signaling
 * or address of one leg can reach the other.
 */
export class CallBridge {
  /** While true, the customer does not hear the staff leg. */
  isMuted = false;
  #staffLeg: CallLeg | undefined;
  #customerLeg: CallLeg | undefined;
  #stopRingback: (() => void) | undefined;

  get staffLeg(): CallLeg | undefined {
    return this.#staffLeg;
  }

  /** Hangs up the previous staff leg without ending the call. */
  setStaffLeg(leg: CallLeg): void {
    const previousLeg = this.#staffLeg;
    this.#staffLeg = leg;
    previousLeg?.hangUp();

    leg.on('audio', (frame) => {
      if (!this.isMuted) forwardFrame(frame, this.#customerLeg);
    });
    leg.once('ended', () => {
      if (this.#staffLeg === leg) this.hangUp();
    });
    this.#updateRingback();
  }

  setCustomerLeg(leg: CallLeg): void {
    this.#customerLeg = leg;
    leg.on('audio', (frame) => forwardFrame(frame, this.#staffLeg));
    leg.once('answered', () => this.#updateRingback());
    leg.once('ended', () => this.hangUp());
    this.#updateRingback();
  }

  hangUp(): void {
    this.#staffLeg?.hangUp();
    this.#customerLeg?.hangUp();
    this.#updateRingback();
  }

  #updateRingback(): void {
    this.#stopRingback?.();
    const isCustomerRinging = this.#customerLeg?.state === 'ringing';
    this.#stopRingback = isCustomerRinging && this.#staffLeg ? startRingback(this.#staffLeg) : undefined;
  }
}

function forwardFrame(frame: Int16Array, destination: CallLeg | undefined): void {
  if (destination?.state !== 'answered') return;
  // Frames arrive as fast as they leave, so a backlog would delay the rest of the call.
  if (destination.queuedPlaybackMs > MAX_BACKLOG_MS) destination.clearPlayback();
  destination.playAudio(frame);
}

import { isLegDropped, type CallLeg } from '../callLeg.ts';
import { startRingback } from '../media/tones.ts';
import type { AnnouncementKey } from './announcements.ts';

const MAX_BACKLOG_MS = 100;

type PlayAnnouncement = (leg: CallLeg, key: AnnouncementKey) => Promise<void>;

/**
 * Copies audio between one staff leg and the customer's leg. Only decoded samples cross it, so no signaling
 * or address of one leg can reach the other.
 */
export class CallBridge {
  /** While true, the customer does not hear the staff leg. */
  isMuted = false;
  private readonly playAnnouncement: PlayAnnouncement;
  private currentStaffLeg: CallLeg | undefined;
  private customerLeg: CallLeg | undefined;
  private stopRingback: (() => void) | undefined;

  constructor(playAnnouncement: PlayAnnouncement) {
    this.playAnnouncement = playAnnouncement;
  }

  get staffLeg(): CallLeg | undefined {
    return this.currentStaffLeg;
  }

  /** Hangs up the previous staff leg without ending the call. */
  setStaffLeg(leg: CallLeg): void {
    const previousLeg = this.currentStaffLeg;
    this.currentStaffLeg = leg;
    previousLeg?.hangUp();

    let isLegStalled = false;
    leg.on('audio', (frame) => {
      // The frames of a stalled leg are silence, and would displace the announcement.
      if (!this.isMuted && !isLegStalled) forwardFrame(frame, this.customerLeg);
    });
    leg.on('stall', (isStalled) => {
      isLegStalled = isStalled;
      if (isStalled) void this.notifyCustomer('connectionStalled');
    });
    leg.once('ended', () => void this.handleStaffLegEnd(leg));
    this.updateRingback();
  }

  setCustomerLeg(leg: CallLeg): void {
    this.customerLeg = leg;
    leg.on('audio', (frame) => forwardFrame(frame, this.currentStaffLeg));
    leg.once('answered', () => this.updateRingback());
    leg.once('ended', () => this.hangUp());
    this.updateRingback();
  }

  hangUp(): void {
    this.currentStaffLeg?.hangUp();
    this.customerLeg?.hangUp();
    this.updateRingback();
  }

  private async handleStaffLegEnd(leg: CallLeg): Promise<void> {
    if (isLegDropped(leg)) await this.notifyCustomer('connectionLost');
    if (this.currentStaffLeg === leg) this.hangUp();
  }

  private async notifyCustomer(key: AnnouncementKey): Promise<void> {
    if (this.customerLeg?.state === 'answered') await this.playAnnouncement(this.customerLeg, key);
  }

  private updateRingback(): void {
    this.stopRingback?.();
    const isCustomerRinging = this.customerLeg?.state === 'ringing';
    this.stopRingback =
      isCustomerRinging && this.currentStaffLeg ? startRingback(this.currentStaffLeg) : undefined;
  }
}

function forwardFrame(frame: Int16Array, destination: CallLeg | undefined): void {
  if (destination?.state !== 'answered') return;
  // Frames arrive as fast as they leave, so a backlog would delay the rest of the call.
  if (destination.queuedPlaybackMs > MAX_BACKLOG_MS) destination.clearPlayback();
  destination.playAudio(frame);
}

import type { CallEndReason } from '../../schemas/calls.ts';
import { endCall, updateCallState } from '../../services/calls/callLifecycle.ts';
import type { CallUpdate } from '../../services/calls/callRecords.ts';
import type { ServiceContext } from '../../services/context.ts';
import type { SpeechSynthesizer } from '../../speech/speechSynthesizer.ts';
import type { StartAiCall } from '../aiCallRunner.ts';
import { isLegDropped, type CallLeg } from '../callLeg.ts';
import { CallWriteQueue } from '../callWriteQueue.ts';
import { playFastBusyTone } from '../media/tones.ts';
import type { TelephonyGateway } from '../telephonyGateway.ts';
import { getAnnouncement, type AnnouncementKey } from './announcements.ts';
import { CallBridge } from './callBridge.ts';

export interface CallDependencies {
  context: ServiceContext;
  trunk: TelephonyGateway;
  synthesizer: SpeechSynthesizer;
  startAiCall: StartAiCall;
}

/** A call in progress: its legs, the controls of its staff member, and the writes to its record. */
export abstract class LiveCall {
  readonly id: string;
  /** The staff member who placed, answered or took over the call. */
  staffId: string | null = null;
  hasEnded = false;
  protected readonly dependencies: CallDependencies;
  protected readonly bridge = new CallBridge((leg, key) => this.playAnnouncement(leg, key));
  protected readonly writes: CallWriteQueue;
  private readonly announcementLanguage: string;
  private readonly legs = new Set<CallLeg>();
  private connectingAppLeg: CallLeg | undefined;
  private isInterrupted = false;
  private completion: Promise<void> | undefined;

  constructor(dependencies: CallDependencies, id: string, announcementLanguage: string) {
    this.dependencies = dependencies;
    this.id = id;
    this.announcementLanguage = announcementLanguage;
    this.writes = new CallWriteQueue(dependencies.context, id);
  }

  /** Starts the call, once. Resolves when every leg is released and the record is closed; never rejects. */
  runToCompletion(): Promise<void> {
    return (this.completion ??= this.runAndRelease());
  }

  /** Resolves when the record reflects every change made so far. */
  waitForWrites(): Promise<void> {
    return this.writes.flush();
  }

  setMuted(isMuted: boolean): void {
    this.bridge.isMuted = isMuted;
    this.saveState({ isMuted });
  }

  /** The current staff leg stays up until `appLeg` has connected, so a failed move does not drop the call. */
  moveToApp(appLeg: CallLeg): void {
    this.connectingAppLeg?.hangUp();
    this.connectingAppLeg = this.addLeg(appLeg);
    void appLeg.waitForAnswer().then((isConnected) => {
      if (!isConnected) return;
      this.connectingAppLeg = undefined;
      this.saveState({ staffLeg: 'app' });
      this.bridge.setStaffLeg(appLeg);
    });
  }

  /** The staff member pressed End. Resolves when the record shows the result. */
  async hangUpStaffLeg(): Promise<void> {
    this.hangUpLegs();
    await this.runToCompletion();
  }

  /** Ends the call because the server is stopping. */
  interrupt(): void {
    this.isInterrupted = true;
    this.hangUpLegs();
  }

  /** Takes the call from its first ring to the point where it is over. */
  protected abstract runCallFlow(): Promise<CallEndReason>;

  /** Ties `leg` to this call, which hangs it up at the end. */
  protected addLeg(leg: CallLeg): CallLeg {
    this.legs.add(leg);
    leg.once('ended', () => this.legs.delete(leg));
    if (this.hasEnded) leg.hangUp();
    return leg;
  }

  protected saveState(update: CallUpdate): void {
    if (!this.hasEnded) this.writes.enqueue((context) => updateCallState(context, this.id, update));
  }

  /** Speaks or types a fixed message on an answered leg, and resolves when it has been played. */
  protected async playAnnouncement(leg: CallLeg, key: AnnouncementKey): Promise<void> {
    const { context, synthesizer } = this.dependencies;
    const message = getAnnouncement(key, this.announcementLanguage);
    if (leg.medium === 'text') {
      leg.sendText([message]);
      return;
    }
    try {
      leg.playAudio(await synthesizer.synthesize({ ...message, isFixed: true }));
      await leg.waitForPlayback();
    } catch (error) {
      context.logger.error({ err: error, key }, 'Synthesizing an announcement failed');
      await playFastBusyTone(leg);
    }
  }

  protected async waitForBridgeEnd(customerLeg: CallLeg): Promise<CallEndReason> {
    await customerLeg.waitForEnd();
    return [customerLeg, this.bridge.staffLeg].some(isLegDropped) ? 'dropped' : 'completed';
  }

  private async runAndRelease(): Promise<void> {
    const flowEndReason = await this.runCallFlow().catch((error: unknown): CallEndReason => {
      this.dependencies.context.logger.error({ err: error, callId: this.id }, 'Call flow failed');
      return 'failed';
    });
    const endReason = this.isInterrupted ? 'interrupted' : flowEndReason;
    this.hangUpLegs();
    this.writes.enqueue((context) => endCall(context, this.id, endReason));
    await this.writes.flush();
  }

  private hangUpLegs(): void {
    this.hasEnded = true;
    for (const leg of this.legs) leg.hangUp();
  }
}

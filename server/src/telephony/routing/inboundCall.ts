import { withTimeout } from 'es-toolkit';
import type { ConversationRow } from '../../db/schema/conversations.ts';
import { ValidationError } from '../../errors.ts';
import type { AiReason, CallEndReason } from '../../schemas/calls.ts';
import { CallConflictError } from '../../services/calls/callConflictError.ts';
import { consumeOutboundQuota } from '../../services/calls/destinationPolicy.ts';
import {
  listStaffIdsToRing,
  markAnsweredByStaff,
  type CallRoute,
} from '../../services/calls/incomingCalls.ts';
import { isOpenAt } from '../../services/dealerships/businessHours.ts';
import { addMilliseconds } from '../../utils/durations.ts';
import type { AiCall } from '../aiCallRunner.ts';
import { isLegDropped, type CallLeg, type IncomingCallLeg } from '../callLeg.ts';
import { startRingback } from '../media/tones.ts';
import { LiveCall, type CallDependencies } from './liveCall.ts';
import { RingGroup, type StaffAnswer } from './ringGroup.ts';

/** The deadline of the queries that a ringing caller waits for. */
export const ROUTING_TIMEOUT_MS = 8000;
const MISSED_CALL_TIMEOUT_MS = 60_000;
const NOT_RINGING = { ringingUserIds: [], aiAnswersAt: null };

interface InboundCallDetails extends CallRoute {
  leg: IncomingCallLeg;
  conversation: ConversationRow;
}

interface RingRequest extends Pick<CallRoute, 'deskNumber'> {
  userIds: string[];
  timeoutMs: number;
}

/** Routes a customer's call to staff, to the AI, or from one to the other. */
export class InboundCall extends LiveCall {
  private readonly details: InboundCallDetails;
  private ringGroup: RingGroup | undefined;
  /** Set while the AI is talking with the caller. */
  private aiCall: AiCall | undefined;
  /** The leg of whoever answered or took over, until it is bridged. */
  private joiningLeg: CallLeg | undefined;
  private answeredAt: Date | undefined;

  constructor(dependencies: CallDependencies, details: InboundCallDetails) {
    super(dependencies, details.leg.id, details.dealership.language);
    this.details = details;
    this.addLeg(details.leg).once('ended', () => this.joiningLeg?.hangUp());
  }

  answer(staffAnswer: StaffAnswer): void {
    this.getRingGroup().stopRinging(staffAnswer);
  }

  decline(userId: string): void {
    if (!this.ringGroup?.isRinging) return;
    this.ringGroup.removeUser(userId);
    this.saveState({ ringingUserIds: this.ringGroup.userIds });
  }

  sendToAi(): void {
    if (!this.details.dealership.aiEnabled) throw new ValidationError('ai_disabled', 'AI answering is off.');
    this.getRingGroup().stopRinging('sentToAi');
  }

  /** The AI keeps talking until the app's audio has connected. */
  takeOver(staffAnswer: StaffAnswer): void {
    if (this.ringGroup?.isRinging) {
      this.answer(staffAnswer);
      return;
    }
    if (!this.aiCall || this.joiningLeg) throw new CallConflictError('call_taken');
    void this.joinStaff(staffAnswer).then((hasJoined) =>
      hasJoined ? this.aiCall?.handOver() : this.returnToAi(),
    );
  }

  override moveToApp(appLeg: CallLeg): void {
    if (this.joiningLeg) throw new CallConflictError('already_in_call');
    super.moveToApp(appLeg);
  }

  /** Before the legs are bridged, only the staff leg ends, and the call flow decides what the caller hears. */
  override async hangUpStaffLeg(): Promise<void> {
    if (this.joiningLeg) this.joiningLeg.hangUp();
    else await super.hangUpStaffLeg();
  }

  protected async runCallFlow(): Promise<CallEndReason> {
    const { leg, dealership } = this.details;
    const ringOutcome = dealership.aiEnabled && !this.isOpen() ? 'afterHours' : await this.ringStaff();
    if (!(await leg.answer())) return leg.endReason === 'remote_hangup' ? 'abandoned' : 'failed';

    const isForAi = ringOutcome !== 'answered' && dealership.aiEnabled;
    if (isForAi) await this.runAiCall(ringOutcome);
    if (this.joiningLeg && (await this.joiningLeg.waitForAnswer()))
      return this.bridgeToStaff(this.joiningLeg);
    if (isForAi && leg.state === 'ended')
      return this.joiningLeg || isLegDropped(leg) ? 'dropped' : 'completed';

    await this.playAnnouncement(leg, 'nobodyAvailable');
    return isForAi ? 'dropped' : 'missed';
  }

  /** Resolves "answered" once a staff leg has joined, or else with the reason for the AI to answer. */
  private async ringStaff(timeoutMs = this.getRingTimeoutMs()): Promise<AiReason | 'answered'> {
    const { db, clock } = this.dependencies.context;
    const { leg, dealership } = this.details;
    const [userIds, deskNumber] = await withTimeout(
      () => Promise.all([listStaffIdsToRing(db, dealership.id), this.reserveDeskCall()]),
      ROUTING_TIMEOUT_MS,
    );
    // A takeover that is already under way makes ringing unnecessary.
    if (await this.joiningLeg?.waitForAnswer()) return 'answered';
    if (leg.state === 'ended') return 'overflow';

    const deadlineMs = clock.now().getTime() + timeoutMs;
    const ringGroup = this.startRingGroup({ userIds, deskNumber, timeoutMs });
    if (!ringGroup.isRinging) return 'overflow';
    const result = await ringGroup.result;
    if (typeof result === 'string') {
      this.saveState({ status: 'connecting', ...NOT_RINGING });
      return result;
    }
    if (await this.joinStaff(result)) return 'answered';

    // With the AI off, a colleague can still take a call whose first answer failed to connect.
    const remainingMs = deadlineMs - clock.now().getTime();
    return !dealership.aiEnabled && remainingMs > 0 ? this.ringStaff(remainingMs) : 'overflow';
  }

  private getRingTimeoutMs(): number {
    const { aiEnabled, overflowRingSec } = this.details.dealership;
    return aiEnabled ? overflowRingSec * 1000 : MISSED_CALL_TIMEOUT_MS;
  }

  private startRingGroup({ userIds, deskNumber, timeoutMs }: RingRequest): RingGroup {
    const { context, trunk } = this.dependencies;
    const { leg, dealership } = this.details;
    const { aiEnabled } = dealership;
    const dialOptions = { callerId: dealership.dealershipNumber, timeoutMs };
    const deskLeg = deskNumber ? this.addLeg(trunk.dial({ to: deskNumber, ...dialOptions })) : null;
    this.ringGroup = new RingGroup({
      callerLeg: leg,
      userIds,
      deskLeg,
      timeoutMs,
      canOverflowEarly: aiEnabled,
    });
    const aiAnswersAt = aiEnabled ? addMilliseconds(context.clock.now(), timeoutMs) : null;
    if (this.ringGroup.isRinging) this.saveState({ status: 'ringing', ringingUserIds: userIds, aiAnswersAt });
    return this.ringGroup;
  }

  /** Counts a call to the desk phone against its quota. Returns null when the desk phone does not ring. */
  private async reserveDeskCall(): Promise<string | null> {
    const { context } = this.dependencies;
    const { dealership, deskNumber } = this.details;
    if (!deskNumber) return null;
    try {
      await consumeOutboundQuota(context, { dealershipId: dealership.id, to: deskNumber, kind: 'deskCall' });
      return deskNumber;
    } catch (error) {
      context.logger.warn({ err: error, callId: this.id }, 'The desk number was not dialed');
      return null;
    }
  }

  /** Reserves the call for `staffId`, and resolves true once that leg's audio has connected. */
  private async joinStaff({ leg, staffId }: StaffAnswer): Promise<boolean> {
    this.joiningLeg = this.addLeg(leg);
    this.staffId = staffId;
    this.saveState({ status: 'connecting', staffId, staffLeg: staffId ? 'app' : 'desk', ...NOT_RINGING });
    if (await leg.waitForAnswer()) return true;

    this.joiningLeg = undefined;
    this.staffId = null;
    this.bridge.isMuted = false;
    this.saveState({ staffId: null, staffLeg: null, isMuted: false });
    return false;
  }

  private async runAiCall(aiReason: AiReason): Promise<void> {
    const { leg, callerNumber, conversation } = this.details;
    const { dealershipId, customerId } = conversation;
    this.answeredAt = this.dependencies.context.clock.now();
    this.saveState({ status: 'withAi', handledBy: 'ai', aiReason, answeredAt: this.answeredAt });

    this.aiCall = this.dependencies.startAiCall({
      leg,
      call: { id: this.id, dealershipId, customerId, callerNumber },
      writes: this.writes,
      ringStaff: this.isOpen() ? () => this.ringStaffForAi() : undefined,
    });
    await this.aiCall.finished;
    this.aiCall = undefined;
  }

  private async ringStaffForAi(): Promise<boolean> {
    const stopRingback = startRingback(this.details.leg);
    const isAnswered = (await this.ringStaff().finally(stopRingback)) === 'answered';
    if (!isAnswered) this.returnToAi();
    return isAnswered;
  }

  private returnToAi(): void {
    if (!this.ringGroup?.isRinging) this.saveState({ status: 'withAi' });
  }

  private bridgeToStaff(staffLeg: CallLeg): Promise<CallEndReason> {
    const answeredAt = this.answeredAt ?? this.dependencies.context.clock.now();
    this.joiningLeg = undefined;
    this.bridge.setStaffLeg(staffLeg);
    this.bridge.setCustomerLeg(this.details.leg);
    this.writes.enqueue((context) => markAnsweredByStaff(context, this.id, answeredAt));
    return this.waitForBridgeEnd(this.details.leg);
  }

  private getRingGroup(): RingGroup {
    if (!this.ringGroup?.isRinging) throw new CallConflictError('call_taken');
    return this.ringGroup;
  }

  private isOpen(): boolean {
    return isOpenAt(this.details.dealership, this.dependencies.context.clock.now());
  }
}

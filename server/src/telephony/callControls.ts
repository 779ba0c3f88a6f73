import { setImmediate } from 'node:timers/promises';
import { ForbiddenError, ValidationError } from '../errors.ts';
import type { AppAudioAnswer, Call } from '../schemas/calls.ts';
import { CallConflictError } from '../services/calls/callConflictError.ts';
import { getCall } from '../services/calls/loadCalls.ts';
import type { Actor, ServiceContext } from '../services/context.ts';
import type { CallCoordinator } from './callCoordinator.ts';
import type { CallLeg } from './callLeg.ts';
import { InboundCall } from './routing/inboundCall.ts';
import type { LiveCall } from './routing/liveCall.ts';

type CallContext = ServiceContext & { calls: CallCoordinator };

/** What one staff member can do to one call. Each action resolves with the call as it is afterwards. */
export class CallControls {
  private readonly context: CallContext;
  private readonly actor: Actor;
  private readonly callId: string;

  constructor(context: CallContext, actor: Actor, callId: string) {
    this.context = context;
    this.actor = actor;
    this.callId = callId;
  }

  answer(sdpOffer: string): Promise<AppAudioAnswer> {
    const staffId = this.actor.userId;
    return this.connectApp(sdpOffer, (leg) => this.getJoinableCall().answer({ leg, staffId }));
  }

  takeOver(sdpOffer: string): Promise<AppAudioAnswer> {
    const staffId = this.actor.userId;
    return this.connectApp(sdpOffer, (leg) => this.getJoinableCall().takeOver({ leg, staffId }));
  }

  moveToApp(sdpOffer: string): Promise<AppAudioAnswer> {
    return this.connectApp(sdpOffer, (leg) => this.getOwnCall().moveToApp(leg));
  }

  /** Declining a call that no longer rings changes nothing. */
  decline(): Promise<Call> {
    return this.applyAction(() => {
      const call = this.findLiveCall();
      if (call instanceof InboundCall) call.decline(this.actor.userId);
    });
  }

  sendToAi(): Promise<Call> {
    return this.applyAction(() => this.getInboundCall().sendToAi());
  }

  setMuted(isMuted: boolean): Promise<Call> {
    return this.applyAction(() => this.getOwnCall().setMuted(isMuted));
  }

  /** Ending a call that has already ended changes nothing. */
  hangUp(): Promise<Call> {
    return this.applyAction(async () => {
      if (this.findLiveCall()) await this.getOwnCall().hangUpStaffLeg();
    });
  }

  private async applyAction(action: () => Promise<void> | void): Promise<Call> {
    // Throws for another dealership's call.
    await this.loadCall();
    await action();
    return this.loadUpdatedCall();
  }

  /** `useLeg` checks and changes the call synchronously, which is what lets exactly one answer win. */
  private async connectApp(sdpOffer: string, useLeg: (leg: CallLeg) => void): Promise<AppAudioAnswer> {
    await this.loadCall();
    const connection = await this.context.calls.getGateways().appAudio.acceptOffer(sdpOffer);
    if (!connection) throw new ValidationError('audio_unavailable', "The app's audio couldn't be connected.");
    try {
      useLeg(connection.leg);
    } catch (error) {
      connection.leg.hangUp();
      throw error;
    }
    return { call: await this.loadUpdatedCall(), sdpAnswer: connection.sdpAnswer };
  }

  private loadCall(): Promise<Call> {
    return getCall(this.context.db, this.actor.dealershipId, this.callId);
  }

  private async loadUpdatedCall(): Promise<Call> {
    // The call flow reacts to an action in promise callbacks, which enqueue their writes before this resumes.
    await setImmediate();
    await this.context.calls.liveCalls.get(this.callId)?.waitForWrites();
    return this.loadCall();
  }

  private findLiveCall(): LiveCall | undefined {
    const call = this.context.calls.liveCalls.get(this.callId);
    return call?.hasEnded ? undefined : call;
  }

  private getLiveCall(): LiveCall {
    const call = this.findLiveCall();
    if (!call) throw new CallConflictError('call_ended');
    return call;
  }

  private getOwnCall(): LiveCall {
    const call = this.getLiveCall();
    if (call.staffId !== this.actor.userId)
      throw new ForbiddenError('Only the person on this call can do this.');
    return call;
  }

  private getInboundCall(): InboundCall {
    const call = this.getLiveCall();
    if (!(call instanceof InboundCall)) throw new CallConflictError('call_taken');
    return call;
  }

  private getJoinableCall(): InboundCall {
    const liveCalls = [...this.context.calls.liveCalls.values()];
    if (liveCalls.some((call) => call.staffId === this.actor.userId && !call.hasEnded)) {
      throw new CallConflictError('already_in_call');
    }
    return this.getInboundCall();
  }
}

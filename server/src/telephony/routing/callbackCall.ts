import type { CallEndReason } from '../../schemas/calls.ts';
import { markCustomerDialed, type Callback } from '../../services/calls/callbacks.ts';
import type { CallLeg, CallLegEndReason } from '../callLeg.ts';
import { LiveCall, type CallDependencies } from './liveCall.ts';

const STAFF_RING_TIMEOUT_MS = 30_000;
const CUSTOMER_RING_TIMEOUT_MS = 60_000;
const KEY_PRESS_TIMEOUT_MS = 23_000;
const PROMPT_INTERVAL_MS = 8000;
const CONFIRMATION_DIGIT = '1';

const END_REASONS_BY_UNANSWERED_LEG: Record<CallLegEndReason, CallEndReason> = {
  local_hangup: 'cancelled',
  remote_hangup: 'refused',
  rejected: 'refused',
  busy: 'busy',
  no_answer: 'noAnswer',
  media_timeout: 'failed',
  failed: 'failed',
};

/** Rings the staff mobile, then dials the customer. Both see the dealership's number as the caller ID. */
export class CallbackCall extends LiveCall {
  private readonly callback: Callback;

  constructor(dependencies: CallDependencies, callback: Callback, staffId: string) {
    super(dependencies, callback.id, callback.dealership.language);
    this.callback = callback;
    this.staffId = staffId;
  }

  protected async runCallFlow(): Promise<CallEndReason> {
    const mobileLeg = this.dial(this.callback.staffMobile, STAFF_RING_TIMEOUT_MS);
    this.bridge.setStaffLeg(mobileLeg);
    const isConfirmed = (await mobileLeg.waitForAnswer()) && (await this.waitForKeyPress(mobileLeg));
    // Moving the call into the app shows that a person is there, as the key press does.
    const isInApp = this.bridge.staffLeg !== mobileLeg;

    if (this.hasEnded) return 'cancelled';
    if (isConfirmed || isInApp) return this.connectCustomer();
    return mobileLeg.endReason === 'failed' ? 'failed' : 'staffNoAnswer';
  }

  private async connectCustomer(): Promise<CallEndReason> {
    const customerLeg = this.dial(this.callback.customerNumber, CUSTOMER_RING_TIMEOUT_MS);
    this.bridge.setCustomerLeg(customerLeg);
    this.writes.enqueue((context) => markCustomerDialed(context, this.id));
    if (!(await customerLeg.waitForAnswer()))
      return END_REASONS_BY_UNANSWERED_LEG[await customerLeg.waitForEnd()];

    this.saveState({ status: 'connected', answeredAt: this.dependencies.context.clock.now() });
    return this.waitForBridgeEnd(customerLeg);
  }

  private dial(to: string, timeoutMs: number): CallLeg {
    const callerId = this.callback.dealership.dealershipNumber;
    return this.addLeg(this.dependencies.trunk.dial({ to, callerId, timeoutMs }));
  }

  /** A voicemail system answers but presses no key, so its personal greeting never reaches the customer. */
  private async waitForKeyPress(leg: CallLeg): Promise<boolean> {
    const playPrompt = (): void => void this.playAnnouncement(leg, 'confirmCallback');
    const promptTimer = setInterval(playPrompt, PROMPT_INTERVAL_MS);
    const hangUpTimer = setTimeout(() => leg.hangUp(), KEY_PRESS_TIMEOUT_MS);
    playPrompt();

    const keyPress = new Promise<void>((resolve) => {
      leg.on('digit', (digit) => {
        if (digit === CONFIRMATION_DIGIT) resolve();
      });
    });
    await Promise.race([keyPress, leg.waitForEnd()]);
    clearInterval(promptTimer);
    clearTimeout(hangUpTimer);
    leg.clearPlayback();
    return leg.state === 'answered';
  }
}

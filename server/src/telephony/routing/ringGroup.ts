import type { CallLeg } from '../callLeg.ts';

export interface StaffAnswer {
  leg: CallLeg;
  /** Null when the desk phone answered. */
  staffId: string | null;
}

type RingResult = StaffAnswer | 'overflow' | 'sentToAi';

interface RingGroupOptions {
  callerLeg: CallLeg;
  userIds: string[];
  deskLeg: CallLeg | null;
  timeoutMs: number;
  /** Ends the ringing as soon as no phone is left that could answer. */
  canOverflowEarly: boolean;
}

/** One round of ringing in the apps and on the desk phone. The first result is final. */
export class RingGroup {
  readonly result: Promise<RingResult>;
  /** The staff members who have not declined. */
  userIds: string[];
  isRinging = true;
  private readonly options: RingGroupOptions;
  private readonly timer: NodeJS.Timeout;
  private resolveResult: ((result: RingResult) => void) | undefined;

  constructor(options: RingGroupOptions) {
    const { callerLeg, deskLeg } = options;
    this.options = options;
    this.userIds = options.userIds;
    this.result = new Promise((resolve) => (this.resolveResult = resolve));
    this.timer = setTimeout(() => this.stopRinging('overflow'), options.timeoutMs);

    void callerLeg.waitForEnd().then(() => this.stopRinging('overflow'));
    void deskLeg?.waitForAnswer().then((isAnswered) => {
      if (isAnswered) this.stopRinging({ leg: deskLeg, staffId: null });
      else this.overflowIfEmpty();
    });
    this.overflowIfEmpty();
  }

  removeUser(userId: string): void {
    this.userIds = this.userIds.filter((id) => id !== userId);
    this.overflowIfEmpty();
  }

  stopRinging(result: RingResult): void {
    if (!this.isRinging) return;
    this.isRinging = false;
    clearTimeout(this.timer);
    const { deskLeg } = this.options;
    if (typeof result === 'string' || result.leg !== deskLeg) deskLeg?.hangUp();
    this.resolveResult?.(result);
  }

  private overflowIfEmpty(): void {
    const { canOverflowEarly, deskLeg } = this.options;
    if (canOverflowEarly && this.userIds.length === 0 && deskLeg?.state !== 'ringing')
      this.stopRinging('overflow');
  }
}

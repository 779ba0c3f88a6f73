import { Core } from 'sip.js';
import type { IncomingCallLeg } from '../callLeg.ts';
import { parseRemoteMedia } from './sdp.ts';
import { SipCallLeg, type SipLegOptions } from './sipCallLeg.ts';

/** Returns the response that refuses `invite`, or null if the call can be taken. */
export function findInviteRejection(invite: Core.IncomingRequestMessage): Core.ResponseOptions | null {
  const unsupportedOptions = invite
    .getHeaders('Require')
    .flatMap((value) => value.toLowerCase().match(/[\w.-]+/g) ?? [])
    .filter((option) => option !== 'timer');
  if (unsupportedOptions.length > 0) {
    return { statusCode: 420, extraHeaders: [`Unsupported: ${unsupportedOptions.join(', ')}`] };
  }
  if (!(invite.parseHeader('Contact') instanceof Core.NameAddrHeader)) return { statusCode: 400 };
  if (!invite.body) return null;
  if (!/^application\/sdp\b/i.test(invite.getHeader('Content-Type') ?? '')) {
    return { statusCode: 415, extraHeaders: ['Accept: application/sdp'] };
  }
  return parseRemoteMedia(invite.body) ? null : { statusCode: 488 };
}

export class IncomingSipLeg extends SipCallLeg implements IncomingCallLeg {
  private readonly request: Core.IncomingInviteRequest;
  private acceptance: Promise<void> | undefined;

  constructor(options: SipLegOptions, request: Core.IncomingInviteRequest) {
    super(options);
    this.request = request;
    request.delegate = { onCancel: () => this.endLeg('remote_hangup') };
    const { session: earlySession } = request.progress({ statusCode: 180 });
    // RFC 3261, section 15: the caller may end an early dialog with BYE in place of CANCEL.
    earlySession.delegate = { onBye: (bye) => this.acceptBye(bye) };
  }

  async answer(): Promise<boolean> {
    this.acceptance ??= this.acceptInvite();
    await this.acceptance;
    return this.state === 'answered';
  }

  protected abortInvite(): void {
    this.request.reject({ statusCode: this.endReason === 'remote_hangup' ? 487 : 480 });
    this.options.onSignalingEnd();
  }

  private async acceptInvite(): Promise<void> {
    await this.openMedia();
    if (this.state === 'ended') return;
    const { message } = this.request;
    this.applyRemoteDescription(message);
    const { session } = this.request.accept({
      statusCode: 200,
      extraHeaders: this.sessionTimer.restartFromRequest(message),
      body: this.createSdpBody(message),
    });
    this.establishSession(session);
  }
}

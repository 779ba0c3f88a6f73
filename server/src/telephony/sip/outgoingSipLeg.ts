import type { Core } from 'sip.js';
import type { CallLegEndReason } from '../callLeg.ts';
import type { DialRequest } from '../telephonyGateway.ts';
import { SipCallLeg, type SipLegOptions } from './sipCallLeg.ts';

/** Any other failure response is reported as `failed`. */
const END_REASONS_BY_STATUS_CODE: Record<number, CallLegEndReason> = {
  404: 'rejected',
  408: 'no_answer',
  410: 'rejected',
  480: 'no_answer',
  486: 'busy',
  487: 'no_answer',
  600: 'busy',
  603: 'rejected',
  604: 'rejected',
  607: 'rejected',
  608: 'rejected',
};

export class OutgoingSipLeg extends SipCallLeg {
  private readonly ringTimer: NodeJS.Timeout;
  /** Set while the INVITE has no final response. */
  private pendingInvite: Core.OutgoingInviteRequest | undefined;
  private cancelledCseq: number | undefined;
  private hasProvisionalResponse = false;

  constructor(options: SipLegOptions, request: DialRequest) {
    super(options);
    this.ringTimer = setTimeout(() => {
      this.endLeg(this.hasProvisionalResponse ? 'no_answer' : 'failed');
    }, request.timeoutMs);
    void this.sendInvite(request);
  }

  protected abortInvite(): void {
    clearTimeout(this.ringTimer);
    this.cancelInvite();
    this.options.onSignalingEnd();
  }

  private async sendInvite({ to, callerId }: DialRequest): Promise<void> {
    await this.openMedia();
    if (this.state === 'ended') return;
    const { endpoint } = this.options;
    const toUri = endpoint.createTrunkUri(to);
    const fromUri = endpoint.createTrunkUri(callerId);
    const headers = [
      endpoint.contactHeader,
      `P-Asserted-Identity: <${fromUri.toString()}>`,
      // UPDATE is absent, so the peer refreshes the session with a re-INVITE.
      'Allow: INVITE, ACK, CANCEL, BYE, OPTIONS, INFO',
    ];
    const invite = endpoint.core.makeOutgoingRequestMessage(
      'INVITE',
      toUri,
      fromUri,
      toUri,
      {},
      headers,
      this.createSdpBody(),
    );
    this.pendingInvite = endpoint.core.invite(invite, {
      onTrying: () => this.handleProvisionalResponse(),
      onProgress: () => this.handleProvisionalResponse(),
      onAccept: (response) => this.handleSuccessResponse(response),
      onRedirect: (response) => this.handleFailureResponse(response),
      onReject: (response) => this.handleFailureResponse(response),
    });
  }

  private handleProvisionalResponse(): void {
    this.hasProvisionalResponse = true;
    // A challenge that arrives after the hang-up makes sip.js send a new INVITE, which needs its own CANCEL.
    if (this.state === 'ended') this.cancelInvite();
  }

  /** sip.js delays the CANCEL until a provisional response has arrived (RFC 3261, section 9.1). */
  private cancelInvite(): void {
    const invite = this.pendingInvite;
    if (!invite || invite.message.cseq === this.cancelledCseq) return;
    this.cancelledCseq = invite.message.cseq;
    invite.cancel();
  }

  private handleSuccessResponse(response: Core.AckableIncomingResponseWithSession): void {
    this.pendingInvite = undefined;
    clearTimeout(this.ringTimer);
    response.ack();
    if (this.state !== 'ringing') {
      // The answer crossed our CANCEL, or comes from a second branch of a forked call.
      response.session.bye();
    } else if (this.applyRemoteDescription(response.message)) {
      this.sessionTimer.restartFromResponse(response.message);
      this.establishSession(response.session);
    } else {
      response.session.bye();
      this.endLeg('failed');
    }
  }

  private handleFailureResponse({ message: { statusCode = 0 } }: Core.IncomingResponse): void {
    this.pendingInvite = undefined;
    if (this.state === 'ended') return;
    this.options.logger.info({ statusCode }, 'SIP INVITE was not accepted');
    // sip.js also reports 408 when the trunk does not respond at all.
    const isTrunkUnreachable = statusCode === 408 && !this.hasProvisionalResponse;
    this.endLeg(isTrunkUnreachable ? 'failed' : (END_REASONS_BY_STATUS_CODE[statusCode] ?? 'failed'));
  }
}

import type { Core } from 'sip.js';
import type { CallLegEndReason } from '../callLeg.ts';
import type { DialRequest } from '../telephonyGateway.ts';
import { SipCallLeg, type SipLegOptions } from './sipCallLeg.ts';

/** Any other failure response is reported as `failed`. */
const END_REASONS_BY_STATUS_CODE: Record<number, CallLegEndReason> = {
  404: 'rejected',
  410: 'rejected',
  480: 'no_answer',
  486: 'busy',
  600: 'busy',
  603: 'rejected',
  604: 'rejected',
  607: 'rejected',
  608: 'rejected',
};

export class OutgoingSipLeg extends SipCallLeg {
  readonly #ringTimer: NodeJS.Timeout;
  /** Set while the INVITE has no final response. */
  #pendingInvite: Core.OutgoingInviteRequest | undefined;
  #hasProvisionalResponse = false;

  constructor(options: SipLegOptions, request: DialRequest) {
    super(options);
    this.#ringTimer = setTimeout(() => {
      this.endLeg(this.#hasProvisionalResponse ? 'no_answer' : 'failed');
    }, request.timeoutMs);
    void this.#sendInvite(request);
  }

  protected abortInvite(): void {
    clearTimeout(this.#ringTimer);
    if (this.#hasProvisionalResponse) this.#pendingInvite?.cancel();
    this.options.onSignalingEnd();
  }

  async #sendInvite({ to, callerId }: DialRequest): Promise<void> {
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
    this.#pendingInvite = endpoint.core.invite(invite, {
      onTrying: () => this.#handleProvisionalResponse(),
      onProgress: () => this.#handleProvisionalResponse(),
      onAccept: (response) => this.#handleSuccessResponse(response),
      onRedirect: (response) => this.#handleFailureResponse(response),
      onReject: (response) => this.#handleFailureResponse(response),
    });
  }

  #handleProvisionalResponse(): void {
    this.#hasProvisionalResponse = true;
    // RFC 3261, section 9.1: CANCEL waits for a provisional response. This also cancels an INVITE that
    // sip.js sent again, with credentials, after the hang-up.
    if (this.state === 'ended') this.#pendingInvite?.cancel();
  }

  #handleSuccessResponse(response: Core.AckableIncomingResponseWithSession): void {
    this.#pendingInvite = undefined;
    clearTimeout(this.#ringTimer);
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

  #handleFailureResponse({ message: { statusCode = 0 } }: Core.IncomingResponse): void {
    this.#pendingInvite = undefined;
    if (this.state === 'ended') return;
    this.options.logger.info({ statusCode }, 'SIP INVITE was not accepted');
    this.endLeg(END_REASONS_BY_STATUS_CODE[statusCode] ?? 'failed');
  }
}

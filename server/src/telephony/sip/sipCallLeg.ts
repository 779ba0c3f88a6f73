import type { Logger } from 'pino';
import { Core } from 'sip.js';
import type { MediaSettings } from '../media/mediaSettings.ts';
import { ThreadedRtpLeg } from './rtpThread/threadedRtpLeg.ts';
import { LocalDescription, parseRemoteMedia, type RemoteMedia } from './sdp.ts';
import { SessionTimer } from './sessionTimer.ts';
import type { SipEndpoint } from './sipEndpoint.ts';

/** RFC 3261, section 12.2.1.2: these responses mean that the dialog no longer exists. */
const DIALOG_LOST_STATUS_CODES = [408, 481];

export interface SipLegOptions {
  endpoint: SipEndpoint;
  media: MediaSettings;
  logger: Logger;
  /** The leg has ended and its last transaction has been answered or has timed out. */
  onSignalingEnd: () => void;
}

/** What incoming and outgoing SIP calls share: the RTP stream and the requests within an established dialog. */
export abstract class SipCallLeg extends ThreadedRtpLeg {
  protected readonly options: SipLegOptions;
  protected readonly sessionTimer = new SessionTimer({
    onRefreshDue: (headers) => this.refreshSession(headers),
    onExpired: () => this.endLeg('failed'),
  });
  private session: Core.Session | undefined;
  private localDescription: LocalDescription | undefined;
  private remoteMedia: RemoteMedia | null = null;

  constructor(options: SipLegOptions) {
    super();
    this.options = options;
  }

  /** Rejects or cancels the initial INVITE, unless it already has a final response. */
  protected abstract abortInvite(): void;

  /** Binds the RTP socket, and ends the leg if that fails. */
  protected async openMedia(): Promise<void> {
    const { media, logger } = this.options;
    try {
      this.localDescription = new LocalDescription(media.publicAddress, await this.openStream(media));
    } catch (error) {
      logger.error({ err: error }, 'Opening an RTP socket failed');
      this.endLeg('failed');
    }
  }

  /** Applies the SDP of `message`. Returns false, and changes nothing, if it has no usable audio. */
  protected applyRemoteDescription(message: Core.IncomingMessage): boolean {
    const remoteMedia = parseRemoteMedia(message.body);
    if (!remoteMedia) return false;
    this.remoteMedia = remoteMedia;
    this.setRemoteMedia(remoteMedia);
    return true;
  }

  /** Answers the SDP of `invite`, or makes an offer when there is no INVITE or it has no SDP. */
  protected createSdpBody(invite?: Core.IncomingRequestMessage): Core.Body {
    if (!this.localDescription) throw new Error('createSdpBody was called before openMedia');
    return Core.fromBodyLegacy(
      invite?.body && this.remoteMedia
        ? this.localDescription.createAnswer(this.remoteMedia)
        : this.localDescription.createOffer(this.remoteMedia),
    );
  }

  protected establishSession(session: Core.Session): void {
    this.session = session;
    // Without an onRefer handler sip.js rejects a REFER, so a peer cannot make the server dial a number.
    session.delegate = {
      onAck: ({ message }) => {
        if (message.body && !this.applyRemoteDescription(message)) this.endLeg('failed');
      },
      onAckTimeout: () => {
        this.endLeg('failed');
        this.sendBye(session);
      },
      onBye: (request) => this.acceptBye(request),
      onInfo: (request) => this.acceptInfo(request),
      onInvite: (request) => this.acceptReinvite(request),
    };
    this.markAnswered();
  }

  protected releaseResources(): void {
    this.sessionTimer.stop();
    this.closeStream();

    const session = this.session;
    if (!session) {
      this.abortInvite();
    } else if (this.endReason === 'remote_hangup') {
      this.options.onSignalingEnd();
    } else if (session.sessionState === Core.SessionState.AckWait) {
      // RFC 3261, section 15: the callee may not send BYE before its 2xx is acknowledged or times out.
      const sendBye = (): void => this.sendBye(session);
      session.delegate = {
        onAck: sendBye,
        onAckTimeout: sendBye,
        onBye: (request) => this.acceptBye(request),
      };
    } else {
      this.sendBye(session);
    }
  }

  private sendBye(session: Core.Session): void {
    const { onSignalingEnd } = this.options;
    session.bye({ onAccept: onSignalingEnd, onRedirect: onSignalingEnd, onReject: onSignalingEnd });
  }

  protected acceptBye(request: Core.IncomingByeRequest): void {
    request.accept();
    // The dialog is gone, so a pending ACK timeout must not send a BYE of its own.
    if (this.session) this.session.delegate = { onAckTimeout: () => undefined };
    if (this.state === 'ended') this.options.onSignalingEnd();
    this.endLeg('remote_hangup');
  }

  /** Some trunks send key presses as application/dtmf-relay in place of RTP events. */
  private acceptInfo(request: Core.IncomingInfoRequest): void {
    request.accept();
    const digit = /^Signal\s*=\s*([\d*#])\s*$/im.exec(request.message.body)?.[1];
    if (digit) this.emit('digit', digit);
  }

  private acceptReinvite(request: Core.IncomingInviteRequest): void {
    const { message } = request;
    if (message.body && !this.applyRemoteDescription(message)) {
      request.reject({ statusCode: 488 });
      return;
    }
    const extraHeaders = [
      this.options.endpoint.contactHeader,
      ...this.sessionTimer.restartFromRequest(message),
    ];
    request.accept({ statusCode: 200, extraHeaders, body: this.createSdpBody(message) });
  }

  private refreshSession(headers: string[]): void {
    const delegate: Core.OutgoingInviteRequestDelegate = {
      onAccept: (response) => {
        response.ack();
        if (this.state === 'ended') return;
        this.applyRemoteDescription(response.message);
        this.sessionTimer.restartFromResponse(response.message);
      },
      onReject: ({ message }) => {
        if (DIALOG_LOST_STATUS_CODES.includes(message.statusCode ?? 0)) this.endLeg('failed');
      },
    };
    try {
      const extraHeaders = [this.options.endpoint.contactHeader, ...headers];
      this.session?.invite(delegate, { extraHeaders, body: this.createSdpBody() });
    } catch (error) {
      // sip.js throws while another re-INVITE is in progress, and that one refreshes the session.
      this.options.logger.debug({ err: error }, 'Skipped a SIP session refresh');
    }
  }
}

import type { Logger } from 'pino';
import { RTCPeerConnection, RtpHeader, RtpPacket, usePCMU, type RTCRtpSender } from 'werift';
import type { AppAudioConnection, AppAudioGateway } from '../appAudioGateway.ts';
import type { MediaSettings } from '../media/mediaSettings.ts';
import { RtpCallLeg, type SentPacket } from '../media/rtpCallLeg.ts';

const CONNECT_TIMEOUT_MS = 10_000;
/** The app sends packets without pause, even while muted, and the customer is waiting. */
const INACTIVITY_TIMEOUT_MS = 10_000;

type WebRtcSettings = Omit<MediaSettings, 'inactivityTimeoutMs'>;

/** Terminates the app's WebRTC audio as PCMU, the trunk's own sample rate, so nothing is resampled. */
export class WebRtcGateway implements AppAudioGateway {
  private readonly settings: WebRtcSettings;
  private readonly logger: Logger;

  constructor(settings: WebRtcSettings, logger: Logger) {
    this.settings = settings;
    this.logger = logger;
  }

  async acceptOffer(sdpOffer: string): Promise<AppAudioConnection | null> {
    // werift binds a port for every media section.
    if (sdpOffer.match(/^m=\w*/gm)?.join() !== 'm=audio') return null;

    const leg = new WebRtcLeg(this.settings, this.logger);
    try {
      return { leg, sdpAnswer: await leg.createAnswer(sdpOffer) };
    } catch (error) {
      this.logger.warn({ err: error }, 'WebRTC negotiation failed');
      leg.hangUp();
      return null;
    }
  }
}

class WebRtcLeg extends RtpCallLeg {
  private readonly connection: RTCPeerConnection;
  private readonly sender: RTCRtpSender;
  private readonly logError: (error: unknown) => void;
  private readonly connectTimer = setTimeout(() => this.endLeg('failed'), CONNECT_TIMEOUT_MS);

  constructor(settings: WebRtcSettings, logger: Logger) {
    super(INACTIVITY_TIMEOUT_MS);
    this.logError = (error) => logger.debug({ err: error }, 'WebRTC transport failed');
    this.connection = new RTCPeerConnection({
      // Without iceLite, werift queries a public STUN server even when iceServers is empty.
      iceLite: true,
      iceServers: [],
      // The only candidate is publicAddress; the addresses of the local interfaces are not disclosed.
      iceUseIpv4: false,
      iceUseIpv6: false,
      iceAdditionalHostAddresses: [settings.publicAddress],
      iceInterfaceAddresses: { udp4: settings.bindAddress },
      icePortRange: settings.portRange,
      codecs: { audio: [usePCMU()], video: [] },
    });
    this.sender = this.connection.addTransceiver('audio', { direction: 'sendrecv' }).sender;
    this.connection.onTrack.subscribe((track) => {
      track.onReceiveRtp.subscribe(({ header: { payloadType, timestamp }, payload }) => {
        this.receivePacket({ payloadType, timestamp, payload });
      });
    });
    this.connection.connectionStateChange.subscribe((state) => {
      if (state === 'connected') {
        clearTimeout(this.connectTimer);
        this.markAnswered();
      } else if (state === 'closed' || state === 'failed') {
        this.endLeg(state === 'closed' ? 'remote_hangup' : 'failed');
      }
    });
  }

  async createAnswer(sdpOffer: string): Promise<string> {
    // An ICE-lite agent learns the peer's address from its connectivity checks. Left in the offer, a
    // ".local" candidate would make werift send mDNS queries.
    const sdp = sdpOffer.replace(/^a=(candidate:|end-of-candidates).*\r?\n?/gm, '');
    await this.connection.setRemoteDescription({ type: 'offer', sdp });
    await this.connection.setLocalDescription(await this.connection.createAnswer());

    const sdpAnswer = this.connection.localDescription?.sdp;
    if (!sdpAnswer?.includes('a=candidate:'))
      throw new Error('No port of the WebRTC port range could be bound');
    return sdpAnswer;
  }

  protected sendPacket({ payload, ...header }: SentPacket): void {
    const packet = new RtpPacket(new RtpHeader(header), Buffer.from(payload));
    this.sender.sendRtp(packet).catch(this.logError);
  }

  protected releaseResources(): void {
    clearTimeout(this.connectTimer);
    this.connection.close().catch(this.logError);
  }
}

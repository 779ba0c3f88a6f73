import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';
import { Core } from 'sip.js';
import { decodeTelUris, encodeTelUris, parseEnvelope } from './sipFraming.ts';
import { DEFAULT_SIP_PORTS, type SipSettings } from './sipSettings.ts';
import type { SendMessage, SipTransport } from './sipTransport.ts';

const DEFAULT_USER = 'lanebell';

interface SipEndpointOptions {
  settings: SipSettings;
  transport: SipTransport;
  /** The port that `transport` listens on. */
  localPort: number;
  logger: Logger;
  onInvite: (request: Core.IncomingInviteRequest) => void;
}

/**
 * Joins a transport to the transaction and dialog layer of sip.js. Its `UserAgent` is not used: that class
 * assumes a browser on a WebSocket, and follows a REFER by dialing whatever number it names.
 */
export class SipEndpoint {
  readonly core: Core.UserAgentCore;
  readonly contactHeader: string;
  private readonly options: SipEndpointOptions;
  /** Where the messages of each incoming call go, by Call-ID. Any other message goes to the trunk host. */
  private readonly callRoutes = new Map<string, SendMessage>();
  /** The request that the core is processing, which it answers synchronously. */
  private currentRequest: { callId: string; reply: SendMessage } | undefined;

  constructor(options: SipEndpointOptions) {
    this.options = options;
    const configuration = this.createConfiguration();
    this.contactHeader = `Contact: ${configuration.contact.toString()}`;
    this.core = new Core.UserAgentCore(configuration, { onInvite: options.onInvite });
  }

  /** Returns the URI of `user` at the trunk, or that of the trunk itself. */
  createTrunkUri(user = ''): Core.URI {
    const { trunkHost, trunkPort, transport } = this.options.settings;
    return new Core.URI(
      'sip',
      user,
      trunkHost,
      trunkPort === DEFAULT_SIP_PORTS[transport] ? undefined : trunkPort,
    );
  }

  /** Called within `onInvite`: sends the call's later messages to where its INVITE came from. */
  addCallRoute(): void {
    if (this.currentRequest) this.callRoutes.set(this.currentRequest.callId, this.currentRequest.reply);
  }

  removeCallRoute(callId: string): void {
    this.callRoutes.delete(callId);
  }

  receiveMessage(text: string, reply: SendMessage): void {
    try {
      const message = Core.Parser.parseMessage(
        encodeTelUris(text),
        this.core.loggerFactory.getLogger('parser'),
      );
      if (!message?.from || !message.to || !parseEnvelope(text)) return;
      // A body of no type would leave sip.js with a half-constructed dialog.
      if (message.body && !message.hasHeader('Content-Type')) return;
      if (message instanceof Core.IncomingRequestMessage) this.receiveRequest(message, reply);
      else this.core.receiveIncomingResponseFromTransport(message);
    } catch (error) {
      this.options.logger.warn({ err: error }, 'Dropped a SIP message that could not be processed');
    } finally {
      this.currentRequest = undefined;
    }
  }

  private receiveRequest(message: Core.IncomingRequestMessage, reply: SendMessage): void {
    this.currentRequest = { callId: message.callId, reply };
    // The core answers 404 unless the Request-URI names its own user, whereas a trunk names the dialed number.
    message.ruri = this.core.configuration.contact.uri;
    this.core.receiveIncomingRequestFromTransport(message);
  }

  private async sendMessage(text: string): Promise<void> {
    const message = decodeTelUris(text);
    const callId = parseEnvelope(message)?.callId ?? '';
    const send =
      this.currentRequest?.callId === callId ? this.currentRequest.reply : this.callRoutes.get(callId);
    if (send) send(message);
    else await this.options.transport.sendToTrunk(message);
  }

  private createConfiguration(): Core.UserAgentCoreConfiguration {
    const { settings, localPort } = this.options;
    const { credentials, transport, media } = settings;
    const user = credentials?.username ?? DEFAULT_USER;
    const uri = new Core.URI('sip', user, media.publicAddress, localPort, { transport });
    const coreTransport = {
      protocol: transport.toUpperCase(),
      send: (text: string) => this.sendMessage(text),
    };
    // The log lines of sip.js quote headers, which hold phone numbers.
    const loggerFactory = new Core.LoggerFactory();
    loggerFactory.builtinEnabled = false;

    return {
      aor: this.createTrunkUri(user),
      contact: { uri, pubGruu: undefined, tempGruu: undefined, toString: () => `<${uri.toString()}>` },
      displayName: '',
      loggerFactory,
      hackViaTcp: false,
      routeSet: [],
      sipjsId: randomUUID(),
      supportedOptionTags: ['timer'],
      supportedOptionTagsResponse: ['timer'],
      userAgentHeaderFieldValue: 'Lanebell',
      viaForceRport: true,
      viaHost: `${media.publicAddress}:${localPort}`,
      authenticationFactory: () =>
        credentials
          ? new Core.DigestAuthentication(
              loggerFactory,
              undefined,
              credentials.username,
              credentials.password,
            )
          : undefined,
      transportAccessor: () => coreTransport,
    };
  }
}

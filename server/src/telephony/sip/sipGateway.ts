import { EventEmitter, once } from 'node:events';
import type { Logger } from 'pino';
import type { Core } from 'sip.js';
import type { GatewayStatus } from '../../channels/gateway.ts';
import type { CallLeg } from '../callLeg.ts';
import type { DialRequest, IncomingCallHandler, TelephonyGateway } from '../telephonyGateway.ts';
import { parseCallParties } from './callParties.ts';
import { findInviteRejection, IncomingSipLeg } from './incomingSipLeg.ts';
import { OutgoingSipLeg } from './outgoingSipLeg.ts';
import { startRtpThread } from './rtpThread/rtpThread.ts';
import type { SipLegOptions } from './sipCallLeg.ts';
import { SipEndpoint } from './sipEndpoint.ts';
import type { SipSettings } from './sipSettings.ts';
import type { SipTransport, SipTransportOptions } from './sipTransport.ts';
import { TlsTransport } from './tlsTransport.ts';
import { TrunkAddresses } from './trunkAddresses.ts';
import { TrunkMonitor } from './trunkMonitor.ts';
import { UdpTransport } from './udpTransport.ts';

/** How long `stop` waits for the trunk to answer the last BYE and REGISTER requests. */
const SHUTDOWN_TIMEOUT_MS = 2000;

/** Calls over one SIP trunk. */
export class SipGateway implements TelephonyGateway {
  private readonly settings: SipSettings;
  private readonly logger: Logger;
  private readonly trunkAddresses: TrunkAddresses;
  private readonly transport: SipTransport;
  private readonly legs = new Set<CallLeg>();
  private readonly legEvents = new EventEmitter<{ idle: [] }>();
  private endpoint: SipEndpoint | undefined;
  private monitor: TrunkMonitor | undefined;

  constructor(settings: SipSettings, logger: Logger) {
    this.settings = settings;
    this.logger = logger;
    this.trunkAddresses = new TrunkAddresses(settings);
    const options: SipTransportOptions = {
      settings,
      logger,
      trunkAddresses: this.trunkAddresses,
      onMessage: (message, reply) => this.endpoint?.receiveMessage(message, reply),
      onDisconnect: () => this.monitor?.reportFailure(),
    };
    this.transport = settings.transport === 'tls' ? new TlsTransport(options) : new UdpTransport(options);
  }

  async start(onIncomingCall: IncomingCallHandler): Promise<void> {
    startRtpThread();
    this.endpoint = new SipEndpoint({
      settings: this.settings,
      transport: this.transport,
      localPort: await this.transport.open(),
      logger: this.logger,
      onInvite: (request) => this.receiveInvite(request, onIncomingCall),
    });
    this.monitor = new TrunkMonitor({
      endpoint: this.endpoint,
      shouldRegister: this.settings.shouldRegister,
      logger: this.logger,
      onUnreachable: () => {
        this.trunkAddresses.clearSelection();
        this.transport.resetConnection?.();
      },
    });
    this.monitor.start();
  }

  async stop(): Promise<void> {
    for (const leg of this.legs) leg.hangUp();
    const signalingEnd = Promise.all([this.monitor?.stop(), this.waitForIdle()]);
    await Promise.race([signalingEnd, once(AbortSignal.timeout(SHUTDOWN_TIMEOUT_MS), 'abort')]);
    this.endpoint?.core.dispose();
    await this.transport.close();
  }

  getStatus(): GatewayStatus {
    return this.monitor?.status ?? 'disconnected';
  }

  dial(request: DialRequest): CallLeg {
    const leg: CallLeg = new OutgoingSipLeg(
      this.createLegOptions(() => this.removeLeg(leg)),
      request,
    );
    this.legs.add(leg);
    return leg;
  }

  private receiveInvite(request: Core.IncomingInviteRequest, onIncomingCall: IncomingCallHandler): void {
    const rejection = findInviteRejection(request.message);
    if (rejection) {
      request.reject(rejection);
      return;
    }
    const options = this.createLegOptions(() => {
      options.endpoint.removeCallRoute(request.message.callId);
      this.removeLeg(leg);
    });
    const leg = new IncomingSipLeg(options, request);
    options.endpoint.addCallRoute();
    this.legs.add(leg);
    onIncomingCall({ leg, ...parseCallParties(request.message) });
  }

  private createLegOptions(onSignalingEnd: () => void): SipLegOptions {
    if (!this.endpoint) throw new Error('SipGateway was used before start');
    const { media } = this.settings;
    return {
      endpoint: this.endpoint,
      media,
      logger: this.logger,
      onSignalingEnd,
    };
  }

  private removeLeg(leg: CallLeg): void {
    this.legs.delete(leg);
    if (this.legs.size === 0) this.legEvents.emit('idle');
  }

  private async waitForIdle(): Promise<void> {
    if (this.legs.size > 0) await once(this.legEvents, 'idle');
  }
}

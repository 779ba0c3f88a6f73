import { withTimeout } from 'es-toolkit';
import type { GatewayStatus } from '../channels/gateway.ts';
import { ValidationError } from '../errors.ts';
import { createCallback } from '../services/calls/callbacks.ts';
import { closeInterruptedCalls } from '../services/calls/callLifecycle.ts';
import { createIncomingCall, findCallRoute } from '../services/calls/incomingCalls.ts';
import type { Actor, ServiceContext } from '../services/context.ts';
import { addMilliseconds, MINUTE_MS } from '../utils/durations.ts';
import { CallbackCall } from './routing/callbackCall.ts';
import { InboundCall, ROUTING_TIMEOUT_MS } from './routing/inboundCall.ts';
import type { CallDependencies, LiveCall } from './routing/liveCall.ts';
import type { CallGateways } from './telephonyEnvironment.ts';
import type { IncomingCall } from './telephonyGateway.ts';

const RECOVERY_INTERVAL_MS = MINUTE_MS;

interface CallCoordinatorOptions extends Omit<CallDependencies, 'trunk'> {
  /** Null in a process that does not hold the SIP trunk. */
  gateways: CallGateways | null;
}

/** Starts and owns the live calls of this process. */
export class CallCoordinator {
  private readonly options: CallCoordinatorOptions;
  private readonly context: ServiceContext;
  private readonly liveCallsById = new Map<string, LiveCall>();
  private readonly routingTasks = new Set<Promise<void>>();
  private recoveryTimer: NodeJS.Timeout | undefined;
  private isStopping = false;

  constructor(options: CallCoordinatorOptions) {
    this.options = options;
    this.context = options.context;
  }

  get liveCalls(): ReadonlyMap<string, LiveCall> {
    return this.liveCallsById;
  }

  /** Null when no SIP trunk is configured. */
  getTrunkStatus(): GatewayStatus | null {
    return this.options.gateways?.trunk.getStatus() ?? null;
  }

  getGateways(): CallGateways {
    if (!this.options.gateways) throw new ValidationError('calls_not_connected', 'Calls are not connected.');
    return this.options.gateways;
  }

  async start(): Promise<void> {
    if (!this.options.gateways) return;
    const { clock } = this.context;
    const startedAt = clock.now();
    await this.options.gateways.trunk.start((call) => this.receiveCall(call));
    await this.recoverCalls(startedAt);
    this.recoveryTimer = setInterval(() => {
      // A newer record may belong to a call that is about to become live.
      void this.recoverCalls(addMilliseconds(clock.now(), -RECOVERY_INTERVAL_MS));
    }, RECOVERY_INTERVAL_MS);
  }

  /** Hangs up every call, and resolves when their records are closed and flagged. */
  async stop(): Promise<void> {
    this.isStopping = true;
    clearInterval(this.recoveryTimer);
    await Promise.all(this.routingTasks);
    const liveCalls = [...this.liveCallsById.values()];
    for (const call of liveCalls) call.interrupt();
    await Promise.all(liveCalls.map((call) => call.runToCompletion()));
    await this.options.gateways?.trunk.stop();
  }

  /** Returns the id of the call. */
  async startCallback(actor: Actor, conversationId: string): Promise<string> {
    const dependencies = this.getDependencies();
    const callback = await createCallback(this.context, actor, conversationId);
    if (callback.isNew) this.runCall(new CallbackCall(dependencies, callback, actor.userId));
    return callback.id;
  }

  private receiveCall(call: IncomingCall): void {
    if (this.isStopping) {
      call.leg.hangUp();
      return;
    }
    // Routing goes on after the timeout, so the rejected call is recorded and flagged once the database responds.
    const task = withTimeout(() => this.routeCall(call), ROUTING_TIMEOUT_MS)
      .catch((error: unknown) => {
        // Rejecting the call lets the carrier use its failover route.
        this.context.logger.error({ err: error }, 'Routing an incoming call failed');
        call.leg.hangUp();
      })
      .finally(() => this.routingTasks.delete(task));
    this.routingTasks.add(task);
  }

  private async routeCall({ leg, ...parties }: IncomingCall): Promise<void> {
    const route = await findCallRoute(this.context, parties);
    if (!route) {
      this.context.logger.warn('Rejected a call to a number that belongs to no dealership');
      leg.hangUp();
      return;
    }
    const conversation = await createIncomingCall(this.context, leg.id, route);
    this.runCall(new InboundCall(this.getDependencies(), { ...route, leg, conversation }));
  }

  private runCall(call: LiveCall): void {
    this.liveCallsById.set(call.id, call);
    void call.runToCompletion().then(() => this.liveCallsById.delete(call.id));
  }

  private getDependencies(): CallDependencies {
    return { ...this.options, trunk: this.getGateways().trunk };
  }

  private async recoverCalls(startedUntil: Date): Promise<void> {
    try {
      await closeInterruptedCalls(this.context, startedUntil, (callId) => this.liveCallsById.has(callId));
    } catch (error) {
      this.context.logger.error({ err: error }, 'Closing interrupted calls failed');
    }
  }
}

import type { Core } from 'sip.js';
import { DAY_MS } from '../../utils/durations.ts';

interface SessionTimerHandlers {
  /** It is this side's turn to refresh the session, with a re-INVITE that carries `headers`. */
  onRefreshDue: (headers: string[]) => void;
  /** Neither side refreshed the session in time. */
  onExpired: () => void;
}

/** RFC 4028 session timers. They run only when the peer asks for them with Session-Expires. */
export class SessionTimer {
  private readonly handlers: SessionTimerHandlers;
  private timers: NodeJS.Timeout[] = [];

  constructor(handlers: SessionTimerHandlers) {
    this.handlers = handlers;
  }

  /** Restarts the timer for an INVITE that is being accepted. Returns the headers for its 2xx response. */
  restartFromRequest(request: Core.IncomingRequestMessage): string[] {
    const isPeerCapable = ['Supported', 'k', 'Require'].some((name) =>
      /\btimer\b/i.test(request.getHeaders(name).join()),
    );
    const { intervalSec, refresher = 'uac' } = parseSessionExpires(request);
    const isRefresher = !isPeerCapable || refresher === 'uas';
    this.restart(intervalSec, isRefresher);
    if (!intervalSec) return [];

    const sessionExpires = `Session-Expires: ${intervalSec};refresher=${isRefresher ? 'uas' : 'uac'}`;
    return isPeerCapable ? [sessionExpires, 'Require: timer'] : [sessionExpires];
  }

  /** Restarts the timer from the 2xx response to an INVITE of ours. */
  restartFromResponse(response: Core.IncomingResponseMessage): void {
    const { intervalSec, refresher } = parseSessionExpires(response);
    this.restart(intervalSec, refresher !== 'uas');
  }

  stop(): void {
    for (const timer of this.timers) clearTimeout(timer);
  }

  private restart(intervalSec: number, isRefresher: boolean): void {
    this.stop();
    if (!intervalSec) return;

    const intervalMs = Math.min(intervalSec * 1000, DAY_MS);
    const requestRefresh = (): void =>
      this.handlers.onRefreshDue([`Session-Expires: ${intervalSec};refresher=uac`]);
    // The second attempt covers a first one that crossed a re-INVITE from the peer.
    const refreshDelaysMs = isRefresher ? [0.5 * intervalMs, 0.6 * intervalMs] : [];
    this.timers = [
      ...refreshDelaysMs.map((delayMs) => setTimeout(requestRefresh, delayMs)),
      setTimeout(this.handlers.onExpired, intervalMs),
    ];
  }
}

/** `intervalSec` is 0 when the header is absent. */
function parseSessionExpires(message: Core.IncomingMessage): { intervalSec: number; refresher?: string } {
  const value = (message.getHeader('Session-Expires') ?? message.getHeader('x') ?? '').toLowerCase();
  return {
    intervalSec: Number(/^\d+/.exec(value)?.[0] ?? 0),
    refresher: /refresher=(uac|uas)/.exec(value)?.[1],
  };
}

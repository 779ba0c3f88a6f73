import smpp, { type Pdu } from 'smpp';
import { DeliveryError } from '../gateway.ts';

interface SmppConnectionOptions {
  url: string;
  responseTimeoutMs: number;
  enquireLinkIntervalMs: number;
  /** Must answer with `sendResponse`. */
  onDeliver: (pdu: Pdu) => void;
}

export interface SmppConnection {
  /** Resolves with the cause once the socket has closed. */
  readonly closed: Promise<string>;
  /** Aborts once the socket has closed. */
  readonly closeSignal: AbortSignal;
  /** Resolves with the response, whatever its status. Rejects when the connection closes first. */
  sendRequest(command: string, parameters?: object): Promise<Pdu>;
  sendResponse(request: Pdu, commandStatus: number): void;
  close(cause: string): void;
}

/** Opens one SMPP socket and adds what the library lacks: response timeouts and rejection on close. */
export function openSmppConnection(options: SmppConnectionOptions): SmppConnection {
  const session = smpp.connect({ url: options.url, noDelay: true });
  const pendingRequests = new Set<() => void>();
  const closeController = new AbortController();
  let closeCause: string | undefined;

  function close(cause: string): void {
    closeCause ??= cause;
    session.destroy();
  }

  function sendRequest(command: string, parameters?: object): Promise<Pdu> {
    return new Promise((resolve, reject) => {
      const timeout = setTimeout(
        () => close(`SMPP ${command} timed out after ${options.responseTimeoutMs} ms`),
        options.responseTimeoutMs,
      );
      function settleRequest(response?: Pdu): void {
        clearTimeout(timeout);
        pendingRequests.delete(settleRequest);
        if (response) resolve(response);
        else reject(new DeliveryError('channel_unavailable', closeCause ?? 'SMPP connection is closed'));
      }
      pendingRequests.add(settleRequest);
      if (!session.send(new smpp.PDU(command, parameters), settleRequest)) settleRequest();
    });
  }

  function sendResponse(request: Pdu, commandStatus: number): void {
    session.send(request.response({ command_status: commandStatus }));
  }

  const enquireLinkInterval = setInterval(() => {
    sendRequest('enquire_link').catch((error: Error) => close(error.message));
  }, options.enquireLinkIntervalMs);

  session.on('deliver_sm', options.onDeliver);
  session.on('data_sm', options.onDeliver);
  session.on('enquire_link', (pdu: Pdu) => session.send(pdu.response()));
  session.on('unknown', (pdu: Pdu) => session.send(pdu.response()));
  session.on('unbind', (pdu: Pdu) => session.send(pdu.response(), () => close('SMPP peer sent unbind')));
  session.on('error', (error: Error) => close(error.message));

  const closed = new Promise<string>((resolve) => {
    session.on('close', () => {
      closeCause ??= 'SMPP peer closed the connection';
      closeController.abort(new Error(closeCause));
      clearInterval(enquireLinkInterval);
      for (const settleRequest of pendingRequests) settleRequest();
      resolve(closeCause);
    });
  });

  return { closed, closeSignal: closeController.signal, sendRequest, sendResponse, close };
}

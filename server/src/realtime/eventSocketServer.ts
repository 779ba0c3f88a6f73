import type { IncomingMessage, Server } from 'node:http';
import { WebSocket, WebSocketServer } from 'ws';
import { AuthenticationError } from '../errors.ts';
import { EventQuerySchema, type ServerFrame } from '../schemas/events.ts';
import { authenticateRequest } from '../services/auth/sessions.ts';
import type { ServiceContext } from '../services/context.ts';
import { findResumePosition } from '../services/events/eventLog.ts';
import type { Subscriber } from './dealershipFeed.ts';
import { EventHub } from './eventHub.ts';

const HEARTBEAT_INTERVAL_MS = 25_000;
/** A client that falls this far behind is dropped, and resumes from its last event. */
const MAX_BUFFERED_BYTES = 8 * 1024 * 1024;
/** Clients send nothing but control frames. */
const MAX_INBOUND_FRAME_BYTES = 1024;

/** A close code, not an HTTP status, because a WebSocket client cannot read the status of a failed handshake. */
const CLOSE_CODE_UNAUTHENTICATED = 4401;
const CLOSE_CODE_INTERNAL_ERROR = 1011;

export interface EventSocketServer {
  getSocketCount(): number;
  stop(): Promise<void>;
}

export function startEventSocketServer(context: ServiceContext, httpServer: Server): EventSocketServer {
  const hub = new EventHub(context);
  const socketServer = new WebSocketServer({
    noServer: true,
    path: '/events',
    maxPayload: MAX_INBOUND_FRAME_BYTES,
  });

  httpServer.on('upgrade', (request, stream, head) => {
    socketServer.handleUpgrade(request, stream, head, (socket) => {
      socket.on('error', (error) => context.logger.debug({ err: error }, 'Event socket failed'));
      subscribeSocket(context, hub, socket, request).catch((error: unknown) => {
        if (error instanceof AuthenticationError) return socket.close(CLOSE_CODE_UNAUTHENTICATED);
        context.logger.error({ err: error }, 'Event socket subscription failed');
        socket.close(CLOSE_CODE_INTERNAL_ERROR);
      });
    });
  });

  return {
    getSocketCount: () => socketServer.clients.size,
    stop: async () => {
      socketServer.close();
      for (const socket of socketServer.clients) socket.terminate();
      await hub.stop();
    },
  };
}

async function subscribeSocket(
  context: ServiceContext,
  hub: EventHub,
  socket: WebSocket,
  request: IncomingMessage,
): Promise<void> {
  const actor = await authenticateRequest(context, request.headers.authorization);
  const { searchParams } = new URL(request.url ?? '', context.config.publicUrl);
  const query = EventQuerySchema.safeParse(Object.fromEntries(searchParams));
  const position = await findResumePosition(context.db, actor.dealershipId, query.data?.after);
  if (socket.readyState !== WebSocket.OPEN) return;

  const subscriber: Subscriber = {
    actor,
    lastEventId: position.lastEventId,
    sendFrame: (frame) => sendFrame(socket, frame),
    closeAsUnauthenticated: () => socket.close(CLOSE_CODE_UNAUTHENTICATED),
  };
  subscriber.sendFrame({ type: 'sync.ready', ...position });
  hub.addSubscriber(subscriber);
  socket.on('close', () => hub.removeSubscriber(subscriber));
  startHeartbeat(socket);
}

/** The ping detects a dead client. The frame lets a client, which cannot observe pings, detect a dead server. */
function startHeartbeat(socket: WebSocket): void {
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    if (isAwaitingPong) return socket.terminate();
    isAwaitingPong = true;
    socket.ping();
    sendFrame(socket, { type: 'heartbeat' });
  }, HEARTBEAT_INTERVAL_MS);

  socket.on('pong', () => (isAwaitingPong = false));
  socket.on('close', () => clearInterval(timer));
}

function sendFrame(socket: WebSocket, frame: ServerFrame): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(JSON.stringify(frame));
}

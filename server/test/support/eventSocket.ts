import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

const WAIT_OPTIONS = { timeout: 15_000, interval: 10 };

/** Connects to the event socket and records its frames until the test ends. */
export function openEventSocket(server: { url: string }, accessToken: string, lastEventId?: number) {
  const query = lastEventId === undefined ? '' : `?after=${lastEventId}`;
  const socket = new WebSocket(`${server.url}/events${query}`, {
    headers: { Authorization: `Bearer ${accessToken}` },
  });
  const frames = [];
  socket.on('message', (data) => frames.push(JSON.parse(data.toString())));
  const closeCode = once(socket, 'close').then(([code]) => code);
  onTestFinished(() => socket.terminate());

  function waitForFrame(type: string, matches = (_frame) => true) {
    return vi.waitUntil(() => frames.find((frame) => frame.type === type && matches(frame)), WAIT_OPTIONS);
  }

  return { frames, closeCode, waitForFrame, close: () => socket.close() };
}

/** Resolves once the server has subscribed the socket, so that it receives every later event. */
export async function subscribeToEvents(server: { url: string }, accessToken: string, lastEventId?: number) {
  const socket = openEventSocket(server, accessToken, lastEventId);
  return { ...socket, readyFrame: await socket.waitForFrame('sync.ready') };
}

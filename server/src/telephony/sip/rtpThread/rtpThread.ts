import { extname } from 'node:path';
import { Worker } from 'node:worker_threads';
import { SAMPLES_PER_FRAME } from '../../callLeg.ts';
import type { StreamEvent, ThreadCommand, ThreadEvent } from './messages.ts';

interface StreamListener {
  onEvent: (event: StreamEvent) => void;
  onFrame: (frame: Int16Array, playedMs: number) => void;
}

/** The extension is `.ts` when running from source and `.js` in the build. */
const WORKER_URL = new URL(`./rtp.worker${extname(import.meta.url)}`, import.meta.url);

const listenersByStreamId = new Map<number, StreamListener>();
let worker: Worker | undefined;

/**
 * Starts the thread that carries the audio of SIP calls, unless it is running. SIP parsing, queries and
 * garbage collection each block the main thread for longer than a frame, which would delay packets.
 */
export function startRtpThread(): Worker {
  if (!worker) {
    worker = new Worker(WORKER_URL).on('message', dispatchEvent);
    worker.unref();
  }
  return worker;
}

export function sendThreadCommand(command: ThreadCommand): void {
  startRtpThread().postMessage(command);
}

/** Returns the function that unsubscribes. */
export function subscribeToStream(streamId: number, listener: StreamListener): () => void {
  listenersByStreamId.set(streamId, listener);
  return () => listenersByStreamId.delete(streamId);
}

function dispatchEvent(event: ThreadEvent): void {
  if (event.type !== 'frames') return listenersByStreamId.get(event.streamId)?.onEvent(event);

  event.streamIds.forEach((streamId, index) => {
    const frame = event.samples.subarray(index * SAMPLES_PER_FRAME, (index + 1) * SAMPLES_PER_FRAME);
    listenersByStreamId.get(streamId)?.onFrame(frame, event.playedDurationsMs[index] ?? 0);
  });
}

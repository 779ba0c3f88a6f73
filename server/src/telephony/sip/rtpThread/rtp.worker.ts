// The entry of the RTP thread. It owns the sockets, jitter buffers and pacing of all SIP calls.
import { constants, setPriority } from 'node:os';
import { parentPort } from 'node:worker_threads';
import { SAMPLES_PER_FRAME } from '../../callLeg.ts';
import type { MediaSettings } from '../../media/mediaSettings.ts';
import { RtpPortPool } from '../rtpPortPool.ts';
import type { ThreadCommand, ThreadEvent } from './messages.ts';
import { SocketLeg } from './socketLeg.ts';

const legsByStreamId = new Map<number, SocketLeg>();
const portPoolsByRange = new Map<string, RtpPortPool>();
const pendingFrames: { streamId: number; playedMs: number; frame: Int16Array }[] = [];

function postEvent(event: ThreadEvent, transferList?: ArrayBuffer[]): void {
  parentPort?.postMessage(event, transferList);
}

function postPendingFrames(): void {
  const frames = pendingFrames.splice(0);
  const streamIds = frames.map(({ streamId }) => streamId);
  const playedDurationsMs = frames.map(({ playedMs }) => playedMs);
  const samples = new Int16Array(frames.length * SAMPLES_PER_FRAME);
  frames.forEach(({ frame }, index) => samples.set(frame, index * SAMPLES_PER_FRAME));
  postEvent({ type: 'frames', streamIds, playedDurationsMs, samples }, [samples.buffer]);
}

function getPortPool(settings: MediaSettings): RtpPortPool {
  const range = `${settings.bindAddress}:${settings.portRange.join('-')}`;
  const portPool = portPoolsByRange.get(range) ?? new RtpPortPool(settings);
  portPoolsByRange.set(range, portPool);
  return portPool;
}

async function openStream(streamId: number, settings: MediaSettings): Promise<void> {
  const socket = await getPortPool(settings).openSocket();
  const leg = new SocketLeg(socket, settings.inactivityTimeoutMs);
  legsByStreamId.set(streamId, leg);

  leg.on('audio', (frame) => {
    // All legs share one timer, so the microtask runs once each has added its frame.
    if (pendingFrames.length === 0) queueMicrotask(postPendingFrames);
    pendingFrames.push({ streamId, playedMs: leg.playedMs, frame });
  });
  leg.on('digit', (digit) => postEvent({ type: 'digit', streamId, digit }));
  leg.once('ended', (reason) => {
    legsByStreamId.delete(streamId);
    if (reason === 'media_timeout') postEvent({ type: 'timedOut', streamId });
  });
  postEvent({ type: 'opened', streamId, port: socket.address().port });
}

function handleCommand(command: ThreadCommand): void {
  const { streamId } = command;
  const leg = legsByStreamId.get(streamId);
  switch (command.type) {
    case 'open':
      openStream(streamId, command.settings).catch((error: unknown) =>
        postEvent({ type: 'openFailed', streamId, error }),
      );
      return;
    case 'configure':
      return leg?.setFormat(command.format);
    case 'start':
      return leg?.startFrames();
    case 'play':
      return leg?.playAudio(command.samples);
    case 'clear':
      return leg?.clearPlayback();
    case 'close':
      return leg?.hangUp();
  }
}

/** On Linux this affects only this thread. It needs CAP_SYS_NICE; without it the normal priority stays. */
function raiseThreadPriority(): void {
  try {
    setPriority(constants.priority.PRIORITY_HIGH);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ERR_SYSTEM_ERROR') throw error;
  }
}

raiseThreadPriority();
parentPort?.on('message', handleCommand);

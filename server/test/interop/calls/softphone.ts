import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { encodeWav } from '../../../src/speech/wav.ts';
import { SAMPLE_RATE_HZ } from '../../../src/telephony/callLeg.ts';
import { findFreePort, findFreePortPair } from '../../support/findFreePort.ts';

export const WAIT_OPTIONS = { timeout: 60_000, interval: 50 };

const MODULE_DIRECTORY = process.env.BARESIP_MODULE_DIRECTORY ?? '/usr/lib/baresip/modules';
const WAV_HEADER_BYTES = 44;
/** baresip hangs up at the end of its audio file, so every file is padded to this length. */
const SOURCE_DURATION_SEC = 120;

async function writeSourceFile(directory, samples) {
  const paddedSamples = new Int16Array(SOURCE_DURATION_SEC * SAMPLE_RATE_HZ);
  paddedSamples.set(samples);
  const filePath = path.join(directory, `${randomUUID().slice(0, 8)}.wav`);
  await writeFile(filePath, encodeWav(paddedSamples));
  return filePath;
}

async function writeConfiguration(directory, { number, codec, samples, sipPort, controlPort }) {
  const settings = [
    `sip_listen 127.0.0.1:${sipPort}`,
    'net_interface 127.0.0.1',
    `ctrl_tcp_listen 127.0.0.1:${controlPort}`,
    `audio_source aufile,${await writeSourceFile(directory, samples)}`,
    'audio_player aubridge,output',
    'audio_alert aubridge,alert',
    `snd_path ${directory}`,
    `module_path ${MODULE_DIRECTORY}`,
    ...['g711', 'aufile', 'aubridge', 'sndfile'].map((name) => `module ${name}.so`),
    ...['account', 'menu', 'ctrl_tcp'].map((name) => `module_app ${name}.so`),
  ];
  await writeFile(path.join(directory, 'config'), `${settings.join('\n')}\n`);
  await writeFile(
    path.join(directory, 'accounts'),
    `<sip:${number}@127.0.0.1:${sipPort}>;regint=0;audio_codecs=${codec}\n`,
  );
}

async function connectToControlPort(port) {
  const socket = connect(port, '127.0.0.1');
  await once(socket, 'connect');
  return socket.setEncoding('utf8');
}

/** Runs a headless baresip on the loopback address. It sends `samples` in each call and records what it hears. */
export async function startSoftphone({ number, codec = 'PCMU', samples = [] }) {
  const directory = await mkdtemp(path.join(tmpdir(), 'lanebell-baresip-'));
  // baresip also binds the port after `sipPort`, for TLS, and exits if that one is in use.
  const [sipPort, controlPort] = await Promise.all([findFreePortPair(), findFreePort()]);
  await writeConfiguration(directory, { number, codec, samples, sipPort, controlPort });

  const child = spawn('baresip', ['-4', '-f', directory], { stdio: 'ignore' });
  const exit = once(child, 'exit');
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exit;
    await rm(directory, { recursive: true });
  });
  const socket = await vi.waitFor(() => connectToControlPort(controlPort), WAIT_OPTIONS);
  onTestFinished(() => void socket.destroy());
  let controlOutput = '';
  socket.on('data', (text) => (controlOutput += text));

  // The control protocol is JSON in netstrings.
  function sendCommand(command, params = '') {
    const json = JSON.stringify({ command, params });
    socket.write(`${json.length}:${json},`);
  }
  const listEvents = () =>
    [...controlOutput.matchAll(/\d+:(\{"event".*?\}),(?=\d|$)/g)].map(([, json]) => JSON.parse(json));

  async function readReceivedAudio() {
    const fileName = (await readdir(directory)).find((name) => name.endsWith('-dec.wav'));
    const bytes = fileName ? (await readFile(path.join(directory, fileName))).subarray(WAV_HEADER_BYTES) : [];
    return Int16Array.from({ length: bytes.length >> 1 }, (_, index) => bytes.readInt16LE(2 * index));
  }

  return {
    number,
    sipPort,
    sendCommand,
    listEvents,
    readReceivedAudio,
    waitForEvent: (type) =>
      vi.waitUntil(() => listEvents().find((event) => event.type === type), WAIT_OPTIONS),
    playAudio: async (audio) => sendCommand('ausrc', `aufile,${await writeSourceFile(directory, audio)}`),
  };
}

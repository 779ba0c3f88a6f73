import { expect, it } from 'vitest';
import { JitterBuffer } from '../../../src/telephony/media/jitterBuffer.ts';

const PLAYOUT_DELAY = [0, 0, 0];

/** Each packet is its timestamp, the value of all its samples and, optionally, its sample count. */
function createBuffer(packets) {
  const buffer = new JitterBuffer();
  for (const [timestamp, value, sampleCount = 160] of packets) {
    buffer.enqueueSamples(timestamp, new Int16Array(sampleCount).fill(value));
  }
  return buffer;
}

function readFirstSamples(buffer, frameCount) {
  return Array.from({ length: frameCount }, () => buffer.dequeueFrame()[0]);
}

it('plays reordered packets in timestamp order', () => {
  const buffer = createBuffer([
    [0, 1000],
    [320, 3000],
    [160, 2000],
  ]);

  expect(readFirstSamples(buffer, 6)).toEqual([...PLAYOUT_DELAY, 1000, 2000, 3000]);
});

it('fills a lost packet with silence and keeps the next one', () => {
  const buffer = createBuffer([
    [0, 1000],
    [320, 3000],
  ]);

  expect(readFirstSamples(buffer, 6)).toEqual([...PLAYOUT_DELAY, 1000, 0, 3000]);
});

it('reframes 30 ms packets into 20 ms frames', () => {
  const buffer = createBuffer([
    [0, 1000, 240],
    [240, 2000, 240],
  ]);

  expect(readFirstSamples(buffer, 7)).toEqual([...PLAYOUT_DELAY, 1000, 1000, 2000, 0]);
});

it('continues across the timestamp wraparound', () => {
  const buffer = createBuffer([
    [2 ** 32 - 160, 1000],
    [0, 2000],
  ]);

  expect(readFirstSamples(buffer, 5)).toEqual([...PLAYOUT_DELAY, 1000, 2000]);
});

it.each([5, 9_000_000])('follows a sender that restarts at timestamp %i', (timestamp) => {
  const buffer = createBuffer([[500_000, 1000]]);
  readFirstSamples(buffer, 4);

  buffer.enqueueSamples(timestamp, new Int16Array(160).fill(2000));

  expect(readFirstSamples(buffer, 4)).toEqual([...PLAYOUT_DELAY, 2000]);
});

it('skips silence, and no speech, to catch up after a burst', () => {
  const buffer = createBuffer([
    [0, 1000, 320],
    [320, 0, 8000],
    [8320, 2000],
  ]);

  expect(readFirstSamples(buffer, 9)).toEqual([1000, 1000, 0, 0, 0, 0, 0, 0, 2000]);
});

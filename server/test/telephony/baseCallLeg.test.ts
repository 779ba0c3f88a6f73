import { expect, it, vi } from 'vitest';
import { FakeCallLeg } from '../fakes/fakeTelephonyGateway.ts';

it('joins queued audio into frames and pads the last one with silence', () => {
  const leg = new FakeCallLeg('audio');

  leg.playAudio(new Int16Array(100).fill(1));
  leg.playAudio(new Int16Array(100).fill(2));

  const samples = leg.drainPlayback().flatMap((frame) => [...frame]);
  expect(samples).toEqual([...Array(100).fill(1), ...Array(100).fill(2), ...Array(120).fill(0)]);
});

it.each([
  ['drainPlayback', true],
  ['clearPlayback', false],
  ['hangUp', false],
])('resolves waitForPlayback after %s with %s', async (method, expectedResult) => {
  const leg = new FakeCallLeg('audio');
  leg.playAudio(new Int16Array(800));
  const playback = leg.waitForPlayback();

  leg[method]();

  expect(await playback).toBe(expectedResult);
});

it('ends once, with the first reason', () => {
  const leg = new FakeCallLeg('audio');
  const onEnded = vi.fn();
  leg.on('ended', onEnded);

  leg.endRemotely('busy');
  leg.hangUp();

  expect(onEnded.mock.calls).toEqual([['busy']]);
});

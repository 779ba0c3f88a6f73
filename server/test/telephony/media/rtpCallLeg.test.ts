import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { PCMU } from '../../../src/telephony/media/codecs.ts';
import { RtpCallLeg } from '../../../src/telephony/media/rtpCallLeg.ts';

const PACKET = { payloadType: PCMU.payloadType, timestamp: 0, payload: new Uint8Array(160) };

class SocketlessLeg extends RtpCallLeg {
  sendPacket() {}
  releaseResources() {}
}

let leg;
let onStall;

beforeEach(() => {
  vi.useFakeTimers();
  onStall = vi.fn();
  leg = new SocketlessLeg(10_000).on('stall', onStall);
  leg.markAnswered();
});
afterEach(() => {
  leg.hangUp();
  vi.useRealTimers();
});

it('reports no stall for gaps of less than 2 s', () => {
  vi.advanceTimersByTime(1980);
  leg.receivePacket(PACKET);
  vi.advanceTimersByTime(1980);

  expect(onStall).not.toHaveBeenCalled();
});

it('reports a longer gap as one stall', () => {
  vi.advanceTimersByTime(5000);

  expect(onStall.mock.calls).toEqual([[true]]);
});

it('reports the end of a stall at the next packet', () => {
  vi.advanceTimersByTime(2000);

  leg.receivePacket(PACKET);

  expect(onStall.mock.calls).toEqual([[true], [false]]);
});

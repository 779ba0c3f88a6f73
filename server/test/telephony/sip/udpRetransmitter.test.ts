import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { UdpRetransmitter } from '../../../src/telephony/sip/udpRetransmitter.ts';
import { copyHeaders, createRequest, createResponse } from './sipMessages.ts';

const INVITE = createRequest('INVITE');
const BUSY_RESPONSE = createResponse(INVITE, 486);
const ACK = createRequest('ACK', { headers: copyHeaders(INVITE, ['Via', 'Call-ID']) });
const BYE = createRequest('BYE');

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function sendThroughRetransmitter(message) {
  const retransmitter = new UdpRetransmitter();
  const send = vi.fn();
  retransmitter.sendMessage(message, send);
  return { retransmitter, send };
}

it.each([
  ['a request', BYE],
  ['a failure response to an INVITE', BUSY_RESPONSE],
])('repeats %s at doubling intervals', (_, message) => {
  const { send } = sendThroughRetransmitter(message);

  vi.advanceTimersByTime(500 + 1000 + 2000);

  expect(send).toHaveBeenCalledTimes(4);
});

it.each([
  ['an INVITE after a provisional response', INVITE, createResponse(INVITE, 100)],
  ['a BYE after a final response', BYE, createResponse(BYE, 200)],
  ['a failure response after its ACK', BUSY_RESPONSE, ACK],
])('stops repeating %s', (_, message, reply) => {
  const { retransmitter, send } = sendThroughRetransmitter(message);

  retransmitter.acceptMessage(reply);
  vi.runAllTimers();

  expect(send).toHaveBeenCalledTimes(1);
});

it.each([
  ['BYE with the same response', BYE, createResponse(BYE, 200)],
  ['failure response with the same ACK', BUSY_RESPONSE, ACK],
])('answers a repeated %s', (_, repeatedMessage, reply) => {
  const { retransmitter, send } = sendThroughRetransmitter(reply);

  const isAccepted = retransmitter.acceptMessage(repeatedMessage);

  expect(isAccepted).toBe(false);
  expect(send.mock.calls).toEqual([[reply], [reply]]);
});

it('holds no timer after the transaction timeout', () => {
  sendThroughRetransmitter(BYE);

  vi.advanceTimersByTime(32_000);

  expect(vi.getTimerCount()).toBe(0);
});

import { expect, type APIRequestContext } from '@playwright/test';
import assert from 'node:assert';
import type { Delivery, Turn } from '../../dev/simulator/simulatorApi';
import type { TestDealership } from './fixtures';

interface TurnResult {
  replies: { text: string; language: string }[];
  hasEnded: boolean;
}

export type Simulator = ReturnType<typeof createSimulator>;

/** Acts as the customers of `dealership`, through the dev server's simulator routes. */
export function createSimulator(request: APIRequestContext, dealership: TestDealership) {
  const to = dealership.dealershipNumber;

  function sendRequest(
    method: string,
    path: string,
    options: Parameters<APIRequestContext['fetch']>[1] = {},
  ) {
    return request.fetch(`/api/dev${path}`, { ...options, method, failOnStatusCode: true });
  }

  async function listDeliveries(recipient: string, sender = dealership.dealershipNumber) {
    const response = await sendRequest('GET', '/outbound-deliveries', { params: { to: recipient } });
    const { items } = (await response.json()) as { items: Delivery[] };
    // Tests share the server and their phone numbers. Only their dealerships and email addresses differ.
    return items.filter(({ channel, from }) => channel === 'email' || from === sender);
  }

  return {
    sendText: (from: string, body: string) => sendRequest('POST', '/sms', { data: { from, to, body } }),
    async startCall(from: string) {
      const response = await sendRequest('POST', '/calls', { data: { from, to } });
      return ((await response.json()) as { callId: string }).callId;
    },
    async sendTurn(callId: string, turn: Turn) {
      const response = await sendRequest('POST', `/calls/${callId}/turns`, { data: turn });
      return (await response.json()) as TurnResult;
    },
    endCall: (callId: string) => sendRequest('DELETE', `/calls/${callId}`),
    listDeliveries,
    /** Waits until `recipient` has exactly one delivery. The id of a call is that of its leg. */
    async waitForDelivery(recipient: string, sender?: string) {
      await expect.poll(() => listDeliveries(recipient, sender)).toHaveLength(1);
      const [delivery] = await listDeliveries(recipient, sender);
      assert(delivery);
      return delivery;
    },
  };
}

import type { APIRequestContext } from '@playwright/test';
import type { TestDealership } from './fixtures';

interface OutboundDelivery {
  id: string;
  channel: string;
  from: string;
  to: string;
  body: string;
  photoUrls: string[];
  callId: string | null;
}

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

  return {
    sendText: (from: string, body: string) => sendRequest('POST', '/sms', { data: { from, to, body } }),
    sendEmail: (rawMessage: string) =>
      sendRequest('POST', '/emails', {
        params: { to: dealership.inboundEmailAddress },
        headers: { 'Content-Type': 'message/rfc822' },
        data: rawMessage,
      }),
    async startCall(from: string) {
      const response = await sendRequest('POST', '/calls', { data: { from, to } });
      return ((await response.json()) as { callId: string }).callId;
    },
    async sendTurn(callId: string, turn: { text: string } | { digit: string }) {
      const response = await sendRequest('POST', `/calls/${callId}/turns`, { data: turn });
      return (await response.json()) as TurnResult;
    },
    endCall: (callId: string) => sendRequest('DELETE', `/calls/${callId}`),
    async listDeliveries(recipient: string, sender = dealership.dealershipNumber) {
      const response = await sendRequest('GET', '/outbound-deliveries', { params: { to: recipient } });
      const { items } = (await response.json()) as { items: OutboundDelivery[] };
      // Tests share the server and their phone numbers. Only their dealerships and email addresses differ.
      return items.filter(({ channel, from }) => channel === 'email' || from === sender);
    },
  };
}

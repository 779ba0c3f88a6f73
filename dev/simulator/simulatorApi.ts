import axios, { isAxiosError } from 'axios';
import type { ErrorResponse } from '../../src/api/generated';

export const API_PATH = '/api';

export interface Dealership {
  id: string;
  name: string;
  dealershipNumber: string;
  inboundEmailAddress: string;
  password: string;
  staff: { name: string; email: string; role: string; mobile: string | null }[];
}

export interface Customer {
  name: string;
  phone: string;
  email: string;
}

type CallState = 'ringing' | 'answered' | 'ended';

/** A text, an email or a call that the server handed to a fake gateway. */
export interface Delivery {
  id: string;
  channel: 'sms' | 'mms' | 'email' | 'call';
  from: string;
  to: string;
  body: string;
  subject: string | null;
  photoUrls: string[];
  callId: string | null;
  callState?: CallState;
  sentAt?: string;
}

interface CallLeg {
  state: CallState;
  replies: { text: string; language: string }[];
}

export type Turn = { text: string } | { digit: string };

const http = axios.create({ baseURL: `${API_PATH}/dev` });
http.interceptors.response.use(undefined, (error) => {
  const response = isAxiosError<Partial<ErrorResponse>>(error) ? error.response : undefined;
  throw new Error(response?.data.error?.message ?? 'The dev server is not responding.');
});

export async function openSimulator(dealershipNumber: string | null): Promise<Dealership> {
  return (await http.post<Dealership>('/simulator', { dealershipNumber, origin: location.origin })).data;
}

export async function listDeliveries(): Promise<Delivery[]> {
  return (await http.get<{ items: Delivery[] }>('/outbound-deliveries')).data.items;
}

export async function sendReceipt(deliveryId: string): Promise<void> {
  await http.post(`/outbound-deliveries/${deliveryId}/receipt`);
}

export async function sendText(text: { from: string; to: string; body: string }, file?: File): Promise<void> {
  await (file ? http.postForm('/mms', { ...text, file }) : http.post('/sms', text));
}

export async function sendEmail(to: string, source: string): Promise<void> {
  await http.post('/emails', source, { params: { to }, headers: { 'Content-Type': 'message/rfc822' } });
}

/** A null `from` withholds the caller ID. Resolves with the call's id. */
export async function startCall(from: string | null, to: string): Promise<string> {
  return (await http.post<{ callId: string }>('/calls', { from, to })).data.callId;
}

export async function getCall(callId: string): Promise<CallLeg> {
  return (await http.get<CallLeg>(`/calls/${callId}`)).data;
}

/** Also answers a call that is ringing this party. */
export async function sendTurn(callId: string, turn: Turn): Promise<void> {
  await http.post(`/calls/${callId}/turns`, turn);
}

export async function endCall(callId: string): Promise<void> {
  await http.delete(`/calls/${callId}`);
}

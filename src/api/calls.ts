import type { AppAudioAnswer, Call } from './generated';
import { zAppAudioAnswer, zCall, zCallPage } from './generated/zod.gen';
import type { HttpClient } from './httpClient';

/** The ways in which this phone's audio joins a call. */
export type AppAudioAction = 'answer' | 'take-over' | 'app-audio';

export async function listActiveCalls(http: HttpClient): Promise<Call[]> {
  return (await http.get('/calls/active', zCallPage)).items;
}

export function getCall(http: HttpClient, callId: string): Promise<Call> {
  return http.get(`/calls/${callId}`, zCall);
}

export function postCallback(http: HttpClient, conversationId: string): Promise<Call> {
  return http.post('/calls/callback', zCall, { conversationId });
}

export function postCallAction(
  http: HttpClient,
  callId: string,
  action: 'decline' | 'send-to-ai' | 'end',
): Promise<Call> {
  return http.post(`/calls/${callId}/${action}`, zCall);
}

export function postAudioOffer(
  http: HttpClient,
  callId: string,
  action: AppAudioAction,
  sdpOffer: string,
): Promise<AppAudioAnswer> {
  return http.post(`/calls/${callId}/${action}`, zAppAudioAnswer, { sdpOffer });
}

export function putCallMute(http: HttpClient, callId: string, isMuted: boolean): Promise<Call> {
  return http.put(`/calls/${callId}/mute`, zCall, { isMuted });
}

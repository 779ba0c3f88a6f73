import type { ChannelOverview, SpeechStatus } from './generated';
import { zChannelOverview, zSpeechStatus } from './generated/zod.gen';
import type { HttpClient } from './httpClient';

export function getChannels(http: HttpClient): Promise<ChannelOverview> {
  return http.get('/channels', zChannelOverview);
}

export function checkSpeechStatus(http: HttpClient): Promise<SpeechStatus> {
  return http.get('/channels/speech', zSpeechStatus);
}

export function addChatOrigin(http: HttpClient, origin: string): Promise<ChannelOverview> {
  return http.post('/channels/chat-origins', zChannelOverview, { origin });
}

export function removeChatOrigin(http: HttpClient, origin: string): Promise<void> {
  return http.delete('/channels/chat-origins', { origin });
}

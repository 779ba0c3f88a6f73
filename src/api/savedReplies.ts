import { z } from 'zod';
import type { SavedReply, SavedReplyInput, SavedReplyUpdate } from './generated';
import { zSavedReply } from './generated/zod.gen';
import type { HttpClient } from './httpClient';

export const SavedRepliesSchema = z.array(zSavedReply);

export async function listSavedReplies(http: HttpClient): Promise<SavedReply[]> {
  const { items } = await http.get('/saved-replies', z.object({ items: SavedRepliesSchema }));
  return items;
}

export function createSavedReply(http: HttpClient, input: SavedReplyInput): Promise<SavedReply> {
  return http.post('/saved-replies', zSavedReply, input);
}

export function updateSavedReply(
  http: HttpClient,
  id: string,
  update: SavedReplyUpdate,
): Promise<SavedReply> {
  return http.put(`/saved-replies/${id}`, zSavedReply, update);
}

export function deleteSavedReply(http: HttpClient, id: string): Promise<void> {
  return http.delete(`/saved-replies/${id}`);
}

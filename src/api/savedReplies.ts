import { z } from 'zod';
import type { SavedReply } from './generated';
import { zSavedReply } from './generated/zod.gen';
import type { HttpClient } from './httpClient';

export const zSavedReplies = z.array(zSavedReply);

export async function listSavedReplies(http: HttpClient): Promise<SavedReply[]> {
  const { items } = await http.get('/saved-replies', z.object({ items: zSavedReplies }));
  return items;
}

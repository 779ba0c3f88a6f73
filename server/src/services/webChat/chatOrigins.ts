import { and, asc, eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database.ts';
import { chatOrigins } from '../../db/schema/webChat.ts';
import { ValidationError } from '../../errors.ts';

const MAX_ORIGIN_COUNT = 20;

export async function listChatOrigins(db: Queryable, dealershipId: string): Promise<string[]> {
  const rows = await db
    .select()
    .from(chatOrigins)
    .where(eq(chatOrigins.dealershipId, dealershipId))
    .orderBy(asc(chatOrigins.origin));
  return rows.map((row) => row.origin);
}

export async function addChatOrigin(db: Queryable, dealershipId: string, origin: string): Promise<void> {
  const origins = await listChatOrigins(db, dealershipId);
  if (origins.length >= MAX_ORIGIN_COUNT && !origins.includes(origin)) {
    throw new ValidationError('too_many_origins', `Chat can run on up to ${MAX_ORIGIN_COUNT} websites.`);
  }
  await db.insert(chatOrigins).values({ dealershipId, origin }).onConflictDoNothing();
}

export async function removeChatOrigin(db: Queryable, dealershipId: string, origin: string): Promise<void> {
  await db
    .delete(chatOrigins)
    .where(and(eq(chatOrigins.dealershipId, dealershipId), eq(chatOrigins.origin, origin)));
}

/** A site counts with or without "www.", because managers rarely know which of the two it redirects to. */
export async function isChatOriginAllowed(
  db: Queryable,
  dealershipId: string,
  origin: string,
): Promise<boolean> {
  const removeWww = (value: string): string => value.replace('://www.', '://');
  return (await listChatOrigins(db, dealershipId)).map(removeWww).includes(removeWww(origin));
}

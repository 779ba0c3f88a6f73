import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database.ts';
import { messages } from '../../db/schema/messages.ts';
import { textConsents } from '../../db/schema/textConsents.ts';

interface TextConsent {
  isOptedOut: boolean;
  /** Whether a text that names the dealership and says how to stop has gone out and has not failed. */
  hasDisclosure: boolean;
}

export async function getTextConsent(
  db: Queryable,
  dealershipId: string,
  phone: string,
): Promise<TextConsent> {
  const [row] = await db
    .select({ isOptedOut: textConsents.isOptedOut, disclosureState: messages.sendState })
    .from(textConsents)
    .leftJoin(messages, eq(messages.id, textConsents.disclosureMessageId))
    .where(and(eq(textConsents.dealershipId, dealershipId), eq(textConsents.phone, phone)));
  return {
    isOptedOut: row?.isOptedOut ?? false,
    hasDisclosure: row?.disclosureState === 'sent' || row?.disclosureState === 'delivered',
  };
}

export async function updateTextConsent(
  db: Queryable,
  dealershipId: string,
  phone: string,
  changes: { isOptedOut: boolean } | { disclosureMessageId: string },
): Promise<void> {
  await db
    .insert(textConsents)
    .values({ dealershipId, phone, ...changes })
    .onConflictDoUpdate({ target: [textConsents.dealershipId, textConsents.phone], set: changes });
}

import { eq } from 'drizzle-orm';
import type { EmailGateway } from '../../channels/email/emailGateway.ts';
import { dealerships, type DealershipRow } from '../../db/schema/dealerships.ts';
import type { ServiceContext } from '../context.ts';

/** The dealership forwards its mailbox here. Replies come from it, so answers and bounces return here too. */
export function getInboundAddress(gateway: EmailGateway, dealership: DealershipRow): string {
  return `${dealership.inboundMailbox}@${gateway.domain}`;
}

/** The sender of the server's own mail. The listener refuses it as a recipient. */
export function getSystemAddress(gateway: EmailGateway): string {
  return `no-reply@${gateway.domain}`;
}

export async function findDealershipByInboundAddress(
  context: ServiceContext,
  address: string,
): Promise<DealershipRow | undefined> {
  const [, mailbox, domain] = /^([\w.-]+)@(.+)$/.exec(address) ?? [];
  if (!mailbox || domain !== context.gateways.email?.domain) return undefined;
  const [dealership] = await context.db
    .select()
    .from(dealerships)
    .where(eq(dealerships.inboundMailbox, mailbox));
  return dealership;
}

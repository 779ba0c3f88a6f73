import { and, desc, eq, gt } from 'drizzle-orm';
import type { GatewayStatus } from '../../channels/gateway.ts';
import type { Queryable } from '../../db/database.ts';
import { conversations } from '../../db/schema/conversations.ts';
import type { ChannelOverview } from '../../schemas/channels.ts';
import type { Channel } from '../../schemas/conversations.ts';
import type { ServiceContext } from '../context.ts';
import { getDealershipRow } from '../dealerships/getDealership.ts';
import { getInboundAddress } from '../emails/emailAddresses.ts';
import { findLastImport } from '../repairOrders/importHistory.ts';
import { listChatOrigins } from '../webChat/chatOrigins.ts';

/** Statuses are those of this process's gateways. `telephonyStatus` is undefined without a SIP trunk. */
export async function getChannelOverview(
  context: ServiceContext,
  dealershipId: string,
  telephonyStatus: GatewayStatus | undefined,
): Promise<ChannelOverview> {
  const { db, config, gateways } = context;
  const dealership = await getDealershipRow(db, dealershipId);
  const chatOrigins = await listChatOrigins(db, dealershipId);
  const lastImport = await findLastImport(db, dealershipId);

  async function getChannelState(
    channel: Channel,
    status: GatewayStatus | undefined,
  ): Promise<ChannelOverview['calls']> {
    return {
      status: status ?? 'notConfigured',
      lastActivityAt: await findLastActivity(db, dealershipId, channel),
    };
  }

  return {
    calls: await getChannelState('call', telephonyStatus),
    texts: await getChannelState('sms', gateways.sms?.getStatus()),
    photos: { status: gateways.mms?.getStatus() ?? 'notConfigured' },
    email: await getChannelState('email', gateways.email?.getStatus()),
    chat: await getChannelState('webchat', chatOrigins.length > 0 ? 'connected' : undefined),
    inboundEmailAddress: gateways.email && getInboundAddress(gateways.email, dealership),
    widgetSnippet: `<script src="${config.publicUrl}/widget.js" data-dealership="${dealershipId}" async></script>`,
    chatOrigins,
    lastImport: lastImport ? { ...lastImport, createdAt: lastImport.createdAt.toISOString() } : null,
  };
}

async function findLastActivity(
  db: Queryable,
  dealershipId: string,
  channel: Channel,
): Promise<string | null> {
  const [conversation] = await db
    .select({ lastActivityAt: conversations.lastActivityAt })
    .from(conversations)
    .where(
      and(
        eq(conversations.dealershipId, dealershipId),
        eq(conversations.channel, channel),
        gt(conversations.messageCount, 0),
      ),
    )
    .orderBy(desc(conversations.lastActivityAt))
    .limit(1);
  return conversation?.lastActivityAt.toISOString() ?? null;
}

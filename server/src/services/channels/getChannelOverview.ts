import { and, desc, eq, inArray, max, sql } from 'drizzle-orm';
import type { GatewayStatus } from '../../channels/gateway.ts';
import type { Queryable } from '../../db/database.ts';
import { conversations } from '../../db/schema/conversations.ts';
import { messages } from '../../db/schema/messages.ts';
import type { ChannelOverview } from '../../schemas/channels.ts';
import type { ServiceContext } from '../context.ts';
import { getDealershipRow } from '../dealerships/getDealership.ts';
import { getInboundAddress } from '../emails/emailAddresses.ts';
import { findLastImport } from '../repairOrders/importHistory.ts';
import { listChatOrigins } from '../webChat/chatOrigins.ts';

const RECENT_CONVERSATION_COUNT = 200;
const CHANNELS_BY_KIND = {
  call: ['call', 'sms'],
  text: ['call', 'sms'],
  email: ['email'],
  chat: ['webchat'],
} as const;

type ContactKind = keyof typeof CHANNELS_BY_KIND;

/** Statuses are those of this process's gateways. `telephonyStatus` is null without a SIP trunk. */
export async function getChannelOverview(
  context: ServiceContext,
  dealershipId: string,
  telephonyStatus: GatewayStatus | null,
): Promise<ChannelOverview> {
  const { db, config, gateways } = context;
  const dealership = await getDealershipRow(db, dealershipId);
  const chatOrigins = await listChatOrigins(db, dealershipId);
  const lastImport = await findLastImport(db, dealershipId);

  async function getChannelState(
    kind: ContactKind,
    status: GatewayStatus | null | undefined,
  ): Promise<ChannelOverview['calls']> {
    return {
      status: status ?? 'notConfigured',
      lastReceivedAt: await findLastReceivedAt(db, dealershipId, kind),
    };
  }

  return {
    calls: await getChannelState('call', telephonyStatus),
    texts: await getChannelState('text', gateways.sms?.getStatus()),
    photos: { status: gateways.mms?.getStatus() ?? 'notConfigured' },
    email: await getChannelState('email', gateways.email?.getStatus()),
    chat: await getChannelState('chat', chatOrigins.length > 0 ? 'connected' : undefined),
    inboundEmailAddress: gateways.email && getInboundAddress(gateways.email, dealership),
    widgetSnippet: `<script src="${config.publicUrl}/widget.js" data-dealership="${dealershipId}" async></script>`,
    chatOrigins,
    lastImport: lastImport ? { ...lastImport, createdAt: lastImport.createdAt.toISOString() } : null,
  };
}

/** Reads only the latest conversations, so that a channel that was never used does not scan every message. */
async function findLastReceivedAt(
  db: Queryable,
  dealershipId: string,
  kind: ContactKind,
): Promise<string | null> {
  const recentConversationIds = db
    .select({ id: conversations.id })
    .from(conversations)
    .where(
      and(
        eq(conversations.dealershipId, dealershipId),
        inArray(conversations.channel, CHANNELS_BY_KIND[kind]),
      ),
    )
    .orderBy(desc(conversations.lastActivityAt))
    .limit(RECENT_CONVERSATION_COUNT);
  const [row] = await db
    .select({ lastReceivedAt: max(messages.createdAt) })
    .from(messages)
    .where(
      and(
        // With `in`, the planner can choose a hash join that reads the whole messages table.
        sql`${messages.conversationId} = any(array(${recentConversationIds}))`,
        eq(messages.kind, kind),
        eq(messages.direction, 'in'),
      ),
    );
  return row?.lastReceivedAt?.toISOString() ?? null;
}

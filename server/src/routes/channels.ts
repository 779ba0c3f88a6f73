import {
  ChannelOverviewSchema,
  ChatOriginSchema,
  SpeechStatusSchema,
  type ChannelOverview,
} from '../schemas/channels.ts';
import { getChannelOverview } from '../services/channels/getChannelOverview.ts';
import { addChatOrigin, removeChatOrigin } from '../services/webChat/chatOrigins.ts';
import { defineRoute } from './defineRoute.ts';
import type { RouteContext } from './routeContext.ts';

export const channelRoutes = [
  defineRoute({
    operationId: 'getChannels',
    summary: 'Returns the state of each channel and what a manager needs to connect it',
    method: 'get',
    path: '/channels',
    access: 'manager',
    response: ChannelOverviewSchema,
    handler: ({ context, actor }) => loadOverview(context, actor.dealershipId),
  }),
  defineRoute({
    operationId: 'checkSpeechStatus',
    summary: 'Probes the speech engines, which can take several seconds',
    method: 'get',
    path: '/channels/speech',
    access: 'manager',
    response: SpeechStatusSchema,
    handler: ({ context }) => context.speech.checkStatus(),
  }),
  defineRoute({
    operationId: 'addChatOrigin',
    summary: 'Allows the chat widget on a website',
    method: 'post',
    path: '/channels/chat-origins',
    access: 'manager',
    body: ChatOriginSchema,
    response: ChannelOverviewSchema,
    handler: async ({ context, actor, body }) => {
      await addChatOrigin(context.db, actor.dealershipId, body.origin);
      return loadOverview(context, actor.dealershipId);
    },
  }),
  defineRoute({
    operationId: 'removeChatOrigin',
    summary: 'Stops allowing the chat widget on a website',
    method: 'delete',
    path: '/channels/chat-origins',
    access: 'manager',
    query: ChatOriginSchema,
    handler: ({ context, actor, query }) => removeChatOrigin(context.db, actor.dealershipId, query.origin),
  }),
];

function loadOverview(context: RouteContext, dealershipId: string): Promise<ChannelOverview> {
  return getChannelOverview(context, dealershipId, context.calls.getTrunkStatus());
}

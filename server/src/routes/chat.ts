import path from 'node:path';
import type { Request } from 'express';
import { AuthenticationError } from '../errors.ts';
import { IdParamsSchema } from '../schemas/common.ts';
import {
  ChatInputSchema,
  ChatMessageInputSchema,
  ChatMessageListSchema,
  ChatMessageQuerySchema,
  ChatProfileSchema,
} from '../schemas/webChat.ts';
import { hashToken } from '../services/auth/tokens.ts';
import type { ChatClient } from '../services/webChat/chatVisitors.ts';
import { getChatProfile } from '../services/webChat/getChatProfile.ts';
import { receiveChatMessage, startChat } from '../services/webChat/receiveChatMessage.ts';
import { defineRoute } from './defineRoute.ts';

/** Resolves to the same file from src/routes and from dist/routes. */
const WIDGET_BUNDLE_PATH = path.join(import.meta.dirname, '../../dist/widget.js');

/** The `/chat/:id` routes are public, and `restrictChatOrigin` runs before each. `id` is the dealership's. */
export const chatRoutes = [
  defineRoute({
    operationId: 'getWidgetScript',
    summary: "Returns the web chat widget for a dealership's site",
    method: 'get',
    path: '/widget.js',
    access: 'public',
    responseContentType: 'text/javascript',
    handler: ({ response }) => {
      response.sendFile(WIDGET_BUNDLE_PATH, {
        dotfiles: 'allow',
        headers: { 'Cache-Control': 'public, max-age=3600', 'Cross-Origin-Resource-Policy': 'cross-origin' },
      });
    },
  }),
  defineRoute({
    operationId: 'getChatProfile',
    summary: 'Returns what the widget shows of the dealership',
    method: 'get',
    path: '/chat/:id',
    access: 'public',
    params: IdParamsSchema,
    response: ChatProfileSchema,
    handler: ({ context, params }) => getChatProfile(context, params.id),
  }),
  defineRoute({
    operationId: 'startChat',
    summary: 'Starts the conversation of the visitor that X-Visitor-Token identifies',
    method: 'post',
    path: '/chat/:id/visitors',
    access: 'public',
    params: IdParamsSchema,
    body: ChatInputSchema,
    handler: ({ context, params, body, request }) =>
      startChat(context, getChatClient(request, params.id), body),
  }),
  defineRoute({
    operationId: 'sendChatMessage',
    summary: 'Adds a message to the live chat that X-Visitor-Token identifies',
    method: 'post',
    path: '/chat/:id/messages',
    access: 'public',
    params: IdParamsSchema,
    body: ChatMessageInputSchema,
    handler: ({ context, params, body, request }) =>
      receiveChatMessage(context, getChatClient(request, params.id), body),
  }),
  defineRoute({
    operationId: 'pollChatMessages',
    summary: 'Waits up to 25 s for new messages in the live chat that X-Visitor-Token identifies',
    method: 'get',
    path: '/chat/:id/messages',
    access: 'public',
    params: IdParamsSchema,
    query: ChatMessageQuerySchema,
    response: ChatMessageListSchema,
    handler: async ({ context, params, query, request }) => ({
      items: await context.chatPoller.waitForMessages(getChatClient(request, params.id), query.after),
    }),
  }),
];

function getChatClient(request: Request, dealershipId: string): ChatClient {
  const token = request.get('X-Visitor-Token') ?? '';
  if (!/^[\w-]{32,128}$/.test(token)) {
    throw new AuthenticationError(
      'invalid_visitor_token',
      'X-Visitor-Token must be 32 to 128 random URL-safe characters.',
    );
  }
  return { dealershipId, tokenHash: hashToken(token), ipAddress: request.ip ?? '' };
}

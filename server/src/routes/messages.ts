import { IdParamsSchema, IdSchema } from '../schemas/common.ts';
import {
  MessageInputSchema,
  MessagePageSchema,
  MessageQuerySchema,
  MessageSchema,
} from '../schemas/messages.ts';
import { listMessages } from '../services/messages/loadMessages.ts';
import { retryMessage, sendStaffMessage } from '../services/messages/sendStaffMessage.ts';
import { defineRoute } from './defineRoute.ts';

export const messageRoutes = [
  defineRoute({
    operationId: 'listMessages',
    summary: "Returns a page of a conversation's timeline",
    method: 'get',
    path: '/conversations/:id/messages',
    access: 'staff',
    params: IdParamsSchema,
    query: MessageQuerySchema,
    response: MessagePageSchema,
    handler: ({ context, actor, params, query }) => listMessages(context, actor, params.id, query),
  }),
  defineRoute({
    operationId: 'sendMessage',
    summary: 'Replies to the customer, or adds a team note',
    method: 'post',
    path: '/conversations/:id/messages',
    access: 'staff',
    params: IdParamsSchema,
    body: MessageInputSchema,
    response: MessageSchema,
    status: 201,
    handler: ({ context, actor, params, body }) => sendStaffMessage(context, actor, params.id, body),
  }),
  defineRoute({
    operationId: 'retryMessage',
    summary: 'Queues a message again after its delivery failed',
    method: 'post',
    path: '/conversations/:id/messages/:messageId/retry',
    access: 'staff',
    params: IdParamsSchema.extend({ messageId: IdSchema }),
    response: MessageSchema,
    handler: ({ context, actor, params }) => retryMessage(context, actor, params.id, params.messageId),
  }),
];

import { createPageSchema, IdParamsSchema } from '../schemas/common.ts';
import { ConversationSchema } from '../schemas/conversations.ts';
import { CustomerInputSchema, CustomerSchema } from '../schemas/customers.ts';
import {
  createCustomer,
  getCustomer,
  listCustomerConversations,
  updateCustomer,
} from '../services/customers/customers.ts';
import { deleteCustomer } from '../services/customers/deleteCustomer.ts';
import { defineRoute } from './defineRoute.ts';

export const customerRoutes = [
  defineRoute({
    operationId: 'createCustomer',
    summary: 'Adds a customer',
    method: 'post',
    path: '/customers',
    access: 'staff',
    body: CustomerInputSchema,
    response: CustomerSchema,
    status: 201,
    handler: ({ context, actor, body }) => createCustomer(context, actor.dealershipId, body),
  }),
  defineRoute({
    operationId: 'getCustomer',
    summary: 'Returns a customer with their vehicles',
    method: 'get',
    path: '/customers/:id',
    access: 'staff',
    params: IdParamsSchema,
    response: CustomerSchema,
    handler: ({ context, actor, params }) => getCustomer(context.db, actor.dealershipId, params.id),
  }),
  defineRoute({
    operationId: 'updateCustomer',
    summary: "Edits a customer's name, phones, emails or language",
    method: 'patch',
    path: '/customers/:id',
    access: 'staff',
    params: IdParamsSchema,
    body: CustomerInputSchema,
    response: CustomerSchema,
    handler: ({ context, actor, params, body }) =>
      updateCustomer(context, actor.dealershipId, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteCustomer',
    summary: "Deletes a customer's records and anonymizes their conversations",
    method: 'delete',
    path: '/customers/:id',
    access: 'manager',
    params: IdParamsSchema,
    handler: ({ context, actor, params }) => deleteCustomer(context, actor.dealershipId, params.id),
  }),
  defineRoute({
    operationId: 'listCustomerConversations',
    summary: "Lists a customer's 50 latest conversations",
    method: 'get',
    path: '/customers/:id/conversations',
    access: 'staff',
    params: IdParamsSchema,
    response: createPageSchema(ConversationSchema),
    handler: async ({ context, actor, params }) => ({
      items: await listCustomerConversations(context, actor, params.id),
      nextCursor: null,
    }),
  }),
];

import { createPageSchema, IdParamsSchema } from '../schemas/common.ts';
import { SavedReplyInputSchema, SavedReplySchema, SavedReplyUpdateSchema } from '../schemas/savedReplies.ts';
import {
  createSavedReply,
  deleteSavedReply,
  listSavedReplies,
  updateSavedReply,
} from '../services/savedReplies/savedReplies.ts';
import { defineRoute } from './defineRoute.ts';

export const savedReplyRoutes = [
  defineRoute({
    operationId: 'listSavedReplies',
    summary: 'Lists the saved replies by title',
    method: 'get',
    path: '/saved-replies',
    access: 'staff',
    response: createPageSchema(SavedReplySchema),
    handler: async ({ context, actor }) => ({
      items: await listSavedReplies(context, actor),
      nextCursor: null,
    }),
  }),
  defineRoute({
    operationId: 'createSavedReply',
    summary: 'Adds a saved reply',
    method: 'post',
    path: '/saved-replies',
    access: 'manager',
    body: SavedReplyInputSchema,
    response: SavedReplySchema,
    status: 201,
    handler: ({ context, actor, body }) => createSavedReply(context, actor, body),
  }),
  defineRoute({
    operationId: 'updateSavedReply',
    summary: 'Replaces a saved reply; answers 409 if `version` is outdated',
    method: 'put',
    path: '/saved-replies/:id',
    access: 'manager',
    params: IdParamsSchema,
    body: SavedReplyUpdateSchema,
    response: SavedReplySchema,
    handler: ({ context, actor, params, body }) => updateSavedReply(context, actor, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteSavedReply',
    summary: 'Deletes a saved reply',
    method: 'delete',
    path: '/saved-replies/:id',
    access: 'manager',
    params: IdParamsSchema,
    handler: ({ context, actor, params }) => deleteSavedReply(context, actor, params.id),
  }),
];

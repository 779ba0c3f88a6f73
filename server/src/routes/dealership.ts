import { AvailableLanguagesSchema, DealershipSchema, DealershipUpdateSchema } from '../schemas/dealership.ts';
import { SetupProgressSchema } from '../schemas/setup.ts';
import { getDealership } from '../services/dealerships/getDealership.ts';
import { getSetupProgress } from '../services/dealerships/getSetupProgress.ts';
import { updateDealership } from '../services/dealerships/updateDealership.ts';
import { defineRoute } from './defineRoute.ts';

export const dealershipRoutes = [
  defineRoute({
    operationId: 'getDealership',
    summary: 'Returns the dealership and its settings',
    method: 'get',
    path: '/dealership',
    access: 'staff',
    response: DealershipSchema,
    handler: ({ context, actor }) => getDealership(context.db, actor.dealershipId),
  }),
  defineRoute({
    operationId: 'updateDealership',
    summary: 'Changes the settings that are sent; answers 409 if `version` is outdated',
    method: 'put',
    path: '/dealership',
    access: 'manager',
    body: DealershipUpdateSchema,
    response: DealershipSchema,
    handler: ({ context, actor, body }) =>
      updateDealership(context, actor, body, context.agent.availableLanguages),
  }),
  defineRoute({
    operationId: 'listAvailableLanguages',
    summary: 'Lists the languages that the AI can speak on this server',
    method: 'get',
    path: '/dealership/available-languages',
    access: 'manager',
    response: AvailableLanguagesSchema,
    handler: ({ context }) => ({ languages: context.agent.availableLanguages }),
  }),
  defineRoute({
    operationId: 'getSetupProgress',
    summary: 'Says which steps of the set-up checklist the dealership has completed',
    method: 'get',
    path: '/dealership/setup',
    access: 'manager',
    response: SetupProgressSchema,
    handler: ({ context, actor }) => getSetupProgress(context, actor),
  }),
];

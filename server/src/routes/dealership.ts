import { DealershipSchema } from '../schemas/dealership.ts';
import { getDealership } from '../services/dealerships/getDealership.ts';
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
];

import { IdParamsSchema } from '../schemas/common.ts';
import { RepairOrderPageSchema } from '../schemas/repairOrders.ts';
import { getCustomerRow } from '../services/customers/customerRecords.ts';
import { listRepairOrders } from '../services/repairOrders/customerRepairOrders.ts';
import { defineRoute } from './defineRoute.ts';

export const repairOrderRoutes = [
  defineRoute({
    operationId: 'listRepairOrders',
    summary: "Lists a customer's repair orders, newest first, in one page",
    method: 'get',
    path: '/customers/:id/repair-orders',
    access: 'staff',
    params: IdParamsSchema,
    response: RepairOrderPageSchema,
    handler: async ({ context, actor, params }) => {
      const customer = await getCustomerRow(context.db, actor.dealershipId, params.id);
      return { items: await listRepairOrders(context.db, actor.dealershipId, customer.id), nextCursor: null };
    },
  }),
];

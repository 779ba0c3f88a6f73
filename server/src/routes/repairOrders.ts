import { IdParamsSchema } from '../schemas/common.ts';
import { ImportOptionsSchema, ImportReportSchema, RepairOrderPageSchema } from '../schemas/repairOrders.ts';
import { getCustomerRow } from '../services/customers/customerRecords.ts';
import { getDealershipRow } from '../services/dealerships/getDealership.ts';
import { listRepairOrders } from '../services/repairOrders/customerRepairOrders.ts';
import { importRepairOrders, MAX_IMPORT_MEGABYTES } from '../services/repairOrders/importRepairOrders.ts';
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
  defineRoute({
    operationId: 'importRepairOrders',
    summary: 'Imports repair orders from a JSON, CSV, TSV or XLSX file',
    method: 'post',
    path: '/repair-orders/imports',
    access: 'manager',
    upload: { maxMegabytes: MAX_IMPORT_MEGABYTES },
    body: ImportOptionsSchema,
    response: ImportReportSchema,
    handler: async ({ context, actor, body, file }) => {
      const dealership = await getDealershipRow(context.db, actor.dealershipId);
      return importRepairOrders(context, dealership, {
        ...file,
        encoding: body.encoding,
        columnMapping: body.column,
        dateOrder: body.dateOrder,
        defaultStatus: body.defaultStatus,
      });
    },
  }),
];

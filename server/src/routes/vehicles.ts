import { createPageSchema, IdParamsSchema } from '../schemas/common.ts';
import { VehicleInputSchema, VehicleSchema } from '../schemas/vehicles.ts';
import { getCustomer } from '../services/customers/customers.ts';
import { createVehicle, deleteVehicle, getVehicle, updateVehicle } from '../services/vehicles/vehicles.ts';
import { defineRoute } from './defineRoute.ts';

export const vehicleRoutes = [
  defineRoute({
    operationId: 'listVehicles',
    summary: "Lists a customer's vehicles",
    method: 'get',
    path: '/customers/:id/vehicles',
    access: 'staff',
    params: IdParamsSchema,
    response: createPageSchema(VehicleSchema),
    handler: async ({ context, actor, params }) => {
      const customer = await getCustomer(context.db, actor.dealershipId, params.id);
      return { items: customer.vehicles, nextCursor: null };
    },
  }),
  defineRoute({
    operationId: 'createVehicle',
    summary: 'Adds a vehicle to a customer',
    method: 'post',
    path: '/customers/:id/vehicles',
    access: 'staff',
    params: IdParamsSchema,
    body: VehicleInputSchema,
    response: VehicleSchema,
    status: 201,
    handler: ({ context, actor, params, body }) =>
      createVehicle(context, actor.dealershipId, params.id, body),
  }),
  defineRoute({
    operationId: 'getVehicle',
    summary: 'Returns one vehicle',
    method: 'get',
    path: '/vehicles/:id',
    access: 'staff',
    params: IdParamsSchema,
    response: VehicleSchema,
    handler: ({ context, actor, params }) => getVehicle(context.db, actor.dealershipId, params.id),
  }),
  defineRoute({
    operationId: 'updateVehicle',
    summary: 'Edits a vehicle',
    method: 'patch',
    path: '/vehicles/:id',
    access: 'staff',
    params: IdParamsSchema,
    body: VehicleInputSchema,
    response: VehicleSchema,
    handler: ({ context, actor, params, body }) =>
      updateVehicle(context, actor.dealershipId, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteVehicle',
    summary: 'Deletes a vehicle and keeps its appointments and repair orders',
    method: 'delete',
    path: '/vehicles/:id',
    access: 'staff',
    params: IdParamsSchema,
    handler: ({ context, actor, params }) => deleteVehicle(context, actor.dealershipId, params.id),
  }),
];

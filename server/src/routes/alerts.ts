import { DeviceInputSchema, DeviceSchema } from '../schemas/alerts.ts';
import { IdParamsSchema } from '../schemas/common.ts';
import { recordAlertReceipt } from '../services/alerts/alertReceipts.ts';
import { registerDevice } from '../services/alerts/devices.ts';
import { defineRoute } from './defineRoute.ts';

export const alertRoutes = [
  defineRoute({
    operationId: 'registerDevice',
    summary: "Makes this session's socket receive alerts until it signs out",
    method: 'post',
    path: '/devices',
    access: 'staff',
    body: DeviceInputSchema,
    response: DeviceSchema,
    status: 201,
    handler: ({ context, actor, body }) => registerDevice(context, actor, body),
  }),
  defineRoute({
    operationId: 'recordAlertReceipt',
    summary: 'Confirms that an alert reached a device, so that it is not also emailed',
    method: 'post',
    path: '/alerts/:id/receipt',
    access: 'staff',
    params: IdParamsSchema,
    handler: ({ context, actor, params }) => recordAlertReceipt(context.db, actor, params.id),
  }),
];

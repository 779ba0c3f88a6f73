import {
  AppointmentChangesSchema,
  AppointmentDaySchema,
  AppointmentInputSchema,
  AppointmentQuerySchema,
  AppointmentSchema,
  DateRangeSchema,
  SlotQuerySchema,
  SlotSchema,
} from '../schemas/appointments.ts';
import { createPageSchema, IdParamsSchema } from '../schemas/common.ts';
import { bookAppointment } from '../services/appointments/bookAppointment.ts';
import { changeAppointment } from '../services/appointments/changeAppointment.ts';
import { countAppointmentsByDay, listAppointments } from '../services/appointments/listAppointments.ts';
import { getAppointment } from '../services/appointments/loadAppointments.ts';
import { listSlots } from '../services/appointments/slots.ts';
import { defineRoute } from './defineRoute.ts';

export const appointmentRoutes = [
  defineRoute({
    operationId: 'listAppointments',
    summary: 'Lists appointments, earliest first; date bounds are inclusive',
    method: 'get',
    path: '/appointments',
    access: 'staff',
    query: AppointmentQuerySchema,
    response: createPageSchema(AppointmentSchema),
    handler: ({ context, actor, query }) => listAppointments(context, actor.dealershipId, query),
  }),
  defineRoute({
    operationId: 'listAppointmentDays',
    summary: 'Counts the appointments of each date, apart from cancelled ones',
    method: 'get',
    path: '/appointments/days',
    access: 'staff',
    query: DateRangeSchema,
    response: createPageSchema(AppointmentDaySchema),
    handler: async ({ context, actor, query }) => ({
      items: await countAppointmentsByDay(context, actor.dealershipId, query),
      nextCursor: null,
    }),
  }),
  defineRoute({
    operationId: 'listSlots',
    summary: "Lists a date's future slots for a service type, with their remaining capacity",
    method: 'get',
    path: '/appointments/slots',
    access: 'staff',
    query: SlotQuerySchema,
    response: createPageSchema(SlotSchema),
    handler: async ({ context, actor: { dealershipId }, query: { date, ...query } }) => {
      const slots = await listSlots(context, { ...query, dealershipId, from: date, to: date });
      return {
        items: slots.map((slot) => ({
          ...slot,
          start: slot.start.toISOString(),
          end: slot.end.toISOString(),
        })),
        nextCursor: null,
      };
    },
  }),
  defineRoute({
    operationId: 'createAppointment',
    summary: 'Books an appointment and texts the customer; answers 422 "Slot full" at capacity',
    method: 'post',
    path: '/appointments',
    access: 'staff',
    body: AppointmentInputSchema,
    response: AppointmentSchema,
    status: 201,
    handler: ({ context, actor, body }) =>
      bookAppointment(context, { ...body, dealershipId: actor.dealershipId, bookedBy: 'staff' }),
  }),
  defineRoute({
    operationId: 'getAppointment',
    summary: 'Returns one appointment',
    method: 'get',
    path: '/appointments/:id',
    access: 'staff',
    params: IdParamsSchema,
    response: AppointmentSchema,
    handler: ({ context, actor, params }) => getAppointment(context.db, actor.dealershipId, params.id),
  }),
  defineRoute({
    operationId: 'updateAppointment',
    summary: 'Edits or moves an appointment, or changes its status',
    method: 'patch',
    path: '/appointments/:id',
    access: 'staff',
    params: IdParamsSchema,
    body: AppointmentChangesSchema,
    response: AppointmentSchema,
    handler: ({ context, actor, params, body }) =>
      changeAppointment(context, actor.dealershipId, params.id, body),
  }),
  defineRoute({
    operationId: 'cancelAppointment',
    summary: 'Cancels an appointment, which stays in the list with the status "cancelled"',
    method: 'delete',
    path: '/appointments/:id',
    access: 'staff',
    params: IdParamsSchema,
    handler: async ({ context, actor, params }) => {
      await changeAppointment(context, actor.dealershipId, params.id, { status: 'cancelled' });
    },
  }),
];

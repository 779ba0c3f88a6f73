import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { listAppointments, updateAppointment, type AppointmentFilter } from '../api/appointments';
import type { Appointment, AppointmentChanges } from '../api/generated';
import { zAppointment } from '../api/generated/zod.gen';
import { addDays, getAgendaRange } from '../utils/calendarDates';
import { formatIsoDate } from '../utils/dates';
import { ignoreError } from '../utils/ignoreError';
import { filterAppointments } from './appointmentFilter';
import type { StoreContext, SyncedState } from './storeContext';

const CACHED_PAST_DAY_COUNT = 2;
const MAX_CACHED_COUNT = 1000;

interface AppointmentState extends SyncedState {
  /** Earliest first. */
  appointments: Appointment[];
  loadAppointments: (filter: AppointmentFilter) => Promise<Appointment[]>;
  /** Keeps the higher `version`, because responses and events can arrive in either order. */
  upsertAppointments: (appointments: Appointment[]) => void;
  updateAppointment: (appointmentId: string, changes: AppointmentChanges) => Promise<void>;
}

export function createAppointmentStore({ http, cache, getStores }: StoreContext): StoreApi<AppointmentState> {
  function getTimeZone(): string | undefined {
    return getStores().dealership.getState().dealership?.timezone;
  }

  const store = createStore<AppointmentState>((set, get) => ({
    appointments: cache.read('appointments', z.array(zAppointment)) ?? [],

    async loadAppointments(filter) {
      const previousMatches = new Set(filterAppointments(get().appointments, filter, getTimeZone()));
      const currentMatches = await listAppointments(http, filter);
      // An appointment that an event replaced during the request is a new object, so it is kept.
      const keptAppointments = get().appointments.filter((appointment) => !previousMatches.has(appointment));
      set({ appointments: mergeAppointments(keptAppointments, currentMatches) });
      return currentMatches;
    },

    upsertAppointments(appointments) {
      set({ appointments: mergeAppointments(get().appointments, appointments) });
    },

    async updateAppointment(appointmentId, changes) {
      get().upsertAppointments([await updateAppointment(http, appointmentId, changes)]);
    },

    async resync() {
      await get().loadAppointments(getAgendaRange(formatIsoDate(Date.now(), getTimeZone())));
    },

    applyEvent(event) {
      if ('appointment' in event) get().upsertAppointments([event.appointment]);
      if (event.type === 'customer.deleted') {
        set({ appointments: get().appointments.filter(({ customerId }) => customerId !== event.customerId) });
      }
      // Appointments embed the customer's name and vehicle.
      if (
        event.type === 'customer.updated' &&
        get().appointments.some(({ customerId }) => customerId === event.customerId)
      ) {
        get().loadAppointments({ customerId: event.customerId }).catch(ignoreError);
      }
    },
  }));
  cache.persist('appointments', store, selectCachedAppointments);
  return store;
}

function mergeAppointments(
  storedAppointments: Appointment[],
  receivedAppointments: Appointment[],
): Appointment[] {
  const appointmentsById = new Map(storedAppointments.map((appointment) => [appointment.id, appointment]));
  for (const appointment of receivedAppointments) {
    const storedVersion = appointmentsById.get(appointment.id)?.version ?? 0;
    if (appointment.version >= storedVersion) appointmentsById.set(appointment.id, appointment);
  }
  return [...appointmentsById.values()].sort(
    (first, second) => Date.parse(first.start) - Date.parse(second.start) || (first.id < second.id ? -1 : 1),
  );
}

function selectCachedAppointments({ appointments }: AppointmentState): Appointment[] {
  const from = addDays(formatIsoDate(Date.now()), -CACHED_PAST_DAY_COUNT);
  return filterAppointments(appointments, { from }, undefined).slice(0, MAX_CACHED_COUNT);
}

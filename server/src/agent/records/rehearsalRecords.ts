import { randomUUID } from 'node:crypto';
import { asyncNoop } from 'es-toolkit';
import type { AgentRecords } from './agentRecords.ts';

/** Offers the dealership's real open slots to a caller who has no records, and writes nothing. */
export function createRehearsalRecords(liveRecords: Pick<AgentRecords, 'findOpenSlots'>): AgentRecords {
  return {
    findOpenSlots: (query) => liveRecords.findOpenSlots(query),
    loadCaller: (customerId) =>
      Promise.resolve({ customerId, name: null, preferredLanguage: null, vehicles: [], appointments: [] }),
    findRepairStatuses: () => Promise.resolve([]),
    storeCallerPhone: () => Promise.resolve(true),
    canText: () => Promise.resolve(true),
    optOutOfTexts: () => Promise.resolve(true),
    createVehicle: () => Promise.resolve(randomUUID()),
    bookAppointment: () => Promise.resolve(randomUUID()),
    rescheduleAppointment: () => Promise.resolve(true),
    cancelAppointment: asyncNoop,
    addAppointmentNote: asyncNoop,
    storeCallerName: asyncNoop,
    storeCallerLanguage: asyncNoop,
    sendText: asyncNoop,
  };
}

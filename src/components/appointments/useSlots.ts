import { useCallback } from 'react';
import { listSlots } from '../../api/appointments';
import type { Appointment, Slot } from '../../api/generated';
import type { HttpClient } from '../../api/httpClient';
import { useServerData } from '../../hooks/useServerData';
import { useDealership } from '../../hooks/useSession';
import { formatIsoDate } from '../../utils/dates';

export interface SlotOption {
  start: string;
  /** Null for the time that the appointment already has, which needs no free capacity. */
  remainingCapacity: number | null;
}

export interface SlotsQuery {
  slots: SlotOption[] | undefined;
  error: unknown;
  reload: () => Promise<void>;
}

/** Loads the slots of `date`, and reloads them whenever a booking or the dealership's settings change. */
export function useSlots(
  date: string,
  serviceTypeId: string,
  appointment: Appointment | undefined,
): SlotsQuery {
  const { timezone } = useDealership();
  const excludedAppointmentId = appointment?.id;
  const loadSlots = useCallback(
    (http: HttpClient) => listSlots(http, { date, serviceTypeId, excludedAppointmentId }),
    [date, serviceTypeId, excludedAppointmentId],
  );
  const { data, error, reload } = useServerData(loadSlots, {
    reloadOn: (event) => 'appointment' in event || event.type === 'dealership.updated',
  });

  const isStoredDate = appointment && formatIsoDate(appointment.start, timezone) === date;
  const hasSettled = data !== undefined || error !== null;
  return {
    slots: isStoredDate && hasSettled ? addStoredSlot(data ?? [], appointment.start) : data,
    error,
    reload,
  };
}

/** The stored time is listed even when it has passed or the slots failed to load. */
function addStoredSlot(slots: Slot[], start: string): SlotOption[] {
  return [
    ...slots.filter((slot) => slot.start < start),
    { start, remainingCapacity: null },
    ...slots.filter((slot) => slot.start > start),
  ];
}

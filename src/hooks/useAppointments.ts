import { useCallback, useMemo } from 'react';
import type { AppointmentFilter } from '../api/appointments';
import type { Appointment } from '../api/generated';
import { filterAppointments } from '../store/appointmentFilter';
import { useServerData } from './useServerData';
import { useDealership, useSessionStore } from './useSession';

export interface AppointmentsQuery {
  /** The cached matches until the first response. Undefined while there are none. */
  appointments: Appointment[] | undefined;
  /** False while `appointments` come from the cache alone, which may be incomplete. */
  isLoaded: boolean;
  error: unknown;
  isLoading: boolean;
  reload: () => Promise<void>;
}

/** Loads the appointments that match `filter`, which must be memoized, and follows live changes. */
export function useAppointments(filter: AppointmentFilter): AppointmentsQuery {
  const { timezone } = useDealership();
  const loadAppointments = useSessionStore('appointments', (state) => state.loadAppointments);
  const storedAppointments = useSessionStore('appointments', (state) => state.appointments);
  const load = useCallback(() => loadAppointments(filter), [filter, loadAppointments]);
  const { data, error, isLoading, reload } = useServerData(load);
  const matches = useMemo(
    () => filterAppointments(storedAppointments, filter, timezone),
    [storedAppointments, filter, timezone],
  );
  const isLoaded = data !== undefined;
  return {
    appointments: isLoaded || matches.length > 0 ? matches : undefined,
    isLoaded,
    error,
    isLoading,
    reload,
  };
}

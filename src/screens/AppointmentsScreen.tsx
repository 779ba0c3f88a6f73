export function AppointmentsScreen(): null {
  return null;
}

import { AiBookingsScreen } from '../screens/AiBookingsScreen';
import { AppointmentFormScreen } from '../screens/AppointmentFormScreen';
import { Stack } from './stack';

export type RecordParamList = {
  AppointmentForm: { appointmentId: string } | { customerId?: string; date?: string };
  /** Inclusive dates on which the bookings were made, in the dealership's time zone. */
  AiBookings: { from: string; to: string };
};

export const recordScreens = (
  <Stack.Group>
    <Stack.Screen name="AppointmentForm" component={AppointmentFormScreen} />
    <Stack.Screen name="AiBookings" component={AiBookingsScreen} />
  </Stack.Group>
);

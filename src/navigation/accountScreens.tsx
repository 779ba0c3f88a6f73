import { NotificationsScreen } from '../screens/NotificationsScreen';
import { PasswordScreen } from '../screens/PasswordScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { Stack } from './stack';

export type AccountParamList = {
  Profile: undefined;
  Password: undefined;
  Notifications: undefined;
};

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="Password" component={PasswordScreen} />
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
  </Stack.Group>
);

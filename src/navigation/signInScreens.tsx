import { SignInScreen } from '../screens/SignInScreen';
import { Stack } from './stack';

export type SignInParamList = {
  SignIn: undefined;
};

export const signInScreens = (
  <Stack.Group>
    <Stack.Screen name="SignIn" component={SignInScreen} />
  </Stack.Group>
);

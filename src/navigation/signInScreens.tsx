import { CheckEmailScreen } from '../screens/CheckEmailScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { Stack } from './stack';

export type SignInParamList = {
  SignIn: undefined;
  CheckEmail: { email: string };
};

export const signInScreens = (
  <Stack.Group>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="CheckEmail" component={CheckEmailScreen} />
  </Stack.Group>
);

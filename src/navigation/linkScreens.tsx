import { AcceptInviteScreen } from '../screens/AcceptInviteScreen';
import { SignInLinkScreen } from '../screens/SignInLinkScreen';
import { Stack } from './stack';

export type LinkParamList = {
  SignInLink: { token: string };
  AcceptInvite: { token: string };
};

/** The screens that emailed links open, signed in or not. The keys reset them when another link arrives. */
export const linkScreens = (
  <Stack.Group>
    <Stack.Screen name="SignInLink">
      {(props) => <SignInLinkScreen key={props.route.params.token} {...props} />}
    </Stack.Screen>
    <Stack.Screen name="AcceptInvite">
      {(props) => <AcceptInviteScreen key={props.route.params.token} {...props} />}
    </Stack.Screen>
  </Stack.Group>
);

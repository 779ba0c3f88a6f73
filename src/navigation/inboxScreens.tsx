import { NewMessageScreen } from '../screens/NewMessageScreen';
import { Stack } from './stack';

export type InboxParamList = { NewMessage: undefined };

export const inboxScreens = <Stack.Screen name="NewMessage" component={NewMessageScreen} />;

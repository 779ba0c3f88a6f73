import type { InboxFilters } from '../api/inbox';
import { NewMessageScreen } from '../screens/NewMessageScreen';
import { Stack } from './stack';

/** `filters` replaces the inbox's current search and filters. */
export type InboxTabParams = { filters?: Partial<InboxFilters> } | undefined;

export type InboxParamList = { NewMessage: undefined };

export const inboxScreens = <Stack.Screen name="NewMessage" component={NewMessageScreen} />;

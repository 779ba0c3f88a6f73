import { Stack } from './stack';

export type InboxTabParams = undefined;

export type InboxParamList = Record<never, never>;

export const inboxScreens = <Stack.Group>{null}</Stack.Group>;

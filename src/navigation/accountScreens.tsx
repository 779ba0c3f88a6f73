import { Stack } from './stack';

export type AccountParamList = Record<never, never>;

export const accountScreens = <Stack.Group>{null}</Stack.Group>;

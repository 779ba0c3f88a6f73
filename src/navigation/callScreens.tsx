import { Stack } from './stack';

export type CallParamList = Record<never, never>;

export const callScreens = <Stack.Group>{null}</Stack.Group>;

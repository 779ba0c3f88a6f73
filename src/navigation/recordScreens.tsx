import { Stack } from './stack';

export type AppointmentsTabParams = undefined;

export type RecordParamList = Record<never, never>;

export const recordScreens = <Stack.Group>{null}</Stack.Group>;

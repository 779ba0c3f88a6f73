import { Stack } from './stack';

export type SettingsParamList = Record<never, never>;

export const settingsScreens = <Stack.Group>{null}</Stack.Group>;

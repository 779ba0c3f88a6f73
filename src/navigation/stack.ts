import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootStackParamList } from './types';

export const Stack = createNativeStackNavigator<RootStackParamList>();

type RootStack = typeof Stack;

// Types `useNavigation()` in every component.
declare module '@react-navigation/core' {
  interface RootNavigator extends RootStack {}
}

import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onPress` in place of the back button's default action. Pass null to restore the default. */
export function useAndroidBackButton(onPress: (() => void) | null): void {
  useEffect(() => {
    if (Platform.OS !== 'android' || !onPress) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}
